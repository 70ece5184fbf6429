import {
  firstCharacters,
  LIMITS,
  type Language,
  type ReportItem,
  type ReportRequest,
} from '@temavia/contract';
import { dateOf, dayIndexOn } from './dates';
import type { JourneyPlan, Report } from './entities';
import type { RecordItem } from './record';

/** The day that an item is about: its prompt's or stop's, or else the day it was captured. */
export function dayIndexOfItem(
  item: RecordItem,
  { journey, days, stops }: JourneyPlan,
): number | null {
  const stop =
    'stopId' in item ? stops.find(({ id }) => id === item.stopId) : undefined;
  const dayId = ('dayId' in item && item.dayId) || stop?.dayId;
  return (
    days.find(({ id }) => id === dayId)?.index ??
    dayIndexOn(journey, dateOf(item.localTime))
  );
}

function wordsOf(item: RecordItem): { about: string; text: string } {
  switch (item.kind) {
    case 'reflection':
      return { about: item.prompt || item.placeName, text: item.body };
    case 'translation':
      return { about: '', text: `${item.sourceText} → ${item.targetText}` };
    case 'photo':
      return {
        about: item.question,
        text: [item.answer ?? '(Not answered.)', item.period, item.significance]
          .filter(Boolean)
          .join(' · '),
      };
  }
}

function reportItem(item: RecordItem, plan: JourneyPlan): ReportItem {
  const { about, text } = wordsOf(item);
  return {
    id: item.id,
    kind: item.kind,
    dayIndex: dayIndexOfItem(item, plan),
    about: about || undefined,
    text: firstCharacters(text.trim(), LIMITS.reflectionCharacters),
  };
}

/** `record` is oldest first. */
export function reportRequest(
  plan: JourneyPlan,
  record: RecordItem[],
  nativeLang: Language,
): ReportRequest {
  const { journey, days, stops } = plan;
  return {
    city: journey.city,
    topic: journey.topic,
    nativeLang,
    days: Array.from({ length: journey.days }, (_, index) => {
      const day = days.find(planned => planned.index === index);
      return {
        index,
        objectives: day?.objectives ?? [],
        visited: stops
          .filter(stop => stop.visited && stop.dayId === day?.id)
          .map(stop => stop.placeName),
      };
    }),
    items: record
      .slice(-LIMITS.reportItems)
      .map(item => reportItem(item, plan)),
  };
}

export function hasRecordGrown(report: Report, record: RecordItem[]): boolean {
  return (
    record.length > report.recordSize ||
    record.some(
      item =>
        ('updatedAt' in item ? item.updatedAt : item.createdAt) >
        report.generatedAt,
    )
  );
}

/** An item that was deleted, or moved to another journey, is no longer cited. */
export function citedItems(
  report: Report,
  discoveryIndex: number,
  record: RecordItem[],
): RecordItem[] {
  return record.filter(item =>
    report.evidence[discoveryIndex]?.includes(item.id),
  );
}
