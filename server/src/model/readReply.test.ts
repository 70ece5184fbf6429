import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fuzzRuns } from '../../../dev/testing/fuzzRuns';
import { MalformedReply, ModelError } from './model';
import { withPlainText } from './plainText';
import { readReply } from './readReply';

async function read(text: string, chunkLength: number) {
  async function* chunks() {
    for (let at = 0; at < text.length; at += chunkLength) {
      yield text.slice(at, at + chunkLength);
    }
  }
  const fields = [];
  await readReply(chunks(), (...field) => fields.push(field));
  return Object.fromEntries(fields);
}

const chunkLengths = fc.integer({ min: 1, max: 40 });
const replies = fc
  .dictionary(
    fc.string(),
    fc.jsonValue({ stringUnit: 'grapheme', maxDepth: 3 }),
  )
  .map(reply => JSON.stringify(reply));

describe('a reply', { timeout: 0 }, () => {
  it('keeps a character that is split between chunks', async () => {
    expect(await read('{"name":"𠮷田 수로 é"}', 1)).toEqual({
      name: '𠮷田 수로 é',
    });
  });

  it('reads as JSON.parse does, however it is wrapped and split', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(
          '',
          '\n',
          '```json\n',
          'Here it is: ',
          '<think>{"a":1}</think>',
        ),
        replies,
        fc.constantFrom('', '\n```', ' Enjoy!', '{"again":1}'),
        chunkLengths,
        async (before, reply, after, length) => {
          expect(await read(before + reply + after, length)).toEqual(
            withPlainText(JSON.parse(reply)),
          );
        },
      ),
      fuzzRuns(200),
    ));

  it('is malformed wherever it is cut', () =>
    fc.assert(
      fc.asyncProperty(
        replies,
        fc.nat(),
        chunkLengths,
        async (reply, at, length) => {
          await expect(
            read(reply.slice(0, at % reply.length), length),
          ).rejects.toThrow(MalformedReply);
        },
      ),
      fuzzRuns(200),
    ));

  it('of any text gives fields or a model error', () => {
    const scraps = fc.oneof(
      fc.constantFrom(
        ...'{}[]":,\\',
        '{"a":',
        '"accepted":false',
        '<think>',
        '1e999',
      ),
      fc.string({ unit: 'binary' }),
    );
    return fc.assert(
      fc.asyncProperty(fc.array(scraps), chunkLengths, (parts, length) =>
        read(parts.join(''), length).then(
          () => parts.join('').includes('}'),
          error => error instanceof ModelError,
        ),
      ),
      fuzzRuns(200),
    );
  });

  it('is malformed when nested beyond reason', async () => {
    const nested = `{"a":${'['.repeat(20_000)}${']'.repeat(20_000)}}`;
    await expect(read(nested, 1000)).rejects.toThrow(MalformedReply);
  });
});
