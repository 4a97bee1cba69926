import type { Bounds } from '@storm/core/geo/geometry';
import { RADIUS, SPACE } from '@storm/design/tokens';
import { FLORIDA_BOUNDS } from '@storm/florida/counties';
import { mapStrings } from '@storm/strings/map';
import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYERS, showLayer, useLayerShown, type LayerId } from '@/features/map-state/layers.ts';
import { selectOnMap, showOnMap } from '@/features/map-state/selection.ts';
import { LocalRadarOptions } from '@/features/radar/local-radar-options.tsx';
import { Button } from '@/ui/button.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Block, Wrap } from '@/ui/layout.tsx';
import { InkContext, Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useStrings } from '@/ui/wording.ts';
import { useMapLayout } from './map-layout.ts';

const REGIONS = {
  state: FLORIDA_BOUNDS,
  basin: [-98, 10, -55, 36],
  country: [-125, 24, -66, 50],
} satisfies Record<string, Bounds>;

/** Three to a row, so that all of them fit in a sheet that leaves the map in view. */
function LayerSwitch({ id }: { id: LayerId }): ReactNode {
  const { signs, outline, ink } = useColors();
  const { stacked } = useMapLayout();
  const shown = useLayerShown(id);
  const face = shown
    ? { backgroundColor: signs.service.face, borderColor: signs.service.face }
    : { borderColor: outline };
  return (
    <Touchable
      role="switch"
      aria-checked={shown}
      onPress={() => showLayer(id, !shown)}
      style={[styles.switch, stacked && styles.alone, face]}
    >
      <InkContext value={shown ? signs.service.ink : ink}>
        {!stacked && <Icon glyph={LAYERS[id].icon} size={18} />}
        <Text variant="caption" style={!stacked && styles.centred}>
          {useStrings(mapStrings).layerNames[id]}
        </Text>
        <View style={styles.tick}>{shown && <Icon glyph={Check} size={14} />}</View>
      </InkContext>
    </Touchable>
  );
}

export function LayersSheet(): ReactNode {
  const t = useStrings(mapStrings);
  const { stacked } = useMapLayout();
  const hasLocalRadar = useLayerShown('localRadar');
  // The local radar's options stand under the row that holds its switch.
  const endOfItsRow: LayerId = stacked ? 'localRadar' : 'satellite';
  return (
    <>
      <View style={styles.switches}>
        {stacked && <Button label={t.sheets.key} onPress={() => selectOnMap({ kind: 'key' })} />}
        {(Object.keys(LAYERS) as LayerId[]).map((id) => (
          <Fragment key={id}>
            <LayerSwitch id={id} />
            {id === endOfItsRow && hasLocalRadar && <LocalRadarOptions />}
          </Fragment>
        ))}
      </View>
      <Block>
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
  switches: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: SPACE.s, paddingBottom: 0 },
  switch: {
    flexBasis: '30%',
    flexGrow: 1,
    maxWidth: '33%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 3,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  alone: {
    flexBasis: '100%',
    maxWidth: '100%',
    alignItems: 'flex-start',
    paddingLeft: SPACE.s,
    paddingRight: SPACE.xl,
  },
  centred: { textAlign: 'center' },
  tick: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});
