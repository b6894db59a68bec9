import { cpSync } from 'node:fs';
import path from 'node:path';

import { runExpoCli } from './lib/expoCli';
import { PROJECT_DIRECTORY } from './lib/paths';

// Expo serves a public directory only from inside the project root, which is dev/ here.
cpSync(path.join(PROJECT_DIRECTORY, 'public'), path.join(PROJECT_DIRECTORY, 'dev/public'), {
  recursive: true,
});

// Metro cannot serve a lazy chunk from outside the project root, so development uses one bundle.
void runExpoCli(['start', 'dev', ...process.argv.slice(2)], { EXPO_NO_METRO_LAZY: '1' });
