/** How far a heading reaches. Days and hours that a price merely took over are kept only where the sign's structure agrees. */
import type { Inquiry } from './inquiry';
import { phrase, phrasesOf, type Term, wordsOf } from './terms';
import { DAY_BITS } from './timeWords';
import { findKind, hasMark, ofKind, sameMeaning, SPAN_KINDS, type Token } from './tokens';

const bitsOf = (token: Token): number => {
  if (token.kind === 'notDays') return DAY_BITS.every & ~token.value;
  return hasMark(token, 'loose') ? token.value & ~DAY_BITS.saturday : token.value;
};
const daysOf = (term: Term): Token | undefined => phrase(term, 'days') ?? phrase(term, 'notDays');
const isCap = ({ type }: Term): boolean => type === 'cap' || type === 'none';
const sameType = (a: Term, b: Term): boolean => isCap(a) === isCap(b);

function sameSpan(a: Term, b: Term): boolean {
  const spanOf = (term: Term): Token | undefined =>
    phrase(term, 'hours') ?? (isCap(term) ? phrase(term, ...SPAN_KINDS) : phrase(term, 'daypart'));
  const [first, second] = [spanOf(a), spanOf(b)];
  return a.type === b.type && (first && second ? sameMeaning(first, second) : first === second);
}

/** Whether the days that `term` took over hold for it; null if the sign can be read either way. */
function daysReach(term: Term, days: Token, terms: readonly Term[]): boolean | null {
  const index = terms.indexOf(term);
  const section = terms.filter((other) => daysOf(other) === days);
  const opener = section[0] ?? term;
  const isRival = (other: Term): boolean => {
    const theirs = daysOf(other);
    return theirs !== undefined && (bitsOf(theirs) & bitsOf(days)) === 0;
  };
  const earlier = terms.slice(0, terms.indexOf(opener));
  const rivals = earlier.filter(isRival);
  const next = terms.slice(index + 1).find((other) => daysOf(other) && daysOf(other) !== days);

  if (term.type !== 'cap' && phrase(term, 'after', 'over')) return true;
  if (
    next &&
    isRival(next) &&
    sameType(next, opener) &&
    !rivals.some((other) => sameType(other, next) && daysOf(other)?.value === daysOf(next)?.value)
  )
    return true;
  if (
    earlier.some(
      (other) =>
        daysOf(other) !== days &&
        sameSpan(other, term) &&
        (isRival(other) || bitsOf(daysOf(other) ?? { ...days, value: DAY_BITS.every }) === DAY_BITS.every),
    )
  )
    return true;
  const peers = rivals.filter((other) => sameType(other, term));
  if (section.filter((other) => sameType(other, term) && terms.indexOf(other) <= index).length <= peers.length)
    return true;

  const isHeading = days.row < opener.anchor.row;
  if (!isHeading) {
    if (term.anchor.row === days.row && !rivals.some(({ anchor }) => anchor.row === days.row)) return true;
    const rivalsRunOn = rivals.some(
      (other) => findKind(other.carried, 'days') && other.anchor.row !== daysOf(other)?.row,
    );
    return isCap(term) && rivalsRunOn && peers.length > 0 ? null : false;
  }
  if (!isCap(term)) return !isCap(opener);
  const role = phrase(term, 'role');
  const opensSection =
    role !== undefined && role.order > opener.anchor.order && !terms.some(({ anchor }) => anchor.row === role.row);
  if (opensSection && peers.length === 0) return false;
  return rivals.length === 0 && isCap(opener) ? true : null;
}

const isNight = ({ value, to = 0 }: Token): boolean => to <= value || value >= 17 * 60 || to <= 9 * 60;

/** Whether a cap that names no hours has those of the rate before it. */
function hoursReach(term: Term, hours: Token, terms: readonly Term[]): boolean {
  const daypart = phrase(term, 'daypart');
  if (daypart && daypart.value <= 1 && isNight(hours) !== (daypart.value === 1)) return false;
  const index = terms.indexOf(term);
  const others = terms.filter((other) => phrase(other, 'hours') && phrase(other, 'hours') !== hours);
  const isAloneInRow = !others.some(({ anchor }) => anchor.row === hours.row);
  if (hours.row === term.anchor.row && (isAloneInRow || daypart)) return true;
  const next = terms[index + 1];
  const isBetweenRates = next?.type === 'rate' && phrase(next, 'hours')?.value === hours.to;
  return isBetweenRates || others.some((other) => other.type === 'cap' && findKind(other.carried, 'hours'));
}

export function settleSections(terms: readonly Term[], inquiry: Inquiry): Term[] {
  return terms.map((term, index) => {
    const days = findKind(term.carried, 'days', 'notDays');
    let keepsDays = !days || bitsOf(days) === DAY_BITS.every || daysReach(term, days, terms);
    if (days && keepsDays === null) {
      const answer = inquiry.ask({
        id: `reach-${term.anchor.order}`,
        text: (quoted) => `${quoted}は、どの日の料金ですか？`,
        about: wordsOf(term).filter((token) => token !== days),
        choices: { section: `${days.text}だけ`, all: '毎日' },
      });
      keepsDays = answer !== 'all';
    }
    const hours = findKind(term.carried, 'hours');
    const isFromRate =
      term.type === 'cap' && terms[index - 1]?.type !== 'cap' && ofKind(phrasesOf(term), 'length').length === 0;
    const keepsHours = !hours || !isFromRate || hoursReach(term, hours, terms);
    const carried = term.carried.filter(({ kind }) =>
      kind === 'days' || kind === 'notDays' ? keepsDays : keepsHours || (kind !== 'hours' && kind !== 'daypart'),
    );
    return { ...term, carried };
  });
}

/** Where prices differ by vehicle or bay, the terms for the driver's own. */
export function chooseGroup(terms: readonly Term[], inquiry: Inquiry): Term[] {
  const groupOf = (term: Term): string =>
    ofKind(term.said, 'group')
      .map(({ text }) => text)
      .join('・') ||
    (inherited(term) ?? '');
  // A group's heading reaches as far as the kinds of price that another group has too.
  const inherited = (term: Term): string | undefined => {
    const group = findKind(term.carried, 'group');
    const isMatched = terms.some(
      (other) => sameSpan(other, term) && phrase(other, 'group') && phrase(other, 'group') !== group,
    );
    return group && (isMatched || group.row === term.anchor.row) ? group.text : undefined;
  };
  const groups = [...new Set(terms.map(groupOf))].filter((group) => group !== '');
  const [first = ''] = groups;
  if (groups.length === 0 || (groups.length === 1 && /普通|乗用/.test(first))) return [...terms];
  const hasGeneral = terms.some(
    (term) => groupOf(term) === '' && terms.some((other) => groupOf(other) !== '' && sameSpan(other, term)),
  );
  const answer = inquiry.ask<string>({
    id: 'group',
    text: () => '車種や車室によって料金が違います。あてはまるものを選んでください。',
    about: terms.flatMap((term) => ofKind(term.said, 'group')),
    choices: {
      ...Object.fromEntries(groups.map((group, index) => [`group-${index}`, group.toUpperCase()])),
      other: hasGeneral || groups.length === 1 ? 'それ以外' : undefined,
    },
  });
  const chosen = answer === 'other' ? '' : (groups[Number(answer?.replace('group-', ''))] ?? (hasGeneral ? '' : first));
  const own = terms.filter((term) => chosen !== '' && groupOf(term) === chosen);
  const isReplaced = (term: Term): boolean =>
    own.some((other) => sameSpan(other, term) && daysOf(other)?.value === daysOf(term)?.value);
  return terms.filter((term) => own.includes(term) || (groupOf(term) === '' && !isReplaced(term)));
}
