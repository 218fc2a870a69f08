/** What a reading has to ask, in the order to ask it. */
import type { TextLine } from '@/domain/text/lines';
import { linesOf } from '@/domain/text/passage';

import type { SignQuestion } from './draft';
import type { Statement } from './sentences/topics';
import { type Doubt, ESCAPE, type Reading } from './weighing/reading';

const LONGEST_QUOTE = 60;

/** An answer to one of these can settle or change those after it. */
const FIRST = ['doubtful', 'case', 'side', 'reach', 'unread', 'unclear'];
const LAST = ['gap', 'discount'];

export const wordsOn = (lines: readonly TextLine[], refs: readonly number[]): string =>
  refs.map((line) => lines[line]?.text.trim()).join(' ');

function toQuestion({ id, about, text, options, blank }: Doubt, lines: readonly TextLine[]): SignQuestion {
  const refs = linesOf(about);
  const words = wordsOn(lines, refs);
  const needsEscape = options.length > 1 && id !== 'discount' && !options.some((option) => option.id === ESCAPE.id);
  return {
    id,
    text: text(`「${words.length > LONGEST_QUOTE ? `${words.slice(0, LONGEST_QUOTE)}…` : words}」`),
    lines: refs,
    choices: [...options, ...(needsEscape ? [ESCAPE] : [])].map((option) => ({ id: option.id, label: option.label })),
    ...(blank && { blank }),
  };
}

function turnOf({ id }: Doubt): number {
  const [kind = ''] = id.split('-');
  return FIRST.includes(kind) ? FIRST.indexOf(kind) - FIRST.length : LAST.indexOf(kind) + 1;
}

export const toQuestions = (open: readonly Doubt[], lines: readonly TextLine[]): SignQuestion[] =>
  [...open].sort((a, b) => turnOf(a) - turnOf(b)).map((doubt) => toQuestion(doubt, lines));

/** A line that the reader could not settle is confirmed, unless all of it is known to be no part of the tariff. */
export function confirmDoubtful(lines: readonly TextLine[], statements: readonly Statement[], reading: Reading): void {
  const isAside = ({ topic }: Statement): boolean => topic === 'notice' || topic === 'name';
  const asides = new Set(linesOf(statements.filter(isAside)));
  const bearing = new Set(linesOf(statements.filter((one) => !isAside(one))));
  const read = new Set(
    linesOf(statements.filter((one) => !isAside(one) && one.tokens.some(({ kind }) => kind !== 'unknown'))),
  );
  lines.forEach(({ doubtful }, line) => {
    if (!doubtful || (asides.has(line) && !bearing.has(line))) return;
    const prompt = { id: `doubtful-${line}`, about: [{ lines: [line] }] };
    if (read.has(line)) {
      reading.confirm({
        ...prompt,
        text: (quoted) => `${quoted}は、はっきり読み取れませんでした。看板と合っていますか？`,
      });
    } else {
      const text = (): string => '読み取れない行があります。料金や条件が書かれていますか？';
      reading.doubt({ ...prompt, text }, [{ id: 'no', label: '書かれていない', value: false }], 0);
    }
  });
}
