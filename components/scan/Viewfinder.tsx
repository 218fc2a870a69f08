import { CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useInForeground } from '@/hooks/useVisible';

import type { ViewfinderProps } from './viewfinderProps';

/**
 * Android would take the sensor's largest size, and cannot draw more than about 26 megapixels. It falls back to the
 * nearest smaller size. iOS accepts only its own presets here.
 */
const ANDROID_PICTURE_SIZE = '4032x3024';

export function Viewfinder({ ref, torch, onState }: ViewfinderProps): ReactElement | null {
  const camera = useRef<CameraView>(null);
  const [permission, , readPermission] = useCameraPermissions({ request: true, get: false });
  const inForeground = useInForeground();
  const granted = permission?.granted;

  useEffect(() => {
    if (granted !== undefined) onState(granted ? 'starting' : 'refused');
  }, [granted, onState]);
  // The driver may be back from allowing the camera in the system's settings.
  useEffect(() => {
    if (inForeground && granted === false) void readPermission();
  }, [inForeground, granted, readPermission]);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!camera.current) throw new Error('The camera is not running');
      return (await camera.current.takePictureAsync({ quality: 0.8, exif: false })).uri;
    },
  }));

  if (!granted) return null;
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      pictureSize={Platform.OS === 'android' ? ANDROID_PICTURE_SIZE : undefined}
      enableTorch={torch}
      onCameraReady={() => onState('ready')}
      onMountError={() => onState('broken')}
    />
  );
}
