import { DAY_KIND, dayRowsOf, holdsOnKind, setsHolidaysApart } from '@/domain/fees/days';
import type { Cap, FeeRules, RatePeriod } from '@/domain/fees/rules';

const capKey = ({ dayType, ...cap }: Cap): string => JSON.stringify(cap);

/** The edges of a day's rates. Where one rate ends and the same one starts, the two cancel out. */
function rateEdges(periods: readonly RatePeriod[]): string[] {
  const edges = new Map<string, number>();
  for (const { startMin, endMin, fromMinutes, unitMinutes, unitYen } of periods) {
    const rate = `${fromMinutes}+${unitMinutes}/${unitYen}`;
    edges.set(rate, 1);
    edges.set(`${rate}@${startMin}`, (edges.get(`${rate}@${startMin}`) ?? 0) + 1);
    edges.set(`${rate}@${endMin % 1440}`, (edges.get(`${rate}@${endMin % 1440}`) ?? 0) - 1);
  }
  return [...edges].filter(([, count]) => count !== 0).map((edge) => edge.join());
}

/** Equal only for rules that give the same fee for every stay. No two of the parser's rows claim one day. */
export function feeSignature(rules: FeeRules): string {
  const days = Object.values(DAY_KIND).map((kind) => {
    const holding = <Row extends Pick<Cap, 'dayType'>>(rows: readonly Row[]): Row[] =>
      rows.filter(({ dayType }) => holdsOnKind(dayType, kind));
    return [
      holding(rules.openings).map(({ dayType, ...opening }) => JSON.stringify(opening)),
      rateEdges(holding(rules.periods)).sort(),
      holding(rules.caps).map(capKey).sort(),
    ].join();
  });
  return [setsHolidaysApart(dayRowsOf(rules)) && new Set(days).size > 1, ...days].join(';');
}
