import type { Page } from '@playwright/test';

/** Stores a sample plan, after `adjust` has had its way with it. */
export async function seedPlan(
  page: Page,
  journey = {},
  visitedStops = 0,
  adjust = (_plan: any) => {},
) {
  const plan = await page.evaluate(
    ([changes, visited]: any) => temavia.samples.samplePlan(changes, visited),
    [journey, visitedStops],
  );
  adjust(plan);
  await page.evaluate(
    rows => temavia.samples.storeSamples(temavia.app, rows),
    plan,
  );
  return plan;
}

/** Puts a fresh Route over the Library. */
export function openRoute(page: Page, journeyId: string, stopId?: string) {
  return page.evaluate(
    params =>
      temavia.navigation.reset({
        index: 1,
        routes: [{ name: 'Tabs' }, { name: 'Route', params }],
      }),
    { journeyId, stopId },
  );
}

export const unpin = (stop: object) =>
  Object.assign(stop, { lat: null, lon: null });
