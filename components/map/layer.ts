import type { MapView } from '@/hooks/useMapView';

/** What both the grid and the native map are given. */
export interface LayerProps {
  view: MapView;
  interactive: boolean;
  /** The room that controls and sheets take. The view is centred in what is left. */
  inset: { top: number; bottom: number };
}

export interface NativeMapProps extends LayerProps {
  /** Whether tiles are on screen. */
  ready: boolean;
  onLoaded: () => void;
  /** Given a PNG once for each pin. */
  onSnapshot?: (pngBase64: string) => void;
}
