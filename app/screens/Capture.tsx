import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PictureChooser } from '@/components/scan/PictureChooser';
import { Viewfinder } from '@/components/scan/Viewfinder';
import type { CameraState, Shutter } from '@/components/scan/viewfinderProps';
import { ActionButton } from '@/components/ui/ActionButton';
import { Pill } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { useDialogs } from '@/context/dialogs';
import { useCapture } from '@/hooks/useCapture';
import type { ScreenProps } from '@/hooks/useRoutes';
import { openSystemSettings } from '@/services/systemSettings';

const WORDS = {
  sign: ['料金看板を撮る', '小さな注意書きまで、正面から枠に入れてください'],
  ticket: ['駐車券を撮る', '入庫時刻が写るように、枠に入れてください'],
  memo: ['目印を撮る', '写真はこのアプリの中だけに保存されます'],
} as const;
const TROUBLES: Partial<Record<CameraState, string>> = {
  refused: 'カメラの利用が許可されていません',
  broken: 'カメラを起動できませんでした',
};

export function Capture({ route, navigation }: ScreenProps<'Capture'>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { toast } = useDialogs();
  const shutter = useRef<Shutter>(null);
  const [camera, setCamera] = useState<CameraState>('starting');
  const [torch, setTorch] = useState(false);
  const [taking, setTaking] = useState(false);
  const proceed = useCapture(route.params);
  const [title, hint] = WORDS[route.params.purpose];
  const reads = route.params.purpose !== 'memo';
  const trouble = TROUBLES[camera];

  const take = async (): Promise<void> => {
    setTaking(true);
    const uri = (await shutter.current?.capture().catch(() => null)) ?? null;
    if (!uri) toast('撮影できませんでした', { lasting: true });
    await proceed(uri);
    setTaking(false);
  };

  return (
    <View style={{ paddingTop: top, paddingBottom: bottom }} className="flex-1 bg-ink">
      <StatusBar style="light" />
      <ScrollView contentContainerClassName="grow">
        <View className="flex-row items-center gap-3 px-4 py-3">
          <RoundButton look="dark" icon="close" label="閉じる" onPress={() => navigation.goBack()} />
          <Txt role="heading" size="barTitle" heavy tone="white" className="flex-1">
            {title}
          </Txt>
          {reads && <Pill look="gold" label="ベータ" />}
        </View>
        <View className="min-h-48 grow justify-center bg-black">
          <Viewfinder ref={shutter} torch={torch} onState={setCamera} />
          {reads && !trouble && (
            <View className="pointer-events-none absolute inset-5 rounded-[24px] border-[3px] border-gold" />
          )}
          {trouble && (
            <View className="gap-3 p-6">
              <Txt role="alert" heavy tone="white" className="text-center">
                {trouble}
              </Txt>
              {camera === 'refused' && openSystemSettings && (
                <ActionButton look="gold" label="設定を開く" onPress={() => openSystemSettings?.('app')} />
              )}
            </View>
          )}
        </View>
        <View className="gap-3 p-4">
          {!trouble && (
            <>
              <Txt size="small" tone="mist" className="text-center">
                {hint}
              </Txt>
              <View className="flex-row items-center justify-center gap-8 pl-20">
                <Tappable
                  aria-label="撮影"
                  disabled={camera !== 'ready' || taking}
                  onPress={take}
                  className="rounded-full border-4 border-white p-1"
                >
                  <View className="h-16 w-16 rounded-full bg-gold" />
                </Tappable>
                <RoundButton
                  look="dark"
                  icon={torch ? 'flashlight' : 'flashlight-outline'}
                  label={torch ? 'ライトを消す' : 'ライトをつける'}
                  onPress={() => setTorch(!torch)}
                />
              </View>
            </>
          )}
          <View className="flex-row flex-wrap gap-2">
            <PictureChooser onChoose={proceed} mustOpen={!reads} />
            {reads && (
              <ActionButton
                look="slate"
                icon="create"
                label="手で入力"
                onPress={() => proceed(null)}
                className="grow"
              />
            )}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
