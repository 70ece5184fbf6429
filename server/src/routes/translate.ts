import {
  firstCharacters,
  inspectRecording,
  languagePairSchema,
  LIMITS,
  translateTextRequestSchema,
  type ErrorCode,
  type RecordingVerdict,
  type TranslateReply,
  type TranslateTextRequest,
} from '@temavia/contract';
import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { except } from 'hono/combine';
import type { z } from 'zod';
import { ApiError } from '../http/apiError';
import { validated } from '../http/validation';
import type { ModelGateway } from '../model/gateway';
import { ROMANISATION, translationTask } from '../tasks/translation';
import { fileBytesSchema } from '../uploads/form';
import type { UploadGate } from '../uploads/uploadGate';

const FIELD_BYTES = 10_000;

const spokenRequestSchema = languagePairSchema.safeExtend({
  audio: fileBytesSchema,
});

const AUDIO_FAULTS: Record<
  Exclude<RecordingVerdict, 'speech'>,
  [ErrorCode, string]
> = {
  notAudio: [
    'invalid_request',
    'audio: must be a WAV file with 16-bit, 24-bit or float samples',
  ],
  tooShort: ['no_speech', 'audio: is too short to hold speech'],
  silent: ['no_speech', 'audio: holds no speech'],
  tooLong: [
    'too_large',
    `audio: must be at most ${LIMITS.recordingSeconds} seconds and ${LIMITS.audioBytes} bytes`,
  ],
};

/** What speech models write for noise: "[BLANK_AUDIO]", "(wind)". */
const SOUND_LABELS = /[[(（【][^[\]()（）【】]*[\])）】]/g;

const hasWords = (transcript: string) =>
  /[\p{L}\p{N}]/u.test(transcript.replace(SOUND_LABELS, ''));

const isSpoken = (c: Context) =>
  /^multipart\//i.test(c.req.header('Content-Type') ?? '');

/** Hono's `except`, keeping the validator's types for the handler. */
const unless = <Validator extends MiddlewareHandler>(
  skipped: (c: Context) => boolean,
  validator: Validator,
) => except(skipped, validator) as Validator;

export function translateRoutes(gateway: ModelGateway, admit: UploadGate) {
  async function transcribed(
    { audio, source, target }: z.infer<typeof spokenRequestSchema>,
    signal: AbortSignal,
  ): Promise<TranslateTextRequest> {
    const verdict = inspectRecording(audio);
    if (verdict !== 'speech') throw new ApiError(...AUDIO_FAULTS[verdict]);

    const heard = await gateway.transcribe({
      wav: audio,
      language: source,
      signal,
    });
    // A quick speaker outruns the typed limit. Only a looping model passes this.
    const text = firstCharacters(heard.trim(), LIMITS.passageCharacters);
    if (!hasWords(text)) throw new ApiError(...AUDIO_FAULTS.silent);
    return { source, target, text };
  }

  return new Hono().post(
    '/',
    admit(LIMITS.audioBytes + FIELD_BYTES),
    unless(isSpoken, validated('json', translateTextRequestSchema)),
    unless(c => !isSpoken(c), validated('form', spokenRequestSchema)),
    async c => {
      const { signal } = c.req.raw;
      const request = isSpoken(c)
        ? await transcribed(c.req.valid('form'), signal)
        : c.req.valid('json');

      const { translation, reading } = await gateway.ask({
        ...translationTask(request),
        signal,
      });
      return c.json({
        sourceText: request.text,
        targetText: translation,
        reading: ROMANISATION[request.target] && reading ? reading : undefined,
      } satisfies TranslateReply);
    },
  );
}
