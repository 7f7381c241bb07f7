import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

const forbid = (target, ...from) => ({ target, from });

// rules ← server, and rules ← services ← contexts ← components and screens.
const IMPORT_DIRECTIONS = [
  forbid('./rules', './app', './server'),
  forbid('./server', './app', './bench', './e2e'),
  forbid('./app', './server', './bench', './e2e'),
  ...['./app/src/services', './app/src/config', './app/src/locales'].map((target) =>
    forbid(target, './app/src/contexts', './app/src/components', './app/src/screens', './app/src/navigation'),
  ),
  forbid('./app/src/contexts', './app/src/components', './app/src/screens', './app/src/navigation'),
  forbid('./app/src/components', './app/src/services', './app/src/screens', './app/src/navigation'),
  forbid('./app/src/screens', './app/src/services'),
];

const DEVICE_PACKAGES = [
  'axios',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-background-task',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-notifications',
  'expo-sharing',
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'app/android', 'app/ios']),
  js.configs.recommended,
  {
    ignores: ['app/**'],
    plugins: { import: importPlugin },
  },
  {
    files: ['*.js', 'rules/test/**', 'server/**', 'scripts/**', 'bench/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['server/desk/public/**', 'e2e/**', 'bench/app/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['app/**/*.js'], extends: [expo] },
  {
    files: ['app/*.config.js', 'app/metro/**', 'app/plugins/**', 'app/test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_DIRECTIONS }],
    },
  },
  {
    files: ['rules/*.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules take the time as an argument.' },
      ],
    },
  },
  {
    files: ['app/src/services/**'],
    rules: { 'no-restricted-imports': ['error', 'react'] },
  },
  {
    files: ['app/src/{screens,components,contexts,navigation}/**'],
    rules: { 'no-restricted-imports': ['error', ...DEVICE_PACKAGES] },
  },
]);
