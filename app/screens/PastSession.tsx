import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Amount } from '@/components/fees/Amount';
import { Breakdown } from '@/components/fees/Breakdown';
import { PinCaption } from '@/components/map/PinCaption';
import { PhotoStrip } from '@/components/session/PhotoStrip';
import { SessionMap } from '@/components/session/SessionMap';
import { NoteField } from '@/components/session/SpotMemo';
import { StayTiles } from '@/components/session/StayTiles';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { pinOf, type SessionRecord, spotOf } from '@/domain/sessions';
import type { ScreenProps } from '@/hooks/useRoutes';
import { useSessionEnding } from '@/hooks/useSessionEnding';
import { useSessionRecord } from '@/hooks/useSessionRecord';
import { formatDate } from '@/utils/format';

function Details({ record, endedAt }: { record: SessionRecord; endedAt: number }): ReactElement {
  const { session, plan } = record;
  const { remove } = useSessionEnding(record);
  const yen = session.finalEstimateYen;
  const stay = plan && yen !== null && { rules: plan, startedAt: session.startedAt, until: endedAt, ongoing: false };
  return (
    <>
      <Card title={formatDate(session.startedAt)}>
        {stay ? (
          <Amount label={plan.name} yen={yen} stay={stay} />
        ) : (
          <Notice icon="pricetag" title={session.finalEstimateReason ?? ''} text={plan?.unsupportedNote} />
        )}
        <StayTiles session={session} endedAt={endedAt} />
      </Card>

      {stay && (
        <Card title="内訳">
          <Breakdown {...stay} />
        </Card>
      )}
      <Card title={`とめた場所 ${spotOf(session)}`.trim()}>
        {pinOf(session) ? (
          <>
            <View className="h-48 overflow-hidden rounded-[18px]">
              <SessionMap record={record} />
            </View>
            <PinCaption place={session} />
          </>
        ) : (
          <Txt tone="muted">位置情報なし</Txt>
        )}
      </Card>
      <Card>
        <NoteField session={session} />
        <PhotoStrip record={record} />
      </Card>
      <ActionButton look="danger" label="この履歴を削除" onPress={remove} />
    </>
  );
}

export function PastSession({ route }: ScreenProps<'PastSession'>): ReactElement {
  const record = useSessionRecord(route.params.sessionId);
  const endedAt = record?.session.endedAt ?? null;
  return <Page title="駐車の詳細">{record && endedAt !== null && <Details record={record} endedAt={endedAt} />}</Page>;
}
