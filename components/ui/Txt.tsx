import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Colours } from '@/hooks/usePalette';

const SIZES = {
  caption: 'text-xs',
  small: 'text-sm',
  body: 'text-base',
  title: 'text-xl',
  // Bars stay on screen, so their text grows only a little, as the systems' own bars do.
  barLabel: 'text-xs web:text-[length:min(0.75rem,15px)] web:leading-[1.35]',
  barTitle: 'text-xl web:text-[length:min(1.25rem,25px)] web:leading-[1.4]',
  // The display sizes are large already, so they do not grow with the system's text size.
  headline: 'text-[28px] leading-[38px]',
  figure: 'text-[40px] leading-[52px]',
  hero: 'text-[56px] leading-[68px]',
};

const MOST_GROWTH: Partial<Record<keyof typeof SIZES, number>> = {
  barLabel: 1.25,
  barTitle: 1.25,
  headline: 1,
  figure: 1,
  hero: 1,
};

/** Any colour of the palette. Tailwind's configuration keeps a text class for each. */
export type Tone = keyof Colours;

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  tone?: Tone;
  heavy?: boolean;
}

export function Txt({ size = 'body', tone = 'body', heavy = false, className = '', ...text }: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[size]}
      className={`${heavy ? 'font-heavy' : 'font-text'} ${SIZES[size]} text-${tone} web:[word-break:auto-phrase] ${className}`}
      {...text}
    />
  );
}
