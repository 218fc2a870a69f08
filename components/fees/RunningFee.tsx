import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { reachedCap } from '@/domain/fees/breakdown';
import { describeCap, describeNoAmount } from '@/domain/fees/describe';
import { estimateFee, type FeeStep, type NoAmount } from '@/domain/fees/estimate';
import type { PlanContent } from '@/domain/fees/rules';
import type { Session } from '@/domain/sessions';
import { useFeeClock } from '@/hooks/useClock';
import { useRoutes } from '@/hooks/useRoutes';
import { formatDuration, formatMoment, formatYen } from '@/utils/format';
import { MINUTE_MS } from '@/utils/jst';

import { Amount } from './Amount';

const SOON_MS = 10 * MINUTE_MS;

interface Props {
  session: Session;
  plan: PlanContent;
}

function NextRise({ next, now }: { next: FeeStep; now: number }): ReactElement {
  const wait = Math.ceil((next.at - now) / MINUTE_MS) * MINUTE_MS;
  const left = wait > 0 ? `あと${formatDuration(wait)}` : 'まもなく';
  return (
    <Notice
      icon="trending-up"
      look={wait <= SOON_MS ? 'warn' : 'gold'}
      title={`${formatMoment(next.at, now)}から ${formatYen(next.yen)}（${left}）`}
    />
  );
}

function Reason({ session, plan, noAmount }: Props & { noAmount: NoAmount }): ReactElement {
  const routes = useRoutes();
  const { reason } = noAmount;
  const inPlan = reason === 'gap' || reason === 'unsupported';
  return (
    <Notice look="warn" icon="alert-circle" title={describeNoAmount(noAmount)} text={plan.unsupportedNote}>
      <ActionButton
        label={reason === 'gap' ? '足りない時間帯を入力' : inPlan ? '条件を見直す' : '開始時刻を確認'}
        onPress={() =>
          inPlan
            ? routes.navigate('PlanEditor', { planId: session.feePlanId ?? undefined, attach: true })
            : routes.navigate('EditTime', { sessionId: session.id, field: 'startedAt' })
        }
      />
    </Notice>
  );
}

/** What is owed now and when that rises, or why that cannot be said. */
export function RunningFee({ session, plan }: Props): ReactElement {
  const { startedAt } = session;
  const now = useFeeClock(startedAt);
  const estimate = estimateFee(plan, startedAt, now);
  if ('reason' in estimate) return <Reason session={session} plan={plan} noAmount={estimate} />;

  const reached = reachedCap(plan, startedAt, now);
  return (
    <Amount label="現在の料金（目安）" yen={estimate.yen} stay={{ rules: plan, startedAt, until: now, ongoing: true }}>
      <View className="gap-2">
        {estimate.next ? (
          <NextRise next={estimate.next} now={now} />
        ) : (
          <Notice icon="remove" title="しばらく料金は上がりません" />
        )}
        {reached && (
          <Notice
            look="good"
            icon="shield-checkmark"
            title={`最大料金に到達（${formatMoment(reached.at, now)}まで）`}
            text={describeCap(reached.cap)}
          />
        )}
      </View>
    </Amount>
  );
}
