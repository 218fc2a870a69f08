import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { LOCATION_PROBLEMS, NO_LOCATION } from '@/constants/wording';
import { FIX_WAIT_MS } from '@/domain/fixes';
import type { Session } from '@/domain/sessions';
import { useElapsed } from '@/hooks/useClock';
import { useRelocate, useSearch } from '@/hooks/useRelocate';
import { SECOND_MS } from '@/utils/jst';

function SecondsLeft({ since }: { since: number }): string {
  return `（あと最大${Math.max(1, (FIX_WAIT_MS - useElapsed(since)) / SECOND_MS)}秒）`;
}

function Failure({ session }: { session: Session }): ReactElement {
  const relocate = useRelocate(session);
  return (
    <View className="max-h-full flex-row items-center gap-2 rounded-[18px] bg-warn-tint px-3 py-2">
      <ScrollView nestedScrollEnabled tabIndex={0} className="max-h-full flex-1">
        <Txt size="barLabel" heavy tone="warn">
          {NO_LOCATION}
        </Txt>
        {/* A search can end with its result unsaved, which leaves the session with no reason. */}
        <Txt size="barLabel">{LOCATION_PROBLEMS[session.locationProblem ?? 'interrupted']}</Txt>
      </ScrollView>
      {/* The map's height is fixed, so the label grows only as a bar's does. */}
      <Tappable
        once
        onPress={relocate}
        className="min-h-12 justify-center rounded-[16px] border border-line bg-card px-3"
      >
        <Txt size="barLabel" heavy>
          再取得
        </Txt>
      </Tappable>
    </View>
  );
}

/** Stands where the map would: how the search is going, or why it failed and the way to try again. */
export function MissingPin({ session }: { session: Session }): ReactElement {
  const search = useSearch();
  if (!search) return <Failure session={session} />;
  return (
    <Txt size="small" heavy className="text-center">
      位置を取得しています{search.since !== null && <SecondsLeft since={search.since} />}
    </Txt>
  );
}
