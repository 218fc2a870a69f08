import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { TextBox } from '@/domain/text/lines';
import { useDragAndPinch } from '@/hooks/useDragAndPinch';
import { type Size, useSize } from '@/hooks/useSize';
import { clamp } from '@/utils/clamp';

import { RoundButton } from './RoundButton';

interface Props {
  uri: string;
  label: string;
  highlights?: TextBox[];
}

/** How far in, and which point of the picture (0 to 1) is in the middle. */
interface Zoom {
  scale: number;
  x: number;
  y: number;
}

const MOST_ZOOM = 6;

/** Keeps the picture covering the frame, or centred where it is the smaller. */
function keptInFrame(middle: number, length: number, frame: number): number {
  const margin = Math.min(0.5, frame / 2 / length);
  return clamp(middle, margin, 1 - margin);
}

/** Fills its parent. When zoomed in, it moves to whatever is newly highlighted. */
export function ZoomablePicture({ uri, label, highlights = [] }: Props): ReactElement {
  const [frame, onLayout] = useSize();
  const [natural, setNatural] = useState<Size | null>(null);
  const [zoom, setZoom] = useState<Zoom>({ scale: 1, x: 0.5, y: 0.5 });
  const [followed, setFollowed] = useState<TextBox>();
  const [first] = highlights;
  if (first && first !== followed) {
    setFollowed(first);
    setZoom({ ...zoom, x: first.x + first.width / 2, y: first.y + first.height / 2 });
  }

  const outer = frame ?? { width: 1, height: 1 };
  const inner = natural ?? outer;
  const fit = Math.min(outer.width / inner.width, outer.height / inner.height) * zoom.scale;
  const width = inner.width * fit;
  const height = inner.height * fit;
  const inFrame = ({ scale, x, y }: Zoom): Zoom => ({
    scale,
    x: keptInFrame(x, width, outer.width),
    y: keptInFrame(y, height, outer.height),
  });
  const gesture = useDragAndPinch({
    enabled: true,
    onDrag: (dx, dy) =>
      setZoom((last) => ({ ...last, x: inFrame(last).x - dx / width, y: inFrame(last).y - dy / height })),
    onPinch: (factor) => setZoom((last) => ({ ...last, scale: clamp(last.scale * factor, 1, MOST_ZOOM) })),
  });
  const { x, y } = inFrame(zoom);

  return (
    <View onLayout={onLayout} className="flex-1 overflow-hidden bg-ink">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <View
            style={{ width, height, left: outer.width / 2 - x * width, top: outer.height / 2 - y * height }}
            className="pointer-events-none absolute"
          >
            <Image
              source={{ uri }}
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              onLoad={({ source }) => setNatural(source)}
              style={{ flex: 1 }}
            />
            {highlights.map((box, index) => (
              <View
                key={index}
                testID="highlight"
                style={{
                  left: box.x * width - 3,
                  top: box.y * height - 3,
                  width: box.width * width + 6,
                  height: box.height * height + 6,
                }}
                className="absolute rounded-[6px] border-2 border-soon bg-gold/30"
              />
            ))}
          </View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-2 right-2">
        <RoundButton
          look="dark"
          icon={zoom.scale > 1 ? 'contract' : 'search'}
          label={zoom.scale > 1 ? '写真を元の大きさに戻す' : '写真を拡大'}
          onPress={() => setZoom({ ...zoom, scale: zoom.scale > 1 ? 1 : 2.5 })}
        />
      </View>
    </View>
  );
}
