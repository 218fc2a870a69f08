/** When two phrases say one thing together. */
import { table, when } from '../rules';
import { is, type Meaning, type Token } from './tokens';
import { EVERY_DAY, HOLIDAY, MON_TO_FRI, plainDays, SATURDAY } from './week';

/** Two phrases, with the harmless words and the punctuation between them. */
interface Pair {
  left: Token;
  between: string;
  right: Token;
  /** The phrase after `right`, harmless words aside. */
  next: Token | undefined;
}

const LISTING = /^(?:[・、,.&と/]|及び|および|または|and| )+$/;
const touches = ({ between, right }: Pair): boolean => between === '' && !right.spaced;
const isLetter = (token: Token): boolean => token.text.length === 1 && is(token, 'days', 'daypart', 'case', 'added');
const isWord = (token: Token): boolean => token.kind === 'unknown' && !/\d/.test(token.text);
const isInOneClause = ({ between, left, right }: Pair): boolean =>
  !/[、,・/()]/.test(between) && left.cell === right.cell;

/** 休日 adds Sundays and holidays to a list; whether Saturday is in is then for the list to say. */
const listed = ({ days, loose }: Token<'days'>): number => (loose ? days & ~SATURDAY : days);

/** Whether two day words are one list (土・日・祝), and not the headers of two columns (平日 土日祝). */
function isOneList(left: Token<'days'>, right: Token<'days'>, between: string): boolean {
  if ((left.days & listed(right) && right.days !== HOLIDAY) || left.cell !== right.cell) return false;
  if (LISTING.test(between) && !/^[/ ]$/.test(between)) return true;
  if (!/^[/ ]?$/.test(between)) return false;
  if ((left.days & MON_TO_FRI) === MON_TO_FRI) return !right.spaced && right.days === SATURDAY;
  return !right.spaced || (right.days & MON_TO_FRI) === 0;
}

const onDays =
  (join: (left: Token<'days'>, pair: Pair) => Meaning | undefined) =>
  (pair: Pair): Meaning | undefined =>
    is(pair.left, 'days') ? join(pair.left, pair) : undefined;

const isListed = (left: Token<'case'>, right: Token<'case'>, between: string): boolean =>
  left.facet === right.facet &&
  (between === '(' || (/^ ?$/.test(between) ? left.facet === 'bay' : LISTING.test(between)));

function joinCases(pair: Pair): Meaning | undefined {
  const { left, right, between } = pair;
  if (!is(left, 'case') || !is(right, 'case') || left.cell !== right.cell) return undefined;
  const usual = left.usual || right.usual;
  const isOneName = isInOneClause(pair) && !right.spaced && (left.facet === right.facet || !usual);
  return when(isOneName || isListed(left, right, between), {
    kind: 'case',
    facet: right.facet === 'purchase' ? right.facet : left.facet,
    usual,
  });
}

export const PAIRS = table<Pair, Meaning>([
  {
    name: 'a letter that touches an unknown word is part of it',
    example: '日本橋パーク;30分 200円',
    apply: (pair) => {
      const both = [pair.left, pair.right];
      const isOneWord =
        both.some((one) => one.kind === 'unknown') && both.every((one) => one.kind === 'unknown' || isLetter(one));
      const startsList = is(pair.right, 'days') && is(pair.next, 'days');
      return when(touches(pair) && isOneWord && !startsList, { kind: 'unknown' });
    },
  },
  {
    name: 'a case takes in the words that name it',
    example: '30分 200円;図書館ご利用の方は60分無料',
    apply: (pair) => {
      const [named, word] = is(pair.left, 'case') ? [pair.left, pair.right] : [pair.right, pair.left];
      const isNext = isInOneClause(pair) && !/は|:/.test(pair.between) && !pair.right.spaced;
      return is(named, 'case') && isWord(word) && isNext
        ? { kind: 'case', facet: named.facet, usual: false }
        : undefined;
    },
  },
  { name: 'cases in a list are one case', example: '普通車・軽自動車 30分 200円', apply: joinCases },
  {
    name: 'a case or a time that holds alone',
    example: '30分 200円;軽自動車専用 24時間最大 600円',
    apply: ({ left, right, between }) =>
      when(is(left, 'case', 'daypart', 'hours') && right.kind === 'only' && !/入庫|出庫/.test(between), left),
  },
  {
    name: 'days in Japanese, and again in English',
    example: '平日 / Weekdays;30分 200円;土日祝 / Holidays;30分 300円',
    apply: onDays((left, { right }) =>
      when(is(right, 'days') && /^[a-z]/.test(right.text) && !/^[a-z]/.test(left.text) && left.days & right.days, left),
    ),
  },
  {
    name: '全日 after some days is the whole of them',
    example: '平日 30分 200円;土日祝 全日 60分 200円',
    apply: onDays((left, pair) => when(pair.right.text === '全日' && isInOneClause(pair), left)),
  },
  {
    name: 'days with other days',
    example: '平日(土曜含む) 30分 200円;休日 30分 100円',
    apply: onDays((left, { right, between, next }) => {
      if (!is(right, 'days') || between !== '(' || !is(next, 'also')) return undefined;
      // 「月~金(祝日を含む)」 only says that a holiday follows its day of the week.
      return right.days === HOLIDAY && left.text.includes('~') ? left : { ...left, days: left.days | right.days };
    }),
  },
  {
    name: 'days that are no different from the rest',
    example: '30分 200円;24時間最大 900円;土日祝もOK',
    apply: onDays((left, { right, next }) =>
      when(
        right.kind === 'also',
        left.text.includes('(') || is(next, 'except', 'none', 'noCap') ? left : plainDays(EVERY_DAY),
      ),
    ),
  },
  {
    name: 'what is left once days are left out',
    example: '30分 200円;土日祝を除く平日 当日最大 800円',
    apply: onDays((left, pair) =>
      left.text.endsWith('除く') && is(pair.right, 'days') && touches(pair)
        ? plainDays(pair.right.days & ~left.days)
        : undefined,
    ),
  },
  {
    name: 'days less other days',
    example: '30分 200円;月~金(祝日を除く) 24時間最大 900円',
    apply: onDays((left, { right, between, next }) =>
      is(right, 'days') && between === '(' && is(next, 'except') && left.sense === 'plain'
        ? { ...left, days: left.days & ~right.days }
        : undefined,
    ),
  },
  {
    name: 'the 除く of those',
    example: '30分 200円;月~金(祝日を除く) 24時間最大 900円',
    apply: onDays((left, { right }) => when(right.kind === 'except' && left.text.includes('('), left)),
  },
  {
    name: 'days that the sign spells out',
    example: '平日(月~土) 30分 200円;日祝 60分 200円',
    apply: onDays((left, { right, between }) =>
      is(right, 'days') && between === '(' && /^(?:平日|休日|週末)$/.test(left.text) && left.days & right.days
        ? plainDays(right.days)
        : undefined,
    ),
  },
  {
    name: 'a list of days',
    example: '平日 30分 200円;土・日・祝 30分 300円',
    apply: onDays((left, { right, between }) =>
      is(right, 'days') &&
      (isOneList(left, right, between) ||
        (left.text.includes('(') && !between.includes(')') && right.days & ~left.days && !right.spaced))
        ? {
            ...plainDays(left.days === MON_TO_FRI ? left.days | right.days : listed(left) | listed(right)),
            sense: left.sense,
          }
        : undefined,
    ),
  },
  {
    name: 'days that are left out',
    example: '30分 200円;24時間最大 900円(土日祝はのぞきます)',
    apply: onDays((left, pair) =>
      when(is(pair.right, 'except', 'none') && isInOneClause(pair) && left.sense === 'plain', {
        ...left,
        sense: 'except',
      }),
    ),
  },
  {
    name: 'all but some days are left out',
    example: '30分 200円;24時間最大 900円;平日以外は適用外',
    apply: onDays((left, pair) =>
      when(left.sense === 'except' && left.text.endsWith('以外') && is(pair.right, 'none') && isInOneClause(pair), {
        ...left,
        sense: 'only',
      }),
    ),
  },
  {
    name: 'the same with 除く in front, or in English',
    example: '30分 200円;24時間最大 900円;Except weekends and holidays',
    apply: ({ left, right }) =>
      left.kind === 'except' && /^[a-z除]/.test(left.text) && is(right, 'days')
        ? { ...right, sense: 'except' }
        : undefined,
  },
  {
    name: 'days that hold alone',
    example: '30分 200円;24時間最大 900円(平日のみ)',
    apply: onDays((left, pair) => when(pair.right.kind === 'only' && isInOneClause(pair), { ...left, sense: 'only' })),
  },
  {
    name: 'a cap that is not there',
    example: '30分 200円;平日 24時間最大 900円;土日祝 24時間最大:なし',
    apply: ({ left, right, between }) =>
      when(is(left, 'role') && left.role === 'cap' && right.kind === 'none' && !between.includes('('), {
        kind: 'noCap',
      }),
  },
]);
