import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { isRough } from '@/domain/fixes';
import { type Session, type SessionRecord, spotOf } from '@/domain/sessions';
import { noteLineOf, spotPhotos } from '@/domain/spot';
import { useRoutes } from '@/hooks/useRoutes';

import { PhotoImage } from './PhotoStrip';

const INVITATION = { title: '階・車室番号をメモ', detail: '目印や写真も残せます' };
const URGING = { title: '階・車室番号を残すと確実', detail: 'ピンだけでは見つけにくい場所です' };

/** Whether the pin alone will not lead the driver back. */
const needsMemo = (session: Session): boolean =>
  session.endedAt === null && session.locationStatus !== 'pending' && (session.lat === null || isRough(session));

function Prompt({ urgent }: { urgent: boolean }): ReactElement {
  const { title, detail } = urgent ? URGING : INVITATION;
  return (
    <>
      <View className="flex-1">
        <Txt heavy tone={urgent ? 'warn' : 'body'}>
          {title}
        </Txt>
        <Txt size="caption" tone={urgent ? 'warn' : 'muted'}>
          {detail}
        </Txt>
      </View>
      <Icon name="add-circle" size={26} tone={urgent ? 'warn' : 'body'} />
    </>
  );
}

function Summary({ record }: { record: SessionRecord }): ReactElement {
  const spot = spotOf(record.session);
  const note = noteLineOf(record.session);
  const photo = spotPhotos(record).at(-1);
  return (
    <>
      <View className="flex-1">
        {spot !== '' && (
          <Txt size="barTitle" heavy tone="gold" numberOfLines={1}>
            {spot}
          </Txt>
        )}
        {(note !== '' || spot === '') && (
          <Txt size="small" heavy={spot === ''} tone="white" numberOfLines={spot ? 1 : 2}>
            {note || 'とめた場所の写真'}
          </Txt>
        )}
      </View>
      {photo && (
        <View className="h-12 w-12 overflow-hidden rounded-[12px] bg-slate">
          <PhotoImage photo={photo} />
        </View>
      )}
      <Txt size="barLabel" heavy tone="mist">
        編集
      </Txt>
    </>
  );
}

/** Floor, bay, note and photo in one card, as tall empty as filled, which opens their editor. */
export function SpotCard({ record }: { record: SessionRecord }): ReactElement {
  const routes = useRoutes();
  const { session } = record;
  const filled = spotOf(session) !== '' || noteLineOf(session) !== '' || spotPhotos(record).length > 0;
  const urgent = needsMemo(session);
  const ground = filled ? 'border-line bg-ink' : urgent ? 'border-soon bg-warn-tint' : 'border-field bg-field';
  return (
    <Tappable
      testID="spot"
      onPress={() => routes.navigate('SpotEditor', { sessionId: session.id })}
      className={`min-h-16 flex-row items-center gap-3 self-stretch rounded-[20px] border px-4 py-1 ${ground}`}
    >
      {filled ? <Summary record={record} /> : <Prompt urgent={urgent} />}
    </Tappable>
  );
}
