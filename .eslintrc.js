// Top to bottom: a layer may import only the ones after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'jobs',
  'services',
  'engine',
];

const DEVICE_LIBRARIES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-documents/*',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-permissions',
    '**/modules/imaging/**',
  ],
  allowTypeImports: true,
  message: 'Only src/services talks to the device.',
};

const UI_LIBRARIES = {
  group: ['react', 'react-*', '**/theme/**', '**/i18n/**'],
  message: 'The engine and the jobs know nothing of the screens.',
};

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {
      paths: ['lucide-react-native', 'date-fns', 'date-fns/locale'].map(
        name => ({
          name,
          allowTypeImports: true,
          message: 'Import the one module you need: Metro bundles all of this.',
        }),
      ),
      patterns: [
        {
          group: ['**/dev/**', '**/test/**', '**/bench/**', '**/scripts/**'],
          message: 'The app ships without its development tools.',
        },
        ...patterns,
      ],
    },
  ],
});

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  files: [`src/${layer}/**/*.{ts,tsx}`],
  excludedFiles: ['**/__tests__/**'],
  rules: restrictImports(
    {
      group: LAYERS.slice(0, index + 1).map(above => `../**/${above}/**`),
      // Screens name the navigator's routes.
      allowTypeImports: layer === 'screens',
      message: `Imports point one way: ${LAYERS.join(' > ')}.`,
    },
    ...(layer === 'services' ? [] : [DEVICE_LIBRARIES]),
    ...(['jobs', 'engine'].includes(layer) ? [UI_LIBRARIES] : []),
  ),
}));

const NOT_IN_HERMES = 'Hermes does not have this.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'test-results/', 'ios/', 'vendor/'],
  reportUnusedDisableDirectives: true,
  rules: {
    // File formats are made of bits.
    'no-bitwise': 'off',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['**/__tests__/**'],
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
      rules: {
        ...restrictImports(DEVICE_LIBRARIES),
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-floating-promises': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'react-native/no-color-literals': 'error',
        'no-restricted-globals': [
          'error',
          { name: '__DEV__', message: 'Hand differences in through services.' },
          ...[
            'TextDecoder',
            'crypto',
            'structuredClone',
            'Buffer',
            'document',
          ].map(name => ({ name, message: NOT_IN_HERMES })),
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: NOT_IN_HERMES },
          ...[
            'PluralRules',
            'RelativeTimeFormat',
            'ListFormat',
            'Segmenter',
            'DisplayNames',
          ].map(property => ({
            object: 'Intl',
            property,
            message: NOT_IN_HERMES,
          })),
        ],
      },
    },
    ...layerRules,
  ],
};
