import { basename, dirname, resolve } from 'node:path';
import { ImportError, type BadRow, type Entry, type Source } from './entries';
import { RowError } from './formats/fields';
import type { Row } from './formats/format';
import {
  geonamesAlternateNames,
  geonamesFeatures,
  geonamesRegions,
} from './formats/geonames';
import { openStreetMap } from './formats/openStreetMap';
import { placeTable } from './formats/placeTable';
import { isUrl, openFiles } from './openFiles';
import { decodeUtf8, LINE_BREAK, peek } from './text';

const FORMATS = [
  geonamesFeatures,
  geonamesRegions,
  geonamesAlternateNames,
  openStreetMap,
  placeTable,
];
const LINES_TO_TELL_A_FORMAT = 30;

/** Only one file in the world has each of these names, wherever its copy lies. */
const GEONAMES_DUMP =
  /^(cities\d+|allCountries|admin1CodesASCII|alternateNames(V2)?)$/;

function readerFor(opening: string) {
  const firstLines = opening.split(LINE_BREAK, LINES_TO_TELL_A_FORMAT);
  for (const format of FORMATS) {
    const reader = format(firstLines);
    if (reader) return reader;
  }
  throw new ImportError(
    opening.trim() === ''
      ? 'the file is empty'
      : 'this is not a GeoNames dump, the output of osmium export -f geojsonseq, or a table whose header has name, lat and lon',
  );
}

function parseRow(file: string, { line, parse }: Row): Entry | BadRow | null {
  try {
    return parse();
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    return { type: 'bad', file, line, problem: error.message };
  }
}

async function* readFile(file: string, bytes: AsyncIterable<Uint8Array>) {
  const chunks = decodeUtf8(bytes);
  try {
    const { opening, text } = await peek(chunks);
    for await (const row of readerFor(opening)(text)) {
      const entry = parseRow(file, row);
      if (entry) yield entry;
    }
  } finally {
    await chunks.return();
  }
}

function describeFailure(error: NodeJS.ErrnoException): string {
  if (error.code === 'ENOENT') return 'there is no such file';
  if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
    return 'this is not UTF-8 text. From a spreadsheet, save as CSV UTF-8';
  }
  if (error.code?.startsWith('Z_'))
    return 'the archive is damaged or cut short';
  return error.cause instanceof Error
    ? `${error.message} (${error.cause.message})`
    : error.message;
}

/** A URL's login and query may be secrets, so they are neither stored nor printed. */
const withoutSecrets = (url: string) =>
  url.replace(/[?#].*/, '').replace(/\/\/[^/]*@/, '//');

/** A path or URL, plain, gzipped or zipped. Its content tells its format. */
export function fileSource(location: string): Source {
  const shown = isUrl(location) ? withoutSecrets(location) : location;
  const name = basename(shown).replace(/(\.txt)?(\.gz|\.zip)?$/i, '');
  const folder = dirname(isUrl(location) ? shown : resolve(location));
  return {
    name,
    origin: GEONAMES_DUMP.test(name) ? 'GeoNames' : folder,
    async *read(onProgress) {
      let file = shown;
      try {
        for await (const { member, bytes } of openFiles(location, onProgress)) {
          file = member ? `${shown}/${member}` : shown;
          yield* readFile(file, bytes);
        }
      } catch (cause) {
        const problem = describeFailure(cause as Error).replace(
          location,
          shown,
        );
        throw new ImportError(`${file}: ${problem}.`, { cause });
      }
    },
  };
}
