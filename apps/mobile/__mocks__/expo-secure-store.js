const secrets = new Map();

module.exports = {
  secrets,
  canUseBiometricAuthentication: () => true,
  getItemAsync: jest.fn(async (name) => secrets.get(name)?.value ?? null),
  setItemAsync: jest.fn(async (name, value, options) => void secrets.set(name, { value, options })),
  deleteItemAsync: async (name) => void secrets.delete(name),
};
