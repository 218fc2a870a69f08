import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SessionBar } from '@/components/session/SessionBar';
import { SessionMap } from '@/components/session/SessionMap';
import { SessionSheet } from '@/components/session/SessionSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Footer } from '@/components/ui/Page';
import { pinOf, type SessionRecord } from '@/domain/sessions';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { useSessionEnding } from '@/hooks/useSessionEnding';
import { useActiveRecord } from '@/hooks/useSessionRecord';

const BAR_HEIGHT = 76;
const SHEET_OVERLAP = 36;
/** Room for the map's three buttons. */
const LEAST_MAP_HEIGHT = 176;

function Session({ record }: { record: SessionRecord }): ReactElement {
  const { session } = record;
  const { end, remove } = useSessionEnding(record);
  const painted = useAfterPaint();
  const typing = useKeyboardShown();
  const [scrolled, setScrolled] = useState(false);
  const inset = { top: useSafeAreaInsets().top + BAR_HEIGHT, bottom: SHEET_OVERLAP };
  const roomy = Math.max(LEAST_MAP_HEIGHT, useWindowDimensions().height * 0.24);
  const mapHeight = pinOf(session) || session.locationStatus === 'pending' ? roomy : 24;
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-card">
      <SessionBar session={session} solid={scrolled} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          // A browser reports a covered screen as having no size and no offset.
          if (layoutMeasurement.height > 0) setScrolled(contentOffset.y > mapHeight);
        }}
        className="flex-1"
      >
        <View style={{ height: inset.top + mapHeight + inset.bottom }} className="bg-ground">
          {painted && <SessionMap record={record} inset={inset} />}
        </View>
        <View style={{ marginTop: -SHEET_OVERLAP }} className="gap-5 rounded-t-[40px] bg-card px-5 pb-4 pt-3">
          <View className="-mb-2 h-1.5 w-10 self-center rounded-full bg-line" />
          {painted && <SessionSheet record={record} onDiscard={remove} />}
        </View>
      </ScrollView>
      {painted && !typing && (
        <Footer>
          <ActionButton icon="flag" label="駐車を終了" onPress={end} />
        </Footer>
      )}
    </KeyboardAvoidingView>
  );
}

export function ActiveSession(): ReactElement | null {
  const active = useActiveRecord();
  // The session that has just ended stays drawn while the screen slides away.
  const [record, setRecord] = useState(active);
  if (active && active !== record) setRecord(active);
  return record && <Session key={record.session.id} record={record} />;
}
