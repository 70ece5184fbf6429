import { JSONParser } from '@streamparser/json';
import { isRefusal, MalformedReply, ModelError } from './model';
import { withPlainText } from './plainText';

export type FieldListener = (key: string, value: unknown) => void;

/** Room for a closing code fence before the provider's usage count. */
const TRAILING_CHARACTERS = 16;

/** Skips a code fence, a greeting or inline reasoning before the object. */
async function* fromOpeningBrace(chunks: AsyncIterable<string>) {
  let preamble = '';
  let opened = false;
  const visible = () => preamble.replace(/^\s*<think>.*?(<\/think>|$)/s, '');

  for await (const chunk of chunks) {
    if (opened) {
      yield chunk;
      continue;
    }
    preamble += chunk;
    const start = chunk.includes('{') ? visible().indexOf('{') : -1;
    opened = start >= 0;
    if (opened) yield visible().slice(start);
  }
  // A model that is not bound to the schema declines in prose.
  if (!opened && /^\s*\p{L}/u.test(visible())) throw new ModelError('refused');
}

/**
 * Reads one JSON object as it is written and reports each top-level field as
 * it closes. Resolves only if the object itself closed.
 */
export async function readReply(
  chunks: AsyncIterable<string>,
  onField: FieldListener,
): Promise<void> {
  let closed = false;
  let trailing = 0;
  const parser = new JSONParser({ paths: ['$', '$.*'] });
  parser.onValue = ({ key, value, stack }) => {
    if (closed) return;
    if (stack.length === 0) closed = true;
    else if (key !== 'accepted') onField(String(key), withPlainText(value));
    else if (value === false) throw new ModelError('refused');
  };
  parser.onError = error => {
    throw error instanceof ModelError ? error : new MalformedReply();
  };

  try {
    for await (const chunk of fromOpeningBrace(chunks)) {
      if (!closed) parser.write(chunk);
      else if ((trailing += chunk.length) > TRAILING_CHARACTERS) break;
    }
  } catch (error) {
    if (isRefusal(error) || !closed) throw error;
  }
  if (!closed) throw new MalformedReply();
}
