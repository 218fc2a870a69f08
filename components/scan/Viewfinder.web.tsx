import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';

import type { ViewfinderProps } from './viewfinderProps';

/** expo-camera's browser version takes the default 640 by 480, too few pixels for small print, and mirrors a webcam. */
const WANTED: MediaTrackConstraints = { facingMode: 'environment', width: { ideal: 1920 }, height: { ideal: 1440 } };

const stop = (stream: MediaStream): void => stream.getTracks().forEach((track) => track.stop());

export function Viewfinder({ ref, torch, onState }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [stream, setStream] = useState<MediaStream | null>(null);

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: WANTED });
    opening.then(setStream, (error: Error) => onState(error.name === 'NotAllowedError' ? 'refused' : 'broken'));
    return () => void opening.then(stop, () => undefined);
  }, [onState]);

  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);

  useEffect(() => {
    // A camera with no torch refuses or ignores this.
    const lit = { advanced: [{ torch } as MediaTrackConstraintSet], ...WANTED };
    stream
      ?.getVideoTracks()[0]
      ?.applyConstraints(lit)
      .catch(() => undefined);
  }, [stream, torch]);

  useImperativeHandle(ref, () => ({
    async capture() {
      const frame = video.current!;
      const canvas = new OffscreenCanvas(frame.videoWidth, frame.videoHeight);
      canvas.getContext('2d')?.drawImage(frame, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }));
    },
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={() => onState('ready')}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}
