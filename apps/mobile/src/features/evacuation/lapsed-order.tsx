import type { SavedLocation } from '@storm/core/places/place';
import { alertStrings } from '@storm/strings/alerts';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useServerData } from '@/data/server-data.ts';
import { activatePlace } from '@/features/places/change-places.ts';
import { SignTitle } from '@/ui/sign-title.tsx';
import { Sign } from '@/ui/sign.tsx';
import { useStrings } from '@/ui/wording.ts';
import { reportQuery } from './offline-packs.ts';
import { useEvacuation } from './use-evacuation.ts';

/**
 * An order's message runs out within a day, and leaves the alerts. The order stands until it is lifted.
 * The server is asked only while the place's saved report has an order.
 */
export function useHasLapsedOrder(place: SavedLocation): boolean {
  const saved = useServerData(reportQuery(place), { enabled: false }).data;
  const { answer } = useEvacuation(place, { enabled: !!saved?.orders.some(({ lifts }) => !lifts) });
  return !!answer?.orders.some(({ hasExpired }) => hasExpired);
}

export function LapsedOrderSign({ place }: { place: SavedLocation }): ReactNode {
  const open = (): void => void activatePlace(place.id).then(() => router.navigate('/evacuation'));
  return (
    <Sign compact tone="watch" onPress={open}>
      <SignTitle
        variant="strong"
        mostScale={1.3}
        glyph={Megaphone}
        title={useStrings(alertStrings).orderMayStand}
        leads
      />
    </Sign>
  );
}
