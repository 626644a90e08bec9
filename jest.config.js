const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  'gifted-charts-core',
  'nativewind',
  'standard-navigation',
];

// babel-preset-expo reads these from its caller. `supportsReactCompiler` compiles components as Metro does.
const BABEL_CALLER = { name: 'metro', bundler: 'jest', platform: 'android', supportsReactCompiler: true };

module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.{js,jsx,ts,tsx}'],
  testEnvironment: '<rootDir>/test/setup/environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/native-mocks.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/setup/empty-module.js',
    // Metro resolves this entry to its source. The worklets plugin misses the gestures in its CommonJS build.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^@/(.*)$': '<rootDir>/$1',
  },
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: BABEL_CALLER }] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    // Babel loads these itself.
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  // With a cold cache, the first render also transforms React Native's lazily required modules.
  testTimeout: 120_000,
};
