const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const moduleNames = readdirSync(join(__dirname, 'src/modules'));

const phoneOnlyLibraries = [
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-image-crop-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-nfc-manager',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-vision-camera-barcode-scanner',
];

const testFiles = ['*.test.ts', '*.test.tsx'];

const layerZones = [
  { target: './src', from: './dev' },
  {
    target: ['./src/core', './src/shared', './src/platform'],
    from: ['./src/modules', './src/store'],
  },
  { target: './src/modules/**/*.screen.tsx', from: './src/**/*.repository.ts' },
  ...moduleNames.map(moduleName => ({
    target: [
      './src/navigation',
      './src/store',
      './src/app.tsx',
      ...moduleNames
        .filter(otherName => otherName !== moduleName)
        .map(otherName => `./src/modules/${otherName}`),
    ],
    from: `./src/modules/${moduleName}`,
    except: ['./index.ts'],
  })),
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  // React Native's sources are Flow, which the import plugin cannot parse.
  settings: { 'import/ignore': ['node_modules'] },
  ignorePatterns: ['*.generated.ts', 'android', 'ios', 'test-results'],
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    // A Playwright fixture's `use` parameter is not React's hook.
    { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: testFiles,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: testFiles,
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: layerZones },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/platform/phone/**'],
      rules: { 'no-restricted-imports': ['error', ...phoneOnlyLibraries] },
    },
    {
      files: ['src/shared/domain/**'],
      excludedFiles: testFiles,
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react*', '@react*', 'axios', '**/platform/*'] },
        ],
      },
    },
  ],
};
