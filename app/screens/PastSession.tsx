import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Breakdown } from '@/components/fees/Breakdown';
import { DiscountFold } from '@/components/fees/DiscountFold';
import { PinCaption } from '@/components/map/PinCaption';
import { SignPhoto } from '@/components/scan/SignPhoto';
import { PastFee } from '@/components/session/PastFee';
import { SessionMap } from '@/components/session/SessionMap';
import { SpotCard } from '@/components/session/SpotCard';
import { StayTiles } from '@/components/session/StayTiles';
import { ActionButton } from '@/components/ui/ActionButton';
import { BelowFold } from '@/components/ui/BelowFold';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { endedBreakdown } from '@/domain/fees/breakdown';
import { pinOf, type SessionRecord, stayOf } from '@/domain/sessions';
import { type ScreenProps, useRoutes } from '@/hooks/useRoutes';
import { useSessionEnding } from '@/hooks/useSessionEnding';
import { useSessionRecord } from '@/hooks/useSessionRecord';
import { formatDate } from '@/utils/format';

const MAP_HEIGHT = 192;

function Details({ record, endedAt }: { record: SessionRecord; endedAt: number }): ReactElement {
  const routes = useRoutes();
  const { remove } = useSessionEnding(record);
  const { session, plan } = record;
  const stay = stayOf(record);
  const yen = session.finalEstimateYen;
  const choosePlan = (
    <ActionButton
      look="soft"
      label={plan ? 'プランを変更' : '料金を設定'}
      onPress={() => routes.navigate('ChoosePlan', { sessionId: session.id })}
    />
  );
  const priced = stay !== null && yen !== null;
  return (
    <>
      <Card title={formatDate(session.startedAt)}>
        <PastFee record={record} endedAt={endedAt} />
        {!priced && choosePlan}
        <StayTiles session={session} endedAt={endedAt} />
      </Card>
      <SpotCard record={record} />
      {priced && (
        <Card title="内訳">
          <Breakdown lines={endedBreakdown(stay, endedAt, yen)} unsettled={session.finalOnceYen !== null} />
          <DiscountFold session={session} />
          {choosePlan}
        </Card>
      )}
      <Card title="とめた場所">
        {pinOf(session) ? (
          <>
            <View style={{ height: MAP_HEIGHT }} className="overflow-hidden rounded-[18px] bg-ground">
              <BelowFold>
                <SessionMap record={record} height={MAP_HEIGHT} />
              </BelowFold>
            </View>
            <PinCaption place={session} />
          </>
        ) : (
          <Txt tone="muted">位置情報なし</Txt>
        )}
      </Card>
      <SignPhoto record={record} />
      <ActionButton look="danger" label="この履歴を削除" onPress={remove} />
    </>
  );
}

export function PastSession({ route }: ScreenProps<'PastSession'>): ReactElement {
  const record = useSessionRecord(route.params.sessionId);
  const endedAt = record?.session.endedAt ?? null;
  return <Page title="駐車の詳細">{record && endedAt !== null && <Details record={record} endedAt={endedAt} />}</Page>;
}
