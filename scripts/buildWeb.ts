import { runExpoCli } from './lib/expoCli';
import { WEB_BUILD_DIRECTORY } from './lib/paths';

void runExpoCli(['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIRECTORY]);
