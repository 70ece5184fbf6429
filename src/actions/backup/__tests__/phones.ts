import { createHash } from 'node:crypto';
import { seedSampleLibrary } from '../../../../dev/samples';
import { launchTestApp } from '../../../../dev/testing/launchTestApp';
import { TABLE_NAMES } from '../../../storage/tables';
import { backUp } from '../backUp';
import { restore } from '../restore';

/** The same incompressible bytes for the same seed. */
export const noise = (seed, length) =>
  Uint8Array.from(
    createHash('shake128', { outputLength: length }).update(seed).digest(),
  );

export async function phoneWithSamples() {
  const phone = await launchTestApp();
  await seedSampleLibrary(phone.app, async (text, width) => noise(text, width));
  return phone;
}

export async function backupOf({ app, services }) {
  const outcome: any = await backUp(app);
  expect(outcome).toMatchObject({ ok: true });
  const bytes = await services.files.read(outcome.value);
  await services.files.remove(outcome.value);
  return bytes;
}

export const restoreOn = ({ app, services }, bytes): Promise<any> =>
  restore(app, services.documentPicker.offer(bytes));

/** Every column of every row, and a digest of every file. */
export async function contentsOf({ app, services }) {
  const contents: any = { files: {} };
  for (const name of TABLE_NAMES)
    contents[name] = await app.db.read(`SELECT * FROM ${name} ORDER BY id`);
  for (const [path, bytes] of services.files.contents)
    contents.files[path] = createHash('sha1').update(bytes).digest('hex');
  return contents;
}

export const NOTHING_NEW = {
  ok: true,
  value: { journeys: 0, notes: 0, translations: 0, photos: 0 },
};
