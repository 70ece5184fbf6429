import { LIMITS } from '@temavia/contract';

/** What is wrong with one row; the reader adds its file and line. */
export class RowError extends Error {}

export const quote = (value: string) => JSON.stringify(value.slice(0, 40));

const tidy = (text: string) =>
  text
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .normalize();

const fits = (name: string) => name.length <= LIMITS.placeCharacters * 2;

export function readName(text: string): string {
  const name = tidy(text);
  if (name === '') throw new RowError('the name is empty');
  if (!fits(name)) throw new RowError(`the name ${quote(name)} is too long`);
  return name;
}

export const readOtherNames = (texts: string[]) =>
  texts.map(tidy).filter(name => name !== '' && fits(name));

export function readCount(label: string, text: string): number {
  if (!/^\d{1,9}$/.test(text)) {
    throw new RowError(`the ${label} ${quote(text)} is not a whole number`);
  }
  return Number(text);
}

function readDegrees(label: string, text: string, limit: number): number {
  const degrees = text.trim() === '' ? NaN : Number(text);
  if (!(Math.abs(degrees) <= limit)) {
    throw new RowError(
      `the ${label} ${quote(text)} is not a number from -${limit} to ${limit}`,
    );
  }
  return degrees;
}

export const readPoint = (lat: string, lon: string) => ({
  lat: readDegrees('latitude', lat, 90),
  lon: readDegrees('longitude', lon, 180),
});
