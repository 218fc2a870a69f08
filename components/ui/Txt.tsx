import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

const SIZES = {
  caption: 'text-xs',
  small: 'text-sm',
  body: 'text-base',
  title: 'text-xl',
  // The display sizes are large already, so they do not grow with the system's text size.
  headline: 'text-[28px] leading-[38px]',
  figure: 'text-[40px] leading-[52px]',
  hero: 'text-[56px] leading-[68px]',
};

const TONES = {
  body: 'text-body',
  muted: 'text-muted',
  warn: 'text-warn',
  danger: 'text-danger',
  good: 'text-good',
  'on-action': 'text-on-action',
  ink: 'text-ink',
  gold: 'text-gold',
  white: 'text-white',
  mist: 'text-mist',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  tone?: Tone;
  heavy?: boolean;
}

export function Txt({ size = 'body', tone = 'body', heavy = false, className = '', ...text }: Props): ReactElement {
  return (
    <Text
      allowFontScaling={size !== 'headline' && size !== 'figure' && size !== 'hero'}
      className={`${heavy ? 'font-heavy' : 'font-text'} ${SIZES[size]} ${TONES[tone]} ${className}`}
      {...text}
    />
  );
}
