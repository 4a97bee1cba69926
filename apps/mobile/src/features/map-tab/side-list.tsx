import type { SavedLocation } from '@storm/core/places/place';
import { SPACE } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EventRow } from '@/features/alerts/event-row.tsx';
import { usePlaceAlerts } from '@/features/alerts/status.ts';
import { useColors } from '@/ui/theme.ts';
import { useMapLayout } from './map-layout.ts';
import { PlaceChip } from './place-chip.tsx';
import { PlaceSign } from './place-sign.tsx';

interface SideListProps {
  place: SavedLocation;
  /** The one that is open. */
  sheet: ReactNode;
  /** The forecast. */
  children: ReactNode;
}

/** Beside a wide map: the place, its sign, its alerts and its forecast. A sheet opens in the list's room. */
export function SideList({ place, sheet, children }: SideListProps): ReactNode {
  const [{ surface, rule }, { tight }] = [useColors(), useMapLayout()];
  const { alerts = [] } = usePlaceAlerts(place) ?? {};
  const head = (
    <View style={styles.head}>
      <PlaceChip place={place} />
      <PlaceSign place={place} />
    </View>
  );
  return (
    <View style={[styles.list, { backgroundColor: surface, borderColor: rule }]}>
      {!tight && head}
      <ScrollView role="region" aria-label={place.name} tabIndex={0} style={!!sheet && styles.hidden}>
        {tight && head}
        {alerts.map((alert) => (
          <EventRow key={alert.eventKey} covered={[{ alert, place }]} />
        ))}
        {children}
      </ScrollView>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { width: '45%', maxWidth: 400, borderRightWidth: 1 },
  head: { gap: SPACE.s, padding: SPACE.s },
  hidden: { display: 'none' },
});
