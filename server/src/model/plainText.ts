// Latin letters and digits outside the marks mean arithmetic or a starred
// word ("2*3*4", "Bürger*innen"). Other scripts put no space there.
const EMPHASIS =
  /(?<![\p{sc=Latin}\d*])(\*{1,3})(?!\s)([^*\n]+)(?<!\s)\1(?![\p{sc=Latin}\d*])/gu;
const HEADING_MARK = /^#{1,6} (?=\D)/gm;
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

function plainText(text: string): string {
  return text
    .replace(UNPRINTABLE, '')
    .replace(EMPHASIS, '$2')
    .replace(HEADING_MARK, '')
    .trim();
}

/** Removes the Markdown that models add unasked from every string in `value`. */
export function withPlainText(value: unknown): unknown {
  if (typeof value === 'string') return plainText(value);
  if (Array.isArray(value)) return value.map(withPlainText);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, inner]) => [key, withPlainText(inner)]),
  );
}
