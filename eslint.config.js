import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { serverLayers } from './scripts/eslintLayers.js';

const NOT_ON_PHONES = 'Hermes lacks it, so it would pass the tests and crash on a phone.';

export default defineConfig([
  globalIgnores([
    'backend/prisma/generated',
    'frontend/{dist,.expo,android,ios}',
    '.cache',
    '.data',
    'test-results',
  ]),
  js.configs.recommended,
  { ignores: ['frontend/**', 'common/**'], languageOptions: { globals: globals.node } },
  serverLayers,
  {
    files: ['frontend/**/*.js'],
    extends: [expo],
    // Without a type checker, nothing else notices an import of a name that does not exist.
    rules: { 'import/named': 'error' },
  },
  {
    files: ['frontend/**/*.test.js', 'frontend/test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['frontend/**/*.js', 'common/**/*.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_ON_PHONES },
        { object: 'Object', property: 'groupBy', message: NOT_ON_PHONES },
        { object: 'Map', property: 'groupBy', message: NOT_ON_PHONES },
      ],
    },
  },
  { files: ['frontend/*.config.js'], languageOptions: { globals: globals.node } },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
]);
