import { Platform } from 'react-native';

import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import { systemMapGivesDirections } from '@/services/mapApps/urls';
import type { LatLng } from '@/utils/geo';

/** Asks which map app to use, and hands it the pin. */
export function useWalkTo(): (pin: LatLng) => Promise<void> {
  const { mapApps } = useRuntime().device;
  const dialogs = useDialogs();
  return async (pin) => {
    const app = await dialogs.ask({
      icon: 'walk',
      title: '地図アプリで開く',
      message: '地図アプリには車の座標だけを渡します。',
      choices: [
        { id: 'google', label: 'Google マップで道順' },
        {
          id: 'system',
          label: systemMapGivesDirections(Platform.OS) ? '標準の地図アプリで道順' : '標準の地図アプリで場所だけ見る',
        },
      ],
    });
    if (app) await mapApps.walkTo(pin, app).catch(() => dialogs.toast('地図アプリを開けませんでした'));
  };
}
