import { LANGUAGES, LIMITS } from '@temavia/contract';
import { describe, expect, test } from 'vitest';
import { prepareReport } from '../../server/src/report/prepare';
import { photoDraftSchema } from '../../server/src/tasks/photo';
import { reportTask } from '../../server/src/tasks/report';
import { draftPhotoAnswer } from './photo';
import { PHRASEBOOK } from './phrasebook';
import { draftReport } from './report';
import { draftTranslation } from './translation';

test('a phrase is recognised however it is typed', () => {
  const text = '  may i see the ORIGINAL ';
  expect(draftTranslation({ source: 'en', target: 'ja', text })).toEqual({
    translation: '原本を見せていただけますか。',
    reading: 'Genpon o misete itadakemasu ka.',
  });
});

test('other text is labelled as a stand-in’s', () => {
  expect(
    draftTranslation({ source: 'de', target: 'en', text: 'Schleuse' })
      .translation,
  ).toBe('[Stand-in translation] Schleuse');
});

describe.each(LANGUAGES)('in %s', language => {
  test('every phrase translates from every other language', () => {
    for (const phrase of PHRASEBOOK) {
      for (const source of LANGUAGES.filter(other => other !== language)) {
        const { translation, reading } = draftTranslation({
          source,
          target: language,
          text: phrase[source],
        });
        expect(translation).toBe(phrase[language]);
        expect(reading !== '').toBe(['zh', 'ja', 'ko'].includes(language));
      }
    }
  });

  const answerTo = ocrText =>
    photoDraftSchema.parse(
      draftPhotoAnswer({
        ocrText,
        question: 'Why here?',
        topic: 'canals',
        nativeLang: language,
      }),
    );

  test('a photo answer uses the text, question and topic sent', () => {
    expect(answerTo('水路閣\n1888年')).toEqual({
      answer: expect.stringMatching(/Why here\?.*水路閣 1888年/),
      period: expect.stringContaining('1888'),
      significance: expect.stringContaining('canals'),
    });
  });

  test('a photo with no text, or with a page of it, is answered', () => {
    expect(answerTo('').period).not.toMatch(/\d/);
    expect(answerTo('𠮷'.repeat(LIMITS.ocrCharacters)).answer).toContain('𠮷…');
  });

  test.each([1, LIMITS.reportItems])(
    'a report on %i long items fills every section',
    count => {
      const { input, itemIds } = prepareReport({
        city: 'Kyoto',
        topic: 'canals',
        nativeLang: language,
        days: [
          {
            index: 0,
            objectives: [],
            visited: Array(100).fill('寺'.repeat(200)),
          },
        ],
        items: Array.from({ length: count }, (_, n) => ({
          id: `item${n}`,
          kind: ['reflection', 'translation', 'photo'][n % 3],
          dayIndex: 0,
          text: '水'.repeat(LIMITS.reflectionCharacters),
        })),
      });
      const { discoveries } = reportTask(input).replySchema.parse(
        draftReport(input),
      );

      expect(discoveries).toHaveLength(Math.min(count, 6));
      for (const { evidence } of discoveries)
        expect(itemIds.has(evidence[0])).toBe(true);
    },
  );
});
