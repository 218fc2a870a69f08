/** What a row means beside the others, as it would on a sign. */
import { spanKey } from '@/domain/fees/capBlocks';
import { maskOf } from '@/domain/fees/days';
import { isUnsettled } from '@/domain/fees/repeats';
import type { Cap } from '@/domain/fees/rules';

import { flatIfParkingMeter } from './parkingMeter';
import { daysLeftBy, isWholeCap, type KeyedTerm, termsOfPart } from './terms';

/**
 * The engine takes the lowest cap, so in 「最大1,200円（土日祝1,500円）」 the first must keep to the days that have no cap of
 * their own, which may be none. A cap that a later one takes over from comes round again.
 */
function capInContext(cap: Cap, terms: readonly KeyedTerm[]): Cap {
  const alike = termsOfPart(terms, 'cap')
    .map(({ value }) => value)
    .filter((other) => isWholeCap(other) && spanKey(other) === spanKey(cap));
  const ofSomeDays = alike.filter((other) => other.dayType !== 'all' && other.fromMinutes === cap.fromMinutes);
  const givesWay = cap.dayType === 'all' && ofSomeDays.some((other) => other.amountYen > cap.amountYen);
  const dayType = givesWay ? (daysLeftBy(ofSomeDays, terms) ?? []) : cap.dayType;
  const isFollowed = alike.some(
    (other) => other.fromMinutes > cap.fromMinutes && (maskOf(other.dayType) & maskOf(dayType)) !== 0,
  );
  return { ...cap, dayType, repeats: isUnsettled(cap) && isFollowed ? true : cap.repeats };
}

export function inContext(terms: readonly KeyedTerm[]): KeyedTerm[] {
  const limitMinutes = termsOfPart(terms, 'limit')[0]?.value ?? null;
  return terms.map((term) => {
    if (term.part === 'rate') return { ...term, value: flatIfParkingMeter(term.value, limitMinutes) };
    return term.part === 'cap' ? { ...term, value: capInContext(term.value, terms) } : term;
  });
}
