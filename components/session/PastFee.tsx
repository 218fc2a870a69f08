import type { ReactElement } from 'react';

import { Amount, FeeCaveats } from '@/components/fees/Amount';
import { RepeatsQuestion } from '@/components/fees/RepeatsQuestion';
import { Notice } from '@/components/ui/Notice';
import { isUntimed, PLAN_DAMAGED } from '@/domain/ending';
import { capOutlastsItsDay } from '@/domain/fees/capState';
import { type SessionRecord, stayOf } from '@/domain/sessions';

/** An ended session's stored amount with what must be said beside it, or why it has none. */
export function PastFee({ record, endedAt }: { record: SessionRecord; endedAt: number }): ReactElement {
  const { session, plan } = record;
  const { finalEstimateYen: yen, finalOnceYen: onceYen } = session;
  const stay = stayOf(record);
  const damage = session.planDamaged && (
    <Notice look="warn" icon="alert-circle" title={PLAN_DAMAGED} text="プランを選び直すと、計算し直します。" />
  );
  if (yen === null) {
    const advice = isUntimed(session) ? '終了時刻を直すと計算します。' : plan?.unsupportedNote;
    return damage || <Notice icon="pricetag" title={session.finalEstimateReason ?? ''} text={advice} />;
  }
  return (
    <>
      <Amount label={plan?.name ?? '終了したときの料金'} amount={{ yen, onceYen }} />
      {damage}
      {plan && stay && (
        <>
          <FeeCaveats note={plan.unsupportedNote} followsEntryDay={capOutlastsItsDay(stay, endedAt, endedAt)} />
          <RepeatsQuestion sessionId={session.id} amount={{ yen, onceYen }} />
        </>
      )}
    </>
  );
}
