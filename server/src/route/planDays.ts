import type { RouteRequest } from '@temavia/contract';
import { z } from 'zod';
import {
  LEAST_PLACES,
  MOST_PLACES,
  syllabusDaySchema,
  syllabusPlaceSchema,
  syllabusTask,
  type SyllabusDay,
} from '../tasks/syllabus';
import { daysOf, tripOf } from '../tasks/trip';
import { writeParts, type Writer } from './writeParts';

interface Named {
  name: string;
  local: string;
}

/** Looser than the schema sent, which not every provider holds a model to. */
const writtenDaySchema = syllabusDaySchema.extend({
  places: z.array(
    syllabusPlaceSchema.extend({
      local: syllabusPlaceSchema.shape.local.catch(''),
      wiki: syllabusPlaceSchema.shape.wiki.catch(''),
    }),
  ),
});

const NAMES = new Intl.Collator('en', {
  sensitivity: 'base',
  ignorePunctuation: true,
});

const isSamePlace = (a: Named, b: Named) =>
  NAMES.compare(a.name, b.name) === 0 ||
  (a.local !== '' && NAMES.compare(a.local, b.local) === 0);

function withoutRepeats<Place extends Named>(places: Place[], used: Named[]) {
  return places.filter(
    (place, n) =>
      ![...used, ...places.slice(0, n)].some(seen => isSamePlace(place, seen)),
  );
}

/** Writes the syllabus for the days not yet held, reporting each as it closes. */
export function planDays(
  request: RouteRequest,
  writer: Writer,
  onDay: (index: number, day: SyllabusDay) => void,
): Promise<void> {
  const planned = (request.held ?? []).map(({ index, theme, places }) => ({
    day: index + 1,
    theme,
    places: places.map(({ name, localName }) => ({ name, local: localName })),
  }));

  return writeParts(writer, {
    parts: daysOf(request).filter(
      ({ day }) => !planned.some(held => held.day === day),
    ),

    taskFor: daysToPlan =>
      syllabusTask({
        ...tripOf(request),
        plannedDays: planned.map(day => ({
          ...day,
          places: day.places.map(place => place.name),
        })),
        daysToPlan,
      }),

    take({ day }, written, lastChance) {
      const { data } = writtenDaySchema.safeParse(written);
      if (!data) return false;
      const used = planned.flatMap(earlier => earlier.places);
      const places = withoutRepeats(data.places, used).slice(0, MOST_PLACES);
      // A small town can run out of places, and a short day beats no day.
      if (places.length < (lastChance ? 1 : LEAST_PLACES)) return false;

      planned.push({ day, theme: data.theme, places });
      onDay(day - 1, { ...data, places });
      return true;
    },
  });
}
