import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ui/ActionButton';
import { Footer } from '@/components/ui/Page';
import { pinOf, type SessionRecord } from '@/domain/sessions';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { useSessionEnding } from '@/hooks/useSessionEnding';

import { SessionMap } from './SessionMap';
import { SessionSheet } from './SessionSheet';

const BAR_HEIGHT = 76;
const SHEET_OVERLAP = 36;
/** Room for the map's three buttons. */
const LEAST_MAP_HEIGHT = 176;

interface Props {
  record: SessionRecord;
  /** Told whether the sheet has been scrolled up as far as the bar. */
  onMapCovered: (covered: boolean) => void;
}

/** Active session under its bar: the map, the sheet rising over it, and End. */
export function SessionBody({ record, onMapCovered }: Props): ReactElement {
  const { session } = record;
  const { end, remove } = useSessionEnding(record);
  const typing = useKeyboardShown();
  const inset = { top: useSafeAreaInsets().top + BAR_HEIGHT, bottom: SHEET_OVERLAP };
  const roomy = Math.max(LEAST_MAP_HEIGHT, useWindowDimensions().height * 0.24);
  const mapHeight = pinOf(session) || session.locationStatus === 'pending' ? roomy : 24;
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-card">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          // A browser reports a covered screen as having no size and no offset.
          if (layoutMeasurement.height > 0) onMapCovered(contentOffset.y > mapHeight);
        }}
        className="flex-1"
      >
        <View style={{ height: inset.top + mapHeight + inset.bottom }}>
          <SessionMap record={record} inset={inset} />
        </View>
        <View style={{ marginTop: -SHEET_OVERLAP }} className="gap-5 rounded-t-[40px] bg-card px-5 pb-4 pt-3">
          <View className="-mb-2 h-1.5 w-10 self-center rounded-full bg-line" />
          <SessionSheet record={record} onDiscard={remove} />
        </View>
      </ScrollView>
      {!typing && (
        <Footer>
          <ActionButton icon="flag" label="駐車を終了" onPress={end} />
        </Footer>
      )}
    </KeyboardAvoidingView>
  );
}
