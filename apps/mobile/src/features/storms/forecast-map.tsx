import { boundsAround, boundsOf, toPosition, type Bounds, type Position } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { CoastalAlert, Storm } from '@storm/core/storms/storm';
import { WIND_THRESHOLDS_KT } from '@storm/core/storms/strength';
import { SPACE } from '@storm/design/tokens';
import { stormImpactStrings } from '@storm/strings/storm-impact';
import { stormStrings } from '@storm/strings/storms';
import { stormTitle } from '@storm/strings/storm-wording';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { showOnMap } from '@/features/map-state/selection.ts';
import { EmbeddedMap } from '@/map/embedded-map.tsx';
import { Button } from '@/ui/button.tsx';
import { Block, Wrap } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { COAST_LOOKS, WIND_COLORS } from './look.ts';
import { useOverlayOf } from './storm-overlay.ts';

/** The storm's surroundings, and its track up to a little past the place, or all of it for a distant storm. */
function boundsFor({ position, trackPoints }: Storm, passesAt: string | undefined): Bounds {
  const passing = passesAt ? trackPoints.findIndex(({ time }) => time > passesAt) : -1;
  const shown: LatLon[] = [position, ...trackPoints.slice(1, passing === -1 ? undefined : passing + 1)];
  const corners = shown.flatMap((point): Position[] => {
    const [west, south, east, north] = boundsAround(point, 200);
    return [toPosition({ lon: west, lat: south }), toPosition({ lon: east, lat: north })];
  });
  return boundsOf({ type: 'LineString', coordinates: corners });
}

function Key({ label, look }: { label: string; look: ViewStyle }): ReactNode {
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, look]} />
      <Text variant="small" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

function Legend({ storm }: { storm: Storm }): ReactNode {
  const [t, { windNames }] = [useStrings(stormStrings), useStrings(stormImpactStrings)];
  const { ink, pressed } = useColors();
  const winds = WIND_THRESHOLDS_KT.filter((kt) => storm.trackPoints[0]?.radiiNm[kt]?.some(Boolean));
  const coasts = (Object.keys(COAST_LOOKS) as CoastalAlert['kind'][]).filter((kind) =>
    storm.coastalAlerts.some((alert) => alert.kind === kind),
  );
  return (
    <Wrap style={styles.legend}>
      {storm.cone && (
        <Key label={t.cone} look={{ ...styles.area, backgroundColor: pressed, borderColor: ink }} />
      )}
      {winds.map((kt) => (
        <Key
          key={kt}
          label={windNames[kt]}
          look={{ ...styles.area, backgroundColor: `${WIND_COLORS[kt]}70`, borderColor: WIND_COLORS[kt] }}
        />
      ))}
      {coasts.map((kind) => {
        const { color, isWatch } = COAST_LOOKS[kind];
        const look = {
          borderTopWidth: 4,
          borderColor: color,
          borderStyle: isWatch ? 'dotted' : 'solid',
        } as const;
        return <Key key={kind} label={t.coastalAlerts[kind]} look={look} />;
      })}
    </Wrap>
  );
}

export function ForecastMap({ storm, passesAt }: { storm: Storm; passesAt: string | undefined }): ReactNode {
  const t = useStrings(stormStrings);
  const { language } = useReader();
  const overlay = useOverlayOf(useMemo(() => [storm], [storm]));
  const overlays = useMemo(() => [overlay], [overlay]);
  const view = useMemo(() => ({ bounds: boundsFor(storm, passesAt) }), [storm, passesAt]);
  const editions = [
    storm.cone ? `${t.cone}: ${t.advisory(storm.cone.advisory)}.` : t.noCone,
    storm.forecast && `${t.track}: ${t.advisory(storm.forecast.advisory)}.`,
  ];
  return (
    <>
      <EmbeddedMap
        label={t.mapOf(stormTitle(storm, language))}
        view={view}
        overlays={overlays}
        style={styles.map}
      />
      <Block>
        <Text variant="strong">{t.beyondCone}</Text>
        <Legend storm={storm} />
        <Text variant="small" ink="quietInk">
          {editions.filter(Boolean).join(' ')}
        </Text>
        <Button label={t.openMap} icon={MapIcon} onPress={() => showOnMap({ view, layer: 'stormTracks' })} />
      </Block>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 320 },
  legend: { columnGap: SPACE.l, rowGap: SPACE.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, maxWidth: '100%' },
  label: { flexShrink: 1 },
  swatch: { width: 20 },
  area: { height: 14, borderWidth: 1.5 },
});
