import { test as base, expect } from '@playwright/test';
import { serveStack } from '../../dev/harness/stack';
import { standInControl } from '../../dev/harness/standInControl';

export { expect };
export { openApp, restartApp } from '../../dev/harness/openApp';

type Fixtures = {
  standIn: ReturnType<typeof standInControl>;
  cleanConsole: void;
};
type WorkerFixtures = { stack: Awaited<ReturnType<typeof serveStack>> };

// Chromium itself logs every cut connection and error status, and Reanimated notes
// that Reduce Motion is on, which the tours ask for.
const BROWSER_NOISE =
  /^Failed to load resource|GL Driver|GPU stall|^\[Reanimated\] Reduced motion setting is enabled/;

export const test = base.extend<Fixtures, WorkerFixtures>({
  // A server for each worker, so that one test's faults reach no other.
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const stack = await serveStack(JSON.parse(process.env.PREPARED_STACK!));
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ stack }, provide) => provide(stack.webUrl),

  standIn: [
    async ({ stack }, provide) => {
      const standIn = standInControl(stack.apiUrl);
      await standIn.setFaults({ pace: 'instant' });
      await provide(standIn);
      await standIn.reset();
    },
    { auto: true },
  ],

  cleanConsole: [
    async ({ page }, provide) => {
      const complaints: string[] = [];
      page.on('pageerror', error =>
        complaints.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        const isComplaint = ['error', 'warning'].includes(message.type());
        if (isComplaint && !BROWSER_NOISE.test(message.text()))
          complaints.push(message.text());
      });
      await provide();
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],
});
