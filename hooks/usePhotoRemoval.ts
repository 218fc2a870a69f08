import { deletePhoto } from '@/actions/photos';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import type { Photo } from '@/domain/sessions';

import { useAttempt } from './useAttempt';

/** Deletes a photo after asking. Resolves with whether it is gone. */
export function usePhotoRemoval(): (photo: Photo) => Promise<boolean> {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const attempt = useAttempt();
  return async (photo) =>
    (await dialogs.confirm({ icon: 'trash', title: 'この写真を削除しますか？', action: '削除する', danger: true })) &&
    attempt(() => deletePhoto(runtime, photo));
}
