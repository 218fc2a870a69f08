import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DirectionRing } from '@/components/map/DirectionRing';
import { PinCaption } from '@/components/map/PinCaption';
import { SpotBanner } from '@/components/session/SpotMemo';
import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { wayToCar } from '@/domain/direction';
import { pinOf } from '@/domain/sessions';
import { useHeading, useOwnPosition } from '@/hooks/useSensors';
import { useActiveRecord } from '@/hooks/useSessionRecord';
import { useWalkTo } from '@/hooks/useWalkTo';
import { openSystemSettings } from '@/services/systemSettings';
import { formatDistance } from '@/utils/format';

const STATUSES = {
  off: '位置情報が使えないため、方向と距離がわかりません',
  waiting: '現在地を取得しています',
  near: '車はこの近くです',
  unsure: '現在地の誤差が大きいため、距離だけを表示しています',
  noCompass: '方角がわからないため、距離だけを表示しています',
  pointing: '矢印の方向に車があります',
};

export function CarDirection(): ReactElement | null {
  const record = useActiveRecord();
  const walkTo = useWalkTo();
  const { fix, access, requestAccess } = useOwnPosition();
  const heading = useHeading(fix !== null);
  const pin = record && pinOf(record.session);
  if (!record || !pin) return null;

  const way = fix && wayToCar(fix, pin, record.session.accuracyM);
  const off = access === 'denied' || access === 'servicesOff' || access === 'undetermined';
  const found = way?.near ? 'near' : way?.unsure ? 'unsure' : heading === null ? 'noCompass' : 'pointing';
  const status = off ? 'off' : way ? found : 'waiting';
  return (
    <Page title="車の方向" footer={<ActionButton icon="walk" label="地図アプリで道順" onPress={() => walkTo(pin)} />}>
      <View className="grow items-center justify-center py-3">
        <DirectionRing
          pointing={status === 'pointing' && way && heading !== null ? { bearing: way.bearing, heading } : null}
        >
          {status === 'near' && <Icon name="car-sport" size={40} />}
          <Txt testID="distance" size="figure" heavy>
            {way ? formatDistance(way.metres) : '—'}
          </Txt>
          <Txt size="small" tone="muted">
            直線距離
          </Txt>
        </DirectionRing>
      </View>
      <Notice icon="navigate" look={status === 'near' ? 'good' : off ? 'warn' : 'gold'} title={STATUSES[status]}>
        {access === 'undetermined' && (
          <ActionButton look="outline" label="位置情報を許可する" onPress={requestAccess} />
        )}
        {off && access !== 'undetermined' && openSystemSettings && (
          <ActionButton
            look="outline"
            label="設定を開く"
            onPress={() => openSystemSettings?.(access === 'denied' ? 'app' : 'locationServices')}
          />
        )}
      </Notice>
      <SpotBanner record={record} />
      <PinCaption place={record.session} />
    </Page>
  );
}
