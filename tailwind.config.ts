import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { BRAND, DARK, FONTS, LIGHT, type Palette } from './constants/palette';

const variables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, colour]) => [`--${name}`, colour]));

const colors = { ...BRAND, ...Object.fromEntries(Object.keys(LIGHT).map((name) => [name, `var(--${name})`])) };

export default {
  content: ['./app/**/*.tsx', './components/**/*.tsx'],
  // Txt and Icon make these class names from a tone.
  safelist: Object.keys(colors).map((name) => `text-${name}`),
  // With 'media', NativeWind's development build throws in a browser. The palette follows the system either way.
  darkMode: 'class',
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's typings declare no export
  presets: [require('nativewind/preset')],
  theme: {
    // Spacing is in px so that, as on a phone, a larger text size enlarges only the text.
    spacing: Object.fromEntries(Array.from({ length: 161 }, (_, halves) => [halves / 2, `${halves * 2}px`])),
    extend: {
      colors,
      fontFamily: { text: [FONTS.text], heavy: [FONTS.heavy] },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ ':root': variables(LIGHT), '@media (prefers-color-scheme: dark)': { ':root': variables(DARK) } }),
    ),
  ],
} satisfies Config;
