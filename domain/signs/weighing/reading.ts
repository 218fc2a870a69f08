/** One way to read a sign: the turn that it took at each fork, how well it fits, and what it has to ask. */
import { linesOf } from '@/domain/text/passage';

import type { SignAnswers, SignDraft, SignQuestion } from '../draft';

/** Anything that came from the sign. */
export interface Sourced {
  lines: readonly number[];
}

export interface Option<Value> {
  id: string;
  label: string;
  value: Value;
  /** How unlikely the sign's wording and layout make it. */
  cost?: number;
}

export interface Prompt {
  id: string;
  about: readonly Sourced[];
  /** Given the sign's own words for what it is about. */
  text: (quoted: string) => string;
  blank?: SignQuestion['blank'];
}

export interface Fork<Value = unknown> extends Prompt {
  options: readonly Option<Value>[];
  /** Whether the tariff's own sense may settle it. If not, only the driver knows. */
  weighed: boolean;
  taken: Option<Value>;
}

export interface Doubt extends Prompt {
  options: readonly Option<unknown>[];
}

/** A reading that costs this much more than the best is no rival to it. */
export const MARGIN = 2;
export const COST = { odd: 1, unlikely: 2, impossible: 6 } as const;

/** Wherever there is a choice, the driver may also say that none fits. */
export const ESCAPE = { id: 'unsupported', label: 'わからない（金額は表示しない）' } as const;

export class Reading {
  cost = 0;
  /** The forks that the driver has not settled. Each is put to them only if its options differ in fee. */
  readonly forks = new Map<string, Fork>();
  /** What the driver is asked in any case. */
  readonly doubts = new Map<string, Doubt>();
  /** Words whose price a plan cannot hold. */
  readonly unsupported: Sourced[] = [];
  /** What was taken for granted, and is worth knowing. */
  readonly remarks: SignDraft['remarks'] = [];
  /** The vehicle, visitor, lot, season or hours of entry that the prices are for. */
  readonly chosen = new Set<string>();
  readonly answers: SignAnswers;
  /** The options to try in place of the cheapest. */
  readonly turns: SignAnswers;
  private readonly charged = new Set<string>();

  constructor(answers: SignAnswers, turns: SignAnswers) {
    this.answers = answers;
    this.turns = turns;
  }

  /** A fork that the sign itself may settle. */
  weigh<Value>(prompt: Prompt, options: readonly Option<Value>[]): Value {
    return this.fork(prompt, options, true);
  }

  /** A fork that only the driver can settle. Until they do, the first option stands. */
  ask<Value>(prompt: Prompt, options: readonly Option<Value>[]): Value {
    return this.fork(prompt, options, false);
  }

  /** Something that no tariff would say. Gives the driver's answer, if there is one. */
  doubt<Value>(
    prompt: Prompt,
    options: readonly Option<Value>[] = [],
    cost: number = COST.impossible,
  ): Value | undefined {
    this.charge(prompt.id, cost);
    const answer = options.find(({ id }) => id === this.answers[prompt.id]);
    if (!this.isEscaped(prompt) && !answer && !this.doubts.has(prompt.id))
      this.doubts.set(prompt.id, { ...prompt, options });
    return answer?.value;
  }

  /** Has the driver look at something that was read, and go on as it was. */
  confirm(prompt: Prompt, cost = 0): void {
    this.doubt(prompt, [{ id: 'yes', label: '合っている', value: true }], cost);
  }

  /** For words that may bear on the fee, and were not understood. */
  unclear(order: number, about: readonly Sourced[], cost: number = COST.impossible, blank?: Prompt['blank']): void {
    this.doubt(
      {
        id: `unclear-${order}`,
        blank,
        about,
        text: (quoted) => `${quoted}の意味を読み取れませんでした。今回の駐車の料金に関係しますか？`,
      },
      [
        { id: 'ignore', label: '関係ない', value: false },
        { id: ESCAPE.id, label: '関係する（金額は表示しない）', value: true },
      ],
      cost,
    );
  }

  remark(text: string, about: readonly Sourced[]): void {
    if (about.length > 0) this.remarks.push({ text, lines: linesOf(about) });
  }

  refuse(about: readonly Sourced[], cost = 0): void {
    this.cost += cost;
    this.unsupported.push({ lines: linesOf(about) });
  }

  /** Whether a question of this sort has come up, answered or not. */
  hasMet(sort: string): boolean {
    return [...this.charged].some((id) => id.startsWith(`${sort}-`));
  }

  /** Counts against the reading, once, without a question. */
  charge(id: string, cost: number): void {
    if (!this.charged.has(id)) this.cost += cost;
    this.charged.add(id);
  }

  private isEscaped({ id, about }: Prompt): boolean {
    if (this.answers[id] === ESCAPE.id) this.refuse(about);
    return this.answers[id] === ESCAPE.id;
  }

  private fork<Value>(prompt: Prompt, options: readonly Option<Value>[], weighed: boolean): Value {
    const named = (id: string | undefined): Option<Value> | undefined => options.find((option) => option.id === id);
    const answer = named(this.answers[prompt.id]);
    if (answer) return answer.value;
    const taken =
      named(this.turns[prompt.id]) ??
      options.reduce((best, next) => ((next.cost ?? 0) < (best.cost ?? 0) ? next : best));
    this.charge(prompt.id, taken.cost ?? 0);
    if (!this.isEscaped(prompt) && options.length > 1 && !this.forks.has(prompt.id))
      this.forks.set(prompt.id, { ...prompt, options, weighed, taken });
    return taken.value;
  }
}
