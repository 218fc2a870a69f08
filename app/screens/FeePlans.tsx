import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PlanCard } from '@/components/plans/PlanCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageFrame } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { useActivePlanId, usePlanList } from '@/hooks/usePlans';
import { useRoutes } from '@/hooks/useRoutes';

const HEIGHTS = { card: 150, others: 210 };

export function FeePlans(): ReactElement {
  const routes = useRoutes();
  const inUse = useActivePlanId();
  const plans = usePlanList();
  const ways = (
    <View className="mb-3 flex-row flex-wrap gap-2">
      <ActionButton
        icon="add"
        label="プランを作る"
        onPress={() => routes.navigate('PlanEditor', {})}
        className="grow"
      />
      <ActionButton
        look="outline"
        icon="scan"
        label="看板を読み取る"
        onPress={() => routes.navigate('Capture', { purpose: 'sign', attach: false })}
        className="grow"
      />
    </View>
  );
  return (
    <PageFrame tab title="料金プラン">
      <PagedList
        list={plans}
        heights={HEIGHTS}
        header={plans.items?.length ? ways : undefined}
        renderItem={(plan) => (
          <PlanCard
            plan={plan}
            badge={plan.id === inUse ? 'いまの駐車で使用中' : undefined}
            onPress={() => routes.navigate('PlanEditor', { planId: plan.id })}
          />
        )}
        empty={
          <EmptyState
            icon="pricetags"
            title="駐車場の料金を登録"
            text="登録しておくと、駐車中の料金と次に上がる時刻がわかります。"
          >
            {ways}
          </EmptyState>
        }
      />
    </PageFrame>
  );
}
