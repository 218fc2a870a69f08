import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { useDialogs } from '@/context/dialogs';
import { haptics } from '@/services/haptics';

export function DialogView(): ReactElement | null {
  const { state } = useDialogs();
  const question = useSyncExternalStore(state.subscribe, () => state.get().questions[0]);
  useEffect(() => {
    if (question) haptics.tap();
  }, [question]);
  if (!question) return null;

  const { icon, title, message, choices, cancel = 'キャンセル', answer } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => cancel && answer(null)}
    >
      <ScrollView
        className="flex-1 bg-black/60"
        contentContainerClassName="grow items-center justify-center px-5 py-12"
      >
        <View className="w-full max-w-[400px] gap-2.5 rounded-[32px] border border-slate bg-ink p-6">
          <View className="h-14 w-14 items-center justify-center self-center rounded-full bg-slate">
            <Icon name={icon} size={26} tone="gold" />
          </View>
          <Txt role="heading" size="title" heavy tone="white" className="text-center">
            {title}
          </Txt>
          {message && (
            <Txt size="small" tone="mist" className="text-center">
              {message}
            </Txt>
          )}
          <View className="mt-3 gap-2.5">
            {choices.map(({ id, label, danger }) => (
              <ActionButton key={id} look={danger ? 'alarm' : 'gold'} label={label} onPress={() => answer(id)} />
            ))}
            {cancel && <ActionButton look="slate" label={cancel} onPress={() => answer(null)} />}
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}
