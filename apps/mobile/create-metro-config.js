const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // NativeWind's default rem is 14, which would make spacing on phones smaller than on the web.
  return withNativeWind(config, { input: `${__dirname}/src/global.css`, inlineRem: 16 });
};
