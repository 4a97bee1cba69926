import { SPACE } from '@storm/design/tokens';
import { lightningStrings } from '@storm/strings/lightning';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useActivePlace } from '@/data/saved-places.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { Wrap } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { STRIKE_COLORS } from './lightning-overlay.ts';
import { useLightning, useLightningNear } from './lightning.ts';

const SHAPES = {
  other: 'M14.5 1.5 4 14H10.5L9 22.5 20 9.5H13.2z',
  positive: 'M9 2H15V9H22V15H15V22H9V15H2V9H9z',
};

function Key({ kind, label }: { kind?: keyof typeof SHAPES; label: string }): ReactNode {
  return (
    <View style={styles.key}>
      {kind && (
        <View aria-hidden>
          <Svg width={16} height={16} viewBox="0 0 24 24">
            <Path d={SHAPES[kind]} fill={STRIKE_COLORS[kind]} stroke={STRIKE_COLORS.edge} strokeWidth={2} />
          </Svg>
        </View>
      )}
      <Text variant="small" ink="quietInk" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** The marks on the map, how far the nearest strike is, and whether the source knows polarity. */
export function LightningLegend(): ReactNode {
  const { legend } = useStrings(lightningStrings);
  const enabled = useLayerShown('lightning');
  const lightning = useLightning({ enabled });
  const { words } = useLightningNear(lightning, useActivePlace());
  if (!enabled) return null;
  const strikes = lightning.data?.strikes ?? [];
  const hasPolarity = strikes.some(({ polarity }) => polarity !== 'unknown');
  return (
    <Wrap style={styles.legend}>
      <Key kind="other" label={words} />
      {hasPolarity && <Key kind="positive" label={legend.positive} />}
      {!hasPolarity && strikes.length > 0 && <Key label={legend.noPolarity} />}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'space-between', rowGap: 0 },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
