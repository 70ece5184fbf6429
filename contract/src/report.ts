import { z } from 'zod';
import { languageSchema } from './learner';
import { LIMITS } from './limits';
import {
  dayIndexSchema,
  passageSchema,
  placeNameSchema,
  topicSchema,
} from './route';
import { requiredText, textUpTo } from './text';

export const reportItemSchema = z.object({
  id: z.string().min(1).max(64),
  kind: z.enum(['reflection', 'translation', 'photo']),
  /** Null for an item from before or after the trip. */
  dayIndex: dayIndexSchema.nullable(),
  /** The reflection prompt, stop or photo question that `text` responds to. */
  about: textUpTo(LIMITS.passageCharacters).optional(),
  text: requiredText(LIMITS.reflectionCharacters),
});
export type ReportItem = z.infer<typeof reportItemSchema>;

export const reportRequestSchema = z.object({
  city: placeNameSchema,
  topic: topicSchema,
  nativeLang: languageSchema,
  days: z
    .array(
      z.object({
        index: dayIndexSchema,
        objectives: z.array(passageSchema).max(8),
        visited: z.array(placeNameSchema).max(100),
      }),
    )
    .max(LIMITS.maxDays),
  items: z.array(reportItemSchema).min(1).max(LIMITS.reportItems),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportReplySchema = z.object({
  discoveries: z.array(passageSchema).min(1),
  /** `evidence[n]` lists the item ids behind `discoveries[n]`. */
  evidence: z.array(z.array(z.string())),
  highlights: z.array(
    z.object({ dayIndex: dayIndexSchema, text: passageSchema }),
  ),
  connections: z.array(passageSchema),
  openQuestions: z.array(passageSchema),
  summary: passageSchema,
});
export type ReportReply = z.infer<typeof reportReplySchema>;
