import type { ReactElement } from 'react';
import { View } from 'react-native';

import { attachPlan } from '@/actions/plans';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useRuntime } from '@/context/runtime';
import { describeNoAmount } from '@/domain/fees/describe';
import type { Session } from '@/domain/sessions';
import { useAttempt } from '@/hooks/useAttempt';
import { useNearbyPlan } from '@/hooks/useNearbyPlan';
import { useRoutes } from '@/hooks/useRoutes';

import { RuleLines } from './PlanCard';

/** The ways to a plan, for a session that has none. A plan used nearby is only offered: neighbouring car parks differ. */
export function PlanOffer({ session }: { session: Session }): ReactElement {
  const runtime = useRuntime();
  const routes = useRoutes();
  const attempt = useAttempt();
  const nearby = useNearbyPlan(session);
  return (
    <View className="gap-3">
      <View>
        <Txt size="title" heavy>
          {describeNoAmount({ reason: 'noPlan' })}
        </Txt>
        <Txt size="small" tone="muted">
          設定すると、料金と次に上がる時刻がわかります。
        </Txt>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          icon="pricetag"
          label="料金を設定"
          onPress={() => routes.navigate('ChoosePlan')}
          className="grow"
        />
        <ActionButton
          look="soft"
          icon="scan"
          label="看板を読み取る"
          onPress={() => routes.navigate('Capture', { purpose: 'sign', attach: true })}
          className="grow"
        />
      </View>
      {nearby && (
        <Notice look="gold" icon="location" title={`前回この近くで使用：${nearby.name}`}>
          <RuleLines rules={nearby} />
          <ActionButton label="このプランを使う" onPress={() => attempt(() => attachPlan(runtime, nearby.id))} />
        </Notice>
      )}
    </View>
  );
}
