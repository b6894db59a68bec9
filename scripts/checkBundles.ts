/** Exports the production bundles, then checks their modules and the size of their bytecode. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpoCli } from './lib/expoCli';
import { listFiles } from './lib/listFiles';
import { PROJECT_DIRECTORY } from './lib/paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/bundles');
const MAX_BYTECODE_BYTE_COUNT = 5_500_000;
const DEVELOPMENT_MODULE_PATH = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*\.test\.tsx?$/;

/** On Linux, hermes-compiler ships an x64 binary only. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function listBundleFiles(platform: string, pathPattern: RegExp): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return listFiles(directory, pathPattern).map((fileName) => path.join(directory, fileName));
}

function checkModules(platform: string): void {
  const modulePaths = listBundleFiles(platform, /\.map$/).flatMap(
    (mapPath) => (JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] }).sources,
  );
  assert.ok(modulePaths.includes('/src/App.tsx'), `${platform} source maps lack /src/App.tsx`);
  const developmentPaths = modulePaths.filter((modulePath) =>
    DEVELOPMENT_MODULE_PATH.test(modulePath),
  );
  assert.equal(
    developmentPaths.length,
    0,
    `${platform} bundle contains ${developmentPaths.join(', ')}`,
  );
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or test/`);
}

function checkBytecodeSize(platform: string): void {
  const byteCount = statSync(listBundleFiles(platform, /\.hbc$/)[0]).size;
  const summary = `${platform}: ${byteCount} bytes of bytecode, limit ${MAX_BYTECODE_BYTE_COUNT}`;
  assert.ok(byteCount <= MAX_BYTECODE_BYTE_COUNT, summary);
  console.log(summary);
}

async function checkBundles(): Promise<void> {
  const bytecodeArguments = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  await runExpoCli([
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...bytecodeArguments,
  ]);
  ['android', 'ios', 'web'].forEach(checkModules);
  if (HAS_HERMES_COMPILER) ['android', 'ios'].forEach(checkBytecodeSize);
  else console.log(`Bytecode size not checked: no Hermes compiler for linux-${process.arch}`);
}

void checkBundles();
