import { readdirSync, readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { launchTestApp } from '../../../../dev/testing/launchTestApp';
import { createTestServices } from '../../../../dev/testing/services';
import { createTestSql } from '../../../../dev/testing/sql';
import { version } from '../../../../package.json';
import { readLibraryRows } from '../../../storage/libraryRows';
import { backupOf, restoreOn } from './phones';

const FOLDER = `${__dirname}/fixtures`;
const RELEASES = readdirSync(FOLDER).filter(name => /^\d/.test(name));
const inIdOrder = rows => rows.sort((a, b) => a.id.localeCompare(b.id));

test('this version has fixtures (npx tsx dev/writeFixtures.ts)', () => {
  expect(RELEASES).toContain(version);
});

describe.each(RELEASES)('version %s', release => {
  const read = name =>
    new Uint8Array(readFileSync(`${FOLDER}/${release}/${name}`));
  const entriesUnder = folder =>
    Object.entries(unzipSync(read('backup.zip'))).filter(([name]) =>
      name.startsWith(folder),
    );

  async function expectWholeLibrary(phone) {
    const written = entriesUnder('rows/').map(([name, json]) => [
      name.match(/\/(\w+)-1/)[1],
      JSON.parse(strFromU8(json)),
    ]);
    expect(written.length).toBeGreaterThanOrEqual(7);
    const library = await readLibraryRows(phone.app.db);
    for (const [table, rows] of written)
      expect(inIdOrder(library[table])).toMatchObject(inIdOrder(rows));
    // Backing up holds every row to today's schemas.
    await backupOf(phone);
  }

  test('its backup restores whole', async () => {
    const phone = await launchTestApp();
    await restoreOn(phone, read('backup.zip'));
    await expectWholeLibrary(phone);
    expect(phone.services.files.contents).toEqual(
      new Map(entriesUnder('photos/')),
    );
  });

  test('its database opens whole', async () => {
    const sql = createTestSql({ file: read('temavia.db') });
    await expectWholeLibrary(
      await launchTestApp({ ...createTestServices(), sql }),
    );
  });
});
