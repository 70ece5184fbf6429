import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE_VIEWPORT } from '../dev/harness/chromium';

const fromHere = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url));

/** Midnight completes journeys and moves "today", so tests run where it is now noon. */
function zoneAtNoon() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: fromHere('./support/globalSetup.ts'),
  outputDir: fromHere('../.output/e2e'),
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: zoneAtNoon(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
