import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { moved } from '@/domain/viewport';
import type { MapTiles } from '@/hooks/useMapTiles';
import type { MapView } from '@/hooks/useMapView';

import { NO_INSET } from './layer';
import { CarMarker } from './Markers';
import { MovableGrid } from './MovableGrid';
import { TileLayer, TileSwitch } from './Tiles';

interface Props {
  view: MapView;
  tiles: MapTiles;
  /** Shows the crosshair, which is the centre of the view. */
  aiming: boolean;
  /** Shown in place of a map that has nothing on it to steer by. The tiles go on loading under it. */
  instead: ReactNode;
  onLayout: (event: LayoutChangeEvent) => void;
  /** Stands over the map. */
  children: ReactNode;
}

function Crosshair(): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View className="absolute h-0.5 w-20 bg-soon" />
      <View className="absolute h-20 w-0.5 bg-soon" />
      <View className="rounded-full border-4 border-soon">
        <CarMarker label="新しいピンの位置" />
      </View>
    </View>
  );
}

function Buttons({ view }: { view: MapView }): ReactElement {
  const zoom = (scale: number) => (): void => view.change((last) => moved(last, { scale }));
  const known = [view.pin && '車', view.own && '現在地'].filter(Boolean);
  return (
    <View className="absolute bottom-2.5 right-3 gap-2">
      <RoundButton look="floating" icon="add" label="拡大" onPress={zoom(2)} />
      <RoundButton look="floating" icon="remove" label="縮小" onPress={zoom(0.5)} />
      {known.length > 0 && (
        <RoundButton look="floating" icon="locate" label={`${known.join('と')}を表示`} onPress={view.frame} />
      )}
    </View>
  );
}

/** The full map, which drags and zooms: Google's when its tiles are there, and our grid otherwise. Fills its parent. */
export function MovableMap({ view, tiles, aiming, instead, onLayout, children }: Props): ReactElement {
  return (
    <View onLayout={onLayout} className="flex-1 overflow-hidden">
      <TileLayer tiles={tiles} scene={view} controls={view} inset={NO_INSET} />
      {instead ? (
        <View className="flex-1 bg-page">{instead}</View>
      ) : (
        <>
          {!tiles.showing && <MovableGrid view={view} />}
          {aiming && <Crosshair />}
          <TileSwitch tiles={tiles} top={10} />
          <Buttons view={view} />
          {children}
        </>
      )}
    </View>
  );
}
