import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { roundLength, zoomed } from '@/domain/viewport';
import { useDragAndPinch } from '@/hooks/useDragAndPinch';
import { usePalette } from '@/hooks/usePalette';
import { type Size, useSize } from '@/hooks/useSize';
import { formatDistance } from '@/utils/format';
import { type LatLng, moveBy, offsetBetween } from '@/utils/geo';
import { modulo } from '@/utils/jst';

import type { LayerProps } from './layer';
import { CAR_MARKER_SIZE, CarMarker, OWN_MARKER_SIZE, OwnMarker } from './Markers';

const WIDEST_CELL = 80;

function gridPath(size: Size, origin: { x: number; y: number }, cell: number): string {
  let path = '';
  for (let x = modulo(origin.x, cell); x < size.width; x += cell) path += `M${x} 0V${size.height}`;
  for (let y = modulo(origin.y, cell); y < size.height; y += cell) path += `M0 ${y}H${size.width}`;
  return path;
}

function Drawing({ view, interactive, inset, size }: LayerProps & { size: Size }): ReactElement {
  const palette = usePalette();
  const { pin, own, accuracyM, viewport, change } = view;
  const clearHeight = Math.max(1, size.height - inset.top - inset.bottom);
  const middle = { x: size.width / 2, y: inset.top + clearHeight / 2 };
  const metresPerPoint = viewport.spanM / Math.min(size.width, clearHeight);
  const project = (place: LatLng): { x: number; y: number } => {
    const { east, north } = offsetBetween(viewport.centre, place);
    return { x: middle.x + east / metresPerPoint, y: middle.y - north / metresPerPoint };
  };
  const shift = (dx: number, dy: number): void =>
    change((last) => ({
      ...last,
      centre: moveBy(last.centre, { east: dx * metresPerPoint, north: -dy * metresPerPoint }),
    }));
  const car = pin && project(pin);
  const me = own && project(own);
  // With neither, nothing on the grid says where it is, so there is nothing to move or measure.
  const anchor = car ?? me;
  const gesture = useDragAndPinch({
    enabled: interactive && anchor !== null,
    onDrag: (dx, dy) => shift(-dx, -dy),
    onPinch: (factor) => change((last) => zoomed(last, factor)),
    onTap: (x, y) => shift(x - middle.x, y - middle.y),
  });
  const cellM = roundLength(WIDEST_CELL * metresPerPoint);
  const cell = cellM / metresPerPoint;

  return (
    <GestureDetector gesture={gesture} touchAction={interactive ? 'none' : 'auto'}>
      <View collapsable={false} className="flex-1">
        <Svg aria-hidden width={size.width} height={size.height}>
          <Path d={gridPath(size, anchor ?? middle, cell)} stroke={palette.grid} strokeWidth={1} />
          {car && accuracyM !== null && (
            <Circle
              testID="accuracy-circle"
              cx={car.x}
              cy={car.y}
              r={accuracyM / metresPerPoint}
              fill={palette.gold}
              fillOpacity={0.25}
              stroke={palette.muted}
            />
          )}
          {car && me && (
            <Path
              d={`M${me.x} ${me.y}L${car.x} ${car.y}`}
              stroke={palette.here}
              strokeWidth={2}
              strokeDasharray="4 6"
            />
          )}
        </Svg>
        {me && (
          <View style={{ left: me.x - OWN_MARKER_SIZE / 2, top: me.y - OWN_MARKER_SIZE / 2 }} className="absolute">
            <OwnMarker />
          </View>
        )}
        {car && (
          <View style={{ left: car.x - CAR_MARKER_SIZE / 2, top: car.y - CAR_MARKER_SIZE / 2 }} className="absolute">
            <CarMarker />
          </View>
        )}
        {anchor && (
          <View style={{ bottom: inset.bottom + 10 }} className="absolute left-4 items-start">
            <View className="mb-1 flex-row items-center">
              <Icon name="arrow-up" size={14} />
              <Txt size="caption" heavy>
                北
              </Txt>
            </View>
            <Txt size="caption" heavy>
              {formatDistance(cellM)}
            </Txt>
            <View testID="scale-bar" style={{ width: cell }} className="h-1.5 border-x-2 border-b-2 border-body" />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

/** Our own map: north up, to scale, with no tiles and no network. */
export function GridMap(props: LayerProps): ReactElement {
  const [size, onLayout] = useSize();
  return (
    <View testID="grid-map" onLayout={onLayout} className="absolute inset-0 overflow-hidden bg-ground">
      {size && <Drawing {...props} size={size} />}
    </View>
  );
}
