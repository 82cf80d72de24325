jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('fast-check').configureGlobal({ seed: 1, numRuns: 500 });
