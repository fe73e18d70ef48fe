import { jest } from '@jest/globals';

// Each of these libraries ships the stand-in for its native half.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-localize', () => ({
  ...require('react-native-localize/mock'),
  findBestLanguageTag: () => ({ languageTag: 'en', isRTL: false }),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
