import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import type { MapTiles } from '@/hooks/useMapTiles';

import type { NativeMapProps } from './layer';
import { NativeMap } from './NativeMap';

type Props = { tiles: MapTiles } & Omit<NativeMapProps, 'ready' | 'onLoaded'>;

/** Google's map, where the build has one. The grid is laid over it until its tiles are showing. */
export function TileLayer({ tiles, ...map }: Props): ReactElement | null {
  if (tiles.subject === null) return null;
  return (
    <View
      aria-hidden={!tiles.showing}
      className={`absolute inset-0 ${map.controls && tiles.showing ? '' : 'pointer-events-none'}`}
    >
      <NativeMap key={tiles.subject} {...map} ready={tiles.ready} onLoaded={tiles.onLoaded} />
    </View>
  );
}

/** In the map's top right corner: the switch between tiles and grid, or word that there are no tiles. */
export function TileSwitch({ tiles, top }: { tiles: MapTiles; top: number }): ReactElement | null {
  if (!tiles.ready && !tiles.failed) return null;
  return (
    <View style={{ top }} className="absolute right-4">
      {tiles.ready ? (
        <RoundButton
          look="floating"
          icon={tiles.showing ? 'grid' : 'map'}
          label={tiles.showing ? '方眼図に切り替え' : '地図に切り替え'}
          onPress={tiles.toggleGrid}
        />
      ) : (
        <Pill look="warn" label="地図を読み込めません" />
      )}
    </View>
  );
}
