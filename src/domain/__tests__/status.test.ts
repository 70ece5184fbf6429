import { canResume, currentStatus, reportReadiness } from '../status';

const trip = { startDate: '2027-04-05', days: 3, reopened: false };

test.each([
  ['active', false, '2027-04-07', 'active'],
  ['active', false, '2027-04-08', 'completed'],
  ['active', true, '2028-01-01', 'active'],
  ['partial', false, '2027-04-08', 'completed'],
  ['generating', false, '2027-04-08', 'generating'],
  ['completed', false, '2027-04-01', 'completed'],
] as const)(
  'stored as %s, reopened %s, on %s it is %s',
  (status, reopened, today, expected) => {
    expect(currentStatus({ ...trip, status, reopened }, today)).toBe(expected);
  },
);

test('an unfinished route can be resumed unless it is running', () => {
  expect(canResume({ status: 'completed', routeComplete: false })).toBe(true);
  expect(canResume({ status: 'generating', routeComplete: false })).toBe(false);
  expect(canResume({ status: 'active', routeComplete: true })).toBe(false);
});

test.each([
  [0, 0, '2027-04-05', 'locked'],
  [0, 0, '2027-04-06', 'emptyRecord'],
  [1, 0, '2027-04-05', 'emptyRecord'],
  [0, 1, '2027-04-01', 'ready'],
])(
  'with %i visits and %i items on %s, the report is %s',
  (visitedStops, recordItems, today, expected) => {
    expect(reportReadiness({ ...trip, visitedStops, recordItems }, today)).toBe(
      expected,
    );
  },
);
