/** Browsers run worklets as plain functions, so the web bundle omits their serialized source. */
const WEB_CONFIG = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [
    [
      'react-native-worklets/plugin',
      { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
    ],
  ],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web')
    ? WEB_CONFIG
    : { presets: ['babel-preset-expo'] };
