const { readdirSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const SOURCE_DIRECTORY = path.join(__dirname, 'src');
/** Matches a path relative to SOURCE_DIRECTORY. The barrels are excluded, so that they stay lazy. */
const ENGINE_MODULE = /^core[\\/](?:dice|notation|tables)[\\/](?!index)/;

const config = getDefaultConfig(__dirname);

// A module is evaluated at its first use, so that start-up runs only what the Roll screen needs.
// A component's imports are evaluated with it, so that no tap waits for them and their styles.
// So are the engine's, which would otherwise call `require` per token, die and table row.
const blockList = Object.fromEntries(
  readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.tsx') || ENGINE_MODULE.test(filePath))
    .map((filePath) => [path.join(SOURCE_DIRECTORY, filePath), true]),
);
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
