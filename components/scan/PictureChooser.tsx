import type { FC } from 'react';

import type { PictureChooserProps } from './viewfinderProps';

/** Phones use the camera alone, so the app never needs the photo library. */
export const PictureChooser: FC<PictureChooserProps> = () => null;
