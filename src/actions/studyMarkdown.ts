import type { Language } from '@temavia/contract';
import type { TFunction } from 'i18next';
import { addDays } from '../domain/dates';
import type { Report, Stop } from '../domain/entities';
import { whereabouts } from '../domain/journeyDraft';
import {
  blocks,
  bullets,
  heading,
  labelled,
  paragraphs,
  quotation,
  section,
} from '../domain/markdown';
import type { RecordItem } from '../domain/record';
import { formatDate, formatTripDates } from '../i18n/formatDate';
import { joinFacts } from '../i18n/joinFacts';
import type { Study } from '../storage/study';

const dayName = (index: number, t: TFunction) =>
  t('common.day', { number: index + 1 });

function reportSection(report: Report, t: TFunction): string {
  const highlights = report.highlights.map(({ dayIndex, text }) =>
    joinFacts(dayName(dayIndex, t), text),
  );
  return section(2, t('report.title'), [
    section(3, t('report.discoveries'), [bullets(report.discoveries)]),
    section(3, t('report.highlights'), [bullets(highlights)]),
    section(3, t('report.connections'), [bullets(report.connections)]),
    section(3, t('report.openQuestions'), [bullets(report.openQuestions)]),
    section(3, t('report.summary'), [paragraphs(report.summary)]),
  ]);
}

function stopBlocks(stop: Stop, number: number, t: TFunction): string {
  const names = new Set([stop.placeName, stop.localName]);
  return blocks(
    heading(4, t('route.stop.numbered', { number, name: stop.title })),
    paragraphs(joinFacts(...names, stop.visited && t('route.stop.visited'))),
    paragraphs(stop.activity),
    labelled(t('route.stop.why'), paragraphs(stop.whyItMatters)),
    labelled(t('route.stop.questions'), bullets(stop.questions)),
  );
}

function routeSection(
  { journey, days, stops }: Study,
  t: TFunction,
  lang: Language,
): string {
  const dayBlocks = days.map(day =>
    blocks(
      heading(3, joinFacts(dayName(day.index, t), day.theme)),
      paragraphs(
        formatDate(addDays(journey.startDate, day.index), 'weekdayLong', lang),
      ),
      labelled(t('route.objectives'), bullets(day.objectives)),
      labelled(t('route.prompts'), bullets(day.reflectionPrompts)),
      ...stops.map((stop, index) =>
        stop.dayId === day.id ? stopBlocks(stop, index + 1, t) : '',
      ),
    ),
  );
  return section(2, t('report.file.route'), dayBlocks);
}

function itemBlocks(item: RecordItem, t: TFunction, lang: Language): string {
  const captured = joinFacts(
    formatDate(item.localTime, 'full', lang),
    formatDate(item.localTime, 'time', lang),
  );
  switch (item.kind) {
    case 'reflection':
      return blocks(
        heading(3, item.prompt || item.placeName || t('record.type.note')),
        paragraphs(captured),
        quotation(item.body),
      );
    case 'translation':
      return item.saved
        ? bullets([
            joinFacts(`${item.sourceText} → ${item.targetText}`, item.reading),
          ])
        : '';
    case 'photo':
      return blocks(
        heading(3, item.question),
        paragraphs(
          joinFacts(
            captured,
            item.placeName,
            item.answer === null && t('record.notAsked'),
          ),
        ),
        labelled(t('camera.textRead'), quotation(item.ocrText)),
        labelled(t('camera.context'), paragraphs(item.answer ?? '')),
        labelled(t('camera.period'), paragraphs(item.period)),
        labelled(t('camera.significance'), paragraphs(item.significance)),
      );
  }
}

export function studyMarkdown(
  study: Study,
  t: TFunction,
  lang: Language,
): string {
  const { journey, report, record } = study;
  const itemsOf = (kind: RecordItem['kind']) =>
    record
      .filter(item => item.kind === kind)
      .map(item => itemBlocks(item, t, lang));

  return `${blocks(
    heading(1, joinFacts(journey.city, journey.topic)),
    paragraphs(joinFacts(whereabouts(journey), formatTripDates(journey, lang))),
    report ? reportSection(report, t) : '',
    routeSection(study, t, lang),
    section(2, t('report.file.reflections'), itemsOf('reflection')),
    section(2, t('report.file.phrases'), itemsOf('translation')),
    section(2, t('report.file.photos'), itemsOf('photo')),
  )}\n`;
}
