/** Our own map: north up, to scale, with no tiles and no network. It is drawn outwards from its centre, so it is never measured. */
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Txt } from '@/components/ui/Txt';
import { gridCell, type Point, project, type Room, type Viewport } from '@/domain/viewport';
import type { Scene } from '@/hooks/useMapView';
import { usePalette } from '@/hooks/usePalette';
import { formatDistance } from '@/utils/format';
import { modulo } from '@/utils/jst';

import { CAR_MARKER_SIZE, CarMarker, OWN_MARKER_SIZE, OwnMarker } from './Markers';

/** Further than this many points from the centre, nothing is drawn: a view that large is slow, and no drag reaches it. */
const REACH = 4000;

const boxAround = ({ x, y }: Point, width: number, height = width): ViewStyle => ({
  position: 'absolute',
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
});

/** Where two of the grid's lines cross: under the car, or under the driver while there is no pin. */
export const gridOrigin = ({ pin, own, viewport }: Scene): Point => project(viewport, pin ?? own ?? viewport.centre);

/** Covers `size` round the centre. */
export function GridLines({ scene, size: { width, height } }: { scene: Scene; size: Room }): ReactElement {
  const { grid } = usePalette();
  const origin = gridOrigin(scene);
  const cell = gridCell(scene.viewport).points;
  let path = '';
  for (let x = modulo(origin.x + width / 2, cell); x < width; x += cell) path += `M${x} 0V${height}`;
  for (let y = modulo(origin.y + height / 2, cell); y < height; y += cell) path += `M0 ${y}H${width}`;
  return (
    <Svg aria-hidden width={width} height={height} style={boxAround({ x: 0, y: 0 }, width, height)}>
      <Path d={path} stroke={grid} strokeWidth={1} />
    </Svg>
  );
}

/** The straight way from `from` to `to`, as far as it is within reach of the centre. */
function Trail({ from, to }: { from: Point; to: Point }): ReactElement | null {
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const nearest = -from.x * cos - from.y * sin;
  const start = Math.max(0, nearest - REACH);
  const end = Math.min(Math.hypot(to.x - from.x, to.y - from.y), nearest + REACH);
  if (end <= start) return null;
  const middle = { x: from.x + (cos * (start + end)) / 2, y: from.y + (sin * (start + end)) / 2 };
  return (
    <View
      style={[boxAround(middle, end - start, 3), { transform: [{ rotate: `${angle}rad` }] }]}
      className="bg-here/50"
    />
  );
}

interface MarksProps {
  scene: Scene;
  /** Wraps each marker, given the box that it stands in. */
  stand?: (box: ViewStyle, marker: ReactNode) => ReactNode;
}

const standStill = (box: ViewStyle, marker: ReactNode): ReactNode => <View style={box}>{marker}</View>;

/** The car with its accuracy circle, the driver, and the line between them. */
export function GridMarks({ scene: { pin, own, lost, viewport }, stand = standStill }: MarksProps): ReactElement {
  const { tint } = usePalette();
  const car = pin && project(viewport, pin);
  const driver = own && project(viewport, own);
  const radius = (pin?.accuracyM ?? 0) / viewport.metresPerPoint;
  return (
    <>
      {car && radius > 0 && radius < REACH && (
        <View
          testID="accuracy-circle"
          style={[boxAround(car, 2 * radius), { backgroundColor: `${tint}99` }]}
          // Unclipped, iOS draws the border into a bitmap as large as the circle.
          className="overflow-hidden rounded-full border border-muted"
        />
      )}
      {car && driver && <Trail from={driver} to={car} />}
      {driver && stand(boxAround(driver, OWN_MARKER_SIZE), <OwnMarker lost={lost} />)}
      {car && stand(boxAround(car, CAR_MARKER_SIZE), <CarMarker />)}
    </>
  );
}

/** One square's length, and which way is north. */
export function GridScale({ viewport, style }: { viewport: Viewport; style: ViewStyle }): ReactElement {
  const { metres, points } = gridCell(viewport);
  return (
    <View style={style} className="pointer-events-none absolute left-4 items-start">
      <Txt size="barLabel" heavy>
        ↑北 {formatDistance(metres)}
      </Txt>
      <View testID="scale-bar" style={{ width: points }} className="h-1.5 border-x-2 border-b-2 border-body" />
    </View>
  );
}
