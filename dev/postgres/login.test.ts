import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { databaseAddresses } from './address';
import { ensureDatabase } from './databases';
import { findLogin } from './login';
import { createThrowawayDatabase } from './throwawayDatabase';

function frame(type, body) {
  const head = Buffer.alloc(5, type);
  head.writeInt32BE(body.length + 4, 1);
  return Buffer.concat([head, Buffer.from(body)]);
}

const REFUSAL = frame('E', 'SFATAL\0C28P01\0Mauthentication failed\0\0');

/** A server that answers a login with `reply`, or a closed port without one. */
async function addressThat(reply?) {
  const server = createServer(socket =>
    socket.on('error', () => {}).once('data', () => socket.end(reply)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `postgres://ada:s3cret@127.0.0.1:${server.address().port}/temavia`;
  if (reply) onTestFinished(() => void server.close());
  else await once(server.close(), 'close');
  return url;
}

const adviceFor = addresses =>
  findLogin(addresses).catch(error => error.message);

test('a set DATABASE_URL is the only address, and a blank one counts as unset', () => {
  const DATABASE_URL = 'postgres://ada@127.0.0.1:6543/mine';
  expect(databaseAddresses({ DATABASE_URL })).toEqual([DATABASE_URL]);
  expect(databaseAddresses({ DATABASE_URL: ' ' })).toEqual(
    databaseAddresses({}),
  );
});

test('a bad address names the setting', async () => {
  expect(() => databaseAddresses({ DATABASE_URL: 'localhost' })).toThrow(
    'DATABASE_URL',
  );
  expect(await adviceFor(['postgres://ada:a#b@127.0.0.1/x'])).toContain(
    '# as %23',
  );
});

test('an unreachable server is named, without the password', async () => {
  const advice = await adviceFor([await addressThat()]);
  expect(advice).toMatch(
    /^Cannot reach PostgreSQL at 127.0.0.1:\d+ \(ECONNREFUSED\).*DATABASE_URL/s,
  );
  expect(advice).not.toContain('s3cret');
});

test('a refused login is reported rather than an unreachable address', async () => {
  const advice = await adviceFor([
    await addressThat(),
    await addressThat(REFUSAL),
  ]);
  expect(advice).toMatch(/refused the login of "ada".*DATABASE_URL/s);
  expect(advice).not.toContain('s3cret');
});

test('the first login that works is used, and its database is made once', async () => {
  const { url, drop } = await createThrowawayDatabase();
  await drop();
  expect(await findLogin([url])).toMatchObject({ exists: false });
  onTestFinished(drop);

  expect(await ensureDatabase([await addressThat(REFUSAL), url])).toBe(url);
  expect(await findLogin([url])).toMatchObject({ exists: true });
  expect(await ensureDatabase([url])).toBe(url);
});
