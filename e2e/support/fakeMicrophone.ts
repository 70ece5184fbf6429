import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromiumOptions } from '../../dev/harness/chromium';
import { makeWav, tone } from '../../dev/samples/wav';

const FOLDER = fileURLToPath(new URL('../../.output/audio', import.meta.url));
const SIGNALS = { voice: tone(0.3), silence: () => 0 };

/** Options for `test.use`: Chromium's microphone plays this sound in a loop. */
export function fakeMicrophone(sound: keyof typeof SIGNALS) {
  const path = `${FOLDER}/${sound}.wav`;
  mkdirSync(FOLDER, { recursive: true });
  // Renamed into place, since another worker's browser may be reading it.
  writeFileSync(
    `${path}.${process.pid}`,
    makeWav({ seconds: 2, signal: SIGNALS[sound] }),
  );
  renameSync(`${path}.${process.pid}`, path);
  return {
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    launchOptions: chromiumOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${path}`,
    ]),
  };
}
