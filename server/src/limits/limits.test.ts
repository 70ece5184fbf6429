import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  GREETING,
  liveServers,
  PATIENTLY,
  postJson,
  TRANSLATED,
} from '../__tests__/liveServer';
import {
  goodReply,
  KYOTO,
  scriptedModel,
  untilAborted,
} from '../__tests__/scriptedModel';

const { start, query } = liveServers();

const translator = () =>
  scriptedModel(call => {
    call.onUsage({ inputTokens: 700, outputTokens: 42 });
    return TRANSLATED;
  });

const translate = (url: string, from = '203.0.113.1') =>
  postJson(`${url}/translate`, GREETING, {
    headers: { 'X-Forwarded-For': from },
  });

beforeEach(() => void vi.setSystemTime('2027-04-05T12:00:00Z'));
afterEach(() => vi.useRealTimers());

function skipToTomorrow() {
  vi.setSystemTime(Date.now() + 86_400_000);
}

describe('per-address limits', () => {
  it('count the four AI calls together, and geocoding apart', async () => {
    const model = translator();
    const { url } = await start(model, {
      AI_CALLS_PER_HOUR: '1',
      GEOCODE_CALLS_PER_MINUTE: '1',
    });
    expect((await translate(url)).status).toBe(200);

    for (const path of ['route', 'translate', 'photo', 'report']) {
      const response = await postJson(`${url}/${path}`, {});
      expect(await response.json()).toMatchObject({ code: 'rate_limited' });
      expect(response.headers.get('Retry-After')).toBe('3600');
    }
    expect(model.calls).toHaveLength(1);

    const geocode = `${url}/geocode?q=Gion&bbox=${KYOTO.bbox}`;
    expect((await fetch(geocode)).status).toBe(200);
    expect((await fetch(geocode)).status).toBe(429);
    expect((await fetch(`${url}/health`)).status).toBe(200);
  });

  it.each([
    ['ignore X-Forwarded-For by default', '', 429],
    ['follow it behind a trusted proxy', '1', 200],
  ])('%s', async (_, TRUSTED_PROXY_HOPS, status) => {
    const { url } = await start(translator(), {
      AI_CALLS_PER_HOUR: '1',
      TRUSTED_PROXY_HOPS,
    });
    await translate(url, '203.0.113.1');
    expect((await translate(url, '203.0.113.2')).status).toBe(status);
    expect((await translate(url, '203.0.113.3, 203.0.113.1')).status).toBe(429);
  });

  it("rename a caller each day, and forget yesterday's salt and counters", async () => {
    const { url } = await start(translator());
    await translate(url);
    skipToTomorrow();
    await translate(url);
    expect(await query('TABLE rate_counters')).toHaveLength(2);

    await start(translator());
    expect(await query('TABLE rate_counters')).toHaveLength(1);
    expect(await query('TABLE daily_salt')).toHaveLength(1);
  });
});

describe('the daily token budget', () => {
  it('counts what was used, stops calls when spent, and opens again next day', async () => {
    const model = translator();
    const { url } = await start(model, { DAILY_TOKEN_BUDGET: '10000' });
    await translate(url);
    expect(await query('SELECT tokens FROM token_spend')).toEqual([
      { tokens: '742' },
    ]);

    await query('UPDATE token_spend SET tokens = 9900');
    for (const response of [
      await translate(url),
      await postJson(`${url}/route`, KYOTO),
    ]) {
      expect(response.status).toBe(503);
      expect(response.headers.get('Retry-After')).toBe(String(12 * 3600));
      expect(await response.json()).toMatchObject({ code: 'budget_spent' });
    }
    expect(model.calls).toHaveLength(1);

    skipToTomorrow();
    expect((await translate(url)).status).toBe(200);
  });

  it('lets a route that has started finish, and charges all its calls', async () => {
    const model = scriptedModel(call => {
      call.onUsage({ inputTokens: 9000, outputTokens: 1000 });
      return goodReply(call);
    });
    const { url } = await start(model, { DAILY_TOKEN_BUDGET: '20000' });
    expect(await (await postJson(`${url}/route`, KYOTO)).text()).toContain(
      '"done"',
    );
    expect(await query('SELECT tokens FROM token_spend')).toEqual([
      { tokens: '50000' },
    ]);
  });

  it('admits nothing when it is zero', async () => {
    const { url } = await start(translator(), { DAILY_TOKEN_BUDGET: '0' });
    expect((await translate(url)).status).toBe(503);
  });
});

it('answers 503 beyond the live routes, until a caller leaves and its calls stop', async () => {
  const model = scriptedModel(call =>
    call.task === 'syllabus' ? goodReply(call) : untilAborted(call.signal),
  );
  const { url } = await start(model, { MAX_LIVE_ROUTES: '1' });
  const first = await postJson(`${url}/route`, KYOTO);
  await expect.poll(() => model.calls.length, PATIENTLY).toBe(5);

  const second = await postJson(`${url}/route`, KYOTO);
  expect(second.status).toBe(503);
  expect(await second.json()).toMatchObject({ code: 'busy' });

  await first.body.cancel();
  await expect
    .poll(() => model.calls.every(call => call.signal.aborted), PATIENTLY)
    .toBe(true);
  expect((await postJson(`${url}/route`, KYOTO)).status).toBe(200);
});
