import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Pill } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { zoomed } from '@/domain/viewport';
import { useMapTiles } from '@/hooks/useMapTiles';
import type { MapView } from '@/hooks/useMapView';

import { GridMap } from './GridMap';
import type { LayerProps, NativeMapProps } from './layer';
import { CarMarker } from './Markers';
import { NativeMap } from './NativeMap';

interface Props extends Pick<NativeMapProps, 'onSnapshot'> {
  view: MapView;
  inset?: LayerProps['inset'];
  /** Makes it a preview, which does not pan and which opens the full map when tapped. */
  onExpand?: () => void;
  /** Shows the pin that is being placed, at the centre of the view. */
  aiming?: boolean;
}

const NO_INSET = { top: 0, bottom: 0 };

/** The car on Google's map when its tiles are there, and on our grid otherwise. Fills its parent. */
export function CarMap({ view, inset = NO_INSET, onExpand, aiming = false, onSnapshot }: Props): ReactElement {
  // Android restores a covered map's markers as they were, so the map is dropped while covered.
  const wanted = useIsFocused() && (view.pin !== null || !onExpand);
  const subject = wanted ? JSON.stringify([view.pin, view.accuracyM]) : null;
  const tiles = useMapTiles(subject);
  const layer = { view, inset, interactive: !onExpand };
  const anchored = view.pin !== null || view.own !== null;
  return (
    <View className="flex-1">
      {tiles.mountable && (
        <View
          aria-hidden={!tiles.showing}
          className={`absolute inset-0 ${onExpand || !tiles.showing ? 'pointer-events-none' : ''}`}
        >
          <NativeMap key={subject} {...layer} ready={tiles.ready} onLoaded={tiles.onLoaded} onSnapshot={onSnapshot} />
        </View>
      )}
      {!tiles.showing && <GridMap {...layer} />}
      {onExpand && <Pressable aria-hidden tabIndex={-1} onPress={onExpand} className="absolute inset-0" />}
      {aiming && (
        <View style={inset} className="pointer-events-none absolute inset-x-0 items-center justify-center">
          <View className="rounded-full border-4 border-soon p-1">
            <CarMarker label="新しいピンの位置" />
          </View>
        </View>
      )}
      {tiles.failed && !tiles.ready && (
        <View style={{ top: inset.top + 8 }} className="pointer-events-none absolute left-4 right-20 items-start">
          <Pill look="warn" label="地図を読み込めません" />
        </View>
      )}
      <View style={{ bottom: inset.bottom + 10 }} className="absolute right-4 gap-2">
        {!onExpand && (anchored || tiles.showing) && (
          <>
            <RoundButton
              look="floating"
              icon="add"
              label="拡大"
              onPress={() => view.change((last) => zoomed(last, 2))}
            />
            <RoundButton
              look="floating"
              icon="remove"
              label="縮小"
              onPress={() => view.change((last) => zoomed(last, 0.5))}
            />
          </>
        )}
        {tiles.ready && (
          <RoundButton
            look="floating"
            icon={tiles.showing ? 'grid' : 'map'}
            label={tiles.showing ? '方眼図に切り替え' : '地図に切り替え'}
            onPress={tiles.toggleGrid}
          />
        )}
        {anchored && (
          <RoundButton
            look="floating"
            icon="locate"
            label={view.own ? '車と現在地を表示' : '車を中央に表示'}
            onPress={view.frame}
          />
        )}
        {onExpand && view.pin && (
          <RoundButton look="floating" icon="expand" label="地図を全画面で表示" onPress={onExpand} />
        )}
      </View>
    </View>
  );
}
