import { defineConfig } from '@playwright/test';
import { LANGUAGES } from '@temavia/contract';
import base from '../playwright.config';

const SIZES = {
  '390': { viewport: { width: 390, height: 844 }, textScale: 1 },
  '320': { viewport: { width: 320, height: 568 }, textScale: 1 },
  large: { viewport: { width: 320, height: 568 }, textScale: 2 },
};

export default defineConfig<any>({
  ...base,
  testMatch: '*.screens.ts',
  timeout: 240_000,
  projects: LANGUAGES.flatMap(lang =>
    ['light', 'dark'].flatMap(colorScheme =>
      Object.entries(SIZES).map(([size, options]) => ({
        name: `${lang}-${colorScheme}-${size}`,
        use: {
          ...options,
          lang,
          locale: lang,
          colorScheme,
          contextOptions: { reducedMotion: 'reduce' },
        },
      })),
    ),
  ),
});
