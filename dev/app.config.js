const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp } = getConfig(path.dirname(__dirname), { skipPlugins: true });
const { name, slug, version, platforms, orientation, userInterfaceStyle, ios, experiments } = exp;

// Icons and plugins apply to builds only, and their paths are relative to the repository root.
module.exports = {
  name,
  slug,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
  ios,
  experiments,
};
