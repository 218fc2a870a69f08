import { NotoSansJP_500Medium } from '@expo-google-fonts/noto-sans-jp/500Medium';
import { NotoSansJP_800ExtraBold } from '@expo-google-fonts/noto-sans-jp/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Device } from '@/actions/runtime';
import { DialogView } from '@/components/shell/DialogView';
import { CrashGuard, LaunchTrouble, MishapGuard } from '@/components/shell/Recovery';
import { ToastView } from '@/components/shell/ToastView';
import { FONTS } from '@/constants/palette';
import { RuntimeContext } from '@/context/runtime';
import { useLaunch } from '@/hooks/useLaunch';

import { Navigation } from './Navigation';

const FONT_FILES = { [FONTS.text]: NotoSansJP_500Medium, [FONTS.heavy]: NotoSansJP_800ExtraBold, ...Ionicons.font };

export function Root({ device }: { device: Device }): ReactElement | null {
  const { runtime, failure, retry, setAside } = useLaunch(device);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = (fontsLoaded || fontError !== null) && (runtime ?? failure) !== undefined;
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <View className="flex-1 items-center bg-field">
          <View className="w-full max-w-[560px] flex-1">
            {failure && <LaunchTrouble failure={failure} onRetry={retry} onSetAside={setAside} />}
            {runtime && (
              <RuntimeContext value={runtime}>
                <MishapGuard onSetAside={setAside}>
                  <CrashGuard>
                    <Navigation />
                  </CrashGuard>
                </MishapGuard>
              </RuntimeContext>
            )}
            <ToastView />
          </View>
        </View>
        <DialogView />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
