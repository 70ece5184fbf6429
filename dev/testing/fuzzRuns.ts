/** fast-check's parameters. `FUZZ_RUNS` lengthens a run and `FUZZ_SEED` varies it. */
export const fuzzRuns = (usualRuns: number) => ({
  numRuns: Number(process.env.FUZZ_RUNS ?? usualRuns),
  seed: Number(process.env.FUZZ_SEED ?? 2027),
});
