const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@sayem314',
  'standard-navigation',
  '@gorhom',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!${untranspiledPackages.join('|')})`,
  ],
  // Their compiled builds read every export of react-native, which loads native modules.
  moduleNameMapper: {
    '^(@gorhom/bottom-sheet|react-native-draggable-flatlist)$':
      '<rootDir>/node_modules/$1/src',
  },
  // The first render in a file also compiles React Native's lazy modules.
  testTimeout: 180_000,
};
