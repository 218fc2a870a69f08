/** One row of an ordered table. `example` is a sign, with `;` between its lines, on which this rule decides. */
export interface Rule<Subject, Verdict> {
  name: string;
  example: string;
  /** Undefined passes the subject on to the next rule. */
  apply: (subject: Subject) => Verdict | undefined;
}

/** Gives each rule of a table its types. */
export const table = <Subject, Verdict>(rules: Rule<Subject, Verdict>[]): readonly Rule<Subject, Verdict>[] => rules;

/** The verdict of the first rule that has one. */
export function decide<Subject, Verdict>(
  rules: readonly Rule<Subject, Verdict>[],
  subject: Subject,
): Verdict | undefined {
  for (const rule of rules) {
    const verdict = rule.apply(subject);
    if (verdict !== undefined) return verdict;
  }
  return undefined;
}

/** A rule's verdict, if its condition is met. */
export const when = <const Verdict>(condition: unknown, verdict: Verdict): Verdict | undefined =>
  condition ? verdict : undefined;
