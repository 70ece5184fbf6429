import { Blob } from 'node:buffer';
import type { Language } from '@temavia/contract';
import { FormData } from 'undici';
import { z } from 'zod';
import { chatRequest } from './chatRequest';
import { readChatStream } from './chatStream';
import { ModelError, type Model, type TaskName } from './model';
import type { ModelConfig } from './modelConfig';
import { asModelError, post } from './provider';

/** Within the app's 30 seconds, so that it hears why a call failed. */
const PATIENCE_MS = 25_000;
/** A model may think in silence before these, and heartbeats cover the wait. */
const SLOW_STARTERS: TaskName[] = ['syllabus', 'stops'];

/** Speech models follow the script of their prompt, and `zh` covers two. */
const SPEECH_PROMPTS: Partial<Record<Language, string>> = {
  zh: '请用简体中文记录这段话。',
};

const transcriptSchema = z.object({ text: z.string().trim() });

/** Its signal fires when the caller leaves, or the model is silent too long. */
function watchSilence(caller: AbortSignal, ms: number, atFirstMs = ms) {
  const silence = new AbortController();
  const giveUp = () => silence.abort(new ModelError('timeout'));
  const atFirst = setTimeout(giveUp, atFirstMs);
  let later: NodeJS.Timeout | undefined;

  return {
    signal: AbortSignal.any([caller, silence.signal]),
    onLife() {
      clearTimeout(atFirst);
      later = later?.refresh() ?? setTimeout(giveUp, ms);
    },
    stop() {
      clearTimeout(atFirst);
      clearTimeout(later);
    },
  };
}

function createWrite(config: ModelConfig, patienceMs: number): Model['write'] {
  return async function* write(call) {
    const request = chatRequest(call, config);
    const { signal, onLife, stop } = watchSilence(
      call.signal,
      patienceMs,
      SLOW_STARTERS.includes(call.task) ? patienceMs * 2 : patienceMs,
    );
    try {
      const body = await post(config, '/chat/completions', {
        ...request,
        signal,
      });
      yield* readChatStream(body, { onLife, onUsage: call.onUsage });
    } catch (error) {
      signal.throwIfAborted();
      throw asModelError(error);
    } finally {
      stop();
    }
  };
}

function createTranscribe(
  speech: NonNullable<ModelConfig['speech']>,
  patienceMs: number,
): Model['transcribe'] {
  return async ({ wav, language, signal: caller }) => {
    const form = new FormData();
    form.set('model', speech.name);
    form.set('file', new Blob([wav], { type: 'audio/wav' }), 'speech.wav');
    form.set('language', language);
    form.set('response_format', 'json');
    const prompt = SPEECH_PROMPTS[language];
    if (prompt) form.set('prompt', prompt);

    const { signal, stop } = watchSilence(caller, patienceMs);
    try {
      const body = await post(speech, '/audio/transcriptions', {
        body: form,
        signal,
      });
      return transcriptSchema.parse(await body.json()).text;
    } catch (error) {
      signal.throwIfAborted();
      throw asModelError(error);
    } finally {
      stop();
    }
  };
}

/** The adapter for any OpenAI-compatible endpoint. */
export function createOpenAiModel(
  config: ModelConfig,
  patienceMs = PATIENCE_MS,
): Model {
  return {
    write: createWrite(config, patienceMs),
    transcribe: config.speech && createTranscribe(config.speech, patienceMs),
  };
}
