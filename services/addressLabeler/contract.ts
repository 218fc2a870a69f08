import type { LatLng } from '@/utils/geo';

export interface AddressLabeler {
  label(place: LatLng): string;
}
