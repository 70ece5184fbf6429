import { findSampleCity } from '../../../dev/sampleGazetteer';
import { resumeRoute, startJourney } from '../../actions/generation';
import { markCompleted, reopenJourney } from '../../actions/journeyStatus';
import { deleteJourney } from '../../actions/journeys';
import {
  addOwnStop,
  moveStop,
  removeStop,
  setVisited,
} from '../../actions/stops';

export const KYOTO_DRAFT = {
  city: findSampleCity('Kyoto', 'en'),
  topic: 'urban planning',
  days: 2,
  startDate: '2099-04-05',
  profile: 'student' as const,
  carriedQuestions: [],
};

export const ROUTE_MOVES = {
  async generate({ app, ledger }) {
    const { journeyId, finished } = await startJourney(app, KYOTO_DRAFT);
    ledger.acknowledge('journeys', { id: journeyId });
    // A route that fails may take itself back, but nothing of the learner's.
    await ledger.allowing(
      ({ table, row, gone }) =>
        gone &&
        ['journeys', 'days', 'stops', 'reports'].includes(table) &&
        [row.id, row.journeyId].includes(journeyId) &&
        !row.visited,
      () => finished,
    );
  },

  resume: ({ app }, { journey }) => journey && resumeRoute(app, journey.id),

  completeOrReopen: ({ app }, { journey, coin }) =>
    journey && (coin ? markCompleted : reopenJourney)(app, journey.id),

  async tick({ app, ledger }, { stop }) {
    if (!stop) return;
    const { id } = stop;
    await ledger.allowing(
      ({ row, column }) => row.id === id && column === 'visited',
      () => setVisited(app, stop, !stop.visited),
    );
    if (ledger.rows.stops.some(held => held.id === id))
      ledger.acknowledge('stops', { id, visited: 1 - stop.visited });
  },

  moveStop: ({ app }, { stop, coin }) =>
    stop && moveStop(app, stop, coin ? 1 : -1),

  removeStop: ({ app, ledger }, { stop }) =>
    stop &&
    ledger.allowing(
      ({ row, gone }) => gone && row.id === stop.id,
      () => removeStop(app, stop),
    ),

  addStop: ({ app, unique }, { day }) =>
    day && addOwnStop(app, day, unique('Own stop')),

  deleteJourney: ({ app, ledger }, { journey }) =>
    journey &&
    ledger.allowing(
      ({ table, row, gone, next }) =>
        [row.id, row.journeyId].includes(journey.id) &&
        (table === 'translations' ? next?.journeyId === null : gone),
      () => deleteJourney(app, journey.id),
    ),
};
