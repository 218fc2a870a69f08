import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Txt } from '@/components/ui/Txt';
import { describeNoAmount, describeRules } from '@/domain/fees/describe';
import type { FeePlan } from '@/domain/fees/rules';
import type { Session } from '@/domain/sessions';
import { useNearbyPlan } from '@/hooks/useNearbyPlan';
import { useAttachPlan } from '@/hooks/usePlans';
import { useRoutes } from '@/hooks/useRoutes';

function Remembered({ sessionId, plan }: { sessionId: string; plan: FeePlan }): ReactElement {
  const attach = useAttachPlan(sessionId);
  return (
    <>
      <View>
        <Txt heavy numberOfLines={1}>{`前回この近くで使用：${plan.name}`}</Txt>
        <Txt size="caption" tone="muted" numberOfLines={2}>
          {describeRules(plan).join('／')}
        </Txt>
      </View>
      <ActionButton icon="checkmark" label="このプランを使う" onPress={() => attach(plan.id)} />
    </>
  );
}

/**
 * The ways to a plan, for a session that has none. A plan used nearby leads, but is only offered: neighbouring car
 * parks differ. It arrives with the pin, in room that held only words, so that no button moves under the thumb.
 */
export function PlanOffer({ session }: { session: Session }): ReactElement {
  const routes = useRoutes();
  const nearby = useNearbyPlan(session);
  return (
    <View className="gap-2">
      <View className={`min-h-28 ${nearby ? 'justify-between' : 'justify-center'}`}>
        {nearby ? (
          <Remembered sessionId={session.id} plan={nearby} />
        ) : (
          <>
            <Txt size="title" heavy>
              {describeNoAmount({ reason: 'noPlan' })}
            </Txt>
            <Txt size="small" tone="muted">
              {'設定すると、いまの料金と\n次に上がる時刻がわかります。'}
            </Txt>
          </>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          look={nearby ? 'soft' : 'main'}
          label="料金を設定"
          onPress={() => routes.navigate('ChoosePlan', { sessionId: session.id })}
          className="grow"
        />
        <ActionButton
          look="soft"
          label="看板を読み取る"
          onPress={() => routes.navigate('Capture', { purpose: 'sign', attach: true })}
          className="grow"
        />
      </View>
    </View>
  );
}
