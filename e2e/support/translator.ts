import { createRequire } from 'node:module';

// The app is a CommonJS package, as Metro and Jest expect.
const { createI18n } = createRequire(import.meta.url)('../../src/i18n');

export const translator = (lang: string) => createI18n(lang).t;
