import { play } from './play';

const move = (name, steps = Infinity, choices = {}) => ({
  name,
  steps,
  amount: 0,
  coin: true,
  ...choices,
});

// Gaps too narrow for a short random run to hit. Each is tried at every step up to its count.
test.each([
  [
    'a note is saved while its refused journey is taken back',
    16,
    at => [
      move('cutOrRefuse', 0, { coin: false }),
      move('generate', at),
      move('writeNote'),
    ],
  ],
  [
    'a note is saved while a restore merges it',
    30,
    at => [
      ...['editNote', 'backUp', 'deleteJourney'].map(name => move(name)),
      move('restore', Infinity, { amount: 1 }),
      move('restore', at),
      move('editNote'),
    ],
  ],
  [
    'a route is resumed while its journey is deleted',
    3,
    at => [
      move('generate', 9),
      move('dropConnection'),
      move('deleteJourney', at),
      move('resume'),
    ],
  ],
  [
    'the app is killed as a journey starts',
    6,
    at => [move('generate', at), move('kill')],
  ],
  [
    'the connection drops as a journey starts',
    6,
    at => [move('generate', at), move('dropConnection')],
  ],
  [
    'the disk is full at the launch after a kill',
    1,
    () => [move('generate', 9), move('fillDisk', 0), move('kill')],
  ],
  [
    'one of two settings cannot be stored',
    2,
    at => [
      move('failAWrite', 0, { amount: at }),
      move('changeSettings', 0),
      move('changeSettings', 0, { coin: false }),
    ],
  ],
])('nothing is lost or stuck when %s', async (_, count, movesAt) => {
  for (let at = 0; at < count; at++)
    await play({ foreignKeys: false, laneChoices: [0], moves: movesAt(at) });
});
