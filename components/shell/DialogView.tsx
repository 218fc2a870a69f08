import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { TWO_LINE_DISCLAIMER } from '@/constants/wording';
import { type OpenQuestion, type Question, useDialogs } from '@/context/dialogs';
import { useClockReading } from '@/hooks/useClock';
import { haptics } from '@/services/haptics';

import { DialogLayer } from './DialogLayer';
import { Entrance } from './Entrance';

/** More characters than this do not fit across a small phone at the largest size. */
const LONGEST_HERO = 6;

function LiveBill({ startedAt, read }: NonNullable<Question['bill']>): ReactElement {
  const { figure, text } = read(useClockReading(startedAt, true));
  return (
    <View className="items-center gap-0.5">
      {figure && (
        <Txt testID="bill" size={figure.length > LONGEST_HERO ? 'figure' : 'hero'} heavy tone="gold">
          {figure}
        </Txt>
      )}
      <Txt size="small" heavy tone="white" className="text-center">
        {text}
      </Txt>
      {figure && (
        <Txt size="caption" tone="mist" className="text-center">
          {TWO_LINE_DISCLAIMER}
        </Txt>
      )}
    </View>
  );
}

function QuestionCard({ question }: { question: OpenQuestion }): ReactElement {
  const { icon, title, message, bill, choices, cancel = 'キャンセル', answer } = question;
  useEffect(() => {
    Keyboard.dismiss();
    haptics.tap();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View className="gap-2.5 rounded-[32px] border border-slate bg-ink p-5">
      <View className="h-12 w-12 items-center justify-center self-center rounded-full bg-slate">
        <Icon name={icon} size={24} tone="gold" />
      </View>
      <Txt role="heading" size="title" heavy tone="white" className="text-center">
        {title}
      </Txt>
      {message && (
        <Txt size="small" tone="mist" className="text-center">
          {message}
        </Txt>
      )}
      {bill && <LiveBill {...bill} />}
      <View className="mt-2 gap-2">
        {choices.map(({ id, label, danger, secondary }) => (
          <ActionButton
            key={id}
            look={danger ? 'alarm' : secondary ? 'slate' : 'gold'}
            label={label}
            onPress={() => answer(id)}
          />
        ))}
        {cancel && <ActionButton look="quiet" label={cancel} onPress={() => answer(null)} />}
      </View>
    </View>
  );
}

export function DialogView(): ReactElement | null {
  const { state } = useDialogs();
  const question = useSyncExternalStore(state.subscribe, () => state.get().questions[0]);
  if (!question) return null;
  return (
    <DialogLayer label={question.title} onDismiss={() => question.cancel !== null && question.answer(null)}>
      <ScrollView
        className="flex-1 bg-black/60"
        contentContainerClassName="grow items-center justify-center px-4 py-12"
      >
        <Entrance key={question.key} motion="spring" style={{ width: '100%', maxWidth: 400 }}>
          <QuestionCard question={question} />
        </Entrance>
      </ScrollView>
    </DialogLayer>
  );
}
