import {
  isPinned,
  TIMEOUTS_MS,
  type DayEvent,
  type RouteRequest,
  type StopEvent,
} from '@temavia/contract';
import { z } from 'zod';
import type { ModelGateway } from '../model/gateway';
import { ModelError } from '../model/model';
import { fold } from '../places/fold';
import { generateRoute } from '../route/generateRoute';
import { walkKm } from '../route/walkingOrder';
import { faultsAmong, inWrongLanguage, type Check } from './check';

/** Every profile, the longest route, and one city that is less written about. */
const ROUTES: RouteRequest[] = [
  {
    city: 'Kyoto',
    countryCode: 'JP',
    bbox: [135.6, 34.88, 135.9, 35.14],
    topic: 'urban planning',
    days: 3,
    profile: 'student',
    nativeLang: 'en',
  },
  {
    city: 'Berlin',
    countryCode: 'DE',
    bbox: [13.08, 52.33, 13.77, 52.68],
    topic: '物理学の歴史',
    days: 2,
    profile: 'researcher',
    nativeLang: 'ja',
  },
  {
    city: 'Seoul',
    countryCode: 'KR',
    bbox: [126.76, 37.42, 127.19, 37.71],
    topic: 'typographie et imprimerie',
    days: 2,
    profile: 'creator',
    nativeLang: 'fr',
  },
  {
    city: 'Paris',
    countryCode: 'FR',
    bbox: [2.08, 48.74, 2.55, 48.97],
    topic: '法国大革命',
    days: 7,
    profile: 'lifelong',
    nativeLang: 'zh',
  },
  {
    city: 'Ghent',
    countryCode: 'BE',
    bbox: [3.58, 50.97, 3.85, 51.19],
    topic: 'Textilindustrie',
    days: 2,
    profile: 'student',
    nativeLang: 'de',
  },
];

const proposedDaySchema = z.object({
  places: z.array(z.object({ name: z.string() })),
});

const duplicatesIn = (keys: string[]) => keys.length - new Set(keys).size;

/** The server drops repeated places, so they are counted as the model writes. */
function countingRepeats(gateway: ModelGateway) {
  const namesByCall: string[][] = [];
  const stream: ModelGateway['stream'] = (question, onField) => {
    const names: string[] = [];
    namesByCall.push(names);
    return gateway.stream(question, (key, value) => {
      const places = proposedDaySchema.safeParse(value).data?.places ?? [];
      names.push(...places.map(({ name }) => fold(name)));
      onField(key, value);
    });
  };
  return {
    gateway: { ...gateway, stream },
    repeats: () =>
      namesByCall.reduce((sum, names) => sum + duplicatesIn(names), 0),
  };
}

export const routeChecks = ROUTES.map((request): Check => ({
  name: `Route: ${request.city}, ${request.days} days, ${request.nativeLang}`,

  async run(plainGateway, gazetteer) {
    const { gateway, repeats } = countingRepeats(plainGateway);
    const days: DayEvent[] = [];
    const stops: StopEvent[] = [];
    const start = performance.now();
    let firstStopMs = 0;

    const silence = new AbortController();
    const timer = setTimeout(
      () => silence.abort(new ModelError('timeout')),
      TIMEOUTS_MS.streamSilence,
    );
    await generateRoute(request, {
      gateway,
      gazetteer,
      signal: silence.signal,
      emit(event) {
        timer.refresh();
        if (event.type === 'day') {
          days.push(event);
        } else {
          stops.push(event);
          firstStopMs ||= performance.now() - start;
        }
      },
    }).finally(() => clearTimeout(timer));

    const pins = stops.filter(isPinned).map(({ lat, lon }) => `${lat},${lon}`);
    return {
      faults: faultsAmong(
        inWrongLanguage(
          request.nativeLang,
          stops.map(stop => stop.activity),
        ),
      ),
      route: {
        days: days.length,
        stops: stops.length,
        confirmed: pins.length,
        // Two stops on one pin are one place under two names.
        repeats: repeats() + duplicatesIn(pins),
        km: days.reduce((km, day) => km + walkKm(day.places), 0),
        firstStopMs,
      },
    };
  },
}));
