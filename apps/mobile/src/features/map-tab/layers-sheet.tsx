import type { Bounds } from '@storm/core/geo/geometry';
import { RADIUS, SPACE } from '@storm/design/tokens';
import { FLORIDA_BOUNDS } from '@storm/florida/counties';
import { mapStrings } from '@storm/strings/map';
import Check from 'lucide-react-native/icons/check';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import House from 'lucide-react-native/icons/house';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Radar from 'lucide-react-native/icons/radar';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Waves from 'lucide-react-native/icons/waves';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LightningLegend } from '@/features/lightning/lightning-legend.tsx';
import { showLayer, useLayerShown, type LayerId } from '@/features/map-state/layers.ts';
import { showOnMap } from '@/features/map-state/selection.ts';
import { LocalRadarOptions } from '@/features/radar/local-radar-options.tsx';
import { RadarLegend } from '@/features/radar/radar-legend.tsx';
import { Button } from '@/ui/button.tsx';
import { Icon, type Glyph } from '@/ui/icon.tsx';
import { Block, Wrap } from '@/ui/layout.tsx';
import { InkContext, Text } from '@/ui/text.tsx';
import { useColors, useScreenLayout } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useStrings } from '@/ui/wording.ts';
import { HurricaneGlyph } from './hurricane-glyph.tsx';
import { useMapLayout } from './map-layout.ts';

const ICONS: Record<LayerId, Glyph> = {
  nationalRadar: CloudRain,
  localRadar: Radar,
  warnings: TriangleAlert,
  stormTracks: HurricaneGlyph,
  lightning: Zap,
  cells: CloudHail,
  surge: Waves,
  zones: LandPlot,
  shelters: House,
  routes: Route,
};

const REGIONS = {
  state: FLORIDA_BOUNDS,
  basin: [-98, 10, -55, 36],
  country: [-125, 24, -66, 50],
} satisfies Record<string, Bounds>;

/** Two to a row, so that all of them fit in a sheet that leaves the map in view. */
function LayerSwitch({ id }: { id: LayerId }): ReactNode {
  const { signs, outline, ink } = useColors();
  const { cramped } = useScreenLayout();
  const shown = useLayerShown(id);
  const face = shown
    ? { backgroundColor: signs.service.face, borderColor: signs.service.face }
    : { borderColor: outline };
  return (
    <Touchable
      role="switch"
      aria-checked={shown}
      onPress={() => showLayer(id, !shown)}
      style={[styles.switch, cramped && styles.alone, face]}
    >
      <InkContext value={shown ? signs.service.ink : ink}>
        <Icon glyph={ICONS[id]} size={20} />
        <Text variant="small" style={styles.name}>
          {useStrings(mapStrings).layerNames[id]}
        </Text>
        <View style={styles.tick}>{shown && <Icon glyph={Check} size={16} />}</View>
      </InkContext>
    </Touchable>
  );
}

export function LayersSheet(): ReactNode {
  const { tight } = useMapLayout();
  const t = useStrings(mapStrings);
  return (
    <>
      <Block style={styles.switches}>
        {(Object.keys(ICONS) as LayerId[]).map((id) => (
          <LayerSwitch key={id} id={id} />
        ))}
      </Block>
      <LocalRadarOptions />
      <Block>
        {tight && <RadarLegend />}
        <LightningLegend />
        <Text variant="legend" ink="quietInk" level={3}>
          {t.jumpTo.label}
        </Text>
        <Wrap>
          {(Object.keys(REGIONS) as (keyof typeof REGIONS)[]).map((region) => (
            <Button
              key={region}
              label={t.jumpTo[region]}
              onPress={() => showOnMap({ view: { bounds: REGIONS[region] } })}
            />
          ))}
        </Wrap>
        <Text variant="small" ink="quietInk">
          {t.credit}
        </Text>
      </Block>
    </>
  );
}

const styles = StyleSheet.create({
  switches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s, paddingBottom: 0 },
  switch: {
    flexDirection: 'row',
    flexBasis: '45%',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  alone: { flexBasis: '100%' },
  name: { flex: 1 },
  tick: { width: 16 },
});
