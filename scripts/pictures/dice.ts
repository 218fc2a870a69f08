import { createHash } from 'node:crypto';

export interface Dice {
  between(low: number, high: number): number;
  chance(share: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** Rolls that are the same for the same seed. */
export function seededDice(seed: string): Dice {
  let rolls = 0;
  const roll = () => createHash('sha1').update(`${seed}/${rolls++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    between: (low, high) => low + roll() * (high - low),
    chance: (share) => roll() < share,
    pick: (items) => items[Math.floor(roll() * items.length)]!,
  };
}
