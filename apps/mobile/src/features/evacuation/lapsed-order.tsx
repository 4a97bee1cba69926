import { standingOrders, type StandingOrder } from '@storm/core/evac/plain-answer';
import type { SavedLocation } from '@storm/core/places/place';
import { alertStrings } from '@storm/strings/alerts';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useNow } from '@/data/clock.ts';
import { useServerData } from '@/data/server-data.ts';
import { activatePlace } from '@/features/places/change-places.ts';
import { PointerSign } from '@/ui/pointer-sign.tsx';
import { useStrings } from '@/ui/wording.ts';
import { reportQuery } from './offline-packs.ts';
import { useEvacuation } from './use-evacuation.ts';

const anyExpired = (orders: StandingOrder[] = []): boolean => orders.some(({ hasExpired }) => hasExpired);

/**
 * An order's message runs out within a day, and leaves the alerts. The order stands until it is lifted.
 * The server is asked only while the place's saved report has such an order.
 */
export function useHasLapsedOrder(place: SavedLocation): boolean {
  const saved = useServerData(reportQuery(place), { enabled: false }).data;
  const enabled = anyExpired(
    standingOrders(saved?.orders ?? [], saved?.zone.zoneLetter ?? undefined, useNow()),
  );
  return anyExpired(useEvacuation(place, { enabled }).answer?.orders);
}

export function LapsedOrderSign({ place }: { place: SavedLocation }): ReactNode {
  const open = (): void => void activatePlace(place.id).then(() => router.navigate('/evacuation'));
  return (
    <PointerSign
      tone="watch"
      glyph={Megaphone}
      title={useStrings(alertStrings).orderMayStand}
      onPress={open}
    />
  );
}
