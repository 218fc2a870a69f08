import type { CapSpan } from '@/domain/fees/rules';
import { formatTimeRange } from '@/utils/format';
import { DAY_MINUTES, modulo } from '@/utils/jst';

import type { Calendar } from './calendar';
import type { Inquiry } from './inquiry';
import { distinct, phrase, type Term, wordsOf } from './terms';
import { isWholeDay, type Token } from './tokens';

const ROLLING_DAY: CapSpan = { kind: 'rolling', hours: 24 };
const CALENDAR_DAY: CapSpan = { kind: 'calendarDay' };

const toWindow = ({ value, to = 0 }: Token): CapSpan => ({ kind: 'window', windowStartMin: value, windowEndMin: to });

/** Offers the spans that a cap could have, among them the hours of the sign's rates. */
function askSpan(term: Term, terms: readonly Term[], calendar: Calendar, inquiry: Inquiry): CapSpan | null {
  const daypart = phrase(term, 'daypart');
  const isDay = phrase(term, 'oneDay', 'calendarDay') !== undefined;
  const rateHours = terms.flatMap((other) => (other.type === 'rate' ? calendar.hoursOf(other, terms) : []));
  const windows = isDay ? [] : distinct(rateHours).filter((hours) => !isWholeDay(hours));
  const idOf = ({ value, to }: Token): string => `window-${value}-${to}`;
  const answer = inquiry.ask<string>({
    id: `span-${term.anchor.order}`,
    text: (quoted) => {
      if (daypart) return `${quoted}の時間帯が読み取れませんでした。何時から何時までですか？`;
      return isDay ? `${quoted}の「1日」は、どちらの意味ですか？` : `${quoted}は、いつまでの最大料金ですか？`;
    },
    about: wordsOf(term),
    choices: {
      ...(!daypart && { rolling: '入庫から24時間', calendarDay: '当日の24時まで' }),
      ...Object.fromEntries(windows.map((hours) => [idOf(hours), formatTimeRange(hours.value, hours.to ?? 0)])),
    },
    blank: isDay ? undefined : { cap: { amountYen: term.yen, ...(daypart && { kind: 'window' }) } },
  });
  const window = windows.find((hours) => idOf(hours) === answer);
  if (window) return toWindow(window);
  return answer ? (answer === 'rolling' ? ROLLING_DAY : CALENDAR_DAY) : null;
}

/** The stretch over which a cap counts; null while it is in question, or if a plan cannot express it. */
export function spanOf(term: Term, terms: readonly Term[], calendar: Calendar, inquiry: Inquiry): CapSpan | null {
  const { length } = term;
  const allHours = calendar.hoursOf(term, terms);
  const [hours, moreHours] = allHours.filter((one) => !isWholeDay(one));
  if (hours) {
    const fitsWindow = !length || length.value === modulo((hours.to ?? 0) - hours.value, DAY_MINUTES);
    if (fitsWindow && !moreHours) return toWindow(hours);
    inquiry.refuse(wordsOf(term));
    return null;
  }
  if (phrase(term, 'daypart') || (length && phrase(term, 'calendarDay')))
    return askSpan(term, terms, calendar, inquiry);
  if (length) {
    if (length.value % 60 === 0) return { kind: 'rolling', hours: length.value / 60 };
    inquiry.refuse(wordsOf(term));
    return null;
  }
  if (phrase(term, 'calendarDay')) return CALENDAR_DAY;
  if (phrase(term, 'oneDay') && phrase(term, 'entry')) return ROLLING_DAY;
  const wholeDay = allHours.find((one) => term.said.includes(one));
  if (wholeDay) return wholeDay.value === 0 ? CALENDAR_DAY : toWindow(wholeDay);
  return askSpan(term, terms, calendar, inquiry);
}
