const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

function escapeLine(line: string): string {
  return (
    line
      .trim()
      .replace(/[\\`*_[\]<>#|~&$@]|:(?=\/\/)/g, '\\$&')
      .replace(/\b(www)\./gi, '$1\\.')
      // These start a list or underline a heading, but only at the start of a line.
      .replace(/^[-+=:]/, '\\$&')
      .replace(/^(\d+)([.)])/, '$1\\$2')
  );
}

const inline = (text: string) => escapeLine(text.split(LINE_BREAK).join(' '));

// Each function takes plain text and gives a block of Markdown that shows just that text.

export const heading = (level: number, text: string) =>
  `${'#'.repeat(level)} ${inline(text)}`;

export function paragraphs(text: string): string {
  const lines = text.trim().split(LINE_BREAK).map(escapeLine);
  return lines
    .map((line, index) => (line && lines[index + 1] ? `${line}  ` : line))
    .join('\n');
}

export const quotation = (text: string) =>
  text && paragraphs(text).replace(/^/gm, '> ');

export const bullets = (texts: string[]) =>
  texts.map(text => `- ${inline(text)}`).join('\n');

/** Joins blocks, leaving out the empty ones. */
export const blocks = (...parts: string[]) =>
  parts.filter(Boolean).join('\n\n');

/** Nothing at all when the block under the label is empty. */
export const labelled = (label: string, block: string) =>
  block && blocks(`**${inline(label)}**`, block);

/** Nothing at all when every block under the heading is empty. */
export function section(level: number, title: string, parts: string[]): string {
  return parts.some(Boolean) ? blocks(heading(level, title), ...parts) : '';
}
