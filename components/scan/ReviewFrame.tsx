import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Notice';
import { PageFrame, Scroller } from '@/components/ui/Page';
import { Placeholders } from '@/components/ui/Placeholders';
import { Progress } from '@/components/ui/Progress';
import { ZoomablePicture } from '@/components/ui/ZoomablePicture';
import type { TextLine } from '@/domain/text/lines';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { type PictureText, usePictureText } from '@/hooks/usePictureText';

export interface ReviewProps {
  title: string;
  uri: string | null;
}

interface FrameProps extends ReviewProps {
  /** The lines to light up on the photo. */
  lit?: (TextLine | undefined)[];
  footer: ReactNode;
  children: ReactNode;
}

/** The photo, staying in view above what was read from it. */
export function ReviewFrame({ title, uri, lit = [], footer, children }: FrameProps): ReactElement {
  const { height } = useWindowDimensions();
  const typing = useKeyboardShown();
  return (
    <PageFrame title={title} aside={<Pill look="gold" label="ベータ" />} footer={typing ? undefined : footer}>
      {uri && (
        <View style={{ height: height * (typing ? 0.16 : 0.24) }} className="mx-4 mb-2 overflow-hidden rounded-[24px]">
          <ZoomablePicture uri={uri} label="撮影した写真" highlights={lit.flatMap((line) => line?.box ?? [])} />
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
      <Placeholders />
    </ReviewFrame>
  );
}
