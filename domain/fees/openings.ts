import { competeForDays } from './days';
import { findClashes } from './periods';
import type { FeeRules, Opening } from './rules';

/** The index of the first tier that ends no later, or costs less, than what comes before it; -1 when all are in order. */
export const firstDisorderedTier = ({ freeKind, freeMinutes, tiers }: Opening): number =>
  tiers.findIndex(({ untilMinutes, yen }, index) => {
    const before = tiers[index - 1] ?? { untilMinutes: freeKind === 'deduct' ? freeMinutes : 0, yen: 0 };
    return untilMinutes <= before.untilMinutes || yen < before.yen;
  });

/** The openings that claim the same day with neither beating the other. */
export const findOpeningOverlaps = (openings: readonly Pick<Opening, 'dayType'>[]): [number, number][] =>
  findClashes(openings, competeForDays);

/** The spec's way to write one opening for every day. The first block follows any free time that is deducted. */
export interface OpeningShorthand extends Pick<Opening, 'freeMinutes' | 'freeKind'> {
  firstBlock: { minutes: number; yen: number } | null;
}

const deducted = ({ freeKind, freeMinutes }: Pick<Opening, 'freeMinutes' | 'freeKind'>): number =>
  freeKind === 'deduct' ? freeMinutes : 0;

export function fromShorthand({ firstBlock, ...free }: OpeningShorthand): Opening[] {
  if (free.freeMinutes === 0 && !firstBlock) return [];
  const tiers = firstBlock ? [{ untilMinutes: deducted(free) + firstBlock.minutes, yen: firstBlock.yen }] : [];
  return [{ dayType: 'all', ...free, tiers }];
}

/** Null when the openings say more than the shorthand can. */
export function toShorthand(openings: FeeRules['openings']): OpeningShorthand | null {
  const [opening] = openings;
  if (!opening) return { freeMinutes: 0, freeKind: 'deduct', firstBlock: null };
  const { dayType, freeMinutes, freeKind, tiers } = opening;
  if (openings.length > 1 || dayType !== 'all' || tiers.length > 1) return null;
  const [tier] = tiers;
  return {
    freeMinutes,
    freeKind,
    firstBlock: tier ? { minutes: tier.untilMinutes - deducted(opening), yen: tier.yen } : null,
  };
}
