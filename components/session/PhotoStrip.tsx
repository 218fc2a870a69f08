import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import type { Photo, SessionRecord } from '@/domain/sessions';
import { spotPhotos } from '@/domain/spot';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useRoutes } from '@/hooks/useRoutes';

/** Fills its parent. */
export function PhotoImage({ photo }: { photo: Photo }): ReactElement | null {
  const uri = usePhotoUri(photo.filePath);
  // A cached copy would outlive the photo's deletion.
  return uri ? <Image source={{ uri }} accessibilityLabel="" cachePolicy="none" style={{ flex: 1 }} /> : null;
}

interface ThumbnailProps {
  photo: Photo;
  label: string;
  className: string;
}

export function Thumbnail({ photo, label, className }: ThumbnailProps): ReactElement {
  const routes = useRoutes();
  return (
    <Tappable
      aria-label={label}
      onPress={() => routes.navigate('MemoPhoto', { sessionId: photo.sessionId, photoId: photo.id })}
      className={`overflow-hidden rounded-[18px] bg-field ${className}`}
    >
      <PhotoImage photo={photo} />
    </Tappable>
  );
}

/** The camera, then the spot's photos with the newest first, in one row whose height never changes. */
export function PhotoStrip({ record }: { record: SessionRecord }): ReactElement {
  const routes = useRoutes();
  const thumbnails = spotPhotos(record).map((photo, index) => (
    <Thumbnail key={photo.id} photo={photo} label={`写真${index + 1}を開く`} className="min-h-20 w-20" />
  ));
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" className="grow-0" contentContainerClassName="gap-2">
      <Tappable
        onPress={() => routes.navigate('Capture', { purpose: 'memo', sessionId: record.session.id })}
        className="min-h-20 items-center justify-center gap-1 rounded-[18px] bg-field px-4"
      >
        <Icon name="camera" size={26} />
        <Txt size="small" heavy>
          写真を撮る
        </Txt>
      </Tappable>
      {thumbnails.reverse()}
    </ScrollView>
  );
}
