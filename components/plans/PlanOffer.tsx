import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Txt } from '@/components/ui/Txt';
import { describeNoAmount, describeRules } from '@/domain/fees/describe';
import type { Session } from '@/domain/sessions';
import { type OfferedPlan, usePlanOffer } from '@/hooks/usePlanOffer';
import { useAttachPlan } from '@/hooks/usePlans';
import { useRoutes } from '@/hooks/useRoutes';

const REASONS = { justSaved: 'さっき保存', usedNearby: '前回この近くで使用' };

function Remembered({ sessionId, plan, why }: OfferedPlan & { sessionId: string }): ReactElement {
  const attach = useAttachPlan(sessionId);
  return (
    <>
      <View>
        <Txt heavy numberOfLines={1}>{`${REASONS[why]}：${plan.name}`}</Txt>
        <Txt size="caption" tone="muted" numberOfLines={2}>
          {describeRules(plan).join('／')}
        </Txt>
      </View>
      <ActionButton icon="checkmark" label="このプランを使う" onPress={() => attach(plan.id)} />
    </>
  );
}

/**
 * The ways to a plan, for a session that has none. A likely plan leads, but is only offered: neighbouring car
 * parks differ. It arrives with the pin, in room that held only words, so that no button moves under the thumb.
 */
export function PlanOffer({ session }: { session: Session }): ReactElement {
  const routes = useRoutes();
  const offer = usePlanOffer(session);
  return (
    <View className="gap-2">
      <View className={`min-h-28 ${offer ? 'justify-between' : 'justify-center'}`}>
        {offer ? (
          <Remembered sessionId={session.id} {...offer} />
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
          look={offer ? 'soft' : 'main'}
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
