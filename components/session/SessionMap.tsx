import type { ReactElement } from 'react';

import { keepMapSnapshot } from '@/actions/surfaces';
import { CarMap } from '@/components/map/CarMap';
import type { LayerProps } from '@/components/map/layer';
import { useRuntime } from '@/context/runtime';
import { pinOf, type SessionRecord } from '@/domain/sessions';
import { useMapView } from '@/hooks/useMapView';
import { useRoutes } from '@/hooks/useRoutes';
import { useOwnPosition } from '@/hooks/useSensors';

/** A session's map as a preview. An active one also shows the driver, and gives the widget its picture. */
export function SessionMap({ record, inset }: { record: SessionRecord; inset?: LayerProps['inset'] }): ReactElement {
  const runtime = useRuntime();
  const routes = useRoutes();
  const { session } = record;
  const isActive = session.endedAt === null;
  const hasPin = pinOf(session) !== null;
  const view = useMapView(session, useOwnPosition(isActive && hasPin).fix);
  return (
    <CarMap
      view={view}
      inset={inset}
      onExpand={() => hasPin && routes.navigate('FullMap', { sessionId: session.id })}
      onSnapshot={isActive ? (png) => keepMapSnapshot(runtime, record, png) : undefined}
    />
  );
}
