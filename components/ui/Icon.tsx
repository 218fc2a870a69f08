import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { IconName } from '@/context/dialogs';

import type { Tone } from './Txt';

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/**
 * Decoration only: the control around it carries the label.
 * The font is loaded before the first screen, so one text stands in for the library's three components.
 */
export function Icon({ name, size = 20, tone = 'body' }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontFamily: Ionicons.getFontFamily(), fontSize: size }}
      className={`text-${tone}`}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
