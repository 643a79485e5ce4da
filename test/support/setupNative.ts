import { configure } from '@testing-library/react-native';

// The first render of a screen also transforms its modules.
configure({ asyncUtilTimeout: 30_000 });

jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => jest.requireActual('./fakes/aesModule'));
jest.mock('expo-crypto/build/ExpoCrypto', () =>
  jest.requireActual('expo-crypto/build/ExpoCrypto.web'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout pass, so FlashList would render no items.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

// require.context exists only in Metro.
jest.mock('@/shell/routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('app'),
}));

// createURL reads the scheme from the app manifest, which exists only in a build.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `quitanza://${path}`,
}));
