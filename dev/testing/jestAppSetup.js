/* global afterAll, beforeEach, jest */
require('react-native-reanimated').setUpTests();
// Scenes wait for a real backend, which shares the processor with the other test workers.
require('@testing-library/react-native').configure({asyncUtilTimeout: 20_000});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));

// The backend also answers between a test's steps, where no act() can wrap the update.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

// The preset's mock returns undefined where a phone returns a promise.
beforeEach(() => {
  require('react-native').Linking.getInitialURL.mockResolvedValue(null);
});

// A closing sheet sets a 200 ms timer that outlives it, and that throws once Jest has torn down.
afterAll(() => require('node:timers/promises').setTimeout(250));
