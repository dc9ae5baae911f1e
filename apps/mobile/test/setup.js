// Only native modules are replaced, here and in __mocks__. Everything above them is the app's own code.
require('react-native-gesture-handler/jestSetup');
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

global.self = global;

const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: phone, screen: phone });

// A phone's Buffer is a polyfill, marked like this. Libraries that see Node's own assume Node's TextDecoder too.
Buffer.TYPED_ARRAY_SUPPORT = true;

// The real files, copied into jest-expo's file system in memory as a phone would unpack them.
jest.mock('expo-asset', () => {
  const { File, Paths } = require('expo-file-system');
  function fromModule(path) {
    const file = new File(Paths.cache, require('node:path').basename(path));
    const asset = { localUri: file.uri, downloadAsync: async () => asset };
    if (!file.exists) file.write(new Uint8Array(require('node:fs').readFileSync(path)));
    return asset;
  }
  return { Asset: { fromModule, loadAsync: async (path) => [fromModule(path)] } };
});
jest.mock('expo-font', () => ({ useFonts: () => [true, null], loadAsync: async () => {} }));
