/** Nothing on a sign is dropped unseen: what is neither used nor known to be harmless is put to the driver. */
import type { TextLine } from '@/domain/text/lines';

import type { Inquiry } from './inquiry';
import type { Sentence } from './sentences';
import { DAY_BITS } from './timeWords';
import { findKind, isWholeDay, sameMeaning, type Token } from './tokens';

/** Whether a phrase that describes no price may go unused. */
function isIdle(token: Token, used: readonly Token[]): boolean {
  const { kind, value } = token;
  if (kind === 'entry' || kind === 'allDay' || (kind === 'role' && value === 0)) return true;
  if (kind === 'days') return value === DAY_BITS.every;
  if (kind === 'group') return /普通|乗用/.test(token.text);
  if (kind === 'hours' && isWholeDay(token)) return true;
  // 最大料金あり, or 夜間 with its hours, merely says again what a price has said.
  return (kind === 'role' || kind === 'daypart' || kind === 'hours') && used.some((other) => sameMeaning(other, token));
}

export function askLeftovers(sentences: readonly Sentence[], used: readonly Token[], inquiry: Inquiry): void {
  const known = new Set(used);
  for (const sentence of sentences) {
    const { topic, tokens } = sentence;
    if (topic === 'unsupported') inquiry.refuse([sentence]);
    const isLeft = (token: Token): boolean => !known.has(token) && !isIdle(token, used);
    const isQualified =
      findKind(tokens, 'except') !== undefined ||
      (findKind(tokens, 'only') && !findKind(tokens, 'repeats', 'group', 'daypart'));
    if (topic === 'unclear' || (topic === 'tariff' && (isQualified || tokens.some(isLeft)))) {
      inquiry.askUnclear(sentence.order, [sentence]);
    }
  }
}

/** A line that the reader was unsure of, unless it is plainly a notice or already in question. */
export function askDoubtful(
  lines: readonly TextLine[],
  sentences: readonly Sentence[],
  used: ReadonlySet<number>,
  inquiry: Inquiry,
): void {
  lines.forEach(({ text, doubtful }, line) => {
    if (!doubtful) return;
    const own = sentences.filter((sentence) => sentence.lines.includes(line));
    // English passes for a notice when it holds no known word, which is also what a misread condition looks like.
    const mayBeMisread = /^[ -~]*[a-z]{3} [a-z]{3}[ -~]*$/i.test(text);
    const isPlain = ({ topic }: Sentence): boolean => topic === 'unsupported' || (topic === 'notice' && !mayBeMisread);
    if (own.length > 0 && own.every(isPlain)) return;
    if (!used.has(line) && own.some(({ topic }) => topic !== 'other' && topic !== 'notice')) return;
    inquiry.ask({
      id: `doubt-${line}`,
      text: (quoted) => {
        if (used.has(line)) return `${quoted}がはっきり読めませんでした。看板と合っていますか？`;
        return `はっきり読めない行があります${text.trim() === '' ? '' : `（${quoted}）`}。料金や条件が書かれていませんか？`;
      },
      about: [{ lines: [line] }],
      choices: used.has(line) ? { yes: '合っている' } : { ignore: '料金には関係ない' },
    });
  });
}
