exports.preventScreenCaptureAsync = jest.fn(async () => {});
exports.enableAppSwitcherProtectionAsync = jest.fn(async () => {});
