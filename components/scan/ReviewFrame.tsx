import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Notice';
import { PageFrame, Scroller } from '@/components/ui/Page';
import { Progress } from '@/components/ui/Progress';
import { RoundButton } from '@/components/ui/RoundButton';
import { ZoomablePicture } from '@/components/ui/ZoomablePicture';
import type { LineRefs } from '@/domain/signs/draft';
import { cropTo, heightInLines, outlineOf } from '@/domain/text/crop';
import type { TextLine } from '@/domain/text/lines';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { type PictureText, usePictureText } from '@/hooks/usePictureText';
import { clamp } from '@/utils/clamp';

export interface ReviewProps {
  title: string;
  uri: string | null;
}

interface FrameProps extends ReviewProps {
  lines?: readonly TextLine[];
  /** The lines to light up on the photo. */
  lit?: LineRefs;
  footer?: ReactNode;
  children: ReactNode;
}

/** The photo's share of the window's height. Between `least` and `most`, it grows until its lines can be read. */
const PHOTO_HEIGHT = { typing: 0.14, least: 0.22, most: 0.35, enlarged: 0.62 };
const LEGIBLE_LINE = 15;
/** In a narrower window the title has no room for the pill, and says the same on a second line. */
const PILL_WIDTH = 360;
const BETA = 'ベータ';

/** The photo, cropped to its writing and staying in view above what was read from it. */
export function ReviewFrame({ title, uri, lines = [], lit = [], footer, children }: FrameProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const typing = useKeyboardShown();
  const [enlarged, setEnlarged] = useState(false);
  const litBoxes = lit.flatMap((index) => lines[index]?.box ?? []);
  const writing = lines.flatMap(({ box }) => box ?? []);
  const legible = clamp((LEGIBLE_LINE * heightInLines(writing)) / height, PHOTO_HEIGHT.least, PHOTO_HEIGHT.most);
  const share = enlarged ? PHOTO_HEIGHT.enlarged : legible;
  const hasPill = width >= PILL_WIDTH;
  const aside = (
    <>
      {hasPill && <Pill look="gold" label={BETA} />}
      {uri && (
        <RoundButton
          icon={enlarged ? 'contract' : 'expand'}
          label={enlarged ? '写真を元の大きさに戻す' : '写真を拡大'}
          onPress={() => setEnlarged(!enlarged)}
        />
      )}
    </>
  );
  return (
    <PageFrame title={hasPill ? title : `${title}\n（${BETA}）`} aside={aside} footer={typing ? undefined : footer}>
      {uri && (
        <View
          style={{ height: height * (typing ? PHOTO_HEIGHT.typing : share) }}
          className="mx-4 mb-2 overflow-hidden rounded-[18px]"
        >
          <ZoomablePicture
            uri={uri}
            label="撮影した写真"
            crop={enlarged ? undefined : cropTo(writing, litBoxes)}
            highlights={litBoxes.map(outlineOf)}
          />
        </View>
      )}
      <Scroller>{children}</Scroller>
    </PageFrame>
  );
}

/** Shows the reading's progress, then hands its result to `children`. */
export function WhenRead({
  children,
  ...review
}: ReviewProps & { children: (text: PictureText) => ReactElement }): ReactElement {
  const { result, progress, cancel } = usePictureText(review.uri);
  if (result) return children(result);
  return (
    <ReviewFrame {...review} footer={<ActionButton look="soft" label="中止して手で入力" onPress={cancel} />}>
      <Card title="端末の中で読み取っています">
        <Progress label="読み取り" fraction={progress} />
      </Card>
    </ReviewFrame>
  );
}
