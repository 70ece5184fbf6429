import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { samplePlan, storeSamples } from '../../../../dev/samples';
import { fuzzRuns } from '../../../../dev/testing/fuzzRuns';
import { launchTestApp } from '../../../../dev/testing/launchTestApp';
import { BACKUP_LIMITS } from '../../../domain/backup/format';
import { TABLE_NAMES } from '../../../storage/tables';
import { eraseAll } from '../../erase';
import { restore } from '../restore';
import { backupOf, contentsOf, phoneWithSamples, restoreOn } from './phones';

let backup, original, empty, phone;

beforeAll(async () => {
  const oldPhone = await phoneWithSamples();
  [backup, original] = [await backupOf(oldPhone), await contentsOf(oldPhone)];
  phone = await launchTestApp();
  empty = await contentsOf(phone);
});
beforeEach(() => eraseAll(phone.app));

const MANIFEST = 'temavia.json';
const rowsOf = table => `rows/${table}-1.json`;
const lastPhoto = () => Object.keys(unzipSync(backup)).at(-1);

function rezipped(change) {
  const entries = unzipSync(backup);
  change(entries);
  return zipSync(entries, { level: 1 });
}

const withEntry = (name, content) =>
  rezipped(entries => (entries[name] = content));

const withJson = (name, change) =>
  rezipped(entries => {
    const json = JSON.parse(strFromU8(entries[name]));
    change(json);
    entries[name] = strToU8(JSON.stringify(json));
  });

const withFirstRow = (table, changes) =>
  withJson(rowsOf(table), rows => Object.assign(rows[0], changes));

const DIRECTORY_FIELDS = { flags: 8, crc: 16, size: 24, offset: 42 };

/** Makes the zip's directory lie about an entry. */
function misdeclared(zip, name, field, value) {
  const bytes = Buffer.from(zip);
  const record = bytes.lastIndexOf(name) - 46;
  bytes.writeUInt32LE(value, record + DIRECTORY_FIELDS[field]);
  return bytes;
}

const zeros = () => withEntry(lastPhoto(), new Uint8Array(10_000_001));

const BAD_FILES = {
  foreign: {
    'a text file': () => strToU8('# Kyoto: urban planning'),
    "another app's zip": () => zipSync({ 'manifest.json': strToU8('{}') }),
    'an empty zip': () => zipSync({}),
    'another format': () => withJson(MANIFEST, json => (json.format = 'x')),
  },
  truncated: {
    'an empty file': () => new Uint8Array(),
    'half a file': () => backup.slice(0, backup.length / 2),
    'one byte short': () => backup.slice(0, -1),
  },
  newer: {
    'a later version with another manifest': () =>
      withEntry(MANIFEST, strToU8('{"format":"temavia-backup","version":99}')),
  },
  unsafePath: {
    'an entry above the archive': () =>
      withEntry('photos/../../temavia.db', strToU8('x')),
    'the same with backslashes': () => withEntry('..\\x.jpg', strToU8('x')),
    'an absolute entry': () => withEntry('/photos/x.jpg', strToU8('x')),
    'a row that points above': () =>
      withFirstRow('photoQuestions', { imagePath: 'photos/../temavia.db' }),
    'a row that points at another folder': () =>
      withFirstRow('photoQuestions', { thumbnailPath: 'scratch/x.jpg' }),
  },
  oversized: { 'a huge entry': zeros },
  repacked: { 'a password': () => misdeclared(backup, MANIFEST, 'flags', 1) },
  damaged: {
    'a wrong checksum': () => misdeclared(backup, lastPhoto(), 'crc', 1),
    'an entry that inflates past its declared size': () =>
      misdeclared(zeros(), lastPhoto(), 'size', 100),
    'an entry past the end': () =>
      misdeclared(backup, lastPhoto(), 'offset', backup.length),
    'a missing photo': () => rezipped(entries => delete entries[lastPhoto()]),
    'a missing table': () =>
      rezipped(entries => delete entries[rowsOf('reflections')]),
    'a missing row': () => withJson(rowsOf('translations'), rows => rows.pop()),
    'rows that are not JSON': () => withEntry(rowsOf('days'), strToU8('[{')),
    'an impossible date': () =>
      withFirstRow('journeys', { startDate: '2027-02-30' }),
    'a blank note': () => withFirstRow('reflections', { body: ' ' }),
    'a note on no stop': () => withFirstRow('reflections', { stopId: 'gone' }),
    'a report on no journey': () => withFirstRow('reports', { journeyId: 'x' }),
    "a stop on another journey's day": () =>
      withFirstRow('stops', { journeyId: 'sample-paris' }),
    'two stops in one slot': () => withFirstRow('stops', { order: 1 }),
    'a day past the last': () => withFirstRow('days', { index: 6 }),
    'an id used twice': () =>
      withJson(rowsOf('translations'), rows => (rows[1].id = rows[0].id)),
  },
};

describe.each(Object.entries(BAD_FILES))('refused as %s', (problem, files) => {
  test.each(Object.entries(files))('%s', async (_, make: any) => {
    expect(await restoreOn(phone, make())).toEqual({ ok: false, problem });
    expect(await contentsOf(phone)).toEqual(empty);
  });
});

test('a file past the limit is refused before it is copied', async () => {
  const picked = { bytes: BACKUP_LIMITS.totalBytes + 1, saveAs: jest.fn() };
  const outcome = await restore(phone.app, picked);
  expect(outcome).toEqual({ ok: false, problem: 'oversized' });
  expect(picked.saveAs).not.toHaveBeenCalled();
});

test("a backup cannot take over a stop of another of the phone's journeys", async () => {
  const plan = samplePlan();
  await storeSamples(phone.app, plan);
  const before = await contentsOf(phone);
  const file = withFirstRow('stops', { id: plan.stops[0].id });
  expect((await restoreOn(phone, file)).problem).toBe('damaged');
  expect(await contentsOf(phone)).toEqual(before);
});

test.each([
  ['macOS', name => `Sicherung März/${name}`],
  ['Windows', name => `旅\\${name.replace('/', '\\')}`],
])(
  'a backup that was unpacked and zipped again on %s restores',
  async (_, rename) => {
    const entries = Object.entries(unzipSync(backup)).reverse();
    const file = zipSync({
      [`__MACOSX/${rename('._temavia.json')}`]: strToU8('junk'),
      [rename('photos/.DS_Store')]: strToU8('junk'),
      ...Object.fromEntries(
        entries.map(([name, bytes]) => [rename(name), bytes]),
      ),
    });
    await restoreOn(phone, file);
    expect(await contentsOf(phone)).toEqual(original);
  },
);

/** Null after a refusal, which must name its cause and change nothing. */
async function restoredFrom(file) {
  const outcome = await restoreOn(phone, file);
  const contents = await contentsOf(phone);
  if (!outcome.ok) {
    expect(Object.keys(BAD_FILES)).toContain(outcome.problem);
    expect(contents).toEqual(empty);
    return null;
  }
  await eraseAll(phone.app);
  return contents;
}

test('mutated bytes are refused or restore exactly', async () => {
  const mutation = fc.record({
    // The directory and the end record lie in the last kilobyte.
    fromEnd: fc.oneof(fc.nat(1200), fc.noBias(fc.nat(backup.length))),
    written: fc.uint8Array({ maxLength: 6 }),
    removed: fc.option(fc.nat(300), { freq: 2 }),
  });
  const mutations = fc.array(mutation, { minLength: 1, maxLength: 2 });
  await fc.assert(
    fc.asyncProperty(mutations, async changes => {
      const bytes = [...backup];
      for (const { fromEnd, written, removed } of changes)
        bytes.splice(-fromEnd, removed ?? written.length, ...written);
      expect([null, original]).toContainEqual(
        await restoredFrom(Uint8Array.from(bytes)),
      );
    }),
    fuzzRuns(300),
  );
});

test('mutated rows in a sound zip are refused or restore with none dropped', async () => {
  const ids = TABLE_NAMES.flatMap(table => original[table].map(row => row.id));
  const mutation = fc.record({
    table: fc.constantFrom(...TABLE_NAMES),
    row: fc.nat(),
    field: fc.nat(),
    value: fc.oneof(fc.jsonValue(), fc.nat(8), fc.constantFrom(...ids)),
  });
  const among = (items, index) => items[index % items.length];
  await fc.assert(
    fc.asyncProperty(mutation, async ({ table, row, field, value }) => {
      const contents = await restoredFrom(
        withJson(rowsOf(table), rows => {
          among(rows, row)[among(Object.keys(rows[0]), field)] = value;
        }),
      );
      for (const name of contents ? TABLE_NAMES : [])
        expect(contents[name]).toHaveLength(original[name].length);
    }),
    fuzzRuns(120),
  );
});
