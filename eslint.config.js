const javascript = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const importPlugin = require('eslint-plugin-import');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const SOURCE_FILES = ['{src,specs,functions/src,dev,scripts}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEVICE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  'expo-image-manipulator',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera*',
];
const FRAMEWORK_PACKAGES = ['react', 'react-*', '@react-*/*', '@reduxjs/*'];

/** Directories of src/ from the highest layer to the lowest. A layer imports only later ones. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['storage', 'services'],
  ['domain'],
  ['data'],
];

function restrictImports(files, directories, packages) {
  const patterns = [
    {
      regex: `^(\\.\\./)+(src/)?(${['dev', 'test', ...directories].join('|')})/`,
      message: 'This import violates the dependency direction in docs/architecture.md.',
    },
  ];
  if (packages.length > 0) {
    patterns.push({ group: packages, message: 'This package is not allowed in this layer.' });
  }
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const layerRules = LAYERS.map((directories, index) => {
  const isPure = directories.includes('domain') || directories.includes('data');
  return restrictImports(
    directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
    LAYERS.slice(0, index).flat(),
    isPure ? [...DEVICE_PACKAGES, ...FRAMEWORK_PACKAGES] : DEVICE_PACKAGES,
  );
});

module.exports = defineConfig(
  { ignores: ['android', 'ios', 'build', '.expo', '**/lib', 'src/data/generated'] },
  javascript.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended, reactHooks.configs.flat.recommended],
  },
  {
    plugins: { import: importPlugin },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        { 'newlines-between': 'always', alphabetize: { order: 'asc', caseInsensitive: true } },
      ],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['src/**/*.{ts,tsx}', 'index.js'], [], DEVICE_PACKAGES),
  ...layerRules,
  restrictImports(['src/services/native/**/*.{ts,tsx}'], LAYERS.slice(0, 3).flat(), []),
  restrictImports(['functions/src/**/*.ts'], LAYERS.slice(0, 4).flat(), FRAMEWORK_PACKAGES),
  {
    files: ['src/{screens,components,hooks,navigation}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a token from src/constants/themes.ts instead of a colour literal.',
        },
      ],
    },
  },
);
