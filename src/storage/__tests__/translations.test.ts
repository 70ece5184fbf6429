import {
  sampleJourney,
  sampleTranslation,
  storeSamples,
} from '../../../dev/samples';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import {
  readConversation,
  readLatestTranslations,
  readPhrases,
} from '../translations';

const at = (minute: number, changes = {}) =>
  sampleTranslation({
    id: String(minute),
    createdAt: new Date(Date.UTC(2027, 3, 6, 9, minute)).toISOString(),
    ...changes,
  });
const minutes = turns => turns.map(turn => Number(turn.id));

async function holding(translations) {
  const { app } = await launchTestApp();
  await storeSamples(app, {
    journeys: [sampleJourney({ id: 'kyoto' })],
    translations,
  });
  return app.db;
}

it('ends a conversation at a long pause or another language, within one journey', async () => {
  const db = await holding([
    at(0),
    at(6),
    at(7, { journeyId: 'kyoto' }),
    at(8, { sourceLang: 'ja', targetLang: 'en' }),
    at(13),
    at(14, { targetLang: 'de' }),
  ]);
  expect(minutes(await readConversation(db, '8'))).toEqual([6, 8, 13]);
  expect(minutes(await readConversation(db, '7'))).toEqual([7]);
  expect(await readConversation(db, 'deleted')).toBeNull();
  expect(minutes(await readLatestTranslations(db, null, 2))).toEqual([13, 14]);
});

it('reads a long conversation whole from any of its turns', async () => {
  const db = await holding(
    Array.from({ length: 230 }, (_, minute) => at(minute)),
  );
  for (const id of ['0', '120', '229'])
    expect(await readConversation(db, id)).toHaveLength(230);
});

it('lists phrases newest first: all, by journey and Unfiled', async () => {
  const db = await holding([
    at(1, { saved: true }),
    at(2, { saved: true, journeyId: 'kyoto' }),
    at(3),
  ]);
  const phrases = async journeyId =>
    minutes(await readPhrases(db, { journeyId, limit: 10 }));
  expect(await phrases(undefined)).toEqual([2, 1]);
  expect(await phrases('kyoto')).toEqual([2]);
  expect(await phrases(null)).toEqual([1]);
});
