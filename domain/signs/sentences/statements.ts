/** Everything that a sign says, sorted by topic. */
import type { Piece } from '@/domain/text/layout';
import { linesOf, linesOfPassage, writtenText } from '@/domain/text/passage';

import { decide } from '../rules';
import { fold } from '../words/fold';
import { scan } from '../words/scan';
import { all, find, hasAnchor, meaningOf, saysCap, type Token } from '../words/tokens';
import { type Clause, toClauses } from './clauses';
import { type Sentence, toSentences } from './split';
import { CAR_PARK, CONTRACTS, PENALTIES } from './subjects';
import { type Topic, TOPICS } from './topics';

export interface Statement extends Clause {
  topic: Topic;
  row: number;
}

const topicOf = (clause: Clause, besidePrice: boolean): Topic => decide(TOPICS, { ...clause, besidePrice }) ?? 'other';

const joinClauses = (clauses: readonly Clause[]): Clause => ({
  text: clauses.map(({ text }) => text).join('、'),
  written: clauses.map(({ written }) => written).join(' '),
  lines: linesOf(clauses),
  order: clauses[0]?.order ?? 0,
  tokens: clauses.flatMap(({ tokens }) => tokens),
});

/** 「昼は…、夜は…」 is two notes. */
function splitNotes(clauses: readonly Clause[]): Clause[] {
  const groups: Clause[][] = [];
  for (const clause of clauses) {
    const group = groups.at(-1);
    if (group && !(clause.text.includes('は') && group.some(({ text }) => text.includes('は')))) group.push(clause);
    else groups.push([clause]);
  }
  return groups.map(joinClauses);
}

const isOtherCharge = ({ text }: Clause): boolean => PENALTIES.test(text) || CONTRACTS.test(text);
const isSumAlone = ({ tokens }: Clause): boolean =>
  !saysCap(tokens) && !find(tokens, 'length', 'until', 'span', 'over');

const isHoursAlone = ({ tokens }: Clause): boolean =>
  find(tokens, 'hours') !== undefined && !find(tokens, 'price', 'role', 'length', 'until');

/** A sentence of prices may hold other subjects too. The sums after a penalty or a contract, and the hours after the opening hours, belong to those. */
function sortClauses(clauses: readonly Clause[], besidePrice: boolean): [Clause, Topic][] {
  let inCharge = false;
  let inHours = false;
  return clauses.map((clause) => {
    const carriesOn = (inCharge && isSumAlone(clause)) || (inHours && isHoursAlone(clause));
    const topic: Topic = carriesOn ? 'notice' : topicOf(clause, besidePrice);
    inHours = topic === 'notice' && (inHours || find(clause.tokens, 'openingHours') !== undefined);
    inCharge = topic === 'notice' && (inCharge || isOtherCharge(clause));
    return [clause, topic];
  });
}

function sortSentence({ passage, order }: Sentence): Statement[] {
  const row = passage.glyphs[0]?.row ?? 0;
  const found = fold(scan(passage, order));
  // A sentence that wraps is still one row.
  const clauses = toClauses(all(found, 'price').length > 1 ? found : found.map((token) => ({ ...token, row })));
  const whole = {
    ...joinClauses(clauses),
    text: passage.text.trim(),
    written: writtenText(passage),
    lines: linesOfPassage(passage),
    order,
  };
  const topic = topicOf(whole, false);
  let sorted: [Clause, Topic][] = [[whole, topic]];
  if (topic === 'note') sorted = splitNotes(clauses).map((note) => [note, topic]);
  else if (topic === 'tariff' && hasAnchor(whole.tokens)) sorted = sortClauses(clauses, true);
  else if (topic === 'unclear' && clauses.length > 1) {
    const parts = sortClauses(clauses, false);
    if (parts.every(([, part]) => part !== 'unclear' && part !== 'other')) sorted = parts;
  }
  return sorted.map(([clause, about]) => ({ ...clause, topic: about, row }));
}

const isEnglish = ({ text }: Clause): boolean =>
  !/[ぁ-龠]/.test(text) && /[a-z]{3}/.test(text.replace(/min(?:ute)?s?|hours?|hrs|yen|max/g, ''));

/** English that only repeats the Japanese is set aside, so that it neither doubles a price nor heads the next row. */
function setGlossesAside(statements: readonly Statement[]): Statement[] {
  const japanese = statements
    .filter((one) => one.topic !== 'notice' && !isEnglish(one))
    .flatMap(({ tokens }) => tokens);
  const said = new Set(japanese.map(meaningOf));
  const translates = (token: Token): boolean =>
    said.has(meaningOf(token)) || (token.kind === 'days' && token.sense === 'plain' && Boolean(find(japanese, 'days')));
  const isGloss = ({ tokens, topic }: Statement): boolean =>
    topic === 'tariff' &&
    (!find(tokens, 'unknown') || tokens.some(({ kind }) => kind !== 'unknown')) &&
    all(tokens, 'price', 'days', 'hours', 'length', 'repeats', 'case').every(translates);
  if (!hasAnchor(japanese)) return [...statements];
  return statements.map((one) => (isEnglish(one) && isGloss(one) ? { ...one, topic: 'notice' } : one));
}

const LONGEST_LABEL = 8;
/** What is left of a figure, a range or a day's name. */
const DAMAGED_LABEL = /^[\d,:]+$|~|^(?=.{1,4}$)(?!.*[町駅店区市橋通前]$).*[月金土日祝平昼夜]/;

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

/** A 「24h」 beside the name says that the car park never shuts. */
function setBadgesAside(statements: readonly Statement[]): Statement[] {
  const nameRows = new Set(statements.filter(({ topic }) => topic === 'name').map(({ row }) => row));
  for (const { row, tokens } of statements) if (hasAnchor(tokens)) nameRows.delete(row);
  return statements.map((one) =>
    nameRows.has(one.row) && /^24(?:h|時間)$/.test(one.text) ? { ...one, topic: 'notice' } : one,
  );
}

/** A lone lot at the head of the sign is only the car park's name. */
function lotAsName(statements: readonly Statement[]): Statement[] {
  const isLot = ({ tokens }: Statement): boolean => all(tokens, 'case').some(({ facet }) => facet === 'place');
  const [lot, another] = statements.filter((one) => isLot(one) && one.topic !== 'notice');
  const isTitle =
    lot &&
    !another &&
    lot.tokens.length === 1 &&
    !statements.some(({ order, tokens }) => order < lot.order && hasAnchor(tokens));
  return statements.map((one) => (isTitle && one === lot && CAR_PARK.test(one.text) ? { ...one, topic: 'name' } : one));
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
      lines: one.lines,
    };
    return { ...one, topic: 'tariff', tokens: [lot] };
  });
}

export const toStatements = (rows: readonly Piece[][]): Statement[] =>
  [setGlossesAside, lotAsName, setBadgesAside, namesAsLots, keepPossibleLabels].reduce(
    (statements, pass) => pass(statements),
    toSentences(rows).flatMap(sortSentence),
  );
