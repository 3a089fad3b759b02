const preset = require('jest-expo/jest-preset');

const untranspiled = ['@rn-primitives', '@shopify/flash-list', '@gorhom', 'nativewind'].join('|');

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native-modules.js'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${untranspiled}|`),
  ),
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/empty.js',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  testTimeout: 120_000,
};
