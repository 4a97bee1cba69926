import { boundsAround, boundsOf, type Bounds, type Position } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { Storm } from '@storm/core/storms/storm';
import { stormTitle } from '@storm/strings/storm-wording';
import { stormStrings } from '@storm/strings/storms';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { showOnMap } from '@/features/map-state/selection.ts';
import { EmbeddedMap } from '@/map/embedded-map.tsx';
import { Button } from '@/ui/button.tsx';
import { Block } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { useModels } from './guidance.ts';
import { MapKey, ModelsSwitch } from './map-key.tsx';
import { useModelOverlay } from './model-overlay.ts';
import { useOverlayOf } from './storm-overlay.ts';

interface ForecastProps {
  storm: Storm;
  passesAt?: string;
}

/** The storm's surroundings, and its track up to a little past the place, or all of it for a distant storm. */
function boundsFor({ storm: { position, trackPoints }, passesAt }: ForecastProps): Bounds {
  const passing = passesAt ? trackPoints.findIndex(({ time }) => time > passesAt) : -1;
  const shown: LatLon[] = [position, ...trackPoints.slice(1, passing === -1 ? undefined : passing + 1)];
  const corners = shown.flatMap((point): Position[] => {
    const [west, south, east, north] = boundsAround(point, 200);
    return [
      [west, south],
      [east, north],
    ];
  });
  return boundsOf({ type: 'LineString', coordinates: corners });
}

export function ForecastMap({ storm, passesAt }: ForecastProps): ReactNode {
  const t = useStrings(stormStrings);
  const { language } = useReader();
  const storms = useMemo(() => [storm], [storm]);
  return (
    <EmbeddedMap
      label={t.mapOf(stormTitle(storm, language))}
      view={{ bounds: boundsFor({ storm, passesAt }) }}
      overlays={[useModelOverlay(useModels(storms).cycles), useOverlayOf(storms)]}
      style={useScreenLayout().split ? styles.pane : styles.inline}
    />
  );
}

/** The map, unless a wide screen has it beside the column, and how to read it. */
export function ForecastMapSection({ storm, passesAt }: ForecastProps): ReactNode {
  const t = useStrings(stormStrings);
  const { split } = useScreenLayout();
  const editions = [
    storm.cone ? `${t.cone}: ${t.advisory(storm.cone.advisory)}.` : t.noCone,
    storm.forecast && `${t.track}: ${t.advisory(storm.forecast.advisory)}.`,
  ];
  const open = (): void =>
    showOnMap({ view: { bounds: boundsFor({ storm, passesAt }) }, layer: 'stormTracks' });
  return (
    <>
      {!split && <ForecastMap storm={storm} passesAt={passesAt} />}
      {storm.basin === 'atlantic' && <ModelsSwitch storms={[storm]} />}
      <Block>
        <Text variant="strong">{t.beyondCone}</Text>
        <MapKey storms={[storm]} />
        <Text variant="small" ink="quietInk">
          {editions.filter(Boolean).join(' ')}
        </Text>
        <Button label={t.openMap} icon={MapIcon} onPress={open} />
      </Block>
    </>
  );
}

const styles = StyleSheet.create({ inline: { height: 320 }, pane: { flex: 1 } });
