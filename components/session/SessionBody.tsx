import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ui/ActionButton';
import { Footer } from '@/components/ui/Page';
import type { SessionRecord } from '@/domain/sessions';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { useRunningFee } from '@/hooks/useRunningFee';
import { useSessionEnding } from '@/hooks/useSessionEnding';
import { clamp } from '@/utils/clamp';

import { BAR_HEIGHT, SessionBar } from './SessionBar';
import { SessionMap } from './SessionMap';
import { SessionSheet } from './SessionSheet';

const SHEET_OVERLAP = 36;
/** The map gets the height that the bar, the fee, the spot and End leave it, within these bounds. */
const MAP = { othersHeight: 520, least: 114, most: 240 };
/** How far down the sheet the amount's figure is half hidden. */
const AMOUNT_DEPTH = 64;

/** The map, the sheet rising over it, and End, under the floating bar. */
export function SessionBody({ record }: { record: SessionRecord }): ReactElement {
  const { session } = record;
  const fee = useRunningFee(record);
  const { end, remove } = useSessionEnding(record);
  const typing = useKeyboardShown();
  const { top, bottom } = useSafeAreaInsets();
  const mapHeight = clamp(useWindowDimensions().height - top - bottom - MAP.othersHeight, MAP.least, MAP.most);
  const inset = { top: top + BAR_HEIGHT, bottom: SHEET_OVERLAP };
  const [hidden, setHidden] = useState<'nothing' | 'map' | 'amount'>('nothing');
  const amount = 'yen' in fee.amount ? fee.amount : null;
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-card">
      <SessionBar
        sessionId={session.id}
        startedAt={session.startedAt}
        solid={hidden !== 'nothing'}
        amount={hidden === 'amount' ? amount : null}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          // A browser reports a covered screen as having no size and no offset.
          if (layoutMeasurement.height === 0) return;
          const under = contentOffset.y - mapHeight;
          setHidden(under > AMOUNT_DEPTH ? 'amount' : under > 0 ? 'map' : 'nothing');
        }}
        className="flex-1"
      >
        <SessionMap record={record} height={mapHeight} inset={inset} />
        <View style={{ marginTop: -SHEET_OVERLAP }} className="gap-2.5 rounded-t-[40px] bg-card px-5 pb-4 pt-2">
          <View className="-mb-1 h-1.5 w-10 self-center rounded-full bg-line" />
          <SessionSheet record={record} fee={fee} onDiscard={remove} />
        </View>
      </ScrollView>
      {!typing && (
        <Footer>
          {/* Until there is an amount, the way to one is the main action. */}
          <ActionButton look={amount ? 'main' : 'outline'} icon="flag" label="駐車を終了" onPress={end} />
        </Footer>
      )}
    </KeyboardAvoidingView>
  );
}
