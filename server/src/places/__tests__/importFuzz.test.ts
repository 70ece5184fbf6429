import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { fuzzRuns } from '../../../../dev/testing/fuzzRuns';
import { ImportError } from '../import/entries';
import { readLines } from '../import/text';
import { alternateName, readAll, testGazetteer, WORLD } from './fixtures';

// Room for a long run.
vi.setConfig({ testTimeout: 3_600_000 });

const { gazetteer, load, write } = await testGazetteer();

const SAMPLES = [
  ...Object.values(WORLD),
  alternateName(1, 'ja', '京都') + alternateName(2, 'ko', '도쿄'),
  'name,lat,lon,kind,rank,alt_names\n"Mill, Old",1.5,2.5,museum,3,水車|Mühle\nWeir,3.5,4.5,,,\n',
  'name\tlat\tlon\trank\nMill\t1.5\t2.5\t7\n',
  '\u001e{"type":"Feature","geometry":{"type":"LineString","coordinates":[[1,2],[1.01,2]]},"properties":{"name":"Mill"}}\n'.repeat(
    2,
  ),
];

const PACKINGS = [
  (bytes: Buffer) => bytes,
  (bytes: Buffer) => gzipSync(bytes),
  (bytes: Buffer) =>
    Buffer.from(zipSync({ data: bytes }, { mtime: '2026-01-01' })),
];

const edits = (maxLength: number) =>
  fc.array(
    fc.record({
      at: fc.noBias(fc.nat(5000)),
      cut: fc.nat(4),
      insert: fc.oneof(
        fc.uint8Array({ maxLength: 2 }),
        fc.string({ unit: 'binary', maxLength: 3 }),
        fc.constantFrom(
          '\t',
          '\n',
          '\r',
          '"',
          ',',
          '\\',
          '\\N',
          '\\u0000',
          '\\ud800',
          '\0',
          'e-99',
          '9'.repeat(12),
          'ﷺ'.repeat(300),
        ),
      ),
    }),
    { maxLength },
  );

const mutate = (original: Buffer, changes) =>
  changes.reduce((bytes, { at, cut, insert }) => {
    const start = at % (bytes.length + 1);
    return Buffer.concat([
      bytes.subarray(0, start),
      Buffer.from(insert),
      bytes.subarray(start + cut),
    ]);
  }, original);

test('a damaged file loads, or fails with its name and changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...SAMPLES),
      edits(4),
      fc.constantFrom(...PACKINGS),
      edits(1),
      async (sample, inText, pack, inArchive) => {
        const content = mutate(
          pack(mutate(Buffer.from(sample), inText)),
          inArchive,
        );
        let expected = await gazetteer.counts();
        const onRead = (_, { city, place }) => {
          expected = { cities: city, places: place };
        };
        await load({ mutant: content }, { skipBadRows: true, onRead }).catch(
          error => {
            expect(error).toBeInstanceOf(ImportError);
            expect(error.message).toContain('mutant');
            expect(error.message).not.toMatch(/undefined|not a function/);
          },
        );
        expect(await gazetteer.counts()).toEqual(expected);
      },
    ),
    fuzzRuns(80),
  );
});

test('any places survive any way of saving a table', async () => {
  const degrees = (limit: number) =>
    fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map(n => n / 1e4);
  const place = fc.record({
    name: fc.string({
      unit: fc.constantFrom(...'aÉß寺궁𠮷",;|\\\''),
      minLength: 1,
    }),
    lat: degrees(90),
    lon: degrees(180),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(place, { minLength: 1 }),
      fc.shuffledSubarray(['name', 'lat', 'lon'], { minLength: 3 }),
      fc.constantFrom('\t', ',', ';'),
      fc.constantFrom('.', ','),
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.constantFrom(...PACKINGS),
      async (places, columns, delimiter, point, lineBreak, pack) => {
        const cell = value => {
          const text =
            typeof value === 'number'
              ? String(value).replace('.', point)
              : value;
          return text.includes('"') || text.includes(delimiter)
            ? `"${text.replaceAll('"', '""')}"`
            : text;
        };
        const text = [
          columns,
          ...places.map(one => columns.map(column => one[column])),
        ]
          .map(row => row.map(cell).join(delimiter))
          .join(lineBreak);
        expect(
          await readAll(write('table', pack(Buffer.from(text)))),
        ).toMatchObject(places);
      },
    ),
    fuzzRuns(150),
  );
});

test('lines keep their numbers wherever the chunks end', async () => {
  const chunk = fc.string({
    unit: fc.constantFrom('a', '\r', '\n'),
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(fc.array(chunk), async chunks => {
      const lines = [];
      for await (const line of readLines(chunks)) lines.push(line);
      expect(lines).toEqual(
        chunks
          .join('')
          .split(/\r\n|\r|\n/)
          .map((text, at) => ({ line: at + 1, text }))
          .filter(({ text }) => text !== ''),
      );
    }),
    fuzzRuns(300),
  );
});
