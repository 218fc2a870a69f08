import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StackRoutes } from '@/constants/routes';

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const useRoutes = (): NativeStackNavigationProp<StackRoutes> => useNavigation();
