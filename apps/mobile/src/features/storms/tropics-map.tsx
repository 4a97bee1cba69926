import { boundsOf, pathsOf, toPosition, type Bounds, type Position } from '@storm/core/geo/geometry';
import type { Storm } from '@storm/core/storms/storm';
import type { OutlookArea } from '@storm/core/storms/tropics';
import { stormOutlookStrings } from '@storm/strings/storm-outlook';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmbeddedMap } from '@/map/embedded-map.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import { useTropicsOverlay } from './storms-layer.ts';

interface TropicsMapProps {
  storms: readonly Storm[];
  areas: readonly OutlookArea[];
}

/** The Gulf and the Caribbean are always in view. With nothing to show, so is the way from Africa. */
// prettier-ignore
const CORNERS: Record<'home' | 'basin', Position[]> = { home: [[-95, 15], [-65, 32]], basin: [[-97, 8], [-17, 38]] };

function boundsFor({ storms, areas }: TropicsMapProps): Bounds {
  const shown = [
    ...storms.flatMap(({ position, trackPoints }) => [position, ...trackPoints].map(toPosition)),
    ...areas.flatMap(({ geometry, position }) =>
      [geometry, position].flatMap((part) => (part ? pathsOf(part).flat() : [])),
    ),
  ];
  return boundsOf({
    type: 'LineString',
    coordinates: [...shown, ...CORNERS[shown.length ? 'home' : 'basin']],
  });
}

/** The whole Atlantic: every storm with its past and forecast tracks, and where another may form. */
export function TropicsMap({ storms, areas }: TropicsMapProps): ReactNode {
  return (
    <EmbeddedMap
      label={useStrings(stormOutlookStrings).map}
      view={{ bounds: boundsFor({ storms, areas }) }}
      overlays={[useTropicsOverlay(storms, areas)]}
      style={useScreenLayout().split ? styles.pane : styles.inline}
    />
  );
}

const styles = StyleSheet.create({ inline: { width: '100%', aspectRatio: 1.45 }, pane: { flex: 1 } });
