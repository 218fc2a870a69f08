import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { PlanCard } from '@/components/plans/PlanCard';
import { QuickPlan } from '@/components/plans/QuickPlan';
import { ActionButton } from '@/components/ui/ActionButton';
import { PageFrame } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { Tile } from '@/components/ui/Tile';
import { Txt } from '@/components/ui/Txt';
import { sameRules } from '@/domain/fees/compare';
import type { FeePlan } from '@/domain/fees/rules';
import type { SessionRecord } from '@/domain/sessions';
import { useAttachPlan, usePlanList, usePlanningExit } from '@/hooks/usePlans';
import { useQuickPlan } from '@/hooks/useQuickPlan';
import { type ScreenProps, useRoutes } from '@/hooks/useRoutes';
import { useSessionRecord } from '@/hooks/useSessionRecord';

const HEIGHTS = { card: 150, others: 580 };

interface WaysProps {
  sessionId: string;
  /** Null while a past stay loads. */
  record: SessionRecord | null;
  onDetach: () => void;
}

/** The ways to a plan that is not in the list. */
function Ways({ sessionId, record, onDetach }: WaysProps): ReactElement {
  const routes = useRoutes();
  const quick = useQuickPlan(sessionId);
  const planId = record?.session.feePlanId ?? undefined;
  return (
    <View className="mb-3 gap-3">
      <QuickPlan state={quick} />
      <View className="flex-row">
        {record?.session.endedAt === null && (
          <Tile
            icon="scan"
            label="看板を読み取る"
            onPress={() => routes.navigate('Capture', { purpose: 'sign', attach: true })}
          />
        )}
        <Tile icon="list" label="詳しく入力" onPress={quick.expand} />
        {record?.plan && (
          <Tile
            icon="create"
            label="使用中を編集"
            onPress={() => routes.navigate('PlanEditor', { planId, sessionId })}
          />
        )}
      </View>
      {record?.plan && <ActionButton look="outline" label="プランを外す" onPress={onDetach} />}
      <Txt role="heading" aria-level={2} heavy>
        保存したプランから選ぶ
      </Txt>
    </View>
  );
}

/** An ended stay has its own copy, which the saved plan may no longer match. */
const isInUse = (plan: FeePlan, record: SessionRecord | null): boolean =>
  plan.id === record?.session.feePlanId && record.plan !== null && sameRules(plan, record.plan);

export function ChoosePlan({ route }: ScreenProps<'ChoosePlan'>): ReactElement {
  const { sessionId } = route.params;
  // Choosing a plan closes the screen, so the list is not redrawn for it first.
  const record = useDeferredValue(useSessionRecord(sessionId));
  const plans = usePlanList();
  const attach = useAttachPlan(sessionId);
  const exit = usePlanningExit();
  const choose = async (planId: string | null): Promise<void> => {
    if (!exit.hasLeft() && (await attach(planId))) exit.leave();
  };
  return (
    <PageFrame title="料金を設定">
      <PagedList
        list={plans}
        heights={HEIGHTS}
        header={<Ways sessionId={sessionId} record={record} onDetach={() => choose(null)} />}
        renderItem={(plan) => (
          <PlanCard
            plan={plan}
            badge={isInUse(plan, record) ? 'この駐車で使用中' : undefined}
            onPress={() => choose(plan.id)}
          />
        )}
        empty={<Txt tone="muted">保存したプランはまだありません。</Txt>}
      />
    </PageFrame>
  );
}
