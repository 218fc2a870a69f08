import type { ReactElement } from 'react';
import { View } from 'react-native';

import { undoPinChange } from '@/actions/locate';
import { PinCaption } from '@/components/map/PinCaption';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Progress } from '@/components/ui/Progress';
import { Txt } from '@/components/ui/Txt';
import { LOCATION_PROBLEMS, NO_LOCATION } from '@/constants/wording';
import { useRuntime, useSnapshot } from '@/context/runtime';
import { FIX_WAIT_MS } from '@/domain/fixes';
import { type LocationProblem, pinOf, type Session } from '@/domain/sessions';
import { useAttempt } from '@/hooks/useAttempt';
import { useElapsed } from '@/hooks/useClock';
import { useRelocate } from '@/hooks/useRelocate';
import { useRoutes } from '@/hooks/useRoutes';
import { openSystemSettings, type SettingsPage } from '@/services/systemSettings';
import { SECOND_MS } from '@/utils/jst';

const SETTINGS_PAGES: Partial<Record<LocationProblem, SettingsPage>> = {
  denied: 'app',
  approximate: 'app',
  servicesOff: 'locationServices',
};

function Searching({ since }: { since: number }): ReactElement {
  const waited = useElapsed(since);
  return (
    <>
      <Txt size="small" heavy>
        位置を取得しています（あと最大{Math.max(1, (FIX_WAIT_MS - waited) / SECOND_MS)}秒）
      </Txt>
      <Progress label="位置の取得" fraction={waited / FIX_WAIT_MS} />
    </>
  );
}

function Problem({ session, problem }: { session: Session; problem: LocationProblem }): ReactElement {
  const routes = useRoutes();
  const relocate = useRelocate(session);
  const hasPin = pinOf(session) !== null;
  const page = SETTINGS_PAGES[problem];
  return (
    <Notice
      look="warn"
      icon="location-outline"
      title={hasPin ? 'おおよその位置です' : NO_LOCATION}
      text={LOCATION_PROBLEMS[problem]}
    >
      <View className="flex-row flex-wrap gap-2">
        {page && openSystemSettings && (
          <ActionButton look="outline" label="設定を開く" onPress={() => openSystemSettings?.(page)} className="grow" />
        )}
        <ActionButton look="outline" label="再取得" onPress={relocate} className="grow" />
        {!hasPin && (
          <ActionButton
            look="outline"
            label="ピンを置く"
            onPress={() => routes.navigate('FullMap', { sessionId: session.id, moving: true })}
            className="grow"
          />
        )}
      </View>
      <Txt size="caption" tone="muted">
        再取得すると、いまいる場所を車の位置として記録します。
      </Txt>
    </Notice>
  );
}

/** How sure the pin is, or how the search for it is going, or why there is none and the way out. */
export function LocationStatus({ session }: { session: Session }): ReactElement {
  const runtime = useRuntime();
  const attempt = useAttempt();
  const search = useSnapshot((state) => state.search);
  const undoable = useSnapshot((state) => state.placeToRestore !== null);
  const hasPin = pinOf(session) !== null;
  // A search can end with its result unsaved, which leaves the session pending with nothing under way.
  const problem = session.locationProblem ?? (hasPin ? null : 'interrupted');
  return (
    <View className="gap-2">
      {hasPin && <PinCaption place={session} />}
      {search?.since === null && (
        <Txt size="small" heavy>
          位置情報の許可を確認しています
        </Txt>
      )}
      {search?.since != null && <Searching since={search.since} />}
      {!search && problem && <Problem session={session} problem={problem} />}
      {!search && undoable && (
        <ActionButton
          look="soft"
          icon="arrow-undo"
          label="ピンを元に戻す"
          onPress={() => attempt(() => undoPinChange(runtime))}
        />
      )}
    </View>
  );
}
