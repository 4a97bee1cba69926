import type { CoastalAlert, Storm } from '@storm/core/storms/storm';
import { WIND_THRESHOLDS_KT } from '@storm/core/storms/strength';
import { SPACE } from '@storm/design/tokens';
import { COAST_LOOKS, WIND_COLORS } from '@storm/map-style/layers/storm-look';
import { formatWhen } from '@storm/strings/format';
import { mapStrings } from '@storm/strings/map';
import { shellStrings } from '@storm/strings/shell';
import { stormImpactStrings } from '@storm/strings/storm-impact';
import { stormStrings } from '@storm/strings/storms';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { showLayer, useLayerShown } from '@/features/map-state/layers.ts';
import { Wrap } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { ToggleRow } from '@/ui/toggle-row.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { useModels } from './guidance.ts';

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

/** Only what these storms put on the map. */
export function MapKey({ storms }: { storms: readonly Storm[] }): ReactNode {
  const [t, { windNames }] = [useStrings(stormStrings), useStrings(stormImpactStrings)];
  const { ink, quietInk, pressed } = useColors();
  const winds = WIND_THRESHOLDS_KT.filter((kt) =>
    storms.some(({ trackPoints }) => trackPoints[0]?.radiiNm[kt]?.some(Boolean)),
  );
  const coasts = (Object.keys(COAST_LOOKS) as CoastalAlert['kind'][]).filter((kind) =>
    storms.some(({ coastalAlerts }) => coastalAlerts.some((alert) => alert.kind === kind)),
  );
  return (
    <Wrap style={styles.legend}>
      {storms.some(({ cone }) => cone) && (
        <Key label={t.cone} look={{ ...styles.area, backgroundColor: pressed, borderColor: ink }} />
      )}
      {storms.some(({ pastTrack }) => pastTrack.length) && (
        <Key label={t.pastTrack} look={{ borderTopWidth: 2, borderStyle: 'dashed', borderColor: quietInk }} />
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

/** The same switch as the Map tab's layer, with how to read what it draws. */
export function ModelsSwitch({ storms }: { storms: readonly Storm[] }): ReactNode {
  const [t, { layerNames }] = [useStrings(stormStrings), useStrings(mapStrings)];
  const { loading: loadingText } = useStrings(shellStrings);
  const reader = useReader();
  const isShown = useLayerShown('modelTracks');
  const { cycles, loading } = useModels(storms);
  const [oldest] = cycles.map(({ startsAt }) => startsAt).sort();
  const whenShown = oldest
    ? `${t.howToReadModels} ${t.modelsFrom(formatWhen(oldest, reader, { zone: true }))}`
    : loading
      ? loadingText
      : t.noModels;
  return (
    <ToggleRow
      title={layerNames.modelTracks}
      detail={isShown ? whenShown : t.modelsAre}
      value={isShown}
      onChange={(value) => showLayer('modelTracks', value)}
    />
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACE.l, rowGap: SPACE.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, maxWidth: '100%' },
  label: { flexShrink: 1 },
  swatch: { width: 20 },
  area: { height: 14, borderWidth: 1.5 },
});
