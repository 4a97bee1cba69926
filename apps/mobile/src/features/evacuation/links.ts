import type { LatLon } from '@storm/core/geo/point';
import { Platform } from 'react-native';
import { openLink } from '@/ui/link.tsx';

export const LINKS = {
  orders: 'https://www.floridadisaster.org/evacuation-orders/',
  knowYourZone: 'https://www.floridadisaster.org/knowyourzone/',
  emergency: 'tel:911',
};

/** Hands a point or an address to the phone's maps app. Where the trip starts is left to that app. */
export function openDirections(to: LatLon | string): void {
  const destination =
    typeof to === 'string' ? encodeURIComponent(to) : `${to.lat.toFixed(5)},${to.lon.toFixed(5)}`;
  openLink(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${destination}&dirflg=d`,
      android: `geo:0,0?q=${destination}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
    }),
  );
}
