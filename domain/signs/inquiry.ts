import type { TextLine } from '@/domain/text/lines';
import { linesOf } from '@/domain/text/passage';

import type { SignAnswers, SignDraft, SignQuestion } from './draft';

type Sourced = { lines: readonly number[] };

interface Asking<Choice extends string> {
  id: string;
  /** Given the sign's own words for what is asked about. */
  text: (quoted: string) => string;
  about: readonly Sourced[];
  /** Choice id to label. */
  choices?: Partial<Record<Choice, string>>;
  blank?: SignQuestion['blank'];
}

const LONGEST_QUOTE = 60;

/** Collects what one reading of a sign has to ask or tell the driver. */
export class Inquiry {
  readonly questions: SignQuestion[] = [];
  readonly remarks: SignDraft['remarks'] = [];
  /** Conditions that a plan cannot express. */
  readonly unsupported: Sourced[] = [];
  private readonly lines: readonly TextLine[];
  private readonly answers: SignAnswers;

  constructor(lines: readonly TextLine[], answers: SignAnswers) {
    this.lines = lines;
    this.answers = answers;
  }

  wordsOf(lines: readonly number[]): string {
    return lines.map((line) => this.lines[line]?.text.trim()).join(' ');
  }

  /** The driver's choice if there is one; otherwise the question stays open. */
  ask<Choice extends string>({ id, text, about, choices = {}, blank }: Asking<Choice>): Choice | undefined {
    const offered = Object.entries<string | undefined>(choices).flatMap(([key, label]) =>
      label ? [{ id: key, label }] : [],
    );
    const answer = offered.find((choice) => choice.id === this.answers[id]);
    if (answer) return answer.id as Choice;
    if (this.questions.some((question) => question.id === id)) return undefined;
    const lines = linesOf(about);
    const words = this.wordsOf(lines);
    const quoted = `「${words.length > LONGEST_QUOTE ? `${words.slice(0, LONGEST_QUOTE)}…` : words}」`;
    this.questions.push({ id, text: text(quoted), lines, choices: offered, ...(blank && { blank }) });
    return undefined;
  }

  /** For words that may bear on the fee and were not understood. */
  askUnclear(id: number, about: readonly Sourced[]): void {
    const answer = this.ask({
      id: `unclear-${id}`,
      text: (quoted) => `${quoted}の意味を読み取れませんでした。今回の駐車の料金に関係しますか？`,
      about,
      choices: { ignore: '関係ない', unsupported: '関係する（金額は表示しない）' },
    });
    if (answer === 'unsupported') this.refuse(about);
  }

  refuse(about: readonly Sourced[]): void {
    this.unsupported.push({ lines: linesOf(about) });
  }
}
