import type { PhotoQuestion, Reflection } from '../entities';
import { byId, type LibraryRows } from '../libraryRows';
import { mergePlan, type MergedPlan } from './mergePlan';

/** The rows of both sides. `choose` settles those that share a key. */
function unite<Row>(
  onPhone: Row[],
  inBackup: Row[],
  keyOf: (row: Row) => string,
  choose: (held: Row, incoming: Row) => Row,
): Row[] {
  const united = new Map(onPhone.map(row => [keyOf(row), row]));
  for (const incoming of inBackup) {
    const held = united.get(keyOf(incoming));
    united.set(keyOf(incoming), held ? choose(held, incoming) : incoming);
  }
  return [...united.values()];
}

const idOf = (row: { id: string }) => row.id;

function plansOf({ journeys, days, stops }: LibraryRows): MergedPlan[] {
  const plans = new Map<string, MergedPlan>(
    journeys.map(journey => [
      journey.id,
      { journey, days: [], stops: [], successors: [] },
    ]),
  );
  for (const day of days) plans.get(day.journeyId)?.days.push(day);
  for (const stop of stops) plans.get(stop.journeyId)?.stops.push(stop);
  return [...plans.values()];
}

/** Points record items at the merged routes. Where a stop is gone, they let go of it and stay. */
function relinker(plans: MergedPlan[]) {
  const successors = new Map(plans.flatMap(plan => plan.successors));
  const stops = byId(plans.flatMap(plan => plan.stops));
  const current = (id: string | null) => id && (successors.get(id) ?? id);
  const stopAt = (id: string | null) => stops.get(current(id) ?? '');

  return {
    reflection(entry: Reflection): Reflection {
      const stop = stopAt(entry.stopId);
      const dayId = entry.dayId && (stop?.dayId ?? current(entry.dayId));
      return { ...entry, dayId, stopId: stop?.id ?? null };
    },
    photo: (photo: PhotoQuestion): PhotoQuestion => ({
      ...photo,
      stopId: stopAt(photo.stopId)?.id ?? null,
    }),
  };
}

function chooseReflection(held: Reflection, incoming: Reflection): Reflection {
  const { body, excess, updatedAt } =
    incoming.updatedAt > held.updatedAt ? incoming : held;
  const { journeyId, dayId, stopId } =
    incoming.stopId && !held.stopId ? incoming : held;
  return { ...held, body, excess, updatedAt, journeyId, dayId, stopId };
}

/** All questions about one picture stay together, where the phone has filed it. */
function mergePhotos(onPhone: PhotoQuestion[], inBackup: PhotoQuestion[]) {
  const filings = new Map(
    onPhone.map(({ imagePath, journeyId, stopId }) => [
      imagePath,
      { journeyId, stopId },
    ]),
  );
  for (const { imagePath, journeyId, stopId } of inBackup) {
    const filing = filings.get(imagePath);
    if (filing?.journeyId === journeyId) filing.stopId ??= stopId;
  }
  return unite(onPhone, inBackup, idOf, (held, incoming) =>
    held.answer === null && incoming.answer !== null ? incoming : held,
  ).map(photo => ({ ...photo, ...filings.get(photo.imagePath) }));
}

/** The library as it should be after a restore. docs/backup.md gives the rules. */
export function mergeLibrary(
  onPhone: LibraryRows,
  inBackup: LibraryRows,
): LibraryRows {
  const plans = unite(
    plansOf(onPhone),
    plansOf(inBackup),
    plan => plan.journey.id,
    mergePlan,
  );
  const relink = relinker(plans);
  const heldJourneys = byId(onPhone.journeys);
  // Deleting a journey left its translations in Unfiled. It takes them back when it returns.
  const ifReturning = (journeyId: string | null) =>
    journeyId !== null && !heldJourneys.has(journeyId) ? journeyId : null;

  return {
    journeys: plans.map(plan => plan.journey),
    days: plans.flatMap(plan => plan.days),
    stops: plans.flatMap(plan => plan.stops),
    reflections: unite(
      onPhone.reflections.map(relink.reflection),
      inBackup.reflections.map(relink.reflection),
      idOf,
      chooseReflection,
    ),
    translations: unite(
      onPhone.translations,
      inBackup.translations,
      idOf,
      (held, incoming) => ({
        ...held,
        saved: held.saved || incoming.saved,
        journeyId: held.journeyId ?? ifReturning(incoming.journeyId),
      }),
    ),
    photoQuestions: mergePhotos(
      onPhone.photoQuestions.map(relink.photo),
      inBackup.photoQuestions.map(relink.photo),
    ),
    reports: unite(
      onPhone.reports,
      inBackup.reports,
      report => report.journeyId,
      (held, incoming) =>
        incoming.generatedAt > held.generatedAt ? incoming : held,
    ),
  };
}
