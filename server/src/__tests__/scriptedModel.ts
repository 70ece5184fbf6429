import type { RouteRequest } from '@temavia/contract';
import type { Model, ModelCall } from '../model/model';

export const KYOTO: RouteRequest = {
  city: 'Kyoto',
  bbox: [135.6, 34.9, 135.9, 35.1],
  topic: 'urban planning',
  days: 2,
  profile: 'student',
  nativeLang: 'en',
};

export const dayOf = (
  day: number,
  names = [1, 2, 3, 4].map(n => `Place ${day}-${n}`),
) => ({
  theme: `Theme ${day}`,
  objectives: [`Objective ${day}`],
  places: names.map(name => ({ name, local: `${name} local`, wiki: '' })),
  reflectionPrompts: [`Prompt ${day}`],
});

export const stopAt = (name: string) => ({
  title: `About ${name}`,
  activity: 'Count.',
  whyItMatters: 'It shows.',
  questions: ['How wide?'],
});

/** A good reply to the syllabus or the stops task. */
export function goodReply({ input }: { input: any }): Record<string, any> {
  const parts = input.daysToPlan
    ? input.daysToPlan.map(({ key, day }) => [key, dayOf(day)])
    : input.stopsToWrite.map(({ key, name }) => [key, stopAt(name)]);
  return { accepted: true, ...Object.fromEntries(parts) };
}

/** `script` gives a reply as an object, as text, or as chunks of text. */
export function scriptedModel(
  script: (call: any, n: number) => any = goodReply,
) {
  const calls: (ModelCall & { input: any })[] = [];
  const model: Model = {
    async *write(call) {
      const reply = await script(call, calls.push(call) - 1);
      if (reply[Symbol.asyncIterator] || Array.isArray(reply)) yield* reply;
      else yield typeof reply === 'string' ? reply : JSON.stringify(reply);
    },
  };
  return { ...model, calls };
}

export const untilAborted = (signal: AbortSignal) =>
  new Promise<never>((_, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );

export function createGate() {
  let open = () => {};
  const opened = new Promise<void>(resolve => (open = resolve));
  return { open, opened };
}

export const eventsIn = (ndjson: string) =>
  ndjson
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line));
