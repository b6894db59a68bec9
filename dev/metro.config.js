const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
// Metro resolves and hot-reloads only files under watchFolders, and src/ is outside this project.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
