import type { SavedLocation } from '@storm/core/places/place';
import { SPACE } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EventRow } from '@/features/alerts/event-row.tsx';
import { usePlaceAlerts } from '@/features/alerts/status.ts';
import type { OpenSheet } from '@/features/map-state/selection.ts';
import { useColors } from '@/ui/theme.ts';
import { useMapLayout } from './map-layout.ts';
import { MapSheet } from './map-sheet.tsx';
import { PlaceChip } from './place-chip.tsx';
import { PlaceSign } from './place-sign.tsx';
import { SheetBody } from './sheet-body.tsx';

const FORECAST = { kind: 'forecast' } as const;

/** Beside a wide map: the place, its sign, its alerts and its forecast. A sheet opens in the list's room. */
export function SideList({ place, sheet }: { place: SavedLocation; sheet: OpenSheet | null }): ReactNode {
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
      <ScrollView role="region" aria-label={place.name} tabIndex={0} style={sheet && styles.hidden}>
        {tight && head}
        {alerts.map((alert) => (
          <EventRow key={alert.eventKey} covered={[{ alert, place }]} />
        ))}
        {sheet?.kind !== 'forecast' && <SheetBody sheet={FORECAST} />}
      </ScrollView>
      {sheet && <MapSheet key={sheet.kind} sheet={sheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { width: '45%', maxWidth: 400, borderRightWidth: 1 },
  head: { gap: SPACE.s, padding: SPACE.s },
  hidden: { display: 'none' },
});
