const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Metro resolves and hot-reloads only files under watchFolders, and src/ is outside this project.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
