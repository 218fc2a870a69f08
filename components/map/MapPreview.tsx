import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import type { SessionRecord } from '@/domain/sessions';
import { useMapWidth } from '@/hooks/useMapRoom';
import { useMapSnapshot } from '@/hooks/useMapSnapshot';
import { useMapTiles } from '@/hooks/useMapTiles';
import { useScene } from '@/hooks/useMapView';
import { useRoutes } from '@/hooks/useRoutes';
import { useWhereabouts } from '@/hooks/useSensors';

import { GridLines, GridMarks, GridScale } from './Grid';
import type { Inset } from './layer';
import { TileLayer, TileSwitch } from './Tiles';
import { WayChip } from './WayChip';

/** The foot of an active session's map, where the distance stands. */
const CHIP_ROW = 50;

interface Props {
  record: SessionRecord;
  /** The height between the insets. */
  height: number;
  inset: Inset;
}

/** A map that keeps the car and the driver in view by itself, and opens the full map. Fills its parent. */
export function MapPreview({ record, height, inset }: Props): ReactElement {
  const routes = useRoutes();
  const { session } = record;
  const isActive = session.endedAt === null;
  const [whereabouts] = useWhereabouts(isActive);
  const chipRow = isActive ? CHIP_ROW : 0;
  const room = { width: useMapWidth(), height: height - chipRow };
  const scene = useScene(session, whereabouts, room);
  const tiles = useMapTiles(scene.pin);
  const onSnapshot = useMapSnapshot(record);
  const covered = { top: inset.top, bottom: inset.bottom + chipRow };
  const lines = { width: room.width, height: room.height + 2 * Math.max(covered.top, covered.bottom) };
  return (
    <>
      <TileLayer tiles={tiles} scene={scene} inset={covered} onSnapshot={onSnapshot} />
      <View
        testID={tiles.showing ? undefined : 'grid-map'}
        className={`absolute inset-0 ${tiles.showing ? '' : 'bg-ground'}`}
      >
        {!tiles.showing && (
          <>
            <View style={{ top: inset.top + room.height / 2 }} className="absolute left-1/2">
              <GridLines scene={scene} size={lines} />
              <GridMarks scene={scene} />
            </View>
            <GridScale viewport={scene.viewport} style={{ top: inset.top + 4 }} />
          </>
        )}
        <View style={{ bottom: inset.bottom + 12 }} className="absolute right-4 rounded-full bg-card p-1.5">
          <Icon name="expand" />
        </View>
        <Tappable
          aria-label="地図を全画面で表示"
          onPress={() => routes.navigate('FullMap', { sessionId: session.id })}
          className="absolute inset-0 active:bg-ground"
        />
      </View>
      <TileSwitch tiles={tiles} top={inset.top + 4} />
      {isActive && scene.pin && (
        <View style={{ bottom: inset.bottom + 6 }} className="absolute max-w-[72%] flex-row self-center">
          <WayChip pin={scene.pin} whereabouts={whereabouts} />
        </View>
      )}
    </>
  );
}
