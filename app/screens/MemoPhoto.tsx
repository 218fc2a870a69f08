import type { ReactElement } from 'react';

import { PageFrame } from '@/components/ui/Page';
import { RoundButton } from '@/components/ui/RoundButton';
import { ZoomablePicture } from '@/components/ui/ZoomablePicture';
import type { Photo } from '@/domain/sessions';
import { usePhotoRemoval } from '@/hooks/usePhotoRemoval';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import type { ScreenProps } from '@/hooks/useRoutes';
import { useSessionRecord } from '@/hooks/useSessionRecord';

const TITLES = { spot: 'とめた場所の写真', sign: '料金看板の写真' };

function Picture({ photo }: { photo: Photo }): ReactElement | undefined {
  const uri = usePhotoUri(photo.filePath);
  return uri ? <ZoomablePicture uri={uri} label={TITLES[photo.kind]} /> : undefined;
}

export function MemoPhoto({ route, navigation }: ScreenProps<'MemoPhoto'>): ReactElement {
  const removePhoto = usePhotoRemoval();
  const photo = useSessionRecord(route.params.sessionId)?.photos.find(({ id }) => id === route.params.photoId);
  const remove = async (shown: Photo): Promise<void> => {
    if (await removePhoto(shown)) navigation.goBack();
  };
  return (
    <PageFrame
      title={TITLES[photo?.kind ?? 'spot']}
      aside={photo && <RoundButton icon="trash-outline" label="この写真を削除" onPress={() => remove(photo)} />}
    >
      {photo && <Picture photo={photo} />}
    </PageFrame>
  );
}
