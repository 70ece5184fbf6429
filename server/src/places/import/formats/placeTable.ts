import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { foldedWords } from '../../fold';
import { ImportError, type Entry } from '../entries';
import { quote, readName, readOtherNames, readPoint, RowError } from './fields';
import { lineReader, type Format, type Reader } from './format';
import { plainDegrees, readRank } from './typedNumbers';

const HEADINGS = {
  name: ['name', 'placename'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'lng', 'long', 'longitude'],
  kind: ['kind'],
  rank: ['rank'],
  alt_names: ['altnames', 'altname', 'alternatenames', 'alternativenames'],
};
type Column = keyof typeof HEADINGS;

const REQUIRED: Column[] = ['name', 'lat', 'lon'];
const DELIMITERS = ['\t', ',', ';', '|'];

interface Header {
  line: number;
  delimiter: string;
  columns: (Column | undefined)[];
}

function columnFor(heading: string): Column | undefined {
  const plain = heading.toLowerCase().replace(/\(.{1,20}\)|[^a-z\d]/g, '');
  return (Object.keys(HEADINGS) as Column[]).find(column =>
    HEADINGS[column].includes(plain),
  );
}

const missingFrom = ({ columns }: Header) =>
  REQUIRED.filter(column => !columns.includes(column));

/** A title or notes may stand above it. */
function findHeader(firstLines: string[]): Header | undefined {
  const readings = firstLines.flatMap((text, index) =>
    DELIMITERS.map(delimiter => ({
      line: index + 1,
      delimiter,
      columns: text.split(delimiter).map(columnFor),
    })),
  );
  return (
    readings.find(header => missingFrom(header).length === 0) ??
    readings.find(header => missingFrom(header).length === 1)
  );
}

function checkHeader(header: Header) {
  const { line, columns } = header;
  const [missing] = missingFrom(header);
  if (missing) {
    throw new ImportError(
      `the header on line ${line} has no ${missing} column`,
    );
  }
  const repeated = columns.find(
    (column, index) => column && columns.indexOf(column) < index,
  );
  if (repeated) {
    throw new ImportError(
      `the header on line ${line} has two ${repeated} columns`,
    );
  }
}

function parseRow({ columns, delimiter }: Header, row: string[]): Entry | null {
  const cells = row.map(text => text.trim());
  const cell = (column: Column) => cells[columns.indexOf(column)] ?? '';
  const isRepeatedHeader = columnFor(cell('lat')) === 'lat';
  const coordinates = cell('lat') + cell('lon');
  const isBlankOrUnits = cell('name') === '' && !/\d/.test(coordinates);
  if (isRepeatedHeader || isBlankOrUnits) return null;
  // Unquoted decimal commas split 35,01 into two cells, and push the rest along.
  const isWhole = (text = '') => /^-?\d+$/.test(text);
  const first = Math.min(columns.indexOf('lat'), columns.indexOf('lon'));
  const spilled =
    delimiter === ',' && [0, 1, 2, 3].every(at => isWhole(cells[first + at]));
  if (spilled || cells.slice(columns.length).some(text => text !== '')) {
    throw new RowError(
      `its cells do not line up with the header. Write degrees as 35.01, and put quotes around a value that holds ${quote(delimiter)}`,
    );
  }
  return {
    type: 'place',
    name: readName(cell('name')),
    otherNames: readOtherNames(cell('alt_names').split(/[|;\n]/)),
    ...readPoint(
      plainDegrees(cell('lat'), 'N', 'S'),
      plainDegrees(cell('lon'), 'E', 'W'),
    ),
    kind: foldedWords(cell('kind')).join(' '),
    rank: readRank(cell('rank'), coordinates),
  };
}

/** Spreadsheets quote whole cells; scripts quote nothing, and a name may start with a quote. */
const unquote = (cell: string) =>
  /^"[^"]*(""[^"]*)*"$/.test(cell)
    ? cell.slice(1, -1).replaceAll('""', '"')
    : cell;

const tabReader = (header: Header) =>
  lineReader((text, line) =>
    line > header.line ? parseRow(header, text.split('\t').map(unquote)) : null,
  );

const csvReader = (header: Header): Reader =>
  async function* (text) {
    let parsedLines = header.line;
    const parser = parse({
      delimiter: header.delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: header.line + 1,
      info: true,
      ltrim: true,
      max_record_size: 100_000,
      relax_column_count: true,
      relax_quotes: true,
      on_record(record, { lines }) {
        parsedLines = lines;
        return record;
      },
    });
    try {
      // A failure reaches this loop.
      for await (const { record, info } of pipeline(text, parser, () => {})) {
        yield { line: info.lines, parse: () => parseRow(header, record) };
      }
    } catch (error) {
      // With quotes relaxed, the parser has nothing else to fail on.
      if (!(error instanceof CsvError)) throw error;
      throw new ImportError(
        `line ${parsedLines + 1} opens a quote that never closes`,
      );
    }
  };

/** An operator's own places, as a script or a spreadsheet saves them. */
export const placeTable: Format = firstLines => {
  const header = findHeader(firstLines);
  if (!header) return undefined;
  checkHeader(header);
  return header.delimiter === '\t' ? tabReader(header) : csvReader(header);
};
