import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { bundledSettings, readPhoneSettings } from './phoneSettings.cjs';

const bundled = (serverUrl: string, release: boolean, platform = 'ios') =>
  bundledSettings(
    { serverUrl, mapsKeys: { android: 'key', ios: '' } },
    { platform, release },
  );

test('a debug build reaches the dev server unless told otherwise', () => {
  expect(bundled('', false).serverUrl).toBe('http://127.0.0.1:8787');
  expect(bundled('http://mac.local:8787', false).serverUrl).toBe(
    'http://mac.local:8787',
  );
});

test.each(['', 'http://example.org', 'example.org', 'https://'])(
  'a release refuses "%s"',
  address => {
    expect(() => bundled(address, true)).toThrow('starts with https://.');
  },
);

test('a login is never built into the app', () => {
  expect(() => bundled('https://me:secret@example.org', true)).toThrow(
    'no login',
  );
});

test('the address keeps its path and loses its last slash', () => {
  expect(bundled('HTTPS://Example.org/api/', true).serverUrl).toBe(
    'https://example.org/api',
  );
});

test('each platform knows only whether it has its own Maps key', () => {
  expect(bundled('', false, 'android').hasMapsKey).toBe(true);
  expect(bundled('', false, 'ios').hasMapsKey).toBe(false);
});

test('reads a file saved on Windows, and lets the environment win', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'temavia-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'phone.env');
  writeFileSync(
    file,
    '\uFEFFTEMAVIA_SERVER_URL="https://example.org"\r\nTEMAVIA_MAPS_KEY_ANDROID=\r\nTEMAVIA_MAPS_KEY_IOS=saved\r\n',
  );
  expect(readPhoneSettings({ TEMAVIA_MAPS_KEY_IOS: 'given' }, file)).toEqual({
    serverUrl: 'https://example.org',
    mapsKeys: { android: '', ios: 'given' },
  });
});

test('the example file sets nothing', () => {
  expect(readPhoneSettings({}, 'phone.env.example')).toEqual({
    serverUrl: '',
    mapsKeys: { android: '', ios: '' },
  });
});
