import { dateOf, daysBetween } from '../../src/domain/dates';
import type { JourneyPlan, Report } from '../../src/domain/entities';
import { draftReport } from '../content/report';
import { sampleReport } from './entities';
import { capturedAt } from './fieldItems';
import type { SampleRows } from './storeSamples';

/** What the stand-in model would write from this record, on the day after the journey. */
export function reportOn(
  { journey, days, stops }: JourneyPlan,
  { reflections = [], translations = [], photoQuestions = [] }: SampleRows,
): Report {
  const cited = (item: { id: string; localTime: string }, text: string) => ({
    id: item.id,
    day: daysBetween(journey.startDate, dateOf(item.localTime)) + 1,
    text,
  });
  const { discoveries, highlights, ...sections } = draftReport({
    ...journey,
    days: days.map(({ id, index, objectives }) => ({
      day: index + 1,
      objectives,
      visited: stops
        .filter(stop => stop.dayId === id && stop.visited)
        .map(stop => stop.placeName),
    })),
    ownNotes: reflections.map(item => cited(item, item.body)),
    translations: translations
      .filter(item => item.saved)
      .map(item => cited(item, item.sourceText)),
    aiPhotoAnswers: photoQuestions.map(item =>
      cited(item, item.answer ?? item.question),
    ),
    highlightDays: days.map(({ index }) => index + 1),
  });

  return sampleReport({
    ...sections,
    journeyId: journey.id,
    lang: journey.nativeLang,
    discoveries: discoveries.map(({ text }) => text),
    evidence: discoveries.map(({ evidence }) => evidence),
    highlights: Object.values(highlights).map((text, dayIndex) => ({
      dayIndex,
      text,
    })),
    recordSize:
      reflections.length + translations.length + photoQuestions.length,
    generatedAt: capturedAt(journey, (journey.days * 24 + 9) * 60).createdAt,
  });
}
