// Stand-ins for native modules that every test needs. A feature mocks its own in its test.
require('react-native-gesture-handler/jestSetup');

// Phones have this. Without it RxDB waits on a chain of timers, which holds a worker open after its last test.
globalThis.requestIdleCallback = (run) => setTimeout(run).unref();

// Mapbox's own stand-in lacks two events that its native module has.
Object.assign(require('react-native').NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'CameraChanged',
  MapLoadingError: 'MapLoadingError',
});

jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));
jest.mock('expo-sqlite', () => require('./sqlite.js'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], FontDisplay: {} }));
jest.mock('expo-audio', () => require('./audio.js'));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});
