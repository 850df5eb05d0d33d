// Replaces the native modules that Jest cannot load.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock')
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/react-native-skia', () => ({
  Canvas: 'SkiaCanvas',
  Group: 'SkiaGroup',
  Path: 'SkiaPath',
  RoundedRect: 'SkiaRoundedRect',
}));
// FlashList renders no rows without native layout measurements.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: 'NavigationBar' }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => {
  const getLocales = () => [{ languageCode: 'en' }];
  return { getLocales, useLocales: getLocales };
});
// Hermes has no Buffer. With Node's, the library takes Expo's TextDecoder for a native one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const encoding = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = nodeBuffer;
  return encoding;
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T08:00') });
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});
