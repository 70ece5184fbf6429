import {
  languagePairSchema,
  photoRequestSchema,
  reportRequestSchema,
  routeRequestSchema,
  translateTextRequestSchema,
  type TranslateReply,
  type TranslateTextRequest,
} from '@temavia/contract';
import type { z } from 'zod';
import { groundReport } from '../server/src/report/ground';
import { prepareReport } from '../server/src/report/prepare';
import type { ModelApi } from '../src/api/modelApi';
import type { Upload } from '../src/device/files';
import { Failure } from '../src/domain/failure';
import { draftPhotoAnswer } from './content/photo';
import { SPOKEN_PHRASE } from './content/phrasebook';
import { draftReport } from './content/report';
import { sampleRouteEvents } from './content/sampleRouteEvents';
import { draftTranslation } from './content/translation';
import {
  afterRoutePart,
  beforeReply,
  createFaultStore,
  pause,
  whenOffline,
  type Faults,
} from './faults';
import { findSampleCity, findSamplePlace } from './sampleGazetteer';

interface Sent {
  method: keyof ModelApi;
  request: unknown;
  upload?: Upload;
}

export interface FakeModelApi extends ModelApi {
  /** Every call so far, failed ones included. */
  calls: (Sent & { aborted: boolean })[];
  setFaults(faults: Partial<Faults>): void;
}

const NATURAL_PART_MS = 700;

function checked<Schema extends z.ZodType>(schema: Schema, request: unknown) {
  const result = schema.safeParse(request);
  if (!result.success) throw new Failure('invalid', result.error);
  return result.data;
}

function translated(request: TranslateTextRequest): TranslateReply {
  const { translation, reading } = draftTranslation(request);
  return {
    sourceText: request.text,
    targetText: translation,
    ...(reading && { reading }),
  };
}

/** Answers and fails as the dev server does, with no network. Its pace starts as `instant`. */
export function createFakeModelApi(): FakeModelApi {
  const faults = createFaultStore({ pace: 'instant' });
  const calls: FakeModelApi['calls'] = [];

  /** Like the HTTP client, it reports an abort as a lost connection. */
  async function connect<Reply>(
    sent: Sent,
    signal: AbortSignal,
    answer: (line: AbortSignal) => Reply | Promise<Reply>,
  ): Promise<Reply> {
    const call = { ...sent, aborted: false };
    calls.push(call);
    const line = new AbortController();
    function hangUp() {
      call.aborted = signal.aborted;
      line.abort(new Failure('offline'));
    }

    if (signal.aborted) hangUp();
    signal.addEventListener('abort', hangUp);
    const stopWatching = whenOffline(faults, hangUp);
    try {
      line.signal.throwIfAborted();
      const reply = await answer(line.signal);
      line.signal.throwIfAborted();
      return reply;
    } finally {
      stopWatching();
      signal.removeEventListener('abort', hangUp);
    }
  }

  async function keepPace(line: AbortSignal) {
    if (faults.getState().pace === 'natural')
      await pause(NATURAL_PART_MS, line);
  }

  const askModel = <Schema extends z.ZodType, Reply>(
    sent: Sent,
    schema: Schema,
    signal: AbortSignal,
    answer: (
      request: z.output<Schema>,
      line: AbortSignal,
    ) => Reply | Promise<Reply>,
  ) =>
    connect(sent, signal, async line => {
      const request = checked(schema, sent.request);
      const { refuse, malformed } = await beforeReply(faults, line);
      if (refuse) throw new Failure('refused');
      if (malformed) throw new Failure('unavailable');
      await keepPace(line);
      return answer(request, line);
    });

  return {
    calls,
    setFaults: faults.setState,

    streamRoute: (request, onPart, signal) =>
      askModel(
        { method: 'streamRoute', request },
        routeRequestSchema,
        signal,
        async (route, line) => {
          let stopsSent = 0;
          for (const part of sampleRouteEvents(route)) {
            line.throwIfAborted();
            onPart(part);
            if (part.type === 'stop') stopsSent += 1;
            const next = await afterRoutePart(faults, stopsSent, line);
            if (next === 'cut') throw new Failure('offline');
            await keepPace(line);
          }
        },
      ),

    translateText: (request, signal) =>
      askModel(
        { method: 'translateText', request },
        translateTextRequestSchema,
        signal,
        translated,
      ),

    translateAudio: (request, upload, signal) =>
      askModel(
        { method: 'translateAudio', request, upload },
        languagePairSchema,
        signal,
        pair => translated({ ...pair, text: SPOKEN_PHRASE[pair.source] }),
      ),

    askPhoto: (request, upload, signal) =>
      askModel(
        { method: 'askPhoto', request, upload },
        photoRequestSchema,
        signal,
        draftPhotoAnswer,
      ),

    writeReport: (request, signal) =>
      askModel(
        { method: 'writeReport', request },
        reportRequestSchema,
        signal,
        record => {
          const prepared = prepareReport(record);
          return groundReport(draftReport(prepared.input), prepared);
        },
      ),

    findCity: (query, lang, signal) =>
      connect({ method: 'findCity', request: { query, lang } }, signal, () =>
        findSampleCity(query, lang),
      ),

    findPlace: (name, bbox, signal) =>
      connect({ method: 'findPlace', request: { name, bbox } }, signal, () =>
        findSamplePlace(name, bbox),
      ),
  };
}
