import { z } from 'zod';
import { parseSettings, wholeNumber } from '../config';

const address = z.url({
  protocol: /^https?$/,
  error: 'must be an http or https address',
});

const jsonObject = z
  .string()
  .transform((text): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      return null;
    }
  })
  .pipe(z.record(z.string(), z.unknown(), 'must be a JSON object'));

const modelSettings = z
  .object({
    MODEL_BASE_URL: address,
    MODEL_NAME: z.string(),
    MODEL_API_KEY: z.string().optional(),
    MODEL_EXTRA_BODY: jsonObject.default({}),
    MODEL_REASONING_TOKENS: wholeNumber(0).default(2000),
    VISION_MODEL_NAME: z.string().optional(),
    SPEECH_BASE_URL: address.optional(),
    SPEECH_MODEL_NAME: z.string().optional(),
    SPEECH_API_KEY: z.string().optional(),
  })
  .refine(env => env.SPEECH_MODEL_NAME || !env.SPEECH_BASE_URL, {
    path: ['SPEECH_MODEL_NAME'],
  })
  .transform(env => {
    const speechUrl = env.SPEECH_BASE_URL ?? env.MODEL_BASE_URL;
    // The text model's key never travels to another address.
    const sharedKey =
      speechUrl === env.MODEL_BASE_URL ? env.MODEL_API_KEY : undefined;
    return {
      baseUrl: env.MODEL_BASE_URL,
      apiKey: env.MODEL_API_KEY,
      name: env.MODEL_NAME,
      visionName: env.VISION_MODEL_NAME ?? env.MODEL_NAME,
      extraBody: env.MODEL_EXTRA_BODY,
      reasoningTokens: env.MODEL_REASONING_TOKENS,
      speech: env.SPEECH_MODEL_NAME
        ? {
            baseUrl: speechUrl,
            apiKey: env.SPEECH_API_KEY ?? sharedKey,
            name: env.SPEECH_MODEL_NAME,
          }
        : undefined,
    };
  });

export type ModelConfig = z.output<typeof modelSettings>;

export const parseModelConfig = (env: NodeJS.ProcessEnv): ModelConfig =>
  parseSettings(modelSettings, env);
