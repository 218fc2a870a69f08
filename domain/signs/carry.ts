/** What a price leaves unsaid because the price before it has said it. */
import { findKind, isUnitLength, type Kind, ofKind, saysCap, SPAN_KINDS, type Token } from './tokens';

interface Earlier {
  anchor: Token;
  said: Token[];
  carried: Token[];
  labels: Token[];
}

const HOURS_KINDS: Kind[] = ['hours', 'allDay', 'daypart'];
const STAGE_KINDS: Kind[] = ['first', 'after', 'entry', 'over'];
const DAY_KINDS: Kind[] = ['days', 'notDays'];

const allOf = ({ said, carried }: Earlier): Token[] => [...said, ...carried];
const isRate = (tokens: readonly Token[]): boolean => tokens.some(isUnitLength);

/** 「24時間最大 平日1,000円 土日祝1,500円」: the same row of the tariff for other days or vehicles. */
function carrySpan(anchor: Token, said: Token[], last: Earlier, beforeLast: Earlier | undefined): Token[] {
  const before = allOf(last);
  const divider = findKind(said, 'days', 'group');
  const oldDivider = divider && findKind(before, divider.kind);
  const isBeside = anchor.row === last.anchor.row;
  const isOuter = (token: Token): boolean => oldDivider !== undefined && token.order < oldDivider.order;
  const hours = ofKind(before, ...HOURS_KINDS);
  const ownSpan = ofKind(said, ...SPAN_KINDS);

  if (saysCap(said) && isRate(before)) {
    const isOpen = ownSpan.every(({ kind }) => kind === 'daypart') && !divider;
    return isOpen ? ofKind(hours, 'hours', ...(ownSpan.length > 0 ? [] : (['daypart'] as const))) : [];
  }
  if (ownSpan.length === 0) {
    if (!divider || anchor.value === 0) return [];
    const isOnlyOne =
      !beforeLast ||
      saysCap(allOf(beforeLast)) !== saysCap(before) ||
      (beforeLast.anchor.row !== last.anchor.row && findKind(last.said, divider.kind) !== undefined);
    return ofKind(before, ...SPAN_KINDS, ...STAGE_KINDS).filter((token) => isOuter(token) || isBeside || isOnlyOne);
  }
  if (!findKind(said, 'length')) {
    const oldHours = findKind(before, ...HOURS_KINDS);
    return before.filter((token) => isUnitLength(token) && oldHours !== undefined && token.order < oldHours.order);
  }
  if (findKind(said, ...HOURS_KINDS) || !isRate(said)) return [];
  const role = findKind(before, 'role');
  const isNextStage = findKind(said, 'after', 'over') !== undefined && !saysCap(before);
  const sharesHeading = (token: Token): boolean =>
    !divider &&
    saysCap(before) &&
    token.row !== last.anchor.row &&
    token.order < (role?.order ?? 0) &&
    token.row !== role?.row;
  const stage = divider
    ? ofKind(before, 'first', 'after').filter((token) => isOuter(token) && !findKind(said, ...STAGE_KINDS))
    : [];
  return [
    ...stage,
    ...hours.filter((token) => isNextStage || isOuter(token) || (divider && anchor.bracketed) || sharesHeading(token)),
  ];
}

export function carryOver(anchor: Token, said: Token[], history: readonly Earlier[]): Token[] {
  const last = history.at(-1);
  if (!last) return [];
  const before = allOf(last);
  // What trails a price, or labels a merged cell, is about that price alone.
  const leading = before.filter(
    (token) => !last.labels.includes(token) && (token.row < last.anchor.row || token.order < last.anchor.order),
  );
  const staysCap = saysCap(before) && !isRate(before) && !isRate(said) && (anchor.value > 0 || anchor.kind === 'none');
  const role = staysCap && !findKind(said, 'role') ? ofKind(before, 'role') : [];
  const isUnderHeading = (token: Token): boolean =>
    token.row < last.anchor.row && !said.some(({ kind, row }) => kind === 'role' && row < anchor.row);
  const repeats = staysCap && !findKind(said, 'repeats') ? ofKind(leading, 'repeats').filter(isUnderHeading) : [];
  return [
    ...role,
    ...repeats,
    ...(findKind(said, ...DAY_KINDS) ? [] : ofKind(leading, ...DAY_KINDS)),
    ...(findKind(said, 'group') ? [] : ofKind(leading, 'group')),
    ...carrySpan(anchor, said, last, history.at(-2)),
  ];
}
