import { expect, test } from 'vitest';
import { contentProblems } from './bundleContents';

const APP = [
  'index.js',
  'src/App.tsx',
  'contract/src/index.ts',
  'node_modules/intl-pluralrules/polyfill.js',
];

test('the app, its contract and its libraries ship', () => {
  expect(contentProblems(APP)).toEqual([]);
});

test.each([
  'dev/fakeModelApi.ts',
  'server/src/app.ts',
  'src/domain/__tests__/samples.ts',
  'node_modules/react-native-web/dist/index.js',
])('%s is refused', file => {
  expect(contentProblems([...APP, file])).toEqual([`${file} must not ship.`]);
});

test('a bundle needs plural rules', () => {
  expect(contentProblems(['index.js'])).toEqual([
    expect.stringContaining('intl-pluralrules'),
  ]);
});
