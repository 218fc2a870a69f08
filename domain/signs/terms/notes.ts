/** Small print about prices that stand elsewhere. A note adds labels to those prices, or a fact to the sign. */
import { isDaily, type Item, labelOf } from '../labels/items';
import { decide, table, when } from '../rules';
import { COST, type Reading } from '../weighing/reading';
import {
  all,
  find,
  holdsEverywhere,
  is,
  type Kind,
  meaningOf,
  PAUSE,
  saysCap,
  slotOf,
  type Token,
} from '../words/tokens';
import { EVERY_DAY } from '../words/week';
import { printedHours } from './dayparts';
import { blankFor } from './leftovers';
import { isCapLike, named, type Note, SELECTORS, targetsOf } from './noteTargets';

/** What notes say of the sign as a whole. */
export interface SignFacts {
  /** Whether a stay that outlasts the free time is charged from entry. */
  backdated: boolean;
  /** Labels that define one another, as 昼間 and 8:00~20:00, or 1日 and 24時間. */
  definitions: Token[][];
}

type Effect = { facts: Partial<SignFacts> } | { give: Token[]; to: readonly Item[] };

const NO_EFFECT: Effect = { facts: {} };
const ALWAYS_WELCOME: Kind[] = ['role', 'added', 'every'];

const holdsOnly = ({ tokens }: Note, ...kinds: Kind[]): boolean =>
  tokens.every(({ kind }) => kinds.includes(kind) || ALWAYS_WELCOME.includes(kind));

const isUsual = (token: Token): boolean => is(token, 'case') && token.usual;
const definition = ({ tokens }: Note): Effect => ({ facts: { definitions: [[...tokens]] } });
const giveTo = (give: Token[], to: readonly Item[]): Effect | undefined => when(to.length > 0, { give, to });

export const NOTES = table<Note, Effect>([
  {
    name: 'charging goes back to entry',
    example: '30分以内無料;30分を超えると入庫時から課金;60分 200円',
    apply: (note) =>
      when(find(note.tokens, 'backdated') && holdsOnly(note, 'backdated', 'over', 'until', 'length', 'stage'), {
        facts: { backdated: true },
      }),
  },
  {
    name: 'whether caps repeat',
    example: '30分 200円;24時間最大 900円;※最大料金は1回限り',
    apply: (note) => {
      const said = all(note.tokens, 'repeats');
      const repeats = said.every(({ implied }) => implied) ? said : said.filter(({ implied }) => !implied);
      if (
        new Set(repeats.map(meaningOf)).size !== 1 ||
        !holdsOnly(note, 'repeats', 'over', 'stage', 'only', 'days', ...SELECTORS)
      )
        return undefined;
      const days = find(note.tokens, 'days');
      // 「繰り返しは平日のみ」 narrows the repeating, and not the cap.
      if (days && days.order > (repeats[0]?.order ?? 0) && days.pause < PAUSE.comma) return undefined;
      if (days?.sense === 'plain')
        return giveTo(
          repeats,
          note.caps.filter((cap) => labelOf(cap, 'days')?.days === days.days),
        );
      const targets = targetsOf(note, false);
      // Past its hours, a cap for certain hours gives way to the rate every day.
      const meant = repeats[0]?.implied
        ? targets.filter((cap) => !labelOf(cap, 'daypart') && !printedHours(cap))
        : targets;
      return when(targets.length > 0, { give: [...repeats, ...all(note.tokens, 'days')], to: meant });
    },
  },
  {
    name: 'the days on which caps hold',
    example: '30分 200円;24時間最大 900円;※最大料金は平日のみ',
    apply: (note) => {
      const [days, more] = all(note.tokens, 'days');
      if (!days || more || !holdsOnly(note, 'days', ...SELECTORS)) return undefined;
      if (days.sense === 'plain' && !(days.prose && saysCap(note.tokens))) return undefined;
      if (days.days === EVERY_DAY) return NO_EFFECT;
      const targets = targetsOf(note, true);
      // A cap that names its own days keeps them, unless no other cap could be meant.
      const dayless = targets.filter((cap) => (labelOf(cap, 'days')?.days ?? EVERY_DAY) === EVERY_DAY);
      return giveTo([days], dayless.length > 0 ? dayless : targets);
    },
  },
  {
    name: 'what a part of the day means',
    example: '昼 30分 200円;夜 60分 100円;※昼は8:00~20:00、夜は20:00~8:00',
    apply: (note) => {
      const { tokens } = note;
      const isPair =
        /^(?:daypart,hours,|hours,daypart,)+$/.test(`${all(tokens, 'daypart', 'hours').map(({ kind }) => kind)},`) &&
        holdsOnly(note, 'daypart', 'hours');
      return when(isPair && (!saysCap(tokens) || (tokens[0]?.prose && named(note).length > 0)), definition(note));
    },
  },
  {
    name: 'what a day means',
    example: '30分 200円;1日最大 900円;※1日は入庫から24時間です',
    apply: (note) => {
      const isAboutDay = find(note.tokens, 'span') && holdsOnly(note, 'span', 'length', 'until', 'hours', 'stage');
      return when(isAboutDay && !saysCap(note.tokens) && note.items.some(isDaily), definition(note));
    },
  },
  {
    name: 'the span of the caps',
    example: '30分 200円;最大 900円;※最大料金は入庫後24時間までです',
    apply: (note) => {
      const { tokens, caps } = note;
      if (
        !tokens[0]?.prose ||
        !saysCap(tokens) ||
        !find(tokens, ...SELECTORS) ||
        !holdsOnly(note, 'length', 'until', 'span', 'hours')
      )
        return undefined;
      const open = caps.filter(
        (cap) => !labelOf(cap, 'length', 'until', 'hours', 'daypart') && labelOf(cap, 'span')?.span !== 'date',
      );
      if (find(tokens, 'span')?.span === 'visit') return undefined;
      return giveTo(all(tokens, ...SELECTORS), open) ?? when(named(note).length > 0, NO_EFFECT);
    },
  },
  {
    name: 'the unit of a rate, said again',
    example: '24時間 500円;超過は24時間単位で加算します',
    apply: (note) => {
      const unit = find(note.tokens, 'length')?.minutes;
      const isOnlyRate =
        note.items.length === 1 && note.items.every((item) => labelOf(item, 'length')?.minutes === unit);
      return when(unit && isOnlyRate && holdsOnly(note, 'length', 'stage') && !saysCap(note.tokens), NO_EFFECT);
    },
  },
  {
    name: 'a heading with nothing more to say',
    example: '24時間最大 900円;30分 200円;最大料金あり',
    apply: ({ tokens, caps }) => {
      const isIdle = (token: Token): boolean =>
        ALWAYS_WELCOME.includes(token.kind) || holdsEverywhere(token) || slotOf(token) === 'place' || isUsual(token);
      return when(tokens.every(isIdle) && (caps.length > 0 || !saysCap(tokens)), NO_EFFECT);
    },
  },
]);

/** A plain word on repeating beats a hint, and a cap's own beats a note's. Where two others disagree, the driver is asked. */
function give(token: Token, items: readonly Item[], reading: Reading): void {
  const takers = items.filter((item) => {
    const said = labelOf(item, 'repeats');
    return !is(token, 'repeats') || !said || (said.implied && !token.implied);
  });
  const denials = items
    .flatMap(({ labels }) => labels)
    .filter(
      (label) =>
        is(token, 'repeats') &&
        is(label.token, 'repeats') &&
        !label.token.implied &&
        !token.implied &&
        label.token.repeats !== token.repeats,
    );
  if (denials.length > 0 && (denials.length === items.length || denials.some(({ source }) => source === 'noted'))) {
    reading.unclear(token.order, [token, ...denials.map((label) => label.token)], 0);
  }
  for (const item of takers)
    item.labels = [
      ...item.labels.filter((label) => label.token.kind !== 'repeats' || token.kind !== 'repeats'),
      { token, source: 'noted', column: '' },
    ];
}

export function applyNotes(notes: readonly (readonly Token[])[], items: readonly Item[], reading: Reading): SignFacts {
  const facts: SignFacts = { backdated: false, definitions: [] };
  const caps = items.filter(isCapLike);
  const isImplied = (tokens: readonly Token[]): boolean => all(tokens, 'repeats').every(({ implied }) => implied);
  for (const tokens of [...notes.filter((note) => !isImplied(note)), ...notes.filter(isImplied)]) {
    const effect = decide(NOTES, { tokens, items, caps, reading });
    if (!effect) reading.unclear(tokens[0]?.order ?? 0, tokens, COST.impossible, blankFor(tokens));
    else if ('facts' in effect) {
      facts.backdated ||= effect.facts.backdated ?? false;
      facts.definitions.push(...(effect.facts.definitions ?? []));
    } else for (const token of effect.give) give(token, effect.to, reading);
  }
  return facts;
}
