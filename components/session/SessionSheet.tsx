import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RunningFee } from '@/components/fees/RunningFee';
import { PlanOffer } from '@/components/plans/PlanOffer';
import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chips';
import { Tile } from '@/components/ui/Tile';
import { Txt } from '@/components/ui/Txt';
import { useSnapshot } from '@/context/runtime';
import { whyNoAmount } from '@/domain/fees/estimate';
import { isRough } from '@/domain/fixes';
import { pinOf, type SessionRecord } from '@/domain/sessions';
import { useRoutes } from '@/hooks/useRoutes';
import { useWalkTo } from '@/hooks/useWalkTo';
import type { LatLng } from '@/utils/geo';

import { LocationStatus } from './LocationStatus';
import { SpotBanner, SpotMemo } from './SpotMemo';
import { StartCorrection } from './StartCorrection';

function Fee({ record: { session, plan } }: { record: SessionRecord }): ReactElement {
  const routes = useRoutes();
  if (!plan) return <PlanOffer session={session} />;
  return (
    <View className="gap-2">
      <RunningFee session={session} plan={plan} />
      <Txt size="small" heavy>
        {plan.name}
      </Txt>
      <View className="flex-row flex-wrap gap-1.5">
        {!whyNoAmount(plan) && <Chip label="この先の料金・内訳" onPress={() => routes.navigate('FeeDetails')} />}
        <Chip label="プランを変更" onPress={() => routes.navigate('ChoosePlan')} />
      </View>
    </View>
  );
}

function WaysBack({ sessionId, pin }: { sessionId: string; pin: LatLng }): ReactElement {
  const routes = useRoutes();
  const walkTo = useWalkTo();
  return (
    <View className="flex-row">
      <Tile icon="navigate" label="車の方向" onPress={() => routes.navigate('CarDirection')} />
      <Tile icon="walk" label="地図アプリで道順" onPress={() => walkTo(pin)} />
      <Tile icon="move" label="ピンを直す" onPress={() => routes.navigate('FullMap', { sessionId, moving: true })} />
    </View>
  );
}

/** Everything on Active session's sheet. With a rough pin, the floor, bay and photo come first. */
export function SessionSheet({ record, onDiscard }: { record: SessionRecord; onDiscard: () => unknown }): ReactElement {
  const { session } = record;
  const pin = pinOf(session);
  const searching = useSnapshot(({ search }) => search !== null);
  const fee = <Fee key="fee" record={record} />;
  const ways = pin && <WaysBack key="ways" sessionId={session.id} pin={pin} />;
  const memo = <SpotMemo key="memo" record={record} />;
  return (
    <>
      <LocationStatus session={session} />
      <SpotBanner record={record} />
      {isRough(session) && !searching ? [memo, fee, ways] : [fee, ways, memo]}
      <StartCorrection session={session} />
      <ActionButton look="danger" label="この記録を破棄" onPress={onDiscard} />
    </>
  );
}
