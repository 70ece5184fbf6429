import { quote, RowError } from './fields';

// Numbers as spreadsheets and people write them.

const tidy = (text: string) =>
  text.normalize('NFKC').replace(/^'/, '').replace('−', '-');

/** 33,86° S is -33.86. Whatever else it is stays as typed, for the message. */
export function plainDegrees(text: string, positive: string, negative: string) {
  const [, number, side] =
    /^([-+]?[\d.,]+)\s?°?\s?([NSEW]?)$/.exec(tidy(text)) ?? [];
  if (!number) return text;
  const degrees = number.replace(',', '.');
  if (side === negative) return `-${degrees}`;
  return side === '' || side === positive ? degrees : text;
}

/** The row's coordinates show which mark is its decimal one, and so what 1,200 means. */
export function readRank(text: string, coordinates: string): number {
  const grouped = coordinates.includes(',')
    ? /(?<=^[1-9][\d.]*)\.(?=\d{3}\b)/g
    : /(?<=^[1-9][\d,]*),(?=\d{3}\b)/g;
  const digits = tidy(text)
    .replace(/[\s'’]/g, '')
    .slice(0, 40);
  const rank = Number(digits.replace(grouped, '').replace(',', '.'));
  if (!(rank >= 0 && rank <= 1e9)) {
    throw new RowError(
      `the rank ${quote(text)} is not a number from 0 to a billion`,
    );
  }
  return Math.fround(rank);
}
