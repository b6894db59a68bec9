import { cpSync } from 'node:fs';
import path from 'node:path';

import { getDevServerCommand } from './lib/devServerCommand';
import { runExpoCli } from './lib/expoCli';
import { PROJECT_DIRECTORY } from './lib/paths';

// Expo serves a public directory only from inside the project root, which is dev/ here.
cpSync(path.join(PROJECT_DIRECTORY, 'public'), path.join(PROJECT_DIRECTORY, 'dev/public'), {
  recursive: true,
});

const { cliArguments, environment } = getDevServerCommand(process.argv.slice(2));
void runExpoCli(cliArguments, environment);
