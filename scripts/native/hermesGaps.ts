// Chromium and Node have all of these, so no test would notice one in use.
import { Linter } from 'eslint';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** The globals of browsers and Node that Hermes or React Native also define. */
const PHONE_GLOBALS = `
  AbortController AbortSignal Blob File FileReader FormData Headers Request
  Response TextEncoder URL URLSearchParams WebSocket XMLHttpRequest atob btoa
  cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval
  clearTimeout console fetch global performance queueMicrotask
  requestAnimationFrame requestIdleCallback require setImmediate setInterval
  setTimeout`.split(/\s+/);

const MISSING_STATICS = {
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  AbortSignal: ['abort', 'any', 'timeout'],
  URL: ['canParse', 'parse'],
};

const MISSING_METHODS = [
  'formatRange',
  'formatRangeToParts',
  'getReader',
  'throwIfAborted',
  'toSorted',
];

const missingGlobals = Object.keys({
  ...globals.browser,
  ...globals.node,
}).filter(name => !PHONE_GLOBALS.includes(name));

const config: Linter.Config = {
  files: ['**/*.{js,ts,tsx}'],
  languageOptions: { parser: tseslint.parser },
  rules: {
    'no-restricted-globals': [
      'error',
      { globals: missingGlobals, checkGlobalObject: true },
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
        properties.map(property => ({ object, property })),
      ),
      ...MISSING_METHODS.map(property => ({ property })),
    ],
  },
};

export const findHermesGaps = (file: string, source: string) =>
  new Linter()
    .verify(source, config, { filename: file, allowInlineConfig: false })
    .map(
      ({ line, message }) =>
        `${file}:${line} would fail on a phone. ${message}`,
    );
