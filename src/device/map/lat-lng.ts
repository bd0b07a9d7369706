import type { LatLng } from 'react-native-maps';

import type { Coordinates } from '@/data/position';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}
