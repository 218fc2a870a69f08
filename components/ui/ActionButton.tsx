import type { ReactElement } from 'react';

import type { IconName } from '@/context/dialogs';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const LOOKS = {
  main: ['bg-action', 'on-action'],
  soft: ['bg-field', 'body'],
  outline: ['border border-line bg-card', 'body'],
  danger: ['', 'danger'],
  // For the surfaces that are dark by day too.
  gold: ['bg-gold', 'ink'],
  alarm: ['bg-alarm', 'white'],
  slate: ['bg-slate', 'white'],
  quiet: ['border border-slate', 'mist'],
} as const;

interface Props {
  label: string;
  onPress: () => unknown;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
  className?: string;
}

export function ActionButton({ label, onPress, look = 'main', icon, disabled, className = '' }: Props): ReactElement {
  const [surface, tone] = LOOKS[look];
  return (
    <Tappable
      once
      onPress={() => onPress()}
      disabled={disabled}
      className={`min-h-13 flex-row items-center justify-center gap-2 rounded-[18px] px-4 py-2 ${surface} ${className}`}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Txt heavy tone={tone} className="shrink text-center">
        {label}
      </Txt>
    </Tappable>
  );
}
