import type { Journey } from '../domain/entities';
import {
  outlineRoute,
  type OutlineDay,
  type Writing,
} from '../domain/routeOutline';
import type { Database } from './database';
import { readJourneyPlan } from './journeys';
import { readRecordCounts } from './record';

export interface RouteOutline {
  journey: Journey;
  days: OutlineDay[];
  recordItems: number;
  hasReport: boolean;
}

const OPENING_CHARACTERS = 300;

/** An arriving stop fills its own slot and moves no other, so the read cache keeps the rest. */
export async function readRouteOutline(
  db: Database,
  journeyId: string,
): Promise<RouteOutline | null> {
  const [plan, writings, record, reports] = await Promise.all([
    readJourneyPlan(db, journeyId),
    db.read<Writing>(
      `SELECT dayId, stopId, prompt, SUBSTR(body, 1, ${OPENING_CHARACTERS}) AS body
      FROM reflections WHERE journeyId = ? AND (stopId IS NOT NULL OR prompt <> '')
      ORDER BY updatedAt DESC`,
      [journeyId],
    ),
    readRecordCounts(db, journeyId),
    db.read('SELECT id FROM reports WHERE journeyId = ?', [journeyId]),
  ]);
  return (
    plan && {
      journey: plan.journey,
      days: outlineRoute(plan, writings),
      recordItems: record.total,
      hasReport: reports.length > 0,
    }
  );
}
