const undecided = { status: 'undetermined', granted: false, canAskAgain: true };

module.exports = {
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => undecided),
  requestForegroundPermissionsAsync: jest.fn(async () => undecided),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
};
