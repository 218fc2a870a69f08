import type { Cap, PlanContent, RatePeriod } from '@/domain/fees/rules';
import type { Discount } from '@/domain/fees/stay';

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

/** Where a row of the plan came from. `id` stays the same for the same price on the sign, whatever is answered. */
export interface RowSource {
  id: string;
  lines: LineRefs;
}

export interface SignDraft {
  /** As much as was understood; null when nothing on the sign is an hourly tariff. */
  plan: PlanContent | null;
  /** What the driver has said applies today. It belongs to the stay, not the plan. */
  discount: Discount;
  /** The questions that are still open, in the order to ask them. */
  questions: SignQuestion[];
  /** Worth knowing, with no answer needed. */
  remarks: { text: string; lines: LineRefs }[];
  /** The words that each part of the plan came from. The lists run parallel to the plan's. */
  sources: {
    name: LineRefs;
    limit: LineRefs;
    unsupported: LineRefs;
    openings: RowSource[];
    periods: RowSource[];
    caps: RowSource[];
  };
  unusedLines: LineRefs;
}
