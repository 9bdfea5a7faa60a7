require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

// A fixed seed makes property-based tests reproducible.
require('fast-check').configureGlobal({seed: 1});

// findBy* and waitFor give up after 1 second by default, which a busy machine exceeds.
require('@testing-library/react-native/pure').configure({
  asyncUtilTimeout: 20_000,
});

// The library's own cleanup first yields to timers, which update lists and tabs outside act().
afterEach(require('@testing-library/react-native/pure').cleanupAsync);

// The preset ends a native animation from a real timer, after which a tab view updates outside act().
require('react-native').NativeModules.NativeAnimatedModule.startAnimatingNode =
  jest.fn();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
