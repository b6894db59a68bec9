/** Exports the bundles that checkBundles.ts reads. */
import { runExpoCli } from './lib/expoCli';
import { HAS_HERMES_COMPILER, PHONE_BUILD_DIRECTORY, PHONE_PLATFORMS } from './lib/phoneBuild';

void runExpoCli([
  'export',
  ...PHONE_PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  PHONE_BUILD_DIRECTORY,
  ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
]);
