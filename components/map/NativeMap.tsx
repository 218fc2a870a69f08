import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMap, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { BRAND, LIGHT } from '@/constants/palette';
import { fromRegion, toRegion, viewAround, type Viewport } from '@/domain/viewport';
import { followsPress } from '@/hooks/useSingleTap';
import { pictureOfMap } from '@/services/glances/mapPicture';
import type { LatLng } from '@/utils/geo';

import type { NativeMapProps } from './layer';
import { CarMarker, OwnMarker } from './Markers';

/** Time for the camera to arrive and the marker to be drawn. */
const SETTLE_MS = 1500;
const MIDDLE = { x: 0.5, y: 0.5 };

const coordinate = ({ lat, lng }: LatLng): { latitude: number; longitude: number } => ({
  latitude: lat,
  longitude: lng,
});

/** Google's map, mounted anew for each pin. It must not be mounted in a build without a key. */
export function NativeMap({ scene, controls, inset, ready, onLoaded, onSnapshot }: NativeMapProps): ReactElement {
  const { pin, own, lost, room } = scene;
  const map = useRef<GoogleMap>(null);
  const reported = useRef<Viewport>(null);
  const [laidOut, setLaidOut] = useState(false);
  const [pictured, setPictured] = useState(false);
  // The widget keeps its picture for hours, so that shows the car alone.
  const picturing = onSnapshot !== undefined && ready && pin !== null && !pictured;
  const portrait = useMemo(() => pin && viewAround(pin, room), [pin, room]);
  const viewport = (picturing && portrait) || scene.viewport;

  useEffect(() => {
    if (laidOut && viewport !== reported.current) map.current?.animateToRegion(toRegion(viewport, room), 200);
  }, [laidOut, viewport, room]);

  const deliver = useEffectEvent((pngBase64: string | undefined) => {
    if (pngBase64) onSnapshot?.(pngBase64);
    setPictured(true);
  });
  useEffect(() => {
    if (!picturing) return;
    const timer = setTimeout(async () => {
      deliver(map.current ? await pictureOfMap(map.current).catch(() => undefined) : undefined);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [picturing]);

  return (
    <GoogleMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(viewport, room)}
      // On Android, padding set before the map is ready is lost or throws.
      mapPadding={laidOut ? { ...inset, left: 0, right: 0 } : undefined}
      scrollEnabled={controls !== undefined}
      zoomEnabled={controls !== undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setLaidOut(true)}
      onMapLoaded={onLoaded}
      onPress={({ nativeEvent: { coordinate: at } }) =>
        followsPress() ||
        controls?.change((last) => ({ ...last, centre: { lat: at.latitude, lng: at.longitude, accuracyM: null } }))
      }
      onRegionChangeStart={(_region, { isGesture }) => isGesture && controls?.startGliding()}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (!isGesture && !controls?.gliding) return;
        const moved = fromRegion(region, room);
        reported.current = moved;
        controls?.change(() => moved);
      }}
    >
      {pin && pin.accuracyM !== null && (
        <Circle
          center={coordinate(pin)}
          radius={pin.accuracyM}
          fillColor={`${BRAND.gold}40`}
          strokeColor={LIGHT.muted}
        />
      )}
      {pin && (
        <Marker coordinate={coordinate(pin)} anchor={MIDDLE} zIndex={1}>
          <CarMarker />
        </Marker>
      )}
      {/* The driver comes last because, on Android, a child added before another takes that one's place. */}
      {own && !picturing && (
        <Marker coordinate={coordinate(own)} anchor={MIDDLE}>
          <OwnMarker lost={lost} />
        </Marker>
      )}
    </GoogleMap>
  );
}
