/** A feature imports only features of a later layer, and only through their index.ts. */
const FEATURE_LAYERS = [
  ['home', 'unit-detail', 'settings'],
  ['export'],
  ['burns'],
  ['weather'],
  ['audits', 'plans', 'stewardship'],
  ['auth', 'photos', 'units'],
];

const featureZones = FEATURE_LAYERS.flatMap((layer, layerIndex) => {
  const importableFeatures = FEATURE_LAYERS.slice(layerIndex + 1).flat();
  return layer.map(feature => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`, ...importableFeatures.map(name => `./${name}/index.ts`)],
  }));
});

const layerZones = [
  { target: ['./src', './App.tsx', './index.js'], from: ['./dev', './test'] },
  { target: './src/features', from: ['./src/app', './src/services/platform'] },
  { target: './src/services', from: ['./src/app', './src/features'] },
  {
    target: ['./src/shared', './src/theme', './src/i18n', './src/config'],
    from: ['./src/app', './src/features', './src/services'],
  },
];

const NATIVE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-nitro-sqlite',
  'react-native-share',
  'react-native-vision-camera',
];

// Node and Chromium have these, so no test detects their use.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const GLOBALS_ABSENT_IN_HERMES = [
  'Buffer',
  'FinalizationRegistry',
  'Iterator',
  'ReadableStream',
  'Temporal',
  'TextDecoder',
  'WebAssembly',
  'crypto',
  'document',
  'structuredClone',
  'window',
];
const PROPERTIES_ABSENT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Uint8Array', property: 'fromBase64' },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  settings: { 'import/ignore': ['node_modules'] },
  ignorePatterns: ['/build/', '/coverage/', '/server/', '/src/services/api/schema.ts'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'import/no-duplicates': 'error',
    'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    'no-nested-ternary': 'error',
  },
  overrides: [
    {
      files: ['App.tsx', '{src,dev,scripts,bench}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['App.tsx', 'index.js', 'src/**/*.{ts,tsx}'],
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
        'no-restricted-globals': [
          'error',
          ...GLOBALS_ABSENT_IN_HERMES.map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...PROPERTIES_ABSENT_IN_HERMES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
        ],
        // A browser accepts a string outside a text component, and a phone does not.
        'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['src/services/platform/**', 'src/config/buildConfig.ts'],
      rules: { 'no-restricted-imports': ['error', ...NATIVE_LIBRARIES] },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['src/theme/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
            message: 'Color literals belong in src/theme/.',
          },
        ],
      },
    },
    {
      files: ['{test,__tests__}/**/*.{js,ts,tsx}'],
      env: { jest: true },
      rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
    },
  ],
};
