import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMap, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { BRAND, LIGHT } from '@/constants/palette';
import { fromRegion, toRegion, type Viewport } from '@/domain/viewport';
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
export function NativeMap({ view, interactive, inset, ready, onLoaded, onSnapshot }: NativeMapProps): ReactElement {
  const { pin, own, accuracyM, viewport, untouched, change } = view;
  const map = useRef<GoogleMap>(null);
  const reported = useRef<Viewport>(null);
  const [laidOut, setLaidOut] = useState(false);
  const [pictured, setPictured] = useState(false);

  useEffect(() => {
    if (laidOut && viewport !== reported.current) map.current?.animateToRegion(toRegion(viewport), 200);
  }, [laidOut, viewport]);

  const picturing = onSnapshot !== undefined && ready && untouched && pin !== null && !pictured;
  const deliver = useEffectEvent((pngBase64: string | undefined) => {
    if (pngBase64) onSnapshot?.(pngBase64);
    setPictured(true);
  });
  useEffect(() => {
    if (!picturing) return;
    const timer = setTimeout(async () => {
      deliver(await map.current?.takeSnapshot({ format: 'png', result: 'base64' }).catch(() => undefined));
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [picturing]);

  return (
    <GoogleMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(viewport)}
      // On Android, padding set before the map is ready is lost or throws.
      mapPadding={laidOut ? { ...inset, left: 0, right: 0 } : undefined}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setLaidOut(true)}
      onMapLoaded={onLoaded}
      onPress={({ nativeEvent: { coordinate: at } }) =>
        interactive && change((last) => ({ ...last, centre: { lat: at.latitude, lng: at.longitude } }))
      }
      onRegionChangeStart={(_region, { isGesture }) => isGesture && view.startGliding()}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (!isGesture && !view.gliding) return;
        const moved = fromRegion(region);
        reported.current = moved;
        change(() => moved);
      }}
    >
      {pin && accuracyM !== null && (
        <Circle center={coordinate(pin)} radius={accuracyM} fillColor={`${BRAND.gold}40`} strokeColor={LIGHT.muted} />
      )}
      {pin && (
        <Marker coordinate={coordinate(pin)} anchor={MIDDLE} zIndex={1}>
          <CarMarker />
        </Marker>
      )}
      {/* The widget keeps its picture for hours, so the driver's position stays out of it. It comes last because, on Android, a child added before another takes that one's place. */}
      {own && !picturing && (
        <Marker coordinate={coordinate(own)} anchor={MIDDLE}>
          <OwnMarker />
        </Marker>
      )}
    </GoogleMap>
  );
}
