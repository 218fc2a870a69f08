/** What a sentence or a clause is about. */
import { table, when } from '../rules';
import { all, find, hasAnchor, is, type Kind, saysCap, type Token } from '../words/tokens';
import type { Clause } from './clauses';
import {
  ALWAYS_CONDITIONS,
  CAR_PARK,
  CASH,
  CONDITIONS,
  CONTRACTS,
  DISCOUNTS,
  FEE_CHANGE,
  LIMIT,
  MONEY_WORDS,
  NOTICES,
  OPENING_HOURS,
  PENALTIES,
  POLITE,
  REQUEST,
  SMALL_PRINT,
  SURCHARGES,
} from './subjects';

export type Topic =
  /** Prices and their labels. */
  | 'tariff'
  /** Says something of prices that stand elsewhere. */
  | 'note'
  /** The longest stay allowed. */
  | 'limit'
  /** A discount with no size. */
  | 'offer'
  /** A case whose price is not given. */
  | 'exception'
  /** A change to the price that a plan cannot hold. */
  | 'unsupported'
  | 'name'
  /** Known to have no bearing on the fee. */
  | 'notice'
  /** Nothing like a fee: an address, a slogan. */
  | 'other'
  /** May bear on the fee, and is not understood. */
  | 'unclear';

export interface Subject extends Clause {
  /** Whether it is part of a sentence that holds a price. */
  besidePrice: boolean;
}

const SHORTEST_CAP = 180;
/** Phrases that any notice may hold. */
const INERT: Kind[] = ['unknown', 'only', 'except', 'none', 'every', 'openingHours'];

const isPriced = (tokens: readonly Token[]): boolean =>
  tokens.some((token) => token.kind === 'noCap' || (is(token, 'price') && token.form !== 'bare'));
const holdsRate = ({ tokens }: Clause): boolean =>
  isPriced(tokens) && all(tokens, 'length', 'until').some(({ minutes }) => minutes < SHORTEST_CAP);
const isUnderstood = ({ tokens }: Clause): boolean => !find(tokens, 'unknown');
const isRestriction = (token: Token): boolean =>
  token.kind === 'repeats' || (is(token, 'days') && token.sense !== 'plain');

const limitsCap = (tokens: readonly Token[]): boolean =>
  tokens.some((token) => token.kind === 'noCap' || (isRestriction(token) && !(is(token, 'repeats') && token.repeats)));

/** Whether the first price comes before the words that `subject` finds, and so is no part of them. */
const opensWithPrice = (text: string, subject: RegExp): boolean =>
  /\d円|¥\d|無料/.test(text.slice(0, text.search(subject)));

function isNotice({ text, tokens, besidePrice }: Subject): boolean {
  if (
    FEE_CHANGE.test(text.replace(/通話料?無料/, '')) ||
    (besidePrice && /場合|限[りる定]|なら|時のみ|の方|要/.test(text))
  )
    return false;
  const phrases = tokens.filter((token) => !INERT.includes(token.kind) && !is(token, 'price'));
  return NOTICES.some(([subject, kinds]) => subject.test(text) && phrases.every(({ kind }) => kinds.includes(kind)));
}

function isLimit({ text, tokens }: Clause): boolean {
  const isOnlyLength = tokens.every((token) => is(token, 'length', 'until', 'over', 'role', 'span', ...INERT));
  return (
    isOnlyLength &&
    all(tokens, 'length', 'until', 'over').length > 0 &&
    LIMIT.test(text) &&
    !/料金|無料|ロック|フラップ|精算|(?:ごと|毎)/.test(text) &&
    (tokens.some((token) => token.kind === 'unknown') || /は|ます|ください|連続|駐車時間/.test(text))
  );
}

function isNote({ text, tokens, besidePrice }: Subject): boolean {
  if (find(tokens, 'backdated') || (!besidePrice && /[昼夜間]=/.test(text))) return true;
  const isSentence = /は|ます|です/.test(text);
  if (besidePrice)
    return tokens.some(isRestriction) && Boolean(find(tokens, 'every') ?? (saysCap(tokens) && isSentence));
  if (isSentence || (tokens.some(isRestriction) && /^[※*]|^\(?注/.test(text))) return true;
  return Boolean(find(tokens, 'repeats')) && !saysCap(tokens) && tokens.every(({ bracket }) => !bracket);
}

export const TOPICS = table<Subject, Topic>([
  {
    name: 'a worked example, or other standard small print',
    example: '30分 200円;料金は予告なく変更する場合があります',
    apply: ({ text, tokens }) => {
      const at = SMALL_PRINT.findIndex((pattern) => pattern.test(text));
      return when(at === 0 || (at > 0 && !find(tokens, 'price') && (at === 1 || !limitsCap(tokens))), 'notice');
    },
  },
  {
    name: 'a penalty, a contract or the coins that are taken',
    example: '30分 200円;駐車券紛失時は3,000円',
    apply: (subject) => {
      const { text, tokens } = subject;
      const charge = [PENALTIES, CONTRACTS, CASH].find((pattern) => pattern.test(text));
      if (
        !charge ||
        opensWithPrice(text, charge) ||
        (limitsCap(tokens) && !/^[^最繰回]*(?:紛失|不正|定期|月極)/.test(text)) ||
        holdsRate(subject) ||
        /除[くき]|以外/.test(text)
      )
        return undefined;
      return charge !== PENALTIES && saysCap(tokens) ? undefined : 'notice';
    },
  },
  {
    name: 'a surcharge',
    example: '30分 200円(税別)',
    apply: ({ text, tokens }) => when(SURCHARGES.test(text) && !isPriced(tokens), 'unsupported'),
  },
  { name: 'a price', example: '30分 200円', apply: ({ tokens }) => when(isPriced(tokens), 'tariff') },
  { name: 'a limit', example: '60分 300円;制限時間 60分', apply: (subject) => when(isLimit(subject), 'limit') },
  {
    name: 'a condition that names no price',
    example: '30分 200円;24時間最大 900円;※現金払いの場合に限ります',
    apply: ({ text, tokens, besidePrice }) => {
      const isOnly =
        find(tokens, 'only') && !/のみ(?:ご?[使利]用|使え|対応|可|営業|駐車|入庫|出庫|です|とな)|専用/.test(text);
      const isUnread = find(tokens, 'unknown') !== undefined || tokens.length === 0;
      const isCondition =
        (CONDITIONS.test(text) && !/対象車[両種]|一時駐車の/.test(text)) || ALWAYS_CONDITIONS.test(text) || isOnly;
      if (
        !isUnread ||
        !isCondition ||
        (REQUEST.test(text) && !ALWAYS_CONDITIONS.test(text)) ||
        DISCOUNTS.test(text) ||
        (find(tokens, 'case') && FEE_CHANGE.test(text))
      )
        return undefined;
      return besidePrice && tokens.length > 0 ? 'tariff' : 'unclear';
    },
  },
  {
    name: 'opening hours, by day or by season',
    example: '30分 200円;営業 4月~9月 6:00~22:00',
    apply: ({ text, tokens }) =>
      when(
        OPENING_HOURS.test(text) &&
          !find(tokens, 'repeats') &&
          /\d(?::\d|時)|のみ営業/.test(text) &&
          !FEE_CHANGE.test(text) &&
          !/場合|限[りる定]|料金/.test(text),
        'notice',
      ),
  },
  {
    name: 'a vehicle that may not park',
    example: '30分 200円(大型車不可)',
    apply: ({ text, tokens }) =>
      when(
        /不可|できません|禁止|お断り/.test(text) &&
          all(tokens, 'case').some(({ facet }) => facet === 'vehicle') &&
          !FEE_CHANGE.test(text),
        'notice',
      ),
  },
  {
    name: 'a discount with no size',
    example: '30分 200円;お見舞いの方は受付で割引します',
    apply: (subject) => when(DISCOUNTS.test(subject.text) && !isUnderstood(subject), 'offer'),
  },
  {
    name: 'a case with no price',
    example: '30分 200円;特定日は料金が異なります',
    apply: (subject) => {
      const { text, tokens } = subject;
      const says = find(tokens, 'unknown', 'except', 'none', 'only') ?? /は|ます|別料金|特別/.test(text);
      const isAboutFee = FEE_CHANGE.test(text) || /除[くき]|料金[がはをと]|変わ/.test(text);
      return when(find(tokens, 'case') && says && isAboutFee, 'exception');
    },
  },
  {
    name: 'what the car park has',
    example: '30分 200円;身障者用スペース1台',
    apply: ({ text, tokens }) =>
      when(
        /スペース|充電器|\d台(?!分の|目|あたり|につ|1回)/.test(text) &&
          !/(?<!\d)1台$/.test(text.replace(/スペース.*/, '')) &&
          tokens.every((token) => is(token, 'case', 'unknown', 'added')),
        'notice',
      ),
  },
  {
    name: 'nothing but harmless words',
    example: 'ご利用料金;30分 200円',
    apply: ({ tokens }) =>
      when(
        tokens.every(({ kind }) => kind === 'openingHours'),
        'notice',
      ),
  },
  {
    name: 'a note on other prices',
    example: '30分 200円;24時間最大 900円;※最大料金は1回限り',
    apply: (subject) => when(isUnderstood(subject) && isNote(subject), 'note'),
  },
  { name: 'labels', example: '平日;30分 200円', apply: (subject) => when(isUnderstood(subject), 'tariff') },
  {
    name: "the car park's name",
    example: 'さくら町パーキング;30分 200円',
    apply: ({ text, tokens, besidePrice }) => {
      const isPlain = tokens.every(
        (token) => is(token, 'unknown') || (is(token, 'case') && token.facet === 'place') || token.text.length === 1,
      );
      const isSentence = POLITE.test(text) || FEE_CHANGE.test(text) || /[はを]/.test(text.replace(/^[ぁ-ん]+/, ''));
      return when((besidePrice ? /駐車場$/ : CAR_PARK).test(text) && isPlain && !isSentence, 'name');
    },
  },
  {
    name: 'a known notice',
    example: '30分 200円;精算後3分以内に出庫してください',
    apply: (subject) => when(isNotice(subject), 'notice'),
  },
  {
    name: 'unknown words beside a price',
    example: '30分 200円(謎)',
    apply: ({ besidePrice, tokens }) =>
      when(besidePrice || (hasAnchor(tokens) && find(tokens, 'length', 'role')), 'tariff'),
  },
  {
    name: 'unknown words about money, time or days',
    example: '30分 200円;深夜は料金が変わります',
    apply: ({ text, tokens }) => {
      const isTimely = find(tokens, 'days', 'hours', 'length', 'until', 'over', 'role', 'repeats', 'only', 'except');
      const isAboutMoney = MONEY_WORDS.test(text.replace(/(?:駐車|ご?利用)料金$|料金(?:表|の?ご?案内)|有料駐車場/, ''));
      return when(
        isTimely ||
          isAboutMoney ||
          /\d,\d{3}|\d[:時]|限定|^\W?要|プラン|コース|^[※*](?!.*(?:ください|下さい|ます|ません))/.test(text),
        'unclear',
      );
    },
  },
  {
    name: 'a request',
    example: '30分 200円;前向きにおとめください',
    apply: ({ text }) => when(POLITE.test(text), 'notice'),
  },
  {
    name: 'a heading with words of its own',
    example: '30分 200円;謎の 夜間;60分 100円',
    apply: ({ tokens }) => when(find(tokens, 'case', 'daypart'), 'tariff'),
  },
]);
