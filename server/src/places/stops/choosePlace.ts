import { distanceKm } from '@temavia/contract';
import type { PlaceHit } from './placeQueries';

/** A row that one of the stop's names found. */
export interface Evidence {
  hit: PlaceHit;
  nameIndex: number;
  departure: number;
  /** The row's name is the one asked for, letter by letter. */
  isLiteral: boolean;
}

const SAME_PLACE_KM = 1;
const SAME_SPOT_KM = 0.2;
const CLEAR_LEAD = 2;
const LITERAL_FACTOR = 3;
/** What being listed at all is worth, beside a row's rank. */
const BASE_RANK = 10;

const isWithin = (km: number, a: Evidence, b: Evidence) =>
  distanceKm(a.hit, b.hit) <= km;

function groupNearby(evidence: Evidence[]): Evidence[][] {
  const groups: [Evidence, ...Evidence[]][] = [];
  for (const item of evidence) {
    const group = groups.find(([first]) =>
      isWithin(SAME_PLACE_KM, first, item),
    );
    if (group) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

const weightOf = ({ hit, isLiteral }: Evidence) =>
  (BASE_RANK + hit.rank) * (isLiteral ? LITERAL_FACTOR : 1);

/** Each source votes once for each name, however many rows it has. */
function supportFor(group: Evidence[]): number {
  const votes = new Map<string, number>();
  for (const item of group) {
    const voter = `${item.hit.sourceId} ${item.nameIndex}`;
    votes.set(voter, Math.max(votes.get(voter) ?? 0, weightOf(item)));
  }
  return [...votes.values()].reduce((sum, vote) => sum + vote, 0);
}

/** The row whose point the others best agree with. */
function bestRow(group: Evidence[]): PlaceHit | undefined {
  const score = (item: Evidence) =>
    weightOf(item) / 1000 +
    supportFor(group.filter(other => isWithin(SAME_SPOT_KM, item, other)));
  return group
    .slice(0, 20)
    .map(item => ({ ...item, score: score(item) }))
    .sort((a, b) => b.score - a.score)[0]?.hit;
}

function clearLeader(
  groups: Evidence[][],
  support: (group: Evidence[]) => number,
) {
  const [leader, rival] = groups
    .map(group => ({ group, support: support(group) }))
    .sort((a, b) => b.support - a.support);
  return leader && leader.support >= CLEAR_LEAD * (rival?.support ?? 0)
    ? leader.group
    : undefined;
}

const countNames = (evidence: Evidence[]) =>
  new Set(evidence.map(({ nameIndex }) => nameIndex)).size;

/** Nothing where distant namesakes have no clear leader: a wrong pin is worse than none. */
export function choosePlace(evidence: Evidence[]): PlaceHit | undefined {
  const least = evidence.reduce(
    (low, { departure }) => Math.min(low, departure),
    Infinity,
  );
  const closest = evidence.filter(({ departure }) => departure === least);
  const groups = groupNearby(closest);
  // Looser readings may break a tie, but never bring in another place.
  const widerSupport = ([first]: Evidence[]) =>
    supportFor(
      evidence.filter(item => first && isWithin(SAME_PLACE_KM, first, item)),
    );
  const leader =
    clearLeader(groups, supportFor) ?? clearLeader(groups, widerSupport);
  // Fame settles namesakes, but not which of two different names was meant.
  return leader && 2 * countNames(leader) > countNames(closest)
    ? bestRow(leader)
    : undefined;
}
