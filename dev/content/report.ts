import type {
  ReportDraft,
  ReportInput,
  ReportInputItem,
} from '../../server/src/tasks/report';
import { excerpt, paragraph, quoted } from './localized';
import { REPORT_WORDING } from './reportWording';

const DISCOVERIES_PER_KIND = 2;
const PLACES_PER_HIGHLIGHT = 4;

export function draftReport(input: ReportInput): ReportDraft {
  const { city, nativeLang } = input;
  const say = REPORT_WORDING[nativeLang];
  const topic = quoted(input.topic, nativeLang);

  const told = (items: ReportInputItem[], tell: (quote: string) => string) =>
    items.map(({ id, day, text }) => {
      const quote = excerpt(text, nativeLang);
      return { id, day, quote, sentence: tell(quote) };
    });
  const kinds = [
    told(input.ownNotes, say.note),
    told(input.translations, say.translation),
    told(input.aiPhotoAnswers, say.photo),
  ];
  const items = kinds.flat();
  const [first, second] = items;

  function highlightOf(day: number) {
    const visited = input.days.find(plan => plan.day === day)?.visited ?? [];
    const sentences = [
      visited.length > 0 && say.visited(visited.slice(0, PLACES_PER_HIGHLIGHT)),
      items.find(item => item.day === day)?.sentence,
    ];
    return paragraph(sentences, nativeLang) || say.quietDay;
  }

  return {
    discoveries: kinds
      .flatMap(kind => kind.slice(0, DISCOVERIES_PER_KIND))
      .map(({ id, sentence }) => ({ evidence: [id], text: sentence })),
    highlights: Object.fromEntries(
      input.highlightDays.map(day => [`day${day}`, highlightOf(day)]),
    ),
    connections: [
      ...(first && second ? [say.compare(first.quote, second.quote)] : []),
      ...items.slice(-1).map(({ quote }) => say.leadsOn(quote, topic)),
    ],
    openQuestions: say.openQuestions(topic, city),
    summary: say.summary(topic, city, items.length),
  };
}
