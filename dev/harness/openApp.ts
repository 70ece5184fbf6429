import type { Page } from '@playwright/test';
import type { Settings } from '../../src/domain/settings';

const appIsReady = (page: Page) =>
  page.waitForFunction(() => globalThis.temavia?.navigation.isReady());

/** Opens the app past Onboarding. Settings that the app later stores win over these. */
export async function openApp(
  page: Page,
  settings: Partial<Settings> = {},
  url = '/',
): Promise<void> {
  await page.addInitScript(
    json => {
      if (sessionStorage.getItem('seeded')) return;
      sessionStorage.setItem('seeded', 'yes');
      localStorage.setItem('temavia.settings', json);
    },
    JSON.stringify({ onboarded: true, ...settings }),
  );
  await page.goto(url);
  await appIsReady(page);
}

export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await appIsReady(page);
}
