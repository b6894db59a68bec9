const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Each layer of src/ with the other layers that it may import. */
const ALLOWED_LAYER_IMPORTS = {
  core: [],
  theme: [],
  components: ['theme', 'core/numbers.ts'],
  services: ['core'],
  data: ['services', 'core'],
  features: ['data', 'services', 'core', 'components', 'theme', 'lazy'],
  screens: ['features', 'data', 'services', 'core', 'components', 'theme'],
  navigation: ['screens', 'features', 'data', 'services', 'core', 'components', 'theme', 'lazy'],
};

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const featureNames = readdirSync('./src/features');

/** Code outside a feature imports only its index.ts. */
const featureZones = featureNames.map((name) => ({
  target: [
    './src/*.tsx',
    './src/navigation',
    './src/screens',
    ...featureNames
      .filter((otherName) => otherName !== name)
      .map((otherName) => `./src/features/${otherName}`),
  ],
  from: `./src/features/${name}`,
  except: ['./index.ts'],
}));

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.cache/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Draw from a RandomSource.' },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // The type checker reports the same faults without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ['./src/features', './src/navigation'], from: './src/lazy/bundle.ts' },
            { target: ['./src', './index.ts'], from: ['./dev', './test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|papaparse$)',
              message: 'src/core imports only relative modules and papaparse.',
            },
          ],
        },
      ],
    },
  },
]);
