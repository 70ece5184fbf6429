import type { ReportReply } from '@temavia/contract';
import { highlightKey, type ReportDraft } from '../tasks/report';
import type { PreparedReport } from './prepare';

/** Keeps only the citations and days that the model was really given. */
export function groundReport(
  draft: ReportDraft,
  { input, itemIds }: PreparedReport,
): ReportReply {
  const knownIds = (shortIds: string[]) => [
    ...new Set(shortIds.flatMap(id => itemIds.get(id.toLowerCase()) ?? [])),
  ];

  return {
    discoveries: draft.discoveries.map(({ text }) => text),
    evidence: draft.discoveries.map(({ evidence }) => knownIds(evidence)),
    highlights: input.highlightDays.flatMap(day => {
      const text = draft.highlights[highlightKey(day)];
      return text ? { dayIndex: day - 1, text } : [];
    }),
    connections: draft.connections,
    openQuestions: draft.openQuestions,
    summary: draft.summary,
  };
}
