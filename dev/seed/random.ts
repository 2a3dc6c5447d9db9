import {
  classifyGames,
  computeWinnerSide,
  computeWinningTiebreakPoints,
  getSetKind,
  listWinningGames,
  swapSetSides,
  type Scoring,
  type SetKind,
  type SetScore,
  type Side,
} from '@tramline/domain';

/** Returns a number in [0, 1). */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator, so that generated data is the same on every run. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random() * items.length)]!;
}

/** Returns `count` different items, beginning with `requiredItems`. */
export function pickDistinctItems<Item>(
  random: Random,
  items: readonly Item[],
  count: number,
  requiredItems: Item[] = [],
): Item[] {
  const pickedItems = new Set(requiredItems);
  while (pickedItems.size < count) {
    pickedItems.add(pickItem(random, items));
  }
  return [...pickedItems];
}

function generateSet(random: Random, kind: SetKind, winnerSide: Side): SetScore {
  const [winnerGames, loserGames] = pickItem(random, listWinningGames(kind));
  const hasTiebreak = classifyGames(kind, winnerGames, loserGames) === 'wonOnTiebreak';
  const loserPoints = hasTiebreak ? 2 + Math.floor(random() * 7) : null;
  const set = {
    side1Games: winnerGames,
    side2Games: loserGames,
    side1TiebreakPoints: loserPoints && computeWinningTiebreakPoints(kind, loserPoints),
    side2TiebreakPoints: loserPoints,
  };
  return winnerSide === 1 ? set : swapSetSides(set);
}

/** Generates a complete score in which side 1 wins each set with `side1SetProbability`. */
export function generateSets(
  random: Random,
  scoring: Scoring,
  side1SetProbability: number,
): SetScore[] {
  const sets: SetScore[] = [];
  while (computeWinnerSide({scoring, sets, retiredSide: null}) === null) {
    sets.push(
      generateSet(random, getSetKind(scoring, sets.length), random() < side1SetProbability ? 1 : 2),
    );
  }
  return sets;
}
