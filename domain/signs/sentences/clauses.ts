/** Turns a sentence's punctuation into what each phrase knows of its place: its bracket and its pause. */
import type { Glyph } from '@/domain/text/passage';

import { is, isAnchor, isPunctuation, isSilent, type Pause, PAUSE, saysCap, type Token } from '../words/tokens';

export interface Clause {
  /** Normalised, harmless words and all. */
  text: string;
  glyphs: Glyph[];
  lines: number[];
  order: number;
  /** The phrases that say something. */
  tokens: Token[];
}

/** Whether a slash joins a price to its length, as in 200円/30分, and does not part two prices. */
function isPer(tokens: readonly Token[], at: number, said: readonly Token[]): boolean {
  const [before, after, further] = [said.at(-1), tokens[at + 1], tokens[at + 2]];
  if (is(before, 'length')) return is(after, 'price') || after?.text === ' ';
  if (!is(before, 'price') || !is(after, 'length', 'span')) return false;
  const isMeasured = said.some(
    (token) => is(token, 'length', 'until', 'span') || (is(token, 'hours', 'daypart') && saysCap(said)),
  );
  return !further || isPunctuation(further) || !isMeasured;
}

/** A comma after these does not end the clause. */
const LEADS_ON = /(?:は|場合|と|で|以降|以後|その後|とき)$/;

/** Each stretch between commas and brackets. The words that trail a price after a space are one too. */
export function toClauses(tokens: readonly Token[]): Clause[] {
  const clauses: Clause[] = [];
  const brackets: Token['bracket'][] = [];
  let clause: Clause | undefined;
  let pause: Pause = PAUSE.stop;
  const punctuate = (token: Token, at: number): void => {
    if (token.kind === 'slash' && isPer(tokens, at, clause?.tokens ?? [])) pause = PAUSE.slash;
    else if (token.kind === 'open') brackets.push({ shape: /^[(〔]/.test(token.written) ? 'round' : 'square' });
    else if (token.kind === 'close') brackets.pop();
    else if (LEADS_ON.test(clause?.text ?? '')) return;
    else if (pause < PAUSE.comma) pause = PAUSE.comma;
    if (pause !== PAUSE.slash) clause = undefined;
  };
  tokens.forEach((token, at) => {
    if (isPunctuation(token)) return punctuate(token, at);
    const last = tokens[at - 1];
    if (!clause || (last && isAnchor(last) && (token.spaced || token.kind === 'role'))) {
      clauses.push((clause = { text: '', glyphs: [], lines: [], order: token.order, tokens: [] }));
    }
    clause.text += token.text;
    clause.glyphs.push(...token.glyphs);
    clause.lines.push(...token.lines);
    if (isSilent(token)) return;
    clause.tokens.push({ ...token, pause, bracket: brackets[0] ?? null });
    pause = PAUSE.space;
  });
  return clauses;
}
