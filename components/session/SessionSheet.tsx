import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Amount, CURRENT_FEE, FeeCaveats } from '@/components/fees/Amount';
import { DiscountFold } from '@/components/fees/DiscountFold';
import { NoAmountNotice } from '@/components/fees/NoAmountNotice';
import { Prospects } from '@/components/fees/Prospects';
import { RepeatsQuestion } from '@/components/fees/RepeatsQuestion';
import { PlanOffer } from '@/components/plans/PlanOffer';
import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chips';
import { Tile } from '@/components/ui/Tile';
import { describeDiscount } from '@/domain/fees/describe';
import type { RunningFee } from '@/domain/runningFee';
import { pinOf, type SessionRecord } from '@/domain/sessions';
import { useRoutes } from '@/hooks/useRoutes';
import { useWalkTo } from '@/hooks/useWalkTo';
import type { LatLng } from '@/utils/geo';

import { LocationStatus } from './LocationStatus';
import { SpotCard } from './SpotCard';

interface Props {
  record: SessionRecord;
  fee: RunningFee;
}

function Fee({ record, fee: { amount, followsEntryDay } }: Props): ReactElement {
  const { session, plan } = record;
  if (!plan) return <PlanOffer session={session} />;
  if ('reason' in amount) return <NoAmountNotice record={record} why={amount} />;
  const discount = describeDiscount(session.discount);
  return (
    <View>
      <Amount label={CURRENT_FEE} amount={amount} aside={discount ? `割引 ${discount}` : plan.name} />
      <FeeCaveats brief note={plan.unsupportedNote} followsEntryDay={followsEntryDay} />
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

/** Active session's sheet. What is owed, by when to leave and where the car is come first, always in this order. */
export function SessionSheet({ record, fee, onDiscard }: Props & { onDiscard: () => unknown }): ReactElement {
  const routes = useRoutes();
  const { session, plan } = record;
  const sessionId = session.id;
  const pin = pinOf(session);
  const priced = 'yen' in fee.amount;
  return (
    <>
      <Fee record={record} fee={fee} />
      <Prospects prospects={fee.prospects} />
      <SpotCard record={record} />
      {fee.doubt && <RepeatsQuestion sessionId={sessionId} {...fee.doubt} />}
      <LocationStatus session={session} />
      {pin && <WaysBack sessionId={sessionId} pin={pin} />}
      {priced && <DiscountFold session={session} />}
      <View className="flex-row flex-wrap gap-1.5">
        <Chip
          label={priced ? 'この先の料金・内訳' : '出庫時刻を決める'}
          onPress={() => routes.navigate('FeeDetails')}
        />
        {plan && <Chip label="プランを変更" onPress={() => routes.navigate('ChoosePlan', { sessionId })} />}
        <Chip label="駐車券を読み取る" onPress={() => routes.navigate('Capture', { purpose: 'ticket', sessionId })} />
      </View>
      <ActionButton look="danger" label="この記録を破棄" onPress={onDiscard} />
    </>
  );
}
