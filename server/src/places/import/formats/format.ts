import type { Entry } from '../entries';
import { readLines } from '../text';
import { RowError } from './fields';

export interface Row {
  line: number;
  /** Null for a row of no use to us. Throws a `RowError` for a bad one. */
  parse(): Entry | null;
}

export type Reader = (text: AsyncIterable<string>) => AsyncIterable<Row>;

/** Gives a reader if a file that opens with these lines is of this format. */
export type Format = (firstLines: string[]) => Reader | undefined;

export function lineReader(
  parseLine: (text: string, line: number) => Entry | null,
): Reader {
  return async function* (chunks) {
    for await (const { line, text } of readLines(chunks)) {
      yield {
        line,
        parse() {
          if (text === null) throw new RowError('the line is too long');
          return parseLine(text, line);
        },
      };
    }
  };
}

/** A format with one record on each line, known by the pattern of one. */
export function lineFormat(
  pattern: RegExp,
  parseLine: (text: string) => Entry | null,
): Format {
  return firstLines =>
    firstLines.some(text => pattern.test(text))
      ? lineReader(parseLine)
      : undefined;
}
