/** "Day 1 · Tuesday 6 April". Facts that are absent leave no gap. */
export function joinFacts(
  ...facts: (string | false | null | undefined)[]
): string {
  return facts.filter(Boolean).join(' · ');
}
