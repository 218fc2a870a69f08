import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MovableMap } from '@/components/map/MovableMap';
import { PinCaption } from '@/components/map/PinCaption';
import { PinMover } from '@/components/map/PinMover';
import { WayChip } from '@/components/map/WayChip';
import { SpotCard } from '@/components/session/SpotCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageFrame, Scroller } from '@/components/ui/Page';
import type { SessionRecord } from '@/domain/sessions';
import { useMapTiles } from '@/hooks/useMapTiles';
import { useMapView, useMapWidth, useScene } from '@/hooks/useMapView';
import { type ScreenProps, useRoutes } from '@/hooks/useRoutes';
import { useWhereabouts } from '@/hooks/useSensors';
import { useSessionRecord } from '@/hooks/useSessionRecord';

/** The title and the footer, and a strip at the map's top and foot for its scale and the distance. */
const COVERED_HEIGHT = 340;
const LEAST_ROOM = 120;

function NoMap({ sessionId, waiting }: { sessionId: string; waiting: boolean }): ReactElement {
  const routes = useRoutes();
  return (
    <Scroller>
      <EmptyState
        icon="location-outline"
        title={waiting ? '現在地を確認しています' : '現在地も地図も使えません'}
        text={'階や車室番号、写真があれば、\nピンがなくても車に戻れます。'}
      >
        <ActionButton
          icon="create"
          label="階・車室番号・写真を残す"
          onPress={() => routes.replace('SpotEditor', { sessionId })}
        />
      </EmptyState>
    </Scroller>
  );
}

function Map({ record, moving, onMove }: { record: SessionRecord; moving: boolean; onMove: () => void }): ReactElement {
  const { session } = record;
  const isActive = session.endedAt === null;
  const [whereabouts] = useWhereabouts(isActive);
  const { top, bottom } = useSafeAreaInsets();
  const height = Math.max(LEAST_ROOM, useWindowDimensions().height - top - bottom - COVERED_HEIGHT);
  const view = useMapView(useScene(session, whereabouts, { width: useMapWidth(), height }), moving);
  const tiles = useMapTiles(view.pin);
  const draggable = view.pin !== null || view.own !== null || tiles.showing;
  const noMap = <NoMap sessionId={session.id} waiting={whereabouts.signal === 'awaited'} />;
  const caption = (
    <>
      <SpotCard record={record} />
      <PinCaption place={session} />
    </>
  );
  return (
    <PageFrame
      title={moving ? 'ピンを合わせる' : '車の位置'}
      aside={
        isActive &&
        !moving && (
          <View>
            <Chip label="ピンを直す" onPress={onMove} />
          </View>
        )
      }
      footer={moving ? <PinMover session={session} view={view} draggable={draggable} /> : caption}
    >
      <MovableMap view={view} tiles={tiles} aiming={moving} instead={!draggable && noMap}>
        {isActive && !moving && view.pin && (
          <View className="absolute bottom-3 left-4 max-w-[72%] flex-row">
            <WayChip pin={view.pin} whereabouts={whereabouts} />
          </View>
        )}
      </MovableMap>
    </PageFrame>
  );
}

export function FullMap({ route, navigation }: ScreenProps<'FullMap'>): ReactElement | null {
  const { sessionId, moving = false } = route.params;
  const record = useSessionRecord(sessionId);
  return (
    record && (
      <Map
        record={record}
        moving={moving && record.session.endedAt === null}
        onMove={() => navigation.setParams({ moving: true })}
      />
    )
  );
}
