import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = NAMES.flatMap(name =>
    PATH.split(delimiter).map(folder => join(folder, name)),
  );
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(path =>
    existsSync(path),
  );
  if (!found)
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program file.',
    );
  return found;
}

/** Playwright's launch options for the system's Chromium. */
export const chromiumOptions = (args: string[] = []) => ({
  executablePath: findChromium(),
  args,
});

export const PHONE_VIEWPORT = { width: 390, height: 844 };
