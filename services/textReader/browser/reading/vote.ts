import type { Letter } from './engine';
import { familiarLetters } from './spelling';

/** One place in a line, and what the readings made of it. */
export interface Slot {
  /** Empty where the vote was that nothing stands here. */
  text: string;
  spaceBefore: boolean;
  /** The winner's share of the vote, and the model's best certainty of it. Both from 0 to 1. */
  share: number;
  certainty: number;
  /** What the outvoted readings had here. */
  rivals: string[];
}

interface Ballot extends Letter {
  weight: number;
}

const FAMILIAR_WEIGHT = 2.5;
/** The vote of a reading that has nothing in a place. */
const GAP_WEIGHT = 0.7;
/** What lining up costs: a different letter, or a gap where another reading has one too. Any other gap costs 1. */
const COST = { swap: 1.2, knownGap: 0.5 };
/** The model's certainty is about 0.99 for a clear letter and 0.9 for a guess, so a vote falls steeply with it. */
const CERTAINTY = { clear: 0.99, steepness: 18, leastWeight: 0.05 };
const weightOf = (certainty: number) =>
  Math.max(CERTAINTY.leastWeight, Math.exp((certainty - CERTAINTY.clear) * CERTAINTY.steepness));

/** Lines a reading up with the columns so far, by the fewest edits, and adds it to them. */
function align(columns: (Ballot | undefined)[][], reading: Ballot[], earlier: number): (Ballot | undefined)[][] {
  const swap = (i: number, j: number) =>
    columns[i]!.some((ballot) => ballot?.text === reading[j]!.text) ? 0 : COST.swap;
  const skip = (i: number) => (columns[i]!.includes(undefined) ? COST.knownGap : 1);
  const costs = Array.from({ length: columns.length + 1 }, () => new Array<number>(reading.length + 1).fill(0));
  const moves = (i: number, j: number) => [
    i > 0 && j > 0 ? costs[i - 1]![j - 1]! + swap(i - 1, j - 1) : Infinity,
    i > 0 ? costs[i - 1]![j]! + skip(i - 1) : Infinity,
    j > 0 ? costs[i]![j - 1]! + 1 : Infinity,
  ];
  for (let i = 0; i <= columns.length; i++) {
    for (let j = i === 0 ? 1 : 0; j <= reading.length; j++) costs[i]![j] = Math.min(...moves(i, j));
  }
  const aligned = [];
  for (let i = columns.length, j = reading.length; i > 0 || j > 0;) {
    const move = moves(i, j).indexOf(costs[i]![j]!);
    const column = move === 2 ? new Array<undefined>(earlier).fill(undefined) : columns[--i]!;
    aligned.push([...column, move === 1 ? undefined : reading[--j]]);
  }
  return aligned.reverse();
}

/** Merges several readings of one line, letter by letter. */
export function vote(readings: Letter[][]): Slot[] {
  const ballots = readings.map((letters) => {
    const familiar = familiarLetters(letters);
    // A digit is no likelier for standing before 円, so it gets no help.
    const helped = (at: number) => familiar[at] && !/\d/.test(letters[at]!.text);
    return letters.map((letter, at) => ({
      ...letter,
      weight: weightOf(letter.certainty) * (helped(at) ? FAMILIAR_WEIGHT : 1),
    }));
  });
  const columns = ballots.reduce(align, []);
  return columns.map((column) => {
    const tally = new Map<string, number>();
    for (const ballot of column)
      tally.set(ballot?.text ?? '', (tally.get(ballot?.text ?? '') ?? 0) + (ballot?.weight ?? GAP_WEIGHT));
    const ranked = [...tally].sort((a, b) => b[1] - a[1]);
    const [text, weight] = ranked[0]!;
    const backers = column.flatMap((ballot) => (ballot?.text === text ? [ballot] : []));
    return {
      text,
      spaceBefore: 2 * backers.filter((ballot) => ballot.spaceBefore).length > backers.length,
      share: weight / ranked.reduce((sum, [, each]) => sum + each, 0),
      certainty: text === '' ? 1 : Math.max(...backers.map((ballot) => ballot.certainty)),
      rivals: ranked.slice(1).map(([rival]) => rival),
    };
  });
}
