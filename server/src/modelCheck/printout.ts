import type { RouteFigures } from './check';
import type { Outcome } from './runChecks';

const NAME_WIDTH = 28;
const FIGURE_WIDTH = 12;

const line = (name: string, figures: (string | number)[], note = '') =>
  [
    name.padEnd(NAME_WIDTH),
    ...figures.map(figure => String(figure).padStart(FIGURE_WIDTH)),
    note && `  ${note}`,
  ].join('');

const seconds = (ms: number) => `${(ms / 1000).toFixed(1)} s`;

const sum = <Key extends string>(rows: Record<Key, number>[], key: Key) =>
  rows.reduce((total, row) => total + row[key], 0);

function costOf(outcomes: Outcome[]) {
  const about = outcomes.some(({ estimated }) => estimated) ? '~' : '';
  return [
    seconds(sum(outcomes, 'ms')),
    sum(outcomes, 'calls'),
    about + sum(outcomes, 'inputTokens'),
    about + sum(outcomes, 'outputTokens'),
  ];
}

function figuresOf(routes: RouteFigures[], hasPlaces: boolean) {
  const stops = sum(routes, 'stops');
  const confirmed = sum(routes, 'confirmed');
  const mapped = routes.filter(({ km }) => km > 0);
  return [
    seconds(sum(routes, 'firstStopMs') / routes.length),
    stops,
    hasPlaces ? `${Math.round((100 * confirmed) / stops)}%` : '-',
    sum(routes, 'repeats'),
    mapped.length > 0
      ? (sum(mapped, 'km') / sum(mapped, 'days')).toFixed(1)
      : '-',
  ];
}

function routeTable(outcomes: Outcome[], hasPlaces: boolean): string[] {
  const routes = outcomes.flatMap(({ name, route }) =>
    route ? { name, ...route } : [],
  );
  if (routes.length === 0) return [];
  return [
    '',
    line('', ['First stop', 'Stops', 'Confirmed', 'Repeats', 'km a day']),
    ...routes.map(route => line(route.name, figuresOf([route], hasPlaces))),
    line('All routes', figuresOf(routes, hasPlaces)),
  ];
}

export const hasPassed = ({ faults }: Outcome) => faults.length === 0;

export const HEADING = line(
  '',
  ['Time', 'Calls', 'Tokens in', 'Tokens out'],
  'Result',
);

export const outcomeLine = (outcome: Outcome) =>
  line(
    outcome.name,
    costOf([outcome]),
    hasPassed(outcome) ? 'ok' : `FAILED: ${outcome.faults.join('; ')}`,
  );

export function summary(outcomes: Outcome[], hasPlaces: boolean): string {
  const shareThat = (test: (outcome: Outcome) => boolean) =>
    `${outcomes.filter(test).length} of ${outcomes.length}`;
  return [
    line('Total', costOf(outcomes)),
    ...routeTable(outcomes, hasPlaces),
    '',
    `Valid replies: ${shareThat(({ valid }) => valid)}`,
    `Checks passed: ${shareThat(hasPassed)}`,
  ].join('\n');
}
