import { Image } from 'expo-image';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import type { TextBox } from '@/domain/text/lines';
import { type Size, useSize } from '@/hooks/useSize';

interface Props {
  uri: string;
  label: string;
  /** The part of the picture that is fitted to the frame. The rest shows where there is room. */
  crop?: TextBox;
  highlights?: TextBox[];
}

const WHOLE: TextBox = { x: 0, y: 0, width: 1, height: 1 };

/** Where a part of the picture lies in a view that shows `crop`. */
const placeIn = (crop: TextBox, part: TextBox): ViewStyle => ({
  position: 'absolute',
  left: `${(100 * (part.x - crop.x)) / crop.width}%`,
  top: `${(100 * (part.y - crop.y)) / crop.height}%`,
  width: `${(100 * part.width) / crop.width}%`,
  height: `${(100 * part.height) / crop.height}%`,
});

/** Fills its parent. Drag, pinch and double tap move it on the UI thread. */
export function ZoomablePicture({ uri, label, crop = WHOLE, highlights = [] }: Props): ReactElement {
  const zoom = useRef<ResumableZoomRefType>(null);
  const [frame, onLayout] = useSize();
  const [natural, setNatural] = useState<Size | null>(null);
  useEffect(() => zoom.current?.reset(false), [crop.x, crop.y, crop.width, crop.height]);
  const fitted = frame && natural && fitContainer((natural.width * crop.width) / (natural.height * crop.height), frame);

  return (
    <View onLayout={onLayout} className="flex-1 overflow-hidden bg-ink">
      <ResumableZoom ref={zoom} extendGestures>
        <View style={fitted ?? { width: 1, height: 1, opacity: 0 }} className="pointer-events-none">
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
        </View>
      </ResumableZoom>
    </View>
  );
}
