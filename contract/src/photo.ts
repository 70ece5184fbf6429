import { z } from 'zod';
import { languageSchema } from './learner';
import { LIMITS } from './limits';
import { placeNameSchema, topicSchema } from './route';
import { firstCharacters, requiredText } from './text';

const shortenedText = (limit: number) =>
  z.string().transform(text => firstCharacters(text.trim(), limit));

const questionSchema = requiredText(LIMITS.questionCharacters);

/** The fields beside `image`. In the form, `earlierTurns` is a JSON text. */
export const photoRequestSchema = z.object({
  ocrText: shortenedText(LIMITS.ocrCharacters).default(''),
  question: questionSchema,
  nativeLang: languageSchema,
  city: placeNameSchema.optional(),
  topic: topicSchema.optional(),
  place: placeNameSchema.optional(),
  earlierTurns: z
    .array(
      z.object({
        question: questionSchema,
        answer: shortenedText(LIMITS.passageCharacters),
      }),
    )
    .max(LIMITS.earlierPhotoTurns)
    .optional(),
});
export type PhotoRequest = z.infer<typeof photoRequestSchema>;

export const photoReplySchema = z.object({
  answer: z.string().min(1),
  period: z.string().optional(),
  significance: z.string().optional(),
});
export type PhotoReply = z.infer<typeof photoReplySchema>;
