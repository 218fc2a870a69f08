import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { IconName } from '@/context/dialogs';
import { type Colours, usePalette } from '@/hooks/usePalette';

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Colours;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'body' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
