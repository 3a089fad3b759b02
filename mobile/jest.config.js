const preset = require('jest-expo/jest-preset');

const untranspiled = ['@rn-primitives', '@shopify/flash-list', '@gorhom', 'nativewind'].join('|');

// test/support/network.ts leads this address to the test's own server, and refuses every other.
process.env.EXPO_PUBLIC_API_URL = 'https://plots.example';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  globalSetup: '<rootDir>/test/support/global-setup.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native-modules.js'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${untranspiled}|`),
  ),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Its source, as Metro takes it: the compiled worklets would capture the whole of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '\\.css$': '<rootDir>/test/support/empty.js',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  // `renderRouter` turns on fake timers, under which a real server's answers would always come too late.
  fakeTimers: {
    doNotFake: [
      'Date',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
    ].concat(['Immediate', 'Interval', 'Timeout'].flatMap((timer) => [`set${timer}`, `clear${timer}`])),
  },
  // With a cold cache, the first test also waits for every screen to be compiled.
  testTimeout: 300_000,
};
