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
