import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { SHADOWS } from '@/constants/palette';
import { useDialogs } from '@/context/dialogs';

import { Entrance } from './Entrance';

const SHOWN_MS = 2500;
const READING_MS_PER_CHARACTER = 80;
const PLACE = { position: 'absolute', left: 16, right: 16, pointerEvents: 'none' } as const;

/** Lets taps through to what is under it. */
export function ToastView(): ReactElement | null {
  const { state } = useDialogs();
  const toast = useSyncExternalStore(state.subscribe, () => state.get().toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => state.update({ toast: null }),
      SHOWN_MS + toast.text.length * READING_MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [state, toast]);
  if (!toast) return null;

  return (
    <Entrance key={toast.key} motion="slideDown" style={{ ...PLACE, top: top + 8 }}>
      <View
        role="status"
        style={SHADOWS.raised}
        className="flex-row items-center gap-3 rounded-[24px] border border-gold/40 bg-ink p-4"
      >
        <Icon name="information-circle" size={24} tone="gold" />
        <Txt size="small" heavy tone="white" className="flex-1">
          {toast.text}
        </Txt>
      </View>
    </Entrance>
  );
}
