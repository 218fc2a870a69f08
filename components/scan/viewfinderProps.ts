import type { Ref } from 'react';

export interface Shutter {
  /** Resolves with the URI of a JPEG that carries no metadata. */
  capture(): Promise<string>;
}

export type CameraState = 'starting' | 'ready' | 'refused' | 'broken';

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  torch: boolean;
  onState: (state: CameraState) => void;
}

export interface PictureChooserProps {
  onChoose: (uri: string) => unknown;
  /** Refuses a file that is no picture. One that is to be read needs no check, since the reader says what is wrong. */
  mustOpen: boolean;
}
