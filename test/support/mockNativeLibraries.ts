jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Expo Router's testing library replaces Reanimated with this module, in which animations take no
// time and shared values reset on each render. Reanimated itself runs on Jest's fake timers.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => false),
}));

// FlashList's setup gives lists and cells a size, so that a long list renders only its first cells.
// It also replaces `FlashList` with an export that version 2.0 lacks.
jest.requireActual('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');
