import { execFile } from 'node:child_process';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { beforeEach, expect, test } from 'vitest';
import { fileSource } from '../import/fileSource';
import { importSources, removeSources } from '../import/importSources';
import { alternateName, geoname, testGazetteer, WORLD } from './fixtures';

const { url, gazetteer, load, write, empty } = await testGazetteer();
beforeEach(empty);

const table = (...names: string[]) =>
  `name,lat,lon\n${names.map(name => `${name},1.5,1.5\n`).join('')}`;

/** Those of the test's names that the gazetteer now finds. */
async function found() {
  const names = ['Alder', 'Birch', 'Cedar'];
  const places = await Promise.all(
    names.map(name => gazetteer.findPlace([name], [1, 1, 2, 2])),
  );
  return places.flatMap(place => place?.name ?? []);
}

test('a file replaces its own rows and no others', async () => {
  await load({ 'a.csv': table('Alder'), 'b.csv': table('Birch') });
  await load({ 'a.csv.gz': gzipSync(table('Cedar')) });
  expect(await found()).toEqual(['Birch', 'Cedar']);
  expect(await gazetteer.counts()).toEqual({ cities: 0, places: 2 });

  await removeSources(url, ['b.csv']);
  expect(await found()).toEqual(['Cedar']);
  await expect(removeSources(url, ['a.csv', 'b.csv'])).rejects.toThrow(
    'No source is named b.csv',
  );
  expect(await found()).toEqual(['Cedar']);
});

test('a namesake from another folder replaces nothing unless told to', async () => {
  const kyoto = { 'kyoto/places.csv': table('Alder') };
  const paris = { 'paris/places.csv': table('Birch') };
  await expect(load({ ...kyoto, ...paris })).rejects.toThrow(
    'Two of the files',
  );
  await load(kyoto);
  await expect(load(paris)).rejects.toThrow('--replace');
  expect(await found()).toEqual(['Alder']);
  await load(paris, { replace: true });
  expect(await found()).toEqual(['Birch']);
});

test.each([
  ['a bad row', `${table('Cedar')}Broken,x,y\n`],
  ['no rows', table()],
  [
    'a cut archive',
    gzipSync(table(...Array(30_000).fill('Cedar'))).subarray(0, -20),
  ],
])(
  'after %s in one file, all the old data still serves',
  async (_, content) => {
    await load({ 'a.csv': table('Alder') });
    await expect(
      load({ 'b.csv': table('Birch'), 'a.csv': content }),
    ).rejects.toThrow('a.csv');
    expect(await found()).toEqual(['Alder']);
  },
);

test('the old data serves while the new is loading', async () => {
  await load({ 'a.csv': table('Alder') });
  const source = fileSource(write('a.csv', table('Birch')));
  let meanwhile;
  async function* read() {
    yield* source.read(() => {});
    meanwhile = [await found(), await gazetteer.counts()];
  }
  await importSources(url, [{ ...source, read }]);
  expect(meanwhile).toEqual([['Alder'], { cities: 0, places: 1 }]);
  expect(await found()).toEqual(['Birch']);
});

test('translations and regions may come before their cities', async () => {
  await load({ 'alternateNamesV2.txt': alternateName(7, 'fr', 'Nuremberg') });
  await load({ 'admin1CodesASCII.txt': WORLD['admin1CodesASCII.txt'] });
  await load({ 'cities500.txt': WORLD['cities500.txt'] });
  expect(await gazetteer.findCity('Nuremberg', 'fr')).toMatchObject({
    name: 'Nuremberg',
    region: 'Bavaria',
    exact: true,
  });
});

test('a city in two files is offered once, and outlives either', async () => {
  const uji = geoname(19, 'Uji', '', 34.89, 135.8, 'JP.22', 180_000);
  await load({ ...WORLD, 'JP.txt': uji });
  expect((await gazetteer.findCity('Uji', 'en')).alternatives).toEqual([]);
  await removeSources(url, ['JP']);
  expect(await gazetteer.findCity('Uji', 'en')).toMatchObject({ exact: true });
});

test('the command names a bad row, and loads the rest when told to', async () => {
  const path = write('a.csv', `${table('Alder')}Broken,x,1\n`);
  const command = fileURLToPath(
    new URL('../importCommand.ts', import.meta.url),
  );
  const run = (...args: string[]) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', command, ...args],
      {
        env: { DATABASE_URL: url, INIT_CWD: dirname(path) },
      },
    );

  const failure = await run('a.csv').catch(error => error);
  expect(failure.code).toBe(1);
  expect(failure.stderr).toContain(`${path}:3: the latitude "x"`);
  expect(failure.stderr).toContain('Nothing was changed.');

  const { stdout } = await run('--skip-bad-rows', 'a.csv');
  expect(stdout).toContain('a.csv: 1 place, 1 bad row skipped');
  expect(await found()).toEqual(['Alder']);
});
