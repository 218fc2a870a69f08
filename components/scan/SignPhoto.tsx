import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/session/PhotoStrip';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import type { SessionRecord } from '@/domain/sessions';
import { formatDayClock } from '@/utils/format';

/** The signs that a stay's plan was read from, as the driver's evidence of the price. */
export function SignPhoto({ record }: { record: SessionRecord }): ReactElement | null {
  const signs = record.photos.filter(({ kind }) => kind === 'sign');
  if (signs.length === 0) return null;
  return (
    <Card title="料金看板の写真">
      <View className="flex-row flex-wrap gap-3">
        {signs.map((photo, index) => (
          <View key={photo.id} className="gap-1">
            <Thumbnail photo={photo} label={`看板の写真${index + 1}を開く`} className="h-24 w-32" />
            <Txt size="caption" tone="muted">
              {formatDayClock(photo.createdAt)} 保存
            </Txt>
          </View>
        ))}
      </View>
    </Card>
  );
}
