import fc from 'fast-check';
import { fuzzRuns } from '../../../dev/testing/fuzzRuns';
import { MOVE_NAMES, play } from './play';

const RUNS = fuzzRuns(60);

const scenarios = fc.record({
  foreignKeys: fc.boolean(),
  laneChoices: fc.array(fc.nat(11), { minLength: 1 }),
  moves: fc.array(
    fc.noBias(
      fc.record({
        name: fc.constantFrom(...MOVE_NAMES),
        amount: fc.nat(11),
        coin: fc.boolean(),
        // Few steps leave this move under way during the next ones.
        steps: fc.oneof(fc.nat(1), fc.nat(6), fc.nat(40)),
      }),
    ),
    { maxLength: 50, size: 'max' },
  ),
});

test(
  'whatever overlaps, fails or is killed, nothing is lost, doubled, orphaned or stuck',
  () => fc.assert(fc.asyncProperty(scenarios, play), RUNS),
  RUNS.numRuns * 3000,
);
