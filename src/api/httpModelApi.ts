import {
  cityMatchSchema,
  photoReplySchema,
  placeMatchSchema,
  reportReplySchema,
  TIMEOUTS_MS,
  translateReplySchema,
} from '@temavia/contract';
import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { Upload } from '../device/files';
import { Failure } from '../domain/failure';
import type { ModelApi } from './modelApi';
import { parseJson, replyFailure } from './replyFailure';
import { readRouteStream } from './routeStream';

function formWithFile(
  fields: object,
  fileField: string,
  file: Upload,
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined)
      form.append(
        name,
        typeof value === 'string' ? value : JSON.stringify(value),
      );
  }
  form.append(fileField, file as Blob);
  return form;
}

/** Android reports the end of `xhr.timeout` as a network error, and iOS counts only silence. */
async function withinTimeLimit<T>(
  cancelled: AbortSignal,
  request: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, TIMEOUTS_MS.request);
  cancelled.addEventListener('abort', abort);
  if (cancelled.aborted) abort();
  try {
    return await request(controller.signal);
  } catch {
    const timedOut = controller.signal.aborted && !cancelled.aborted;
    throw new Failure(timedOut ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
    cancelled.removeEventListener('abort', abort);
  }
}

export function createHttpModelApi(serverUrl: string): ModelApi {
  const client = axios.create({
    baseURL: serverUrl,
    // Unlike a browser, React Native keeps and sends cookies unless told not to.
    withCredentials: false,
    responseType: 'text',
    validateStatus: null,
  });

  async function send<T>(
    schema: z.ZodType<T>,
    config: AxiosRequestConfig & { signal: AbortSignal },
  ): Promise<T> {
    const { status, data } = await withinTimeLimit(config.signal, signal =>
      client.request<string>({ ...config, signal }),
    );
    const reply = schema.safeParse(parseJson(data));
    if (status === 200 && reply.success) return reply.data;
    throw replyFailure(status, data);
  }

  const post = <T>(
    url: string,
    data: object,
    schema: z.ZodType<T>,
    signal: AbortSignal,
  ) =>
    send(schema, {
      method: 'POST',
      url,
      data,
      signal,
      headers: {
        'Content-Type':
          data instanceof FormData ? 'multipart/form-data' : 'application/json',
      },
    });

  const geocode = <T>(
    params: object,
    schema: z.ZodType<T>,
    signal: AbortSignal,
  ) => send(schema.nullable(), { url: '/geocode', params, signal });

  return {
    streamRoute: (request, onPart, signal) =>
      readRouteStream(
        client.getUri({ url: '/route' }),
        request,
        onPart,
        signal,
      ),
    translateText: (request, signal) =>
      post('/translate', request, translateReplySchema, signal),
    translateAudio: (pair, audio, signal) =>
      post(
        '/translate',
        formWithFile(pair, 'audio', audio),
        translateReplySchema,
        signal,
      ),
    askPhoto: (request, image, signal) =>
      post(
        '/photo',
        formWithFile(request, 'image', image),
        photoReplySchema,
        signal,
      ),
    writeReport: (request, signal) =>
      post('/report', request, reportReplySchema, signal),
    findCity: (q, lang, signal) =>
      geocode({ q, lang }, cityMatchSchema, signal),
    findPlace: (q, bbox, signal) =>
      geocode({ q, bbox: bbox.join(',') }, placeMatchSchema, signal),
  };
}
