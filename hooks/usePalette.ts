import { useColorScheme } from 'react-native';

import { BRAND, DARK, LIGHT, type Palette } from '@/constants/palette';

export type Colours = Palette & typeof BRAND;

const BY_DAY: Colours = { ...LIGHT, ...BRAND };
const BY_NIGHT: Colours = { ...DARK, ...BRAND };

/** For what takes a colour value and no class name. */
export const usePalette = (): Colours => (useColorScheme() === 'dark' ? BY_NIGHT : BY_DAY);
