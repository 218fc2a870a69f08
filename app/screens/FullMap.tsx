import type { ReactElement } from 'react';

import { CarMap } from '@/components/map/CarMap';
import { PinCaption } from '@/components/map/PinCaption';
import { PinMover } from '@/components/map/PinMover';
import { ActionButton } from '@/components/ui/ActionButton';
import { PageFrame } from '@/components/ui/Page';
import type { Session } from '@/domain/sessions';
import { useMapView } from '@/hooks/useMapView';
import type { ScreenProps } from '@/hooks/useRoutes';
import { useOwnPosition } from '@/hooks/useSensors';
import { useSessionRecord } from '@/hooks/useSessionRecord';

function Map({ session, moving, onMove }: { session: Session; moving: boolean; onMove: () => void }): ReactElement {
  const isActive = session.endedAt === null;
  const view = useMapView(session, useOwnPosition(isActive).fix);
  const caption = (
    <>
      <PinCaption place={session} />
      {isActive && <ActionButton look="soft" icon="move" label="ピンを直す" onPress={onMove} />}
    </>
  );
  return (
    <PageFrame
      title={moving ? 'ピンを合わせる' : '車の位置'}
      footer={moving ? <PinMover session={session} view={view} /> : caption}
    >
      <CarMap view={view} aiming={moving} />
    </PageFrame>
  );
}

export function FullMap({ route, navigation }: ScreenProps<'FullMap'>): ReactElement | null {
  const { sessionId, moving = false } = route.params;
  const record = useSessionRecord(sessionId);
  return (
    record && <Map session={record.session} moving={moving} onMove={() => navigation.setParams({ moving: true })} />
  );
}
