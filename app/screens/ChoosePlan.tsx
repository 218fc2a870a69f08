import type { ReactElement } from 'react';
import { View } from 'react-native';

import { attachPlan } from '@/actions/plans';
import { loadPlansPage } from '@/actions/queries';
import { PlanCard } from '@/components/plans/PlanCard';
import { QuickPlan } from '@/components/plans/QuickPlan';
import { ActionButton } from '@/components/ui/ActionButton';
import { PageFrame } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { Tile } from '@/components/ui/Tile';
import { Txt } from '@/components/ui/Txt';
import { useRuntime, useSnapshot } from '@/context/runtime';
import { useAttempt } from '@/hooks/useAttempt';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/hooks/useRoutes';

export function ChoosePlan({ navigation }: ScreenProps<'ChoosePlan'>): ReactElement {
  const runtime = useRuntime();
  const attempt = useAttempt();
  const inUse = useSnapshot(({ active }) => active?.session.feePlanId);
  const version = useSnapshot(({ plansVersion }) => plansVersion);
  const plans = usePagedList(loadPlansPage, version);
  // Nothing typed is at stake, so the screen leaves at once; a failed write still gets its dialog.
  const choose = (planId: string | null): void => {
    void attempt(() => attachPlan(runtime, planId));
    navigation.popTo('ActiveSession');
  };
  return (
    <PageFrame title="料金を設定">
      <PagedList
        list={plans}
        renderItem={(plan) => <PlanCard plan={plan} inUse={plan.id === inUse} onPress={() => choose(plan.id)} />}
        header={
          <View className="mb-3 gap-3">
            <QuickPlan />
            <View className="flex-row">
              <Tile
                icon="scan"
                label="看板を読み取る"
                onPress={() => navigation.navigate('Capture', { purpose: 'sign', attach: true })}
              />
              <Tile
                icon="list"
                label="詳しく入力"
                onPress={() => navigation.navigate('PlanEditor', { attach: true })}
              />
              {inUse && (
                <Tile
                  icon="create"
                  label="使用中を編集"
                  onPress={() => navigation.navigate('PlanEditor', { planId: inUse, attach: true })}
                />
              )}
            </View>
            {inUse && <ActionButton look="outline" label="プランを外す" onPress={() => choose(null)} />}
            <Txt role="heading" aria-level={2} heavy>
              保存したプランから選ぶ
            </Txt>
          </View>
        }
        empty={<Txt tone="muted">保存したプランはまだありません。</Txt>}
      />
    </PageFrame>
  );
}
