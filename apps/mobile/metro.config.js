const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('pmtiles');

config.resolver.resolveRequest = (context, name, platform) => {
  // Its ES module build has no default export under Metro, which leaves the page blank.
  if (name === 'tslib') return context.resolveRequest({ ...context, isESMImport: false }, name, platform);
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
