import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { BRAND, DARK, FONTS, LIGHT, type Palette } from './constants/palette';

const variables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, colour]) => [`--${name}`, colour]));

export default {
  content: ['./app/**/*.tsx', './components/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's typings declare no export
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: { ...BRAND, ...Object.fromEntries(Object.keys(LIGHT).map((name) => [name, `var(--${name})`])) },
      fontFamily: { text: [FONTS.text], heavy: [FONTS.heavy] },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ ':root': variables(LIGHT), '@media (prefers-color-scheme: dark)': { ':root': variables(DARK) } }),
    ),
  ],
} satisfies Config;
