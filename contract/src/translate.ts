import { z } from 'zod';
import { languageSchema } from './learner';
import { LIMITS } from './limits';
import { requiredText } from './text';

export const languagePairSchema = z
  .object({ source: languageSchema, target: languageSchema })
  .refine(({ source, target }) => source !== target, {
    path: ['target'],
    message: 'must differ from source',
  });
export type LanguagePair = z.infer<typeof languagePairSchema>;

export const translateTextRequestSchema = languagePairSchema.safeExtend({
  text: requiredText(LIMITS.translationCharacters),
});
export type TranslateTextRequest = z.infer<typeof translateTextRequestSchema>;

export const translateReplySchema = z.object({
  sourceText: z.string().min(1),
  targetText: z.string().min(1),
  reading: z.string().optional(),
});
export type TranslateReply = z.infer<typeof translateReplySchema>;
