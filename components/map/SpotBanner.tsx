import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/session/PhotoStrip';
import { Txt } from '@/components/ui/Txt';
import { type SessionRecord, spotOf } from '@/domain/sessions';
import { spotPhotos } from '@/domain/spot';

/** The floor, the bay, the note and the latest photo, large enough to read while walking. */
export function SpotBanner({ record }: { record: SessionRecord }): ReactElement | null {
  const spot = spotOf(record.session);
  const note = record.session.note.trim();
  const photo = spotPhotos(record).at(-1);
  const hasWords = spot !== '' || note !== '';
  if (!hasWords && !photo) return null;
  return (
    <View className="flex-row items-center gap-3 self-stretch rounded-[24px] border border-line bg-ink p-3">
      {hasWords && (
        <View className="flex-1 px-2">
          {spot !== '' && (
            <Txt size="headline" heavy tone="gold">
              {spot}
            </Txt>
          )}
          {note !== '' && (
            <Txt heavy tone="white" numberOfLines={3}>
              {note}
            </Txt>
          )}
        </View>
      )}
      {photo && <Thumbnail photo={photo} label="最新の写真を開く" className={hasWords ? 'h-16 w-16' : 'h-36 flex-1'} />}
    </View>
  );
}
