import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Tappable } from '@/components/ui/Tappable';
import type { Photo, SessionRecord } from '@/domain/sessions';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useRoutes } from '@/hooks/useRoutes';

export function Thumbnail({
  photo,
  label,
  className,
}: {
  photo: Photo;
  label: string;
  className: string;
}): ReactElement {
  const routes = useRoutes();
  const uri = usePhotoUri(photo.filePath);
  return (
    <Tappable
      aria-label={label}
      onPress={() => routes.navigate('MemoPhoto', { sessionId: photo.sessionId, photoId: photo.id })}
      className={`overflow-hidden rounded-[18px] bg-field ${className}`}
    >
      {/* A cached copy would outlive the photo's deletion. */}
      {uri && <Image source={{ uri }} accessibilityLabel="" cachePolicy="none" style={{ flex: 1 }} />}
    </Tappable>
  );
}

export function PhotoStrip({ record: { session, photos } }: { record: SessionRecord }): ReactElement {
  const routes = useRoutes();
  return (
    <>
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photos.map((photo, index) => (
            <Thumbnail
              key={photo.id}
              photo={photo}
              label={`写真${index + 1}を開く`}
              className="aspect-square w-[31%]"
            />
          ))}
        </View>
      )}
      <ActionButton
        look="soft"
        icon="camera"
        label="写真を撮る"
        onPress={() => routes.navigate('Capture', { purpose: 'memo', sessionId: session.id })}
      />
    </>
  );
}
