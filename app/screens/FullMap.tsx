import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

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
import { useFullMapRoom } from '@/hooks/useMapRoom';
import { useMapTiles } from '@/hooks/useMapTiles';
import { useMapView, useScene } from '@/hooks/useMapView';
import { type ScreenProps, useRoutes } from '@/hooks/useRoutes';
import { useWhereabouts } from '@/hooks/useSensors';
import { useSessionRecord } from '@/hooks/useSessionRecord';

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

/** In large text the caption scrolls, rather than take more of the screen than this from the map. */
const CAPTION_SHARE = 0.3;

function Caption({ record }: { record: SessionRecord }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <ScrollView style={{ maxHeight: height * CAPTION_SHARE }} contentContainerClassName="gap-2">
      <SpotCard record={record} />
      <PinCaption place={record.session} />
    </ScrollView>
  );
}

function Map({ record, moving, onMove }: { record: SessionRecord; moving: boolean; onMove: () => void }): ReactElement {
  const { session } = record;
  const isActive = session.endedAt === null;
  const [whereabouts] = useWhereabouts(isActive);
  const [room, onLayout] = useFullMapRoom();
  const view = useMapView(useScene(session, whereabouts, room), moving);
  const tiles = useMapTiles(view.pin);
  const draggable = view.pin !== null || view.own !== null || tiles.showing;
  const noMap = <NoMap sessionId={session.id} waiting={whereabouts.signal === 'awaited'} />;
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
      footer={moving ? <PinMover session={session} view={view} draggable={draggable} /> : <Caption record={record} />}
    >
      <MovableMap view={view} tiles={tiles} aiming={moving} onLayout={onLayout} instead={!draggable && noMap}>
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
