/** Joins each phrase to the one before it, where the two say one thing. */
import { decide } from '../rules';
import { PAIRS } from './pairs';
import { is, isSilent, merge, type Token } from './tokens';

/** Keeps the cost of a long run in step with its length. */
const LONGEST_PHRASE = 40;

/** A bracket that was opened inside a joined phrase closes inside it too. */
const awaitsClose = ({ text }: Token): boolean => text.lastIndexOf('(') > text.lastIndexOf(')');

export function fold(tokens: readonly Token[]): Token[] {
  const spoken = tokens.filter((token) => !isSilent(token));
  const done: Token[] = [];
  let count = 0;
  /** Joins the last phrase to the one before it, for as long as a rule does. */
  const joinBack = (): void => {
    let start = done.length - 2;
    while (start >= 0 && isSilent(done[start] as Token)) start--;
    const [left, right] = [done[start], done.at(-1) as Token];
    const between = done
      .slice(start + 1, -1)
      .map(({ text }) => text)
      .join('');
    const meaning =
      left && left.text.length < LONGEST_PHRASE && decide(PAIRS, { left, between, right, next: spoken[count] });
    if (!meaning) return;
    done.push(merge(done.splice(start), meaning));
    joinBack();
  };
  for (const token of tokens) {
    const last = done.at(-1);
    if (token.kind === 'close' && is(last, 'days', 'case') && awaitsClose(last))
      done[done.length - 1] = merge([last, token], last);
    else done.push(token);
    if (isSilent(token)) continue;
    count++;
    joinBack();
  }
  return done;
}
