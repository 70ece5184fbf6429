import type { JourneyPlan } from '../../src/domain/entities';
import type { Localized } from '../content/localized';
import { PHRASEBOOK } from '../content/phrasebook';
import {
  samplePhotoQuestion,
  sampleReflection,
  sampleTranslation,
} from './entities';
import {
  answerAbout,
  capturedAt,
  exchangeOf,
  spokenLanguage,
} from './fieldItems';
import type { Sign } from './fieldwork';

/** A phrasebook sentence in English, which the learner said, said and starred, or heard. */
type Turn = [how: 'said' | 'starred' | 'heard', sentence: string];

/** Makes a journey's record items, at the days and stops with the given indexes. */
export function notebookFor({ journey, days, stops }: JourneyPlan) {
  const { nativeLang } = journey;
  const theirLang = spokenLanguage(journey);

  const at = (dayIndex: number, hour: number, minute: number) => ({
    journeyId: journey.id,
    ...capturedAt(journey, (dayIndex * 24 + hour) * 60 + minute),
  });

  function atStop(stopIndex: number, minute: number) {
    const stop = stops[stopIndex];
    if (!stop) throw new Error(`${journey.city} has no stop ${stopIndex}`);
    const { id: stopId, dayId, placeName, order } = stop;
    const dayIndex = days.findIndex(day => day.id === dayId);
    return { dayId, stopId, placeName, ...at(dayIndex, 9 + 2 * order, minute) };
  }

  const written = (place: ReturnType<typeof at>, body: Localized) =>
    sampleReflection({
      ...place,
      body: body[nativeLang],
      updatedAt: place.createdAt,
    });

  return {
    reflection: (dayIndex: number, body: Localized) => ({
      ...written(at(dayIndex, 20, 15), body),
      dayId: days[dayIndex]?.id ?? null,
      prompt: days[dayIndex]?.reflectionPrompts[0] ?? '',
    }),

    note: (stopIndex: number, body: Localized) =>
      written(atStop(stopIndex, 48), body),

    photo(stopIndex: number, sign: Sign) {
      const { dayId, ...place } = atStop(stopIndex, 24);
      return samplePhotoQuestion({
        ...place,
        ...answerAbout(sign, nativeLang),
      });
    },

    conversation: (dayIndex: number, hour: number, turns: Turn[]) =>
      turns.map(([how, sentence], index) => {
        const phrase = PHRASEBOOK.find(({ en }) => en === sentence);
        if (!phrase) throw new Error(`Not in the phrasebook: ${sentence}`);
        return sampleTranslation({
          ...at(dayIndex, hour, 5 + index),
          ...(how === 'heard'
            ? exchangeOf(phrase, theirLang, nativeLang)
            : exchangeOf(phrase, nativeLang, theirLang)),
          input: turns.length > 1 ? 'voice' : 'text',
          saved: how === 'starred',
        });
      }),
  };
}
