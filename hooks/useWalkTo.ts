import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import type { LatLng } from '@/utils/geo';

/** Asks which map app to use, and hands it the pin. */
export function useWalkTo(): (pin: LatLng) => Promise<void> {
  const { mapApps } = useRuntime().device;
  const dialogs = useDialogs();
  return async (pin) => {
    const app = await dialogs.ask({
      icon: 'walk',
      title: '車までの道順',
      message: '地図アプリには車の座標だけを渡します。',
      choices: [
        { id: 'google', label: 'Google マップで開く' },
        { id: 'system', label: '標準の地図アプリで開く' },
      ],
    });
    if (app) await mapApps.walkTo(pin, app).catch(() => dialogs.toast('地図アプリを開けませんでした'));
  };
}
