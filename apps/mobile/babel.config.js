module.exports = {
  presets: ['babel-preset-expo'],
  // jest runs CommonJS, in which import() must become require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
