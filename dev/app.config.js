const path = require('node:path');
const { getConfig } = require('expo/config');

/** Icons and plugins apply to builds only, and their paths are relative to the repository root. */
const RUNTIME_KEYS = [
  'name',
  'slug',
  'version',
  'platforms',
  'orientation',
  'userInterfaceStyle',
  'ios',
  'experiments',
];

module.exports = ({ projectRoot }) => {
  const { exp: rootConfig } = getConfig(path.dirname(projectRoot), { skipPlugins: true });
  return Object.fromEntries(RUNTIME_KEYS.map((key) => [key, rootConfig[key]]));
};
