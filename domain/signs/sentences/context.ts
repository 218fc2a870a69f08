/** Topics that turn on what else the sign says. */
import { all, find, hasAnchor, meaningOf, saysCap, type Token } from '../words/tokens';
import type { Clause } from './clauses';
import { readNextDay } from './nextDay';
import { CAR_PARK } from './subjects';
import type { Statement } from './topics';

const isEnglish = ({ text }: Clause): boolean =>
  !/[ぁ-龠]/.test(text) && /[a-z]{3}/.test(text.replace(/min(?:ute)?s?|hour(?!s)|hrs|yen|max/g, ''));

/**
 * English that only repeats the Japanese is set aside, so that it neither doubles a price nor heads the next row.
 * An English price that says anything else is asked about.
 */
function setGlossesAside(statements: readonly Statement[]): Statement[] {
  const japanese = statements
    .filter((one) => one.topic !== 'notice' && !isEnglish(one))
    .flatMap(({ tokens }) => tokens);
  const said = new Set(japanese.map(meaningOf));
  const translates = (token: Token): boolean =>
    said.has(meaningOf(token)) || (token.kind === 'days' && token.sense === 'plain' && Boolean(find(japanese, 'days')));
  const topicOf = ({ tokens }: Statement): Statement['topic'] => {
    const figures = all(tokens, 'price', 'noCap', 'days', 'hours', 'length', 'until', 'repeats', 'case');
    if (!find(tokens, 'unknown') && figures.every(translates)) return 'notice';
    return hasAnchor(tokens) ? 'unclear' : 'tariff';
  };
  if (!hasAnchor(japanese)) return [...statements];
  const capRows = new Set(statements.filter(({ text }) => /最大|上限/.test(text)).map(({ row }) => row));
  const followsJapanese = ({ text, row }: Statement): boolean => /^max[^ぁ-龠]*$/.test(text) && capRows.has(row);
  return statements.map((one) =>
    one.topic === 'tariff' && (isEnglish(one) || followsJapanese(one)) ? { ...one, topic: topicOf(one) } : one,
  );
}

const LONGEST_LABEL = 8;
/** What is left of a figure, a range or a day's name. */
const DAMAGED_LABEL =
  /^[\d,:一二三四五六七八九十百千]+$|(?<![第o.\d-])\d$|~|^(?=.{1,4}$)(?!.*[町駅店区市橋通前]$).*[月金土日祝平昼夜]/;

/** Unknown words may be a label where they stand in a row of the tariff, or alone between its prices. */
function keepPossibleLabels(statements: readonly Statement[]): Statement[] {
  const priced = statements.filter(({ topic, tokens }) => topic === 'tariff' && hasAnchor(tokens));
  const pricedRows = new Set(priced.map(({ row }) => row));
  const tariffRows = new Set(statements.filter(({ topic }) => topic === 'tariff').map(({ row }) => row));
  const firstRow = priced[0]?.row ?? Infinity;
  const isLabel = ({ text, row, tokens }: Statement): boolean => {
    if (pricedRows.has(row) || (tariffRows.has(row) && (row > firstRow || text.length <= LONGEST_LABEL))) return true;
    if (text.length > LONGEST_LABEL) return false;
    const isAside =
      tokens.every(({ bracket }) => bracket?.shape === 'round') || (/^\d{1,2}$/.test(text) && pricedRows.has(row - 1));
    return isAside ? pricedRows.has(row - 1) : tariffRows.has(row + 1) && (row > firstRow || DAMAGED_LABEL.test(text));
  };
  return statements.map((one) => (one.topic === 'other' && isLabel(one) ? { ...one, topic: 'tariff' } : one));
}

/** 「曜日により異なります」 says nothing new on a sign that gives the prices by day. */
function setPointersAside(statements: readonly Statement[]): Statement[] {
  const tariff = statements.flatMap(({ topic, tokens }) => (topic === 'tariff' ? tokens : []));
  const varies = (kind: 'days' | 'hours'): boolean => new Set(all(tariff, kind).map(meaningOf)).size > 1;
  const isPointer = ({ text, tokens }: Statement): boolean =>
    /料金は、?(?:曜日|時間帯|曜日・時間帯)(?:により|によって)異なります/.test(text) &&
    !find(tokens, 'case', 'days') &&
    varies(text.includes('曜日') ? 'days' : 'hours');
  return statements.map((one) => (one.topic === 'unclear' && isPointer(one) ? { ...one, topic: 'notice' } : one));
}

/** Small print on caps, or on their differing by day, shows a lost line where the sign has no such thing. */
function doubtIdlePrint(statements: readonly Statement[]): Statement[] {
  const tariff = statements.flatMap(({ topic, tokens }) => (topic === 'tariff' ? tokens : []));
  const isIdle = ({ text }: Statement): boolean =>
    (/^\W?最大料金/.test(text) && !saysCap(tariff) && !find(tariff, 'noCap') && all(tariff, 'price').length < 2) ||
    (/曜日(?:により|によって)異な/.test(text) && !find(tariff, 'days'));
  return statements.map((one) => (one.topic === 'notice' && isIdle(one) ? { ...one, topic: 'unclear' } : one));
}

/** A 「24h」 beside the name says that the car park never shuts. */
function setBadgesAside(statements: readonly Statement[]): Statement[] {
  const nameRows = new Set(statements.filter(({ topic }) => topic === 'name').map(({ row }) => row));
  for (const { row, tokens } of statements) if (hasAnchor(tokens)) nameRows.delete(row);
  return statements.map((one) =>
    nameRows.has(one.row) && /^24(?:h|時間)$/.test(one.text) ? { ...one, topic: 'notice' } : one,
  );
}

const FACILITY_TITLE =
  /[者様客]用?駐車場$|(?:会館|病院|ホール|体育館|センター|ターミナル|プール).{0,4}(?:駐車場|パーキング|料金(?:表|のご案内)?)$/;

/** A lone lot at the head of the sign, or a title such as 来館者駐車場, is only the car park's name. */
function lotAsName(statements: readonly Statement[]): Statement[] {
  const isLot = ({ text, tokens }: Statement): boolean =>
    all(tokens, 'case').some(({ facet }) => facet === 'place' || FACILITY_TITLE.test(text));
  const [lot, another] = statements.filter((one) => isLot(one) && one.topic !== 'notice');
  const isTitle =
    lot &&
    !another &&
    lot.tokens.every(({ kind }) => kind === 'case' || kind === 'unknown') &&
    !statements.some(({ order, tokens }) => order < lot.order && hasAnchor(tokens));
  return statements.map((one) =>
    isTitle && one === lot && (CAR_PARK.test(one.text) || FACILITY_TITLE.test(one.text))
      ? { ...one, topic: 'name' }
      : one,
  );
}

/** A name that heads some of the prices, and not all, is a lot to choose. */
function namesAsLots(statements: readonly Statement[]): Statement[] {
  const parts = statements.filter(({ topic, tokens }) => topic === 'name' || (topic === 'tariff' && hasAnchor(tokens)));
  const firstPrice = parts.find(({ topic }) => topic === 'tariff')?.order ?? 0;
  const lots = new Set(parts.filter(({ topic }, at) => topic === 'name' && parts[at + 1]?.topic === 'tariff'));
  return statements.map((one) => {
    const [first] = one.tokens;
    if (!lots.has(one) || !first || (lots.size < 2 && one.order < firstPrice)) return one;
    const lot: Token = {
      ...first,
      kind: 'case',
      facet: 'place',
      usual: false,
      text: one.text,
      written: one.written,
      glyphs: one.glyphs,
      lines: one.lines,
    };
    return { ...one, topic: 'tariff', tokens: [lot] };
  });
}

export const inContext = (statements: Statement[]): Statement[] =>
  [
    setGlossesAside,
    readNextDay,
    lotAsName,
    setBadgesAside,
    setPointersAside,
    doubtIdlePrint,
    namesAsLots,
    keepPossibleLabels,
  ].reduce((done, pass) => pass(done), statements);
