const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('pmtiles');

config.resolver.resolveRequest = (context, name, platform) => {
  // Its ES module build has no default export under Metro, which leaves the page blank.
  if (name === 'tslib') return context.resolveRequest({ ...context, isESMImport: false }, name, platform);
  const resolved = context.resolveRequest(context, name, platform);
  // A package's `exports` bypass Metro's choice of a `.web` twin.
  if (name === '@wuba/react-native-echarts/svgChart' && platform === 'web') {
    return { ...resolved, filePath: resolved.filePath.replace(/\.js$/, '.web.js') };
  }
  return resolved;
};

module.exports = config;
