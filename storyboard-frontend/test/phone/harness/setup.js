// Stand-ins for native modules: each library's own where it has one. jest-expo supplies the rest, among them
// expo-file-system's in-memory files.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Its classes extend native ones, which jest-expo lacks.
jest.mock('expo-media-library', () => ({
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    Asset: { create: jest.fn(async () => ({})) },
}));

// jest-expo lacks the native module of one sensor, and the library loads them all.
jest.mock('expo-sensors', () => ({ DeviceMotion: require('expo-sensors/build/DeviceMotion').default }));

// expo-linking reads the app's scheme from here.
jest.mock('expo-constants', () => {
    const constants = jest.requireActual('expo-constants');
    const expoConfig = require('../../../app.json').expo;
    return { ...constants, __esModule: true, default: { ...constants.default, expoConfig, linkingUri: '' } };
});

// There is no GL here: the view lays out, and its context never arrives.
jest.mock('expo-gl', () => {
    const { View } = require('react-native');
    const GLView = ({ onContextCreate, ...props }) => <View testID="GLView" {...props} />;
    GLView.createContextAsync = jest.fn(() => new Promise(() => {}));
    GLView.destroyContextAsync = jest.fn(async () => true);
    GLView.takeSnapshotAsync = jest.fn();
    return { GLView };
});

// Seeing Node's Buffer, this library would trust Expo's UTF-8-only TextDecoder. A phone has no Buffer.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
