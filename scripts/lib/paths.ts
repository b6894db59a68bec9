import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const WEB_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
