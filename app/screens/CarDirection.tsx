import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DirectionRing } from '@/components/map/DirectionRing';
import { PinCaption } from '@/components/map/PinCaption';
import { SpotBanner } from '@/components/map/SpotBanner';
import { WayNotice } from '@/components/map/WayNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import { wayToCar } from '@/domain/direction';
import { positionOf } from '@/domain/fixes';
import { useHeading, useWhereabouts } from '@/hooks/useSensors';
import { useActiveRecord } from '@/hooks/useSessionRecord';
import { useWalkTo } from '@/hooks/useWalkTo';

export function CarDirection(): ReactElement | null {
  const record = useActiveRecord();
  const walkTo = useWalkTo();
  const [whereabouts, requestAccess] = useWhereabouts();
  const heading = useHeading(whereabouts.fix !== null);
  const pin = record && positionOf(record.session);
  if (!record || !pin) return null;

  return (
    <Page title="車の方向" footer={<ActionButton icon="walk" label="地図アプリで道順" onPress={() => walkTo(pin)} />}>
      <View className="grow items-center justify-center">
        <DirectionRing way={whereabouts.signal === 'live' ? wayToCar(whereabouts.fix, pin) : null} heading={heading} />
      </View>
      <WayNotice pin={pin} whereabouts={whereabouts} hasCompass={heading !== null} onRequestAccess={requestAccess} />
      <SpotBanner record={record} />
      <PinCaption place={record.session} />
    </Page>
  );
}
