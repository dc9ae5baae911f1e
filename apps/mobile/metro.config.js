const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Checkouts share one cache, and a compiled web view holds the absolute path of the one that made it.
config.cacheVersion = __dirname;

config.resolver.assetExts.push('pmtiles');

const COMMON_JS = new Set([
  // Its ES module build has no default export under Metro, which leaves the page blank.
  'tslib',
  // In a phone's web view, its own `interopDefault` is compiled to the name of Metro's helper, and replaces it.
  'unpdf',
]);

config.resolver.resolveRequest = (context, name, platform) => {
  if (COMMON_JS.has(name)) return context.resolveRequest({ ...context, isESMImport: false }, name, platform);
  const resolved = context.resolveRequest(context, name, platform);
  // A package's `exports` bypass Metro's choice of a `.web` twin.
  if (name === '@wuba/react-native-echarts/svgChart' && platform === 'web') {
    return { ...resolved, filePath: resolved.filePath.replace(/\.js$/, '.web.js') };
  }
  return resolved;
};

module.exports = config;
