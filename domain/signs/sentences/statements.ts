/** Everything that a sign says, sorted by topic. */
import type { Piece } from '@/domain/text/layout';
import { linesOf, linesOfPassage, writtenText } from '@/domain/text/passage';

import { decide } from '../rules';
import { fold } from '../words/fold';
import { scan } from '../words/scan';
import { find, hasAnchor, saysCap } from '../words/tokens';
import { type Clause, toClauses } from './clauses';
import { inContext } from './context';
import { type Sentence, toSentences } from './split';
import { isOtherCharge } from './subjects';
import { type Statement, type Topic, TOPICS } from './topics';

const topicOf = (clause: Clause, besidePrice: boolean): Topic => decide(TOPICS, { ...clause, besidePrice }) ?? 'other';

const joinClauses = (clauses: readonly Clause[]): Clause => ({
  text: clauses.map(({ text }) => text).join('、'),
  glyphs: clauses.flatMap(({ glyphs }) => glyphs),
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

const isSumAlone = ({ tokens }: Clause): boolean =>
  !saysCap(tokens) && !find(tokens, 'length', 'until', 'span', 'over');

const isHoursAlone = ({ tokens }: Clause): boolean =>
  find(tokens, 'hours') !== undefined && !find(tokens, 'price', 'role', 'length', 'until');

/**
 * A sentence of prices may hold other subjects too. The sums after a penalty or a contract belong to it, and so do the
 * hours after the opening hours.
 */
function sortClauses(clauses: readonly Clause[], besidePrice: boolean): [Clause, Topic][] {
  let inCharge = false;
  let inHours = false;
  return clauses.map((clause) => {
    const carriesOn = (inCharge && isSumAlone(clause)) || (inHours && isHoursAlone(clause));
    const topic: Topic = carriesOn ? 'notice' : topicOf(clause, besidePrice);
    inHours = topic === 'notice' && (inHours || find(clause.tokens, 'openingHours') !== undefined);
    inCharge = topic === 'notice' && (inCharge || isOtherCharge(clause.text));
    return [clause, topic];
  });
}

function sortSentence({ passage, order }: Sentence): Statement[] {
  const row = passage.glyphs[0]?.row ?? 0;
  const found = fold(scan(passage, order));
  // A sentence that wraps is still one row.
  const clauses = toClauses(found.map((token) => ({ ...token, row })));
  const whole = {
    ...joinClauses(clauses),
    text: passage.text.trim(),
    glyphs: passage.glyphs,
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
  return sorted.map(([clause, about]) => ({
    ...clause,
    topic: about,
    row,
    sentence: order,
    written: writtenText(clause.glyphs),
  }));
}

export const toStatements = (rows: readonly Piece[][]): Statement[] =>
  inContext(toSentences(rows).flatMap(sortSentence));
