import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { TextBox } from '@/domain/text/lines';
import { usePictureZoom } from '@/hooks/usePictureZoom';
import { type Size, useSize } from '@/hooks/useSize';

interface Props {
  uri: string;
  label: string;
  /** The part of the picture that is fitted to the frame. The rest shows where there is room. */
  crop?: TextBox;
  highlights?: TextBox[];
}

const WHOLE: TextBox = { x: 0, y: 0, width: 1, height: 1 };
const UNMEASURED: Size = { width: 1, height: 1 };

function fit({ width, height }: Size, frame: Size): Size {
  const scale = Math.min(frame.width / width, frame.height / height);
  return { width: width * scale, height: height * scale };
}

/** Where a part of the picture lies in a view that shows `crop`. */
const placeIn = (crop: TextBox, part: TextBox): ViewStyle => ({
  position: 'absolute',
  left: `${(100 * (part.x - crop.x)) / crop.width}%`,
  top: `${(100 * (part.y - crop.y)) / crop.height}%`,
  width: `${(100 * part.width) / crop.width}%`,
  height: `${(100 * part.height) / crop.height}%`,
});

/** Fills its parent. It can be dragged, pinched and double-tapped. */
export function ZoomablePicture({ uri, label, crop = WHOLE, highlights = [] }: Props): ReactElement {
  const [frame, onLayout] = useSize();
  const [natural, setNatural] = useState<Size | null>(null);
  const fitted =
    frame && natural && fit({ width: natural.width * crop.width, height: natural.height * crop.height }, frame);
  const { gesture, style } = usePictureZoom(frame ?? UNMEASURED, fitted ?? UNMEASURED, Object.values(crop).join());

  return (
    <GestureDetector gesture={gesture}>
      <View
        onLayout={onLayout}
        collapsable={false}
        className="flex-1 items-center justify-center overflow-hidden bg-ink"
      >
        <Animated.View style={[fitted ?? UNMEASURED, { pointerEvents: 'none', opacity: fitted ? 1 : 0 }, style]}>
          <View style={placeIn(crop, WHOLE)}>
            <Image
              // Zooming needs every pixel. With `fill`, Android shrinks only a picture that is too large to draw, which
              // would end the app; iOS would shrink any picture to its view.
              contentFit="fill"
              allowDownscaling={Platform.OS === 'android'}
              source={{ uri }}
              accessibilityLabel={label}
              cachePolicy="none"
              onLoad={({ source }) => setNatural(source)}
              style={{ flex: 1 }}
            />
          </View>
          {highlights.map((box, index) => (
            <View
              key={index}
              testID="highlight"
              style={placeIn(crop, box)}
              className="rounded-[4px] border-2 border-soon bg-gold/10"
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
