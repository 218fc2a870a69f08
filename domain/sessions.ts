import { formatCount } from '@/utils/format';
import type { LatLng } from '@/utils/geo';
import { countCharacters } from '@/utils/typed';

import { describeNoAmount } from './fees/describe';
import { feeAt } from './fees/estimate';
import type { PlanContent } from './fees/rules';
import { type Discount, newStay, NO_DISCOUNT, type Stay } from './fees/stay';

/** Why there is no pin, or why it is rough. */
export type LocationProblem = 'denied' | 'servicesOff' | 'approximate' | 'noFix' | 'interrupted' | 'notAtCar';

/** Where the car is, and how that is known. */
export interface Place {
  lat: number | null;
  lng: number | null;
  /** Null for a pin set by hand. */
  accuracyM: number | null;
  locationStatus: 'pending' | 'ok' | 'unavailable' | 'denied';
  locationProblem: LocationProblem | null;
  pinByHand: boolean;
  addressLabel: string | null;
}

export interface FinalEstimate {
  finalEstimateYen: number | null;
  /** The higher amount, for as long as a cap that made a difference is unsettled. */
  finalOnceYen: number | null;
  finalEstimateReason: string | null;
}

export interface Memo {
  floor: string;
  bay: string;
  note: string;
}

export interface Session extends Place, Memo, FinalEstimate {
  id: string;
  startedAt: number;
  endedAt: number | null;
  startSource: 'tap' | 'shortcut' | 'ticketScan' | 'manual';
  feePlanId: string | null;
  /** The plan as it stood at End. Later edits to the plan, or its deletion, leave this alone. */
  frozenPlan: PlanContent | null;
  /** True when a frozen plan was stored and cannot be read. */
  planDamaged: boolean;
  discount: Discount;
  /** The time by which the driver has chosen to leave. */
  leaveBy: number | null;
}

export interface Photo {
  id: string;
  sessionId: string;
  /** `sign` is the fee sign, kept as evidence of the price. */
  kind: 'spot' | 'sign';
  /** Relative to the private photo folder, whose own path changes when iOS updates the app. */
  filePath: string;
  createdAt: number;
}

export interface SessionRecord {
  session: Session;
  /** The attached plan while the session is active, and the frozen one after. */
  plan: PlanContent | null;
  photos: Photo[];
}

export interface HistoryEntry extends FinalEstimate {
  id: string;
  startedAt: number;
  endedAt: number;
  addressLabel: string | null;
  planName: string | null;
  planDamaged: boolean;
  floor: string;
  bay: string;
  /** The start of the note's first line. */
  noteLine: string;
}

const MEMO_LIMITS: Record<keyof Memo, number> = { floor: 10, bay: 20, note: 20_000 };

export const PENDING_PLACE: Place = {
  lat: null,
  lng: null,
  accuracyM: null,
  locationStatus: 'pending',
  locationProblem: null,
  pinByHand: false,
  addressLabel: null,
};

export const NO_FINAL_ESTIMATE: FinalEstimate = {
  finalEstimateYen: null,
  finalOnceYen: null,
  finalEstimateReason: null,
};

export const newSession = (id: string, startedAt: number, startSource: Session['startSource']): Session => ({
  id,
  startedAt,
  endedAt: null,
  startSource,
  ...PENDING_PLACE,
  floor: '',
  bay: '',
  note: '',
  feePlanId: null,
  frozenPlan: null,
  planDamaged: false,
  discount: NO_DISCOUNT,
  leaveBy: null,
  ...NO_FINAL_ESTIMATE,
});

export const pinOf = ({ lat, lng }: Pick<Place, 'lat' | 'lng'>): LatLng | null =>
  lat === null || lng === null ? null : { lat, lng };

export const placeOf = (from: Place): Place => {
  const { lat, lng, accuracyM, locationStatus, locationProblem, pinByHand, addressLabel } = from;
  return { lat, lng, accuracyM, locationStatus, locationProblem, pinByHand, addressLabel };
};

/** `3F C-12`, or empty. */
export const spotOf = ({ floor, bay }: Pick<Memo, 'floor' | 'bay'>): string =>
  `${floor} ${bay.normalize('NFKC').trim()}`.trim();

/** What the engine is given for a session; null while it has no plan. */
export const stayOf = ({
  session,
  plan,
}: {
  session: Pick<Session, 'startedAt' | 'discount'>;
  plan: PlanContent | null;
}): Stay | null => plan && newStay(plan, session.startedAt, session.discount);

export function finalEstimate(stay: Stay | null, endedAt: number): FinalEstimate {
  const fee = feeAt(stay, endedAt);
  return 'yen' in fee
    ? { finalEstimateYen: fee.yen, finalOnceYen: fee.onceYen, finalEstimateReason: null }
    : { ...NO_FINAL_ESTIMATE, finalEstimateReason: describeNoAmount(fee) };
}

export function memoError(field: keyof Memo, text: string): string | undefined {
  const limit = MEMO_LIMITS[field];
  return countCharacters(text) > limit ? `${formatCount(limit)}文字以内で入力してください` : undefined;
}
