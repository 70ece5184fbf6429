import type { Language } from '@temavia/contract';
import OpenAI, { APIConnectionTimeoutError, APIError, toFile } from 'openai';
import { chatRequest } from './chatRequest';
import { readChatStream } from './chatStream';
import { ModelError, type Model, type TaskName } from './model';
import type { ModelConfig } from './modelConfig';
import { photoBody } from './photoBody';

/** Within the app's 30 seconds, so that it hears why a call failed. */
const PATIENCE_MS = 25_000;
/** A model may think in silence before these, and heartbeats cover the wait. */
const SLOW_STARTERS: TaskName[] = ['syllabus', 'stops'];

const REFUSAL_CODES = ['content_filter', 'content_policy_violation'];
const BUSY_STATUSES = [429, 503, 529];
const TIMEOUT_STATUSES = [408, 504];

/** Speech models follow the script of their prompt, and `zh` covers two. */
const SPEECH_PROMPTS: Partial<Record<Language, string>> = {
  zh: '请用简体中文记录这段话。',
};

function createClient(endpoint: { baseUrl: string; apiKey?: string }) {
  // Whatever is left out here, the library reads from OPENAI_* variables.
  return new OpenAI({
    baseURL: endpoint.baseUrl,
    apiKey: endpoint.apiKey ?? 'never sent',
    defaultHeaders: endpoint.apiKey ? {} : { Authorization: null },
    adminAPIKey: null,
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });
}

/** Keeps none of the provider's words, which may quote the learner. */
function asModelError(error: unknown): ModelError {
  if (error instanceof ModelError) return error;
  if (error instanceof APIConnectionTimeoutError) {
    return new ModelError('timeout');
  }
  if (!(error instanceof APIError)) return new ModelError('unavailable');

  const { code, status } = error;
  if (REFUSAL_CODES.includes(code ?? '')) return new ModelError('refused');
  if (BUSY_STATUSES.includes(status)) return new ModelError('busy', status);
  return new ModelError(
    TIMEOUT_STATUSES.includes(status) ? 'timeout' : 'unavailable',
    status,
  );
}

function createWrite(config: ModelConfig, patienceMs: number): Model['write'] {
  const client = createClient(config);

  return async function* write(call) {
    const request = chatRequest(call, config);
    const silence = new AbortController();
    const signal = AbortSignal.any([call.signal, silence.signal]);
    const giveUp = () => silence.abort(new ModelError('timeout'));
    let timer = setTimeout(
      giveUp,
      SLOW_STARTERS.includes(call.task) ? patienceMs * 2 : patienceMs,
    );

    try {
      const response = await client.chat.completions
        .create(request, {
          signal,
          ...(call.jpeg && photoBody(request, call.jpeg)),
        })
        .asResponse();
      for await (const added of readChatStream(response, call.onUsage)) {
        if (added.text.trim() || added.reasoning.trim()) {
          clearTimeout(timer);
          timer = setTimeout(giveUp, patienceMs);
        }
        if (added.text) yield added.text;
      }
    } catch (error) {
      signal.throwIfAborted();
      throw asModelError(error);
    } finally {
      clearTimeout(timer);
      // Node keeps a combined signal with listeners alive until it fires.
      silence.abort();
    }
  };
}

function createTranscribe(
  speech: NonNullable<ModelConfig['speech']>,
  patienceMs: number,
): Model['transcribe'] {
  const client = createClient(speech);

  return async ({ wav, language, signal }) => {
    try {
      const { text } = await client.audio.transcriptions.create(
        {
          model: speech.name,
          file: await toFile(wav, 'speech.wav', { type: 'audio/wav' }),
          language,
          prompt: SPEECH_PROMPTS[language],
          response_format: 'json',
        },
        { signal, timeout: patienceMs },
      );
      return text.trim();
    } catch (error) {
      signal.throwIfAborted();
      throw asModelError(error);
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
