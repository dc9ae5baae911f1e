const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['<rootDir>/test/setup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/real-time.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {
    '\\.(ttf|pmtiles|pbf|zip)$': '<rootDir>/test/asset.js',
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { configFile: `${__dirname}/babel.config.js`, caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  // Most of the app's libraries ship only as ES modules, so everything but jest's own machinery is transformed.
  transformIgnorePatterns: ['/node_modules/(@babel|@photostructure|react|react-test-renderer|scheduler|lodash)/'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 600_000 };
