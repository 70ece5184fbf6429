import { afterEach, expect, it, vi } from 'vitest';
import { KYOTO } from '../__tests__/scriptedModel';
import { queuedLookUps } from './queuedLookUps';

afterEach(() => vi.useRealTimers());

it.each([
  ['every place from a quick gazetteer', 10, 100],
  ['no pin for the places that wait too long', 5000, 32],
])('gives %s', async (_, lookUpMs, pins) => {
  vi.useFakeTimers();
  const findPlace = vi.fn(
    () => new Promise(found => setTimeout(found, lookUpMs, { lat: 35 })),
  );
  const lookUps = queuedLookUps({ findPlace });
  const matches = Array.from({ length: 100 }, () =>
    lookUps.findPlace(['Gion'], KYOTO.bbox),
  );
  expect(findPlace).toHaveBeenCalledTimes(16);

  await vi.runAllTimersAsync();
  expect((await Promise.all(matches)).filter(Boolean)).toHaveLength(pins);
});
