const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'p-limit',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/jestSetup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  // The first test of a cold run waits for React Native to be transpiled.
  testTimeout: 120_000,
};
