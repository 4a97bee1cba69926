import type { Level } from '@storm/core/water/series';
import type { Tide } from '@storm/core/water/tide';
import { SPACE } from '@storm/design/tokens';
import { formatClock, formatWhen, type Reader } from '@storm/strings/format';
import { waterStrings } from '@storm/strings/water';
import { formatFeet, formatTideHeight } from '@storm/strings/water-wording';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Wrap } from '@/ui/layout.tsx';
import { Text, type Ink } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import { plotTide, type TidePlot } from './tide-plot.ts';

const HEIGHT = 168;
const LABEL = { height: 16, width: 72 };
const AXIS_WIDTH = 34;
const DASHES = '5 4';

function Label({ text, ink = 'quietInk', style }: { text: string; ink?: Ink; style: ViewStyle }): ReactNode {
  return (
    <View style={[styles.label, style]}>
      <Text variant="small" ink={ink} maxFontSizeMultiplier={1} numberOfLines={1} style={styles.labelText}>
        {text}
      </Text>
    </View>
  );
}

function Curves({ plot, width, now }: { plot: TidePlot; width: number; now: number }): ReactNode {
  const { link, quietInk, rule, outline, danger, surface } = useColors();
  const { xOf, yOf } = plot;
  const lineOf = (run: Level[]): string =>
    `M${run.map(({ at, feet }) => `${xOf(at).toFixed(1)} ${yOf(feet).toFixed(1)}`).join('L')}`;
  const areaOf = (run: Level[]): string => `${lineOf(run)}V${HEIGHT}H${xOf(run[0]!.at)}Z`;
  const across = (feet: number): object => ({ x1: 0, x2: width, y1: yOf(feet), y2: yOf(feet) });
  const last = plot.observed.at(-1)?.at(-1);
  return (
    <Svg width={width} height={HEIGHT}>
      <Path d={plot.observed.map(areaOf).join('')} fill={link} fillOpacity={0.14} />
      <Line x1={0} x2={width} y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={rule} />
      <Line {...across(0)} stroke={outline} />
      {plot.floods.map(({ name, feet }) => (
        <Line key={name} {...across(feet)} stroke={danger} />
      ))}
      <Line x1={xOf(now)} x2={xOf(now)} y1={0} y2={HEIGHT} stroke={outline} />
      <Path
        d={plot.predicted.map(lineOf).join('')}
        fill="none"
        stroke={quietInk}
        strokeWidth={1.5}
        strokeDasharray={DASHES}
      />
      <Path
        d={plot.observed.map(lineOf).join('')}
        fill="none"
        stroke={link}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {last && (
        <Circle cx={xOf(last.at)} cy={yOf(last.feet)} r={5.5} fill={link} stroke={surface} strokeWidth={2} />
      )}
    </Svg>
  );
}

function Labels({ plot, width, reader }: { plot: TidePlot; width: number; reader: Reader }): ReactNode {
  const t = useStrings(waterStrings);
  const { surface } = useColors();
  const { xOf, yOf } = plot;
  const centred = (time: number): ViewStyle => ({
    left: xOf(time) - LABEL.width / 2,
    width: LABEL.width,
    alignItems: 'center',
  });
  // The hours ahead have no measured line to run through a name.
  const above = (feet: number): ViewStyle => ({ right: 0, top: yOf(feet) - LABEL.height - 1 });
  const roomy = plot.floods.filter(
    ({ feet }, at) => yOf(feet) - yOf(plot.floods[at + 1]?.feet ?? Infinity) >= LABEL.height - 3,
  );
  const noonsAndMidnights = plot.hours.filter(
    (hour) => formatClock(hour, reader).startsWith('12:') && xOf(hour) < width - 16,
  );
  return (
    <>
      <Label text={t.chart.now} ink="ink" style={{ ...centred(reader.now), top: -LABEL.height }} />
      <Label text={t.chart.highTide} style={{ ...above(0), backgroundColor: `${surface}D9` }} />
      {roomy.map(({ name, feet }) => (
        <Label key={name} text={t.categories[name]} ink="danger" style={above(feet)} />
      ))}
      {plot.feetMarks.map((feet) => (
        <Label key={feet} text={`${feet} ft`} style={{ ...styles.feet, top: yOf(feet) - LABEL.height / 2 }} />
      ))}
      {noonsAndMidnights.map((hour) => (
        <Label
          key={hour}
          text={formatClock(hour, reader).replace(':00', '')}
          style={{ ...centred(hour), top: HEIGHT + 2 }}
        />
      ))}
    </>
  );
}

function Key({ text, isMeasured }: { text: string; isMeasured?: boolean }): ReactNode {
  const { link, quietInk } = useColors();
  const look = isMeasured
    ? { stroke: link, strokeWidth: 3 }
    : { stroke: quietInk, strokeWidth: 1.5, strokeDasharray: DASHES };
  return (
    <View style={styles.key}>
      <Svg width={23} height={4}>
        <Line x1={0} x2={23} y1={2} y2={2} {...look} />
      </Svg>
      <Text variant="small" ink="quietInk" style={styles.keyText}>
        {text}
      </Text>
    </View>
  );
}

/** What the chart shows that the words around it do not. */
function describe({ observed, floods }: TidePlot, reader: Reader): string {
  const t = waterStrings[reader.language];
  const [highest] = observed.flat().sort((a, b) => b.feet - a.feet);
  return [
    `${t.chart.name}.`,
    ...(highest
      ? [t.chart.highest(formatTideHeight(highest.feet, reader), formatWhen(highest.at, reader))]
      : []),
    ...floods.map(({ name, feet }) => `${t.categories[name]}: ${formatFeet(feet)}.`),
  ].join(' ');
}

/** The measured water against the tide table, with the flood levels on the same scale. */
export function TideChart({ tide, reader }: { tide: Tide; reader: Reader }): ReactNode {
  const t = useStrings(waterStrings).chart;
  const [width, setWidth] = useState(0);
  const plot = plotTide(tide, reader.now, { width, height: HEIGHT });
  if (!plot) return null;
  return (
    <View accessible role="img" aria-label={describe(plot, reader)}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <>
            <Curves plot={plot} width={width} now={reader.now} />
            <Labels plot={plot} width={width} reader={reader} />
          </>
        )}
      </View>
      <Wrap style={styles.keys}>
        <Key text={t.observed} isMeasured />
        <Key text={t.predicted} />
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: HEIGHT,
    marginLeft: AXIS_WIDTH,
    marginTop: LABEL.height,
    marginBottom: LABEL.height + SPACE.s,
  },
  label: { position: 'absolute' },
  labelText: { fontSize: 12, lineHeight: LABEL.height },
  feet: { left: -AXIS_WIDTH, width: AXIS_WIDTH - SPACE.xs, alignItems: 'flex-end' },
  keys: { columnGap: SPACE.l, rowGap: 0 },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, maxWidth: '100%' },
  keyText: { flexShrink: 1 },
});
