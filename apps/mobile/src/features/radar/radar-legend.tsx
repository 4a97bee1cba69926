import type { ColorStop, RadarProduct } from '@storm/core/radar/frame';
import { channelsOf, PALETTES } from '@storm/core/radar/palette';
import { kmToMiles } from '@storm/core/units';
import { SPACE } from '@storm/design/tokens';
import { radarStrings } from '@storm/strings/radar';
import { useAtomValue } from 'jotai';
import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import { radarPalette } from './choices.ts';
import { useRadarView } from './radar-view.ts';

const BAR_HEIGHT = 6;
const LABEL_WIDTH = 64;
const MPH_PER_METRE_A_SECOND = kmToMiles(3.6);
const MARKS: Record<RadarProduct, { text: string; value: number }[]> = {
  reflectivity: [20, 30, 40, 50, 60, 70].map((dbz) => ({ text: String(dbz), value: dbz })),
  velocity: [-50, 0, 50].map((mph) => ({
    text: mph ? String(Math.abs(mph)) : 'mph',
    value: mph / MPH_PER_METRE_A_SECOND,
  })),
};
const HATCH = Array.from(
  { length: 24 },
  (_, line) => `M${line * 5} ${BAR_HEIGHT}l${BAR_HEIGHT} -${BAR_HEIGHT}`,
).join('');

function Label({ text, style }: { text: string; style?: ViewStyle }): ReactNode {
  return (
    <View style={style}>
      <Text variant="small" ink="quietInk" maxFontSizeMultiplier={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const Scale = memo(
  ({ product, stops }: { product: RadarProduct; stops: readonly ColorStop[] }): ReactNode => {
    const t = useStrings(radarStrings);
    const { outline } = useColors();
    const gradient = useId();
    const [least, most] = [stops[0]!.value, stops.at(-1)!.value];
    const shareOf = (value: number): number => (value - least) / (most - least);
    return (
      <View accessible role="img" aria-label={t.scales[product]} style={styles.scale}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id={gradient} x1="0" y1="0" x2="1" y2="0">
              {stops.map(({ value, color }) => (
                <Stop
                  key={value}
                  offset={shareOf(value)}
                  stopColor={color.slice(0, 7)}
                  stopOpacity={channelsOf(color)[3]! / 255}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect
            width="100%"
            height="100%"
            rx={2}
            fill={`url(#${gradient})`}
            stroke={outline}
            strokeOpacity={0.5}
          />
        </Svg>
        <View style={styles.labels}>
          <Label text={product === 'velocity' ? t.toward : 'dBZ'} />
          {product === 'velocity' && <Label text={t.away} />}
          {MARKS[product].map(({ text, value }) => (
            <Label key={value} text={text} style={{ ...styles.mark, left: `${100 * shareOf(value)}%` }} />
          ))}
        </View>
      </View>
    );
  },
);

const NoCoverage = memo((): ReactNode => {
  const { outline } = useColors();
  return (
    <View>
      <View aria-hidden style={styles.swatch}>
        <Svg width="100%" height={BAR_HEIGHT} style={StyleSheet.absoluteFill}>
          <Path d={HATCH} stroke={outline} />
        </Svg>
      </View>
      <Label text={useStrings(radarStrings).noCoverage} />
    </View>
  );
});

/** The colours of the frame on the map. Baron's tiles have their own, known only where Baron publishes them. */
export function RadarLegend(): ReactNode {
  const palette = useAtomValue(radarPalette.atom);
  const view = useRadarView();
  if (view.kind !== 'frames' && view.kind !== 'sketch') return null;
  const frame = view.kind === 'frames' ? view.step?.frame : undefined;
  const product = frame?.product ?? 'reflectivity';
  const isBaron = view.kind === 'frames' && frame?.provider === 'baron';
  const baronStops = isBaron && frame.layer === 'national' ? view.list.data?.baronLegend : undefined;
  const stops = isBaron ? baronStops : PALETTES[product][palette];
  return (
    <View style={styles.legend}>
      {stops && <Scale product={product} stops={stops} />}
      {!isBaron && <NoCoverage />}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: SPACE.m, marginTop: SPACE.xs, minHeight: BAR_HEIGHT + 16 },
  scale: { flex: 1 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  mark: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, alignItems: 'center' },
  swatch: { height: BAR_HEIGHT, overflow: 'hidden' },
  text: { fontSize: 11, lineHeight: 16 },
});
