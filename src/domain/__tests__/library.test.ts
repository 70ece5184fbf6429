import { sampleJourney } from '../../../dev/samples';
import { timingOf } from '../library';

const entry = (changes = {}) => ({
  journey: sampleJourney({ startDate: '2027-04-06', days: 3, ...changes }),
  stops: [
    { dayIndex: 0, placeName: 'Skipped', visited: false },
    { dayIndex: 1, placeName: 'Museum', visited: true },
    { dayIndex: 1, placeName: 'Incline', visited: false },
    { dayIndex: 2, placeName: 'Market', visited: true },
  ],
});

test.each([
  ['2027-03-07', { when: 'coming', daysLeft: 30 }],
  ['2027-04-05', { when: 'coming', daysLeft: 1 }],
  ['2027-04-07', { when: 'today', dayIndex: 1, nextPlace: 'Incline' }],
  ['2027-04-08', { when: 'today', nextPlace: null, dayDone: true }],
  ['2027-04-09', { when: 'past' }],
])('on %s the card says %j', (today, timing) => {
  expect(timingOf(entry(), today)).toMatchObject(timing);
});

test('a day is not called done while stops may still be missing', () => {
  const partial = entry({ status: 'partial', routeComplete: false });
  expect(timingOf(partial, '2027-04-08')).toMatchObject({ dayDone: false });
});

test('a journey marked completed neither leads nor counts down', () => {
  for (const today of ['2027-04-01', '2027-04-07'])
    expect(timingOf(entry({ status: 'completed' }), today).when).toBe('past');
});
