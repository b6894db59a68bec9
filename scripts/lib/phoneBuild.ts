import path from 'node:path';

import { PROJECT_DIRECTORY } from './paths';

export const PHONE_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/bundles');
export const PHONE_PLATFORMS = ['android', 'ios'];

/** On Linux, hermes-compiler ships an x64 binary only. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
