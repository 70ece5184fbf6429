import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/__tests__/**', '**/*.test.*', 'e2e/**'];

/** Each layer of the app may import only the layers before it. */
const LAYERS = [
  'domain',
  'device',
  'api',
  'storage',
  'actions',
  'hooks',
  'components',
  'features',
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@mhpdev/react-native-speech',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@react-native-ml-kit/*',
  '@react-native-voice/*',
  'react-native-audio-api',
  'react-native-localize',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-vision-camera',
];

const zones = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(index + 1).map(above => `./src/${above}`),
  })),
  ...readdirSync(`${import.meta.dirname}/src/features`).map(feature => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'Features never import each other.',
  })),
  {
    target: [
      './src/!(device)/**',
      './src/*.{ts,tsx}',
      './src/device/*.{ts,tsx}',
    ],
    from: './src/device/native',
    message: 'Only index.js hands in the native adapters.',
  },
  {
    target: ['./index.js', './src', './server', './contract'],
    from: ['./dev', './bench', './e2e'],
    message: 'Shipped code never imports a stand-in.',
  },
  { target: ['./src', './contract'], from: './server' },
  { target: ['./server', './contract'], from: './src' },
];

export default defineConfig(
  { ignores: ['android', 'ios', '.output', '**/dist'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.js', '{src,server,contract}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'import-x/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'src/device/native/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import icons singly: lucide-react-native/icons/check.',
            },
          ],
          patterns: [
            {
              group: DEVICE_LIBRARIES,
              message: 'Device libraries belong in src/device/native.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          // Arguments are keys, screen names and formats; what shows is text and these props.
          callees: { exclude: ['.*'] },
          'object-properties': {
            include: ['label', 'title', 'message', 'hint'],
          },
          'jsx-attributes': {
            include: [
              'aria-label',
              'label',
              'title',
              'subtitle',
              'message',
              'placeholder',
            ],
          },
        },
      ],
    },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
