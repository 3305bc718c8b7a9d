/* global jest */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// sonner-native calls this, and reanimated's mock lacks it.
require('react-native-reanimated/mock').useReducedMotion = () => true;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out under Jest, so FlashList is told the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(400, 900),
    measureFirstChildLayout: box(400, 900),
    measureItemLayout: box(400, 56),
  };
});

jest.mock('./src/i18n/saved-language', () => ({
  readSavedLanguage: () => null,
  saveLanguage: () => {},
}));

// Seeing Node's Buffer, the GBK encoder would take Expo's TextDecoder for Node's. A phone has none.
jest.mock('@exodus/bytes/multi-byte.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/multi-byte.js');
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
});

// Skia needs an engine, which only the charts' own test loads.
jest.mock('./src/areas/reports/chart/Bars', () => ({ Bars: () => null }));

// A test scans with fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data }).
jest.mock('expo-camera', () => ({
  CameraView: require('react-native').View,
  Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
}));
jest.mock('./src/device/feedback/output', () => ({ playSound: jest.fn(), vibrate: jest.fn() }));

// A test chooses a file with pickFile.mockResolvedValueOnce({ name, bytes }).
jest.mock('./src/device/files', () => ({
  pickFile: jest.fn(async () => null),
  saveFile: jest.fn(async () => {}),
}));

// React Native's mock of TextInput lacks this method of the real one.
require('react-native').TextInput.prototype.setSelection = jest.fn();
