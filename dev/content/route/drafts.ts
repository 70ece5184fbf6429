import type { StopsInput, StopText } from '../../../server/src/tasks/stops';
import type {
  SyllabusDay,
  SyllabusInput,
} from '../../../server/src/tasks/syllabus';
import { composeDay, textFor } from './composeDay';

export function draftSyllabus(
  input: SyllabusInput,
): Record<string, SyllabusDay> {
  return Object.fromEntries(
    input.daysToPlan.map(({ key, day }) => {
      const { stops, ...plan } = composeDay(input, day - 1);
      const places = stops.map(({ place, englishName }) => ({
        name: place.name,
        local: place.localName,
        wiki: englishName,
      }));
      return [key, { ...plan, places }];
    }),
  );
}

export function draftStops(input: StopsInput): Record<string, StopText> {
  const { stops } = composeDay(input, input.day - 1);
  return Object.fromEntries(
    input.stopsToWrite.map(({ key, stop, name }) => [
      key,
      textFor(stops, name, stop - 1),
    ]),
  );
}
