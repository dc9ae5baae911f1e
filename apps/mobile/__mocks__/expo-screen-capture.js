const keys = new Set();

/** The app's current window. Android replaces it without restarting the script. */
exports.window = { secure: false };

// As in Expo, only a key that has not been seen reaches the native side.
exports.preventScreenCaptureAsync = async (key = 'default') => {
  if (!keys.has(key)) exports.window.secure = true;
  keys.add(key);
};
exports.enableAppSwitcherProtectionAsync = async () => {
  exports.window.secure = true;
};
