import type { ReactElement } from 'react';

import { PageFrame } from '@/components/ui/Page';
import { RoundButton } from '@/components/ui/RoundButton';
import { ZoomablePicture } from '@/components/ui/ZoomablePicture';
import type { Photo } from '@/domain/sessions';
import { usePhotoRemoval } from '@/hooks/usePhotoRemoval';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import type { ScreenProps } from '@/hooks/useRoutes';
import { useSessionRecord } from '@/hooks/useSessionRecord';

function Picture({ photo }: { photo: Photo }): ReactElement | undefined {
  const uri = usePhotoUri(photo.filePath);
  return uri ? <ZoomablePicture uri={uri} label="メモの写真" /> : undefined;
}

export function MemoPhoto({ route, navigation }: ScreenProps<'MemoPhoto'>): ReactElement {
  const removePhoto = usePhotoRemoval();
  const photo = useSessionRecord(route.params.sessionId)?.photos.find(({ id }) => id === route.params.photoId);
  const remove = async (shown: Photo): Promise<void> => {
    if (await removePhoto(shown)) navigation.goBack();
  };
  return (
    <PageFrame
      title="写真"
      aside={photo && <RoundButton icon="trash-outline" label="この写真を削除" onPress={() => remove(photo)} />}
    >
      {photo && <Picture photo={photo} />}
    </PageFrame>
  );
}
