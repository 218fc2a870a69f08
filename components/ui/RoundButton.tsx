import type { ReactElement } from 'react';

import { SHADOWS } from '@/constants/palette';
import type { IconName } from '@/context/dialogs';

import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** `floating` is for over a map or a photo, `dark` for over the camera. */
  look?: 'soft' | 'floating' | 'dark';
}

const SURFACES = { soft: 'bg-field', floating: 'bg-card', dark: 'bg-slate' };

export function RoundButton({ icon, label, onPress, look = 'soft' }: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={look === 'floating' ? SHADOWS.raised : undefined}
      className={`h-12 w-12 items-center justify-center rounded-full ${SURFACES[look]}`}
    >
      <Icon name={icon} size={22} tone={look === 'dark' ? 'white' : 'body'} />
    </Tappable>
  );
}
