/** The start of a stay: free time, grace time and the first block. Anything with more steps is a tier table. */
import { DAY_MASKS } from './dayMasks';
import type { FeeRules } from '@/domain/fees/rules';
import { formatMinutes } from '@/utils/format';

import type { Note } from './attach';
import type { Calendar } from './calendar';
import type { LineRefs } from './draft';
import type { Inquiry } from './inquiry';
import { phrase, phrasesOf, sourceOf, type Term, wordsOf } from './terms';
import { findKind, hasMark, isWholeDay, ofKind, saysCap, type Token } from './tokens';

interface Opening extends Pick<FeeRules, 'freeMinutes' | 'freeKind' | 'firstBlock'> {
  freeLines: LineRefs;
  firstBlockLines: LineRefs;
  /** The phrases of notes that this reading accounts for. */
  used: Token[];
}

/** The one term that holds on every day and at every hour; a plan has no other kind of opening. */
function soleTerm(
  candidates: readonly Term[],
  terms: readonly Term[],
  calendar: Calendar,
  inquiry: Inquiry,
): Term | undefined {
  const [first] = candidates;
  if (!first) return undefined;
  const days = candidates.reduce((mask, term) => mask | (calendar.maskOf(phrasesOf(term)) ?? 0), 0);
  const isSame = candidates.every(({ yen, length }) => yen === first.yen && length?.value === first.length?.value);
  const isTimed = (term: Term): boolean =>
    phrase(term, 'daypart') !== undefined || !calendar.hoursOf(term, terms).every(isWholeDay);
  if (isSame && days === DAY_MASKS.all && !candidates.some(isTimed)) return first;
  for (const term of candidates) inquiry.refuse(wordsOf(term));
  return undefined;
}

function freeKindOf(free: Term, isBackdated: boolean, goesOn: boolean, inquiry: Inquiry): FeeRules['freeKind'] {
  if (isBackdated) return 'grace';
  const isOnLeaving = hasMark(free.length, 'exit');
  if (isOnLeaving ? !goesOn : goesOn || !hasMark(free.length, 'within') || phrase(free, 'first')) {
    return isOnLeaving ? 'grace' : 'deduct';
  }
  const time = formatMinutes(free.length?.value ?? 0);
  const answer = inquiry.ask({
    id: `free-${free.anchor.order}`,
    text: (quoted) => `${quoted}とあります。${time}を超えたとき、料金はいつから数えますか？`,
    about: wordsOf(free),
    choices: { grace: '入庫した時から', deduct: `${time}を過ぎた時から` },
  });
  return answer ?? 'grace';
}

export function draftOpening(
  terms: readonly Term[],
  notes: readonly Note[],
  calendar: Calendar,
  inquiry: Inquiry,
): Opening {
  const sole = (type: Term['type']): Term | undefined =>
    soleTerm(
      terms.filter((term) => term.type === type),
      terms,
      calendar,
      inquiry,
    );
  const free = sole('freeTime');
  const block = sole('firstBlock');
  const freeMinutes = free?.length?.value ?? 0;
  const blockEnd = block?.length?.value ?? 0;
  if (free && (saysCap(free.said) || phrase(free, 'over', 'after') || hasMark(free.length, 'each'))) {
    inquiry.askUnclear(free.anchor.order, wordsOf(free));
  }

  const noted = notes.flatMap(({ tokens }) => (findKind(tokens, 'backdated') ? tokens : []));

  const laterRates = terms.filter((term) => term.type === 'rate' && phrase(term, 'after', 'over'));
  const isBackdated =
    findKind([...noted, ...terms.flatMap(phrasesOf)], 'backdated') !== undefined ||
    laterRates.some((term) => (phrase(term, 'entry')?.order ?? 0) > (phrase(term, 'after', 'over')?.order ?? 0));
  let freeKind: FeeRules['freeKind'] = 'deduct';
  let blockMinutes = blockEnd;
  if (free && block) {
    // 「30分まで無料 3時間まで200円」 counts both from entry; 「以降1時間まで」 could count from either.
    const isFromEntry =
      blockEnd > freeMinutes &&
      !phrase(block, 'after') &&
      (hasMark(block.length, 'until', 'within') || hasMark(free.length, 'exit', 'within') || isBackdated);
    freeKind = 'grace';
    if (!isFromEntry) {
      const answer = inquiry.ask({
        id: `block-${block.anchor.order}`,
        text: (quoted) => `${quoted}の${formatMinutes(blockEnd)}は、無料の時間を含みますか？`,
        about: wordsOf(block),
        choices: { grace: '含む', deduct: '含まない' },
      });
      freeKind = answer ?? 'grace';
    }
    if (freeKind === 'deduct') blockMinutes += freeMinutes;
  } else if (free) {
    freeKind = freeKindOf(free, isBackdated, laterRates.length > 0, inquiry);
  }

  for (const term of terms) {
    const over = phrase(term, 'over');
    const expected = term.type === 'rate' ? Math.max(freeMinutes, blockMinutes) : freeMinutes;
    if (over && term.type !== 'cap' && term.type !== 'none' && over.value !== expected) inquiry.refuse(wordsOf(term));
  }
  // 以降 with nothing before it means that a line was missed.
  const hasOpening = terms.some(({ type }) => type === 'freeTime' || type === 'firstBlock');
  for (const term of hasOpening ? [] : laterRates) inquiry.askUnclear(term.anchor.order, wordsOf(term));

  return {
    freeMinutes,
    freeKind,
    firstBlock: block ? { minutes: blockEnd, yen: block.yen } : null,
    freeLines: free ? sourceOf(free) : [],
    firstBlockLines: block ? sourceOf(block) : [],
    used: free
      ? [
          ...ofKind(noted, 'backdated', 'after', 'role', 'entry'),
          ...ofKind(noted, 'over', 'length').filter(({ value }) => value === freeMinutes),
        ]
      : [],
  };
}
