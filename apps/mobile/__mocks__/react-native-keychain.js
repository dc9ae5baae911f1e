const secrets = new Map();

module.exports = {
  ...jest.requireActual('../../../node_modules/react-native-keychain/src/enums'),
  secrets,
  getSupportedBiometryType: async () => 'Fingerprint',
  getGenericPassword: jest.fn(async ({ service }) => secrets.get(service) ?? false),
  setGenericPassword: async (username, password, options) =>
    secrets.set(options.service, { username, password, options }),
  resetGenericPassword: async ({ service }) => secrets.delete(service),
};
