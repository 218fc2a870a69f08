import type { FC } from 'react';

/** Phones use the camera alone, so the app never needs the photo library. */
export const PictureChooser: FC<{ onChoose: (uri: string) => unknown }> = () => null;
