/** Small print about prices that stand elsewhere. A note adds labels to those prices, or a fact to the sign. */
import { DAY_MINUTES } from '@/utils/jst';

import {
  isCalledCap,
  isFree,
  isMeasured,
  isPlainlyRate,
  LONGEST_UNIT,
  type Item,
  labelOf,
  quoteItem,
} from '../labels/items';
import { decide, type Rule, when } from '../rules';
import type { Reading } from '../weighing/reading';
import { all, find, is, type Kind, meaningOf, saysCap, type Token } from '../words/tokens';
import { EVERY_DAY } from '../words/week';
import { printedHours } from './dayparts';

/** What notes say of the sign as a whole. */
export interface SignFacts {
  /** Whether a stay that outlasts the free time is charged from entry. */
  backdated: boolean;
  /** Labels that define one another, as 昼間 and 8:00~20:00, or 1日 and 24時間. */
  definitions: Token[][];
}

interface Note {
  tokens: readonly Token[];
  items: readonly Item[];
  caps: readonly Item[];
  reading: Reading;
}

type Effect = { facts: Partial<SignFacts> } | { give: Token[]; to: readonly Item[] };

const NO_EFFECT: Effect = { facts: {} };
const ALWAYS_WELCOME: Kind[] = ['role', 'added', 'every'];
const SELECTORS: Kind[] = ['length', 'until', 'hours', 'daypart', 'span', 'case'];

const holdsOnly = ({ tokens }: Note, ...kinds: Kind[]): boolean =>
  tokens.every(({ kind }) => kinds.includes(kind) || ALWAYS_WELCOME.includes(kind));

const minutesOf = (token: Token): number | undefined => {
  if (is(token, 'span')) return when(token.span === 'date' || token.span === 'day', DAY_MINUTES);
  return is(token, 'repeats') ? token.after : is(token, 'length', 'until', 'over') ? token.minutes : undefined;
};

/** The caps that the note names, by their span or their time. */
function named({ tokens, caps }: Note): Item[] {
  const selectors = tokens.filter(
    (token) => (is(token, ...SELECTORS) || minutesOf(token)) && !(is(token, 'span') && token.span === 'visit'),
  );
  const matches = (selector: Token, { token }: Item['labels'][number]): boolean =>
    (selector.kind !== 'repeats' && meaningOf(token) === meaningOf(selector)) ||
    (token.kind !== 'repeats' && (minutesOf(token) ?? NaN) === minutesOf(selector));
  if (selectors.length === 0) return [...caps];
  return caps.filter(({ labels }) => selectors.some((selector) => labels.some((label) => matches(selector, label))));
}

const itemAbove = ({ tokens, items }: Note): Item | undefined =>
  items.filter(({ anchor }) => anchor.order < (tokens[0]?.order ?? 0)).at(-1);

/** A note that does not say 最大料金 may be about the price just above it, or about every cap. */
function targetsOf(note: Note, isDays: boolean): readonly Item[] {
  const { tokens, reading } = note;
  const [above, caps] = [itemAbove(note), named(note)];
  if (saysCap(tokens) || find(tokens, 'every', ...SELECTORS) || tokens.some(minutesOf) || !above) return caps;
  if (isDays && isFree(above) && isMeasured(above)) return [above];
  if (!caps.includes(above) || caps.length === 1) return caps;
  const isFollowed = caps.some(({ anchor }) => anchor.order > above.anchor.order);
  if (above.anchor.row === tokens[0]?.row || isFollowed) return [above];
  if (!isDays) return caps;
  return reading.ask(
    { id: `note-${tokens[0]?.order}`, about: tokens, text: (quoted) => `${quoted}は、どの料金のことですか？` },
    [
      { id: 'all', label: 'すべての最大料金', value: caps },
      { id: 'last', label: quoteItem(above), value: [above] },
    ],
  );
}

const giveTo = (give: Token[], to: readonly Item[]): Effect | undefined => when(to.length > 0, { give, to });

export const NOTES: Rule<Note, Effect>[] = [
  {
    name: 'charging goes back to entry',
    example: '30分以内無料;30分を超えると入庫時から課金;60分 200円',
    apply: ({ tokens }) => when(find(tokens, 'backdated'), { facts: { backdated: true } }),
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
      if (
        !days ||
        more ||
        (days.sense === 'plain' && !days.prose) ||
        !holdsOnly(note, 'days', ...SELECTORS) ||
        (days.sense === 'plain' && !saysCap(note.tokens))
      )
        return undefined;
      if (days.days === EVERY_DAY) return NO_EFFECT;
      const targets = targetsOf(note, true);
      // A cap that names its own days keeps them, unless no other cap could be meant.
      const dayless = targets.filter((cap) => (labelOf(cap, 'days')?.days ?? EVERY_DAY) === EVERY_DAY);
      return giveTo([days], dayless.length > 0 ? dayless : targets);
    },
  },
  {
    name: 'what a part of the day, or a day, means',
    example: '昼 30分 200円;夜 60分 100円;※昼は8:00~20:00、夜は20:00~8:00',
    apply: (note) => {
      const { tokens } = note;
      const isDaypart =
        all(tokens, 'daypart').length === 1 && all(tokens, 'hours').length === 1 && holdsOnly(note, 'daypart', 'hours');
      const isDay =
        find(tokens, 'span') &&
        note.items.some((item) => ['day', 'date'].includes(labelOf(item, 'span')?.span ?? '')) &&
        holdsOnly(note, 'span', 'length', 'until', 'hours', 'stage');
      return when(
        (isDaypart && (!saysCap(tokens) || (tokens[0]?.prose && named(note).length > 0))) ||
          (isDay && !saysCap(tokens)),
        {
          facts: { definitions: [[...tokens]] },
        },
      );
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
      return giveTo(all(tokens, ...SELECTORS), open) ?? when(named(note).length > 0, NO_EFFECT);
    },
  },
  {
    name: 'a heading with nothing more to say',
    example: '24時間最大 900円;30分 200円;最大料金あり',
    apply: (note) => {
      const isIdle = note.tokens.every(
        (token) =>
          is(token, 'role', 'added', 'every') ||
          (is(token, 'case') && (token.usual || token.facet === 'place')) ||
          (is(token, 'days') && token.days === EVERY_DAY) ||
          (is(token, 'hours') && token.spelt),
      );
      return when(isIdle && (note.caps.length > 0 || !saysCap(note.tokens)), NO_EFFECT);
    },
  },
];

/** As 「24時間 900円」 is. */
function isCapInAllButName(item: Item): boolean {
  const isLong =
    (labelOf(item, 'length')?.minutes ?? 0) > LONGEST_UNIT || (labelOf(item, 'until')?.minutes ?? 0) >= DAY_MINUTES / 2;
  return (
    !isPlainlyRate(item) &&
    !labelOf(item, 'stage') &&
    (isLong || ['date', 'day'].includes(labelOf(item, 'span')?.span ?? ''))
  );
}

/** What a cap says of itself beats a note, and a plain word beats a hint. Two notes that disagree are asked about. */
function give(token: Token, item: Item, reading: Reading): void {
  const said = item.labels.find((label) => label.token.kind === 'repeats');
  if (!is(token, 'repeats') || !said) item.labels.push({ token, source: 'noted', column: '' });
  else if (said.source === 'noted' && !token.implied && meaningOf(said.token) !== meaningOf(token))
    reading.unclear(token.order, [said.token, token], 0);
}

export function applyNotes(notes: readonly (readonly Token[])[], items: readonly Item[], reading: Reading): SignFacts {
  const facts: SignFacts = { backdated: false, definitions: [] };
  const caps = items.filter((item) => item.anchor.kind === 'price' && (isCalledCap(item) || isCapInAllButName(item)));
  const isImplied = (tokens: readonly Token[]): boolean => all(tokens, 'repeats').every(({ implied }) => implied);
  for (const tokens of [...notes.filter((note) => !isImplied(note)), ...notes.filter(isImplied)]) {
    const effect = decide(NOTES, { tokens, items, caps, reading });
    if (!effect) reading.unclear(tokens[0]?.order ?? 0, tokens);
    else if ('facts' in effect) {
      facts.backdated ||= effect.facts.backdated ?? false;
      facts.definitions.push(...(effect.facts.definitions ?? []));
    } else for (const item of effect.to) for (const token of effect.give) give(token, item, reading);
  }
  return facts;
}
