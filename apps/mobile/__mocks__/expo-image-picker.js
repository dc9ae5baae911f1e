const cancelled = async () => ({ canceled: true, assets: null });

module.exports = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(cancelled),
  launchImageLibraryAsync: jest.fn(cancelled),
};
