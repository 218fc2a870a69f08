import type { MapView, Scene } from '@/hooks/useMapView';

/** The room that bars and sheets take. The view is centred in what is left. */
export interface Inset {
  top: number;
  bottom: number;
}

export const NO_INSET: Inset = { top: 0, bottom: 0 };

export interface NativeMapProps {
  scene: Scene;
  /** Given only where the driver can move the map. */
  controls?: Pick<MapView, 'gliding' | 'change' | 'startGliding'>;
  inset: Inset;
  /** Whether tiles are on screen. */
  ready: boolean;
  onLoaded: () => void;
  /** Given a PNG once for each pin. */
  onSnapshot?: (pngBase64: string) => void;
}
