/** Seeded, so that a failure repeats. `FUZZ_RUNS=10000` makes a long run. */
export const FUZZ = {
  seed: 2027,
  numRuns: Number(process.env.FUZZ_RUNS ?? 200),
};
