/** Checks the size of the phone bundles and, with the web build, their modules. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from './lib/listFiles';
import { WEB_BUILD_DIRECTORY } from './lib/paths';
import { HAS_HERMES_COMPILER, PHONE_BUILD_DIRECTORY, PHONE_PLATFORMS } from './lib/phoneBuild';

const MAX_BYTECODE_BYTE_COUNT = 5_500_000;
const DEVELOPMENT_MODULE_PATH = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*\.test\.tsx?$/;

function listBundleFiles(platform: string, pathPattern: RegExp): string[] {
  const buildDirectory = platform === 'web' ? WEB_BUILD_DIRECTORY : PHONE_BUILD_DIRECTORY;
  const directory = path.join(buildDirectory, '_expo/static/js', platform);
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

[...PHONE_PLATFORMS, 'web'].forEach(checkModules);
if (HAS_HERMES_COMPILER) PHONE_PLATFORMS.forEach(checkBytecodeSize);
else console.log(`Bytecode size not checked: no Hermes compiler for linux-${process.arch}`);
