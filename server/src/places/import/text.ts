/** A detailed OpenStreetMap outline fits; a file without line breaks cannot fill the memory. */
const MAX_LINE_CHARACTERS = 4_000_000;
const OPENING_CHARACTERS = 64_000;

export const LINE_BREAK = /\r\n|\r|\n/;

export interface Line {
  line: number;
  /** Null for a line too long to keep. */
  text: string | null;
}

export async function* decodeUtf8(bytes: AsyncIterable<Uint8Array>) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of bytes)
    yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

/** The text's opening, for telling its format, and the whole text still to read. */
export async function peek(chunks: AsyncGenerator<string>) {
  let opening = '';
  while (opening.length < OPENING_CHARACTERS) {
    const { done, value } = await chunks.next();
    if (done) break;
    opening += value;
  }
  async function* whole() {
    yield opening;
    yield* chunks;
  }
  return { opening, text: whole() };
}

/** The lines that are not blank. Unlike node:readline, it buffers a bounded amount. */
export async function* readLines(
  chunks: AsyncIterable<string>,
): AsyncGenerator<Line> {
  let line = 1;
  let text: string | null = '';
  let afterReturn = false;
  for await (const chunk of chunks) {
    if (chunk === '') continue;
    const fresh = afterReturn ? chunk.replace(/^\n/, '') : chunk;
    afterReturn = chunk.endsWith('\r');
    for (const [index, piece] of fresh.split(LINE_BREAK).entries()) {
      if (index > 0) {
        if (text?.trim() !== '') yield { line, text };
        line += 1;
        text = '';
      }
      if (text !== null) {
        text = text.length < MAX_LINE_CHARACTERS ? text + piece : null;
      }
    }
  }
  if (text?.trim() !== '') yield { line, text };
}
