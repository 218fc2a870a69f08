/** What the prices around a price say of it. */
import { hoursKey } from './dayparts';
import { costAt, isPlainRate, type Price, type Setting } from './terms';

/** In a table of plain lengths, the most that one may be times the one before. */
export const TIER_GROWTH = 3;

const sharesHours = (a: Price, b: Price): boolean => !a.hours || !b.hours || hoursKey(a.hours) === hoursKey(b.hours);

/** The other prices of its ladder, caps aside, on either side of it. */
export function ladder({ price, peers }: Setting): { earlier: Price[]; later: Price[] } {
  const at = peers.indexOf(price);
  const isRung = (other: Price): boolean =>
    !other.isCap && other.item.anchor.kind === 'price' && sharesHours(price, other);
  return { earlier: peers.slice(0, at).filter(isRung), later: peers.slice(at + 1).filter(isRung) };
}

export const follows = ({ stage, over, until }: Price): boolean =>
  stage === 'after' || stage === 'next' || over !== undefined || until?.wording === 'next';
export const minutesOf = ({ length, until }: Price): number => (until ?? length)?.minutes ?? 0;

/** The rate that runs from entry beside this price, which is therefore a limit on it. */
export const runningRate = ({ price, peers }: Setting): Price | undefined =>
  peers.find(
    (other, at) =>
      other !== price &&
      isPlainRate(other) &&
      !opensLadder(
        other,
        peers.slice(at + 1).filter(({ isCap }) => !isCap),
      ),
  );

/** Whether a plain 「1時間 300円」 is a first block, as it is where 以降 comes after it or after more of its kind. */
export function opensLadder(price: Price, later: readonly Price[]): boolean {
  const [next] = later;
  if (!next || price.length?.each || follows(price) || !sharesHours(price, next)) return false;
  if (follows(next)) return next.yen > 0 && (!next.over || next.over.minutes === minutesOf(price));
  const growth = minutesOf(next) / minutesOf(price);
  const isTable = next.until?.wording !== 'first' && growth > 1 && growth <= TIER_GROWTH && next.yen > price.yen;
  return isTable && (next.until !== undefined || opensLadder(next, later.slice(1)));
}

/** Whether a sum from some length on is just where the rate before it arrives by then, and so is its cap. */
export function endsRate(setting: Setting): boolean {
  const { over, yen } = setting.price;
  const { earlier, later } = ladder(setting);
  const paid = earlier.filter((other) => other.yen > 0);
  const [running, first, ...others] = [...paid].reverse();
  if (!over || !running?.length || (first && !follows(running)) || others.length > 0 || later.some(follows))
    return false;
  const start = Math.max(0, ...earlier.filter((other) => other !== running).map(minutesOf));
  const owedAt = (minutes: number): number => (first?.yen ?? 0) + costAt(running, minutes - start);
  return owedAt(over.minutes + 1) >= yen && owedAt(over.minutes) <= yen + running.yen;
}
