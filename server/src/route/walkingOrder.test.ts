import { expect, it } from 'vitest';
import { walkingOrder } from './walkingOrder';

const along = (positions: (number | null)[]) =>
  positions.map(at => ({ lat: at === null ? null : 0, lon: at && at / 1000 }));

it.each([
  ['straightens a zigzag', [0, 30, 10, 20], [0, 10, 20, 30]],
  [
    'keeps the first stop, even in the middle',
    [10, 40, 0, 30],
    [10, 0, 30, 40],
  ],
  ['keeps the order for a saving of 13%', [0, 10, 100, 85], [0, 10, 100, 85]],
  ['reorders for a saving of 17%', [0, 10, 100, 80], [0, 10, 80, 100]],
  [
    'leaves a stop without a pin in its slot',
    [0, 30, null, 10],
    [0, 10, null, 30],
  ],
  [
    'keeps a first stop that has no pin',
    [null, 10, 30, 20],
    [null, 10, 20, 30],
  ],
  ['leaves a day without pins alone', [null, null, null], [null, null, null]],
])('%s', (_, given, walked) => {
  expect(walkingOrder(along(given))).toEqual(along(walked));
});
