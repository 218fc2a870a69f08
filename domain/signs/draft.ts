import type { Cap, PlanContent, RatePeriod } from '@/domain/fees/rules';

/** Indexes into the lines that were read. */
export type LineRefs = number[];

/** Question id to choice id. */
export type SignAnswers = Readonly<Record<string, string>>;

/** Something that the driver must settle before the draft can be saved. */
export interface SignQuestion {
  /** The same for the same lines, whatever else has been answered. */
  id: string;
  text: string;
  lines: LineRefs;
  /** One-tap answers; reading the sign again with one of them settles the question. May be empty. */
  choices: { id: string; label: string }[];
  /** A row for the driver to complete in the editor, holding as much as the sign says. */
  blank?: { period: Partial<RatePeriod> } | { cap: Partial<Cap> };
}

export interface SignDraft {
  /** As much as was understood; null when nothing on the sign is an hourly tariff. */
  plan: PlanContent | null;
  /** The questions that are still open. */
  questions: SignQuestion[];
  /** Worth knowing, with no answer needed. `cap` indexes `plan.caps` when the remark is that it was drafted as repeating. */
  remarks: { text: string; lines: LineRefs; cap?: number }[];
  /** The words that each part of the plan came from. `periods` and `caps` run parallel to the plan's. */
  sources: {
    name: LineRefs;
    free: LineRefs;
    firstBlock: LineRefs;
    unsupported: LineRefs;
    periods: LineRefs[];
    caps: LineRefs[];
  };
  unusedLines: LineRefs;
}
