const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
};

/** Component tests (`*.test.tsx`) run once per phone platform. */
function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    // Project files get the React Compiler, as in production, and `import()` as a `require`.
    transform: {
      '^(?!.*node_modules).*\\.tsx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
      // three's 2 MB need only their module syntax converted, not the whole React Native preset.
      'three\\.(core|module)\\.js$': [
        'babel-jest',
        { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
      ],
    },
    // three is published as an ES module only.
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      '^three$': '<rootDir>/node_modules/three/build/three.module.js',
    },
    transformIgnorePatterns: require(
      `jest-expo/${platform}/jest-preset`,
    ).transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(three|')),
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupComponentTests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      // Each read of a global calls an interceptor of Jest's VM context, which dominates hot
      // loops. These globals are passed to each module as parameters instead.
      sandboxInjectedGlobals: ['Array', 'Infinity', 'Math', 'Number', 'Object'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
