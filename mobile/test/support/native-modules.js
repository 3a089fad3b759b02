// Stand-ins for the phone's own code. Everything above it, the libraries included, is the real thing.
const mockDefault = (value) => ({ __esModule: true, default: value });
const mockView = (name) => (props) => require('react').createElement(name, props);

jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  mockDefault(require('./network').nativeNetworking),
);
jest.mock('expo-network', () => require('./network').expoNetwork);
jest.mock('@react-native-async-storage/async-storage', () => mockDefault(require('./storage').asyncStorage));
jest.mock('expo-secure-store', () => require('./storage').secureStore);
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    ...mockDefault({ ...actual.default, expoConfig: { scheme: 'realestateplot', extra: {} } }),
  };
});
jest.mock('expo-image', () => ({
  Image: Object.assign(mockView('ExpoImage'), {
    clearMemoryCache: jest.fn(async () => true),
    clearDiskCache: jest.fn(async () => true),
  }),
}));
jest.mock('react-native-webview', () => ({ WebView: mockView('WebView') }));
jest.mock('react-native-maps', () => ({
  ...mockDefault(mockView('MapView')),
  Marker: mockView('Marker'),
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker/src/ImagePicker.types'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});

// Neither may come due while a cold run compiles a screen. Tests that need one fire its timer.
jest.mock('@/constants/timing', () => ({
  TIMING: { ...jest.requireActual('@/constants/timing').TIMING, timeoutMs: 250_000, refreshMs: 260_000 },
}));

// A toast's timer, or a late save's, must not keep Jest's process alive.
const startTimer = global.setTimeout;
global.setTimeout = (...args) => startTimer(...args).unref();

global.FormData = require('react-native/Libraries/Network/FormData').default;
global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
