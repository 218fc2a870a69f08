import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SettingsChip } from '@/components/map/SettingsChip';
import { Chip } from '@/components/ui/Chips';
import { Txt } from '@/components/ui/Txt';
import { LOCATION_PROBLEMS } from '@/constants/wording';
import { describeAccuracy, isRough } from '@/domain/fixes';
import { pinOf, type Session } from '@/domain/sessions';
import { usePinUndo, useRelocate, useSearch } from '@/hooks/useRelocate';
import { useRoutes } from '@/hooks/useRoutes';

function Remedies({ session }: { session: Session }): ReactElement {
  const routes = useRoutes();
  const relocate = useRelocate(session);
  const undo = usePinUndo();
  return (
    <View className="shrink flex-row flex-wrap justify-end gap-1.5">
      <SettingsChip problem={session.locationProblem} />
      {undo && <Chip label="元に戻す" onPress={undo} />}
      {isRough(session) && <Chip label="再取得" onPress={relocate} />}
      {!pinOf(session) && (
        <Chip label="ピンを置く" onPress={() => routes.navigate('FullMap', { sessionId: session.id, moving: true })} />
      )}
    </View>
  );
}

/** One row: how sure the pin is, and what can be done about it. */
export function LocationStatus({ session }: { session: Session }): ReactElement {
  const searching = useSearch() !== null;
  const hasPin = pinOf(session) !== null;
  return (
    <View>
      <View className="min-h-12 flex-row items-center justify-between gap-2 pl-1">
        <View className="max-w-[60%]">
          <Txt size="small" heavy tone={isRough(session) ? 'warn' : 'body'}>
            {hasPin ? describeAccuracy(session) : 'ピンは未設定'}
          </Txt>
          {hasPin && (
            <Txt size="caption" tone="muted" selectable>
              {session.addressLabel}
            </Txt>
          )}
        </View>
        {!searching && <Remedies session={session} />}
        {searching && hasPin && (
          <Txt size="caption" tone="muted" className="shrink">
            精度を上げています
          </Txt>
        )}
      </View>
      {hasPin && session.locationProblem && (
        <Txt size="caption" tone="warn" className="pl-1">
          {LOCATION_PROBLEMS[session.locationProblem]}
        </Txt>
      )}
    </View>
  );
}
