import { byId, type LibraryRows } from '../libraryRows';

const PHOTO_PATH = /^photos\/[\w-][\w.-]{0,99}$/;

export const isPhotoPath = (path: string) => PHOTO_PATH.test(path);

const areDistinct = <Row>(rows: Row[], keyOf: (row: Row) => string) =>
  new Set(rows.map(keyOf)).size === rows.length;

const isNullOrIn = (rows: Map<string, unknown>, id: string | null) =>
  id === null || rows.has(id);

/** Whether the database would take every row: no key is used twice and no reference dangles. */
export function isConsistent(library: LibraryRows): boolean {
  const { reflections, translations, photoQuestions, reports } = library;
  const journeys = byId(library.journeys);
  const days = byId(library.days);
  const stops = byId(library.stops);

  return (
    Object.values<{ id: string }[]>(library).every(rows =>
      areDistinct(rows, row => row.id),
    ) &&
    areDistinct(library.days, day => `${day.index} ${day.journeyId}`) &&
    areDistinct(library.stops, stop => `${stop.order} ${stop.dayId}`) &&
    areDistinct(reports, report => report.journeyId) &&
    library.days.every(
      day => day.index < (journeys.get(day.journeyId)?.days ?? 0),
    ) &&
    library.stops.every(
      stop => days.get(stop.dayId)?.journeyId === stop.journeyId,
    ) &&
    [reflections, translations, photoQuestions, reports].every(rows =>
      rows.every(row => isNullOrIn(journeys, row.journeyId)),
    ) &&
    [reflections, photoQuestions].every(rows =>
      rows.every(row => isNullOrIn(stops, row.stopId)),
    ) &&
    reflections.every(
      ({ dayId, body }) => isNullOrIn(days, dayId) && body.trim() !== '',
    )
  );
}
