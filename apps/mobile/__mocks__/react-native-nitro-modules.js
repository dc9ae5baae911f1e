// react-native-mmkv swaps in its own memory version under jest, but imports this first.
exports.NitroModules = {};
