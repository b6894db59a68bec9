const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
};

const TRANSFORMER_PATH = '<rootDir>/test/sharedBabelTransformer.js';

function createTransforms(platform) {
  return {
    // Project files get the React Compiler, as in production, and `import()` as a `require`.
    '^(?!.*node_modules).*\\.tsx?$': [
      TRANSFORMER_PATH,
      {
        platform,
        caller: { supportsReactCompiler: true },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
    // three's 2 MB need only their module syntax converted, not the whole React Native preset.
    'three\\.(core|module)\\.js$': [
      TRANSFORMER_PATH,
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
    '\\.[jt]sx?$': [TRANSFORMER_PATH, { platform }],
  };
}

/** Component tests (`*.test.tsx`) run once per phone platform. */
function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transform: createTransforms(platform),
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
      transform: createTransforms(),
      // Each read of a global calls an interceptor of Jest's VM context, which dominates hot
      // loops. These globals are passed to each module as parameters instead.
      sandboxInjectedGlobals: ['Array', 'Infinity', 'Math', 'Number', 'Object'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
