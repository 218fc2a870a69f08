import type { ReactElement } from 'react';
import { View } from 'react-native';

import { saveMemo } from '@/actions/sessions';
import { Section } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Txt } from '@/components/ui/Txt';
import { useRuntime } from '@/context/runtime';
import { isRough } from '@/domain/fixes';
import { FLOORS, type Session, type SessionRecord, spotOf } from '@/domain/sessions';
import { useAttempt } from '@/hooks/useAttempt';
import { useMemoText } from '@/hooks/useMemoText';

import { PhotoStrip, Thumbnail } from './PhotoStrip';

const FLOOR_OPTIONS = FLOORS.map((floor) => [floor, floor] as const);

/** The floor, the bay and the latest photo, large enough to read while walking. */
export function SpotBanner({ record: { session, photos } }: { record: SessionRecord }): ReactElement | null {
  const spot = spotOf(session);
  const photo = photos.at(-1);
  if (!spot && !photo) return null;
  return (
    <View className="flex-row items-center gap-3 self-stretch rounded-[24px] border border-line bg-ink p-3">
      {spot !== '' && (
        <View className="flex-1 px-2">
          <Txt size="caption" heavy tone="mist">
            とめた場所
          </Txt>
          <Txt size={spot.length <= 8 ? 'figure' : 'headline'} heavy tone="gold">
            {spot}
          </Txt>
        </View>
      )}
      {photo && <Thumbnail photo={photo} label="最新の写真を開く" className={spot ? 'h-20 w-20' : 'h-36 flex-1'} />}
    </View>
  );
}

export function NoteField({ session }: { session: Session }): ReactElement {
  return <Field label="メモ" placeholder="例 エレベーターの近く" multiline {...useMemoText(session, 'note')} />;
}

/** What a pin cannot tell. None of it is required, and each part saves itself. */
export function SpotMemo({ record }: { record: SessionRecord }): ReactElement {
  const runtime = useRuntime();
  const attempt = useAttempt();
  const { session } = record;
  const bay = useMemoText(session, 'bay');
  return (
    <Section title="場所のメモ">
      {isRough(session) && (
        <Txt size="small" tone="warn">
          屋内や地下では位置がずれます。階や車室番号、写真を残しておくと確実です。
        </Txt>
      )}
      <Choices
        label="階"
        options={FLOOR_OPTIONS}
        value={session.floor}
        onChange={(floor) =>
          attempt(() => saveMemo(runtime, session.id, 'floor', floor === session.floor ? '' : floor))
        }
      />
      <Field
        label="車室番号"
        placeholder="例 C-12（精算にも使います）"
        autoCapitalize="characters"
        autoCorrect={false}
        {...bay}
      />
      <PhotoStrip record={record} />
      <NoteField session={session} />
    </Section>
  );
}
