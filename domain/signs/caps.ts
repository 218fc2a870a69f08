/** The caps of a sign, with the small print that limits them. */
import { DAY_MASKS, SATURDAY, SUNDAY_OR_HOLIDAY, WEEKDAY } from './dayMasks';
import { describeCap } from '@/domain/fees/describe';
import type { Cap, CapSpan } from '@/domain/fees/rules';
import { linesOf } from '@/domain/text/passage';
import { formatYen } from '@/utils/format';

import type { Note } from './attach';
import { type Calendar, dayTypesOf } from './calendar';
import { applySmallPrint, type CapReading } from './capNotes';
import { spanOf } from './capSpans';
import type { LineRefs } from './draft';
import type { Inquiry } from './inquiry';
import { phrase, phrasesOf, sourceOf, type Term } from './terms';
import { DAY_BITS } from './timeWords';
import type { Token } from './tokens';

export interface DraftCap {
  cap: Cap;
  lines: LineRefs;
  order: number;
  /** Whether the sign is silent on repeating. */
  isAssumed: boolean;
}

const sameSpan = (a: CapReading, b: CapReading): boolean => JSON.stringify(a.span) === JSON.stringify(b.span);

/** In 「1,900円（日祝は1,000円）」 the general cap gives up the days that have their own. */
function settleRivals(caps: readonly CapReading[], inquiry: Inquiry): void {
  for (const [index, a] of caps.entries()) {
    for (const b of caps.slice(index + 1)) {
      const common = a.mask & b.mask;
      if (common === 0 || !sameSpan(a, b)) continue;
      if (a.mask !== b.mask && (common === a.mask || common === b.mask)) {
        (common === a.mask ? b : a).mask &= ~common;
        continue;
      }
      const answer =
        a.term.yen === b.term.yen
          ? 'first'
          : inquiry.ask({
              id: `rival-${a.term.anchor.order}-${b.term.anchor.order}`,
              text: (quoted) => `${quoted}には、同じ条件の最大料金が2つあります。どちらがあてはまりますか？`,
              about: [a, b],
              choices: { first: formatYen(a.term.yen), second: formatYen(b.term.yen) },
            });
      const [winner, loser] = answer === 'second' ? [b, a] : [a, b];
      loser.mask &= ~common;
      winner.repeats ??= loser.repeats;
    }
  }
}

/** No day type means Saturday alone. Such a cap joins an equal one, or holds every day where lower ones hide it. */
function placeSaturday(cap: CapReading, caps: readonly CapReading[], inquiry: Inquiry): void {
  const peers = caps.filter(
    (other) => other !== cap && other.mask !== 0 && sameSpan(other, cap) && other.repeats === cap.repeats,
  );
  const equal = peers.find(({ term }) => term.yen === cap.term.yen);
  const hidden = peers.reduce((mask, other) => (other.term.yen < cap.term.yen ? mask | other.mask : mask), SATURDAY);
  const wider = [DAY_MASKS.weekendHoliday, DAY_MASKS.monToSat].find((mask) => (hidden & mask) === mask);
  if (equal) equal.mask |= SATURDAY;
  else if (!wider) inquiry.refuse([cap]);
  cap.mask = equal ? 0 : (wider ?? 0);
}

/** 平日 beside 日祝 leaves Saturday unspoken for. */
function askSaturday(caps: readonly CapReading[], inquiry: Inquiry): void {
  for (const weekday of caps.filter(({ mask }) => mask === WEEKDAY)) {
    const sunday = caps.find((other) => other.mask === SUNDAY_OR_HOLIDAY && sameSpan(other, weekday));
    if (!sunday) continue;
    const answer = inquiry.ask({
      id: 'saturday',
      text: () => '土曜日の最大料金が見つかりませんでした。土曜日はどれにあたりますか？',
      about: [weekday, sunday],
      choices: { weekday: '平日と同じ', sunday: '日祝と同じ', none: '最大料金なし' },
    });
    if (answer === 'weekday' || answer === 'sunday') ({ weekday, sunday })[answer].mask |= SATURDAY;
  }
}

export function draftCaps(
  terms: readonly Term[],
  notes: readonly Note[],
  calendar: Calendar,
  inquiry: Inquiry,
): { caps: DraftCap[]; used: Token[] } {
  const readings = terms
    .filter(({ type }) => type === 'cap')
    .map((term): CapReading => {
      const repeats = phrase(term, 'repeats');
      if (phrase(term, 'over', 'after') && !repeats) inquiry.askUnclear(term.anchor.order, [{ lines: sourceOf(term) }]);
      return {
        term,
        span: spanOf(term, terms, calendar, inquiry),
        mask: calendar.maskOf(phrasesOf(term)) ?? 0,
        repeats: repeats ? repeats.value === 1 : phrase(term, 'first') ? false : undefined,
        lines: sourceOf(term),
      };
    });
  const spanned = readings.filter((cap): cap is CapReading & { span: CapSpan } => cap.span !== null);
  settleRivals(spanned, inquiry);
  const used = applySmallPrint(readings, terms, notes, calendar, inquiry);
  if (!calendar.names(DAY_BITS.saturday)) askSaturday(spanned, inquiry);
  for (const cap of spanned) if (cap.mask === SATURDAY) placeSaturday(cap, spanned, inquiry);

  const caps = spanned.flatMap((reading) =>
    dayTypesOf(reading.mask).map((dayType) => ({
      cap: { ...reading.span, amountYen: reading.term.yen, dayType, repeats: reading.repeats ?? true },
      lines: linesOf([reading]),
      order: reading.term.anchor.order,
      isAssumed: reading.repeats === undefined,
    })),
  );
  caps.forEach(({ cap, lines, isAssumed }, index) => {
    if (!isAssumed) return;
    const text = `「${describeCap(cap)}」は、繰り返し適用されるかどうかの記載がありません。繰り返すものとして計算します。`;
    inquiry.remarks.push({ text, lines, cap: index });
  });
  return { caps, used };
}
