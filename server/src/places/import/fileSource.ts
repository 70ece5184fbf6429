import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { parse } from 'node:path';
import { createInterface } from 'node:readline';
import type { Source } from './entries';
import {
  readCount,
  readName,
  readOtherNames,
  readPoint,
} from './formats/fields';

const TYPED_SCRIPTS =
  /^(?!\p{Ll})[\p{sc=Latin}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/u;

export function fileSource(path: string): Source {
  return {
    name: parse(path).name,
    origin: path,
    async *read(onProgress) {
      const { size } = await stat(path);
      const input = createReadStream(path);
      const lines = createInterface({ input });
      input.on('data', () => onProgress(input.bytesRead / size));
      for await (const line of lines) {
        const fields = line.split('\t');
        const at = (index: number) => fields[index] ?? '';
        if (fields.length === 19) {
          yield {
            type: 'city',
            geonameId: readCount('id', at(0)),
            name: readName(at(1)),
            otherNames: readOtherNames(
              at(3)
                .split(',')
                .filter(name => TYPED_SCRIPTS.test(name)),
            ),
            ...readPoint(at(4), at(5)),
            featureCode: at(7),
            countryCode: at(8),
            regionCode: at(10),
            population: readCount('population', at(14)),
          };
        } else if (fields.length >= 3 && at(0) !== 'name') {
          yield {
            type: 'place',
            name: readName(at(0)),
            ...readPoint(at(1), at(2)),
            kind: at(3),
            rank: Number(at(4)),
            otherNames: readOtherNames(at(5).split('|')),
          };
        }
      }
    },
  };
}
