function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    // React Compiler's memoization decides when effects run, so tests compile as Metro does.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    moduleNameMapper: {
      // expo-router's test library forces Reanimated's mock, which lacks useReducedMotion.
      '^react-native-reanimated/mock$': '<rootDir>/test/setup/actual-reanimated.js',
      // The precompiled build of this component contains no worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/native-modules.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // A worker's heap grows with every file that renders the app.
  workerIdleMemoryLimit: '1500MB',
  // With a cold cache, a file's first render transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
