import { runExpoCli } from './lib/expoCli';

void runExpoCli(['start', 'dev', ...process.argv.slice(2)], { EXPO_PUBLIC_FOLDER: '../public' });
