import { formatCoordinates } from '@/utils/format';

import type { AddressLabeler } from './contract';

/** Labels a place with its coordinates, since geocoding would send it off the phone. */
export const addressLabeler: AddressLabeler = { label: formatCoordinates };
