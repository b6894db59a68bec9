import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const WEB_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
export const FONT_PATH =
  require.resolve('@expo-google-fonts/figtree/900Black/Figtree_900Black.ttf');
