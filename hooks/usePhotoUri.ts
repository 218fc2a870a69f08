import { useCallback, useEffect } from 'react';

import { useRuntime } from '@/context/runtime';

import { useLoaded } from './useLoaded';

export function usePhotoUri(filePath: string): string | undefined {
  const { photoFiles } = useRuntime().device;
  const uri = useLoaded(useCallback(() => photoFiles.open(filePath), [photoFiles, filePath]));
  useEffect(() => (uri ? () => photoFiles.release(uri) : undefined), [photoFiles, uri]);
  return uri;
}
