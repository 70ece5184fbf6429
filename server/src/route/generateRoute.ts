import { setMaxListeners } from 'node:events';
import type {
  Bbox,
  DayEvent,
  HeldDay,
  PlannedPlace,
  RouteRequest,
  StopEvent,
} from '@temavia/contract';
import type { Allowance, ModelGateway } from '../model/gateway';
import { isRefusal } from '../model/model';
import { textTokens } from '../model/tokenEstimate';
import type { Gazetteer } from '../places/gazetteer';
import type { SyllabusDay } from '../tasks/syllabus';
import { planDays } from './planDays';
import { walkingOrder } from './walkingOrder';
import { writeStops } from './writeStops';

/** The prompts and the output caps of one day's calls. */
const MOST_TOKENS_PER_DAY = 6000;

interface RouteOptions {
  gateway: ModelGateway;
  signal: AbortSignal;
  gazetteer: Pick<Gazetteer, 'findPlace'>;
  emit(event: DayEvent | StopEvent): void;
}

async function pinned(
  { name, local, wiki }: SyllabusDay['places'][number],
  bbox: Bbox,
  gazetteer: RouteOptions['gazetteer'],
): Promise<PlannedPlace> {
  const names = [...new Set([wiki, local, name])].filter(Boolean);
  // A gazetteer that fails costs the pin, not the route.
  const match = await gazetteer.findPlace(names, bbox).catch(() => null);
  return {
    name,
    localName: local,
    lat: match?.lat ?? null,
    lon: match?.lon ?? null,
  };
}

/**
 * When one part fails, the others still finish, since they are being paid
 * for. Only a refusal stops them.
 */
async function writeRoute(
  request: RouteRequest,
  { gateway, gazetteer, signal: outerSignal, emit }: RouteOptions,
  allowance: Allowance,
): Promise<void> {
  const refusal = new AbortController();
  const signal = AbortSignal.any([outerSignal, refusal.signal]);
  // Every call of the route listens to it.
  setMaxListeners(0, signal);
  const writer = { gateway, allowance, signal };

  const jobs: Promise<void>[] = [];
  const failures: unknown[] = [];
  function track(job: Promise<void>) {
    jobs.push(
      job.catch(error => {
        failures.push(error);
        if (isRefusal(error)) refusal.abort(error);
      }),
    );
  }

  const send: RouteOptions['emit'] = event => {
    if (!signal.aborted) emit(event);
  };

  const themes: string[] = [];
  function startStops(day: HeldDay) {
    themes[day.index] = day.theme;
    const earlierThemes = themes.slice(0, day.index).filter(Boolean);
    writeStops(request, { ...day, earlierThemes }, writer, send).forEach(track);
  }

  async function publish(index: number, planned: SyllabusDay) {
    const places = await Promise.all(
      planned.places.map(place => pinned(place, request.bbox, gazetteer)),
    );
    const day = { index, ...planned, places: walkingOrder(places) };
    send({ type: 'day', ...day });
    startStops({ ...day, stopOrders: [] });
  }

  // Chained, so that days keep their order and the model's reader never waits.
  let published = Promise.resolve();
  track(
    planDays(request, writer, (index, planned) => {
      published = published.then(() => publish(index, planned));
      track(published);
    }),
  );
  request.held?.toSorted((a, b) => a.index - b.index).forEach(startStops);

  // The list grows while it is awaited: each job adds its successors first.
  for (const job of jobs) await job;
  signal.throwIfAborted();
  if (failures.length > 0) throw failures[0];
}

/** Emits whatever `request.held` lacks, and resolves once the route is whole. */
export function generateRoute(request: RouteRequest, options: RouteOptions) {
  // Both calls for a day's stops may quote much of the request.
  const quoted = 2 * textTokens(JSON.stringify(request));
  return options.gateway.withAllowance(
    request.days * (MOST_TOKENS_PER_DAY + quoted),
    allowance => writeRoute(request, options, allowance),
  );
}
