import { rainOf } from '@storm/core/nowcast/outlook';
import { HAIL_POSSIBLE_DBZ } from '@storm/core/radar/palette';
import { INFRARED_COLORS } from '@storm/core/satellite/infrared';
import { kmToMiles } from '@storm/core/units';
import { radarStrings } from '@storm/strings/radar';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { KeyGroup, KeyLine, SWATCH } from '@/map/key-line.tsx';
import { Chip } from '@/ui/choice.tsx';
import { Wrap } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import { showsDbz } from './choices.ts';
import { ColorScale, useScale } from './color-scale.tsx';
import { useRadarView } from './radar-view.ts';

const RAIN_SPANS = [
  [10, 20],
  [20, 30],
  [30, 40],
  [40, HAIL_POSSIBLE_DBZ],
  [HAIL_POSSIBLE_DBZ, 70],
] as const;
const FASTEST_MPH = 110;
const FASTEST_METRES_A_SECOND = FASTEST_MPH / kmToMiles(3.6);
const HATCH = Array.from({ length: 10 }, (_, line) => `M${line * 7 - 20} 20l20 -20`).join('');

export function SatelliteKey(): ReactNode {
  const { satellite, clouds } = useStrings(radarStrings);
  return (
    <KeyGroup title={satellite}>
      <KeyLine words={clouds.low}>
        <ColorScale stops={INFRARED_COLORS} span={[0, -44]} height={SWATCH.height} />
      </KeyLine>
      <KeyLine words={clouds.high}>
        <ColorScale stops={INFRARED_COLORS} span={[-44, -88]} height={SWATCH.height} />
      </KeyLine>
      <Text variant="small" ink="quietInk">
        {clouds.note}
      </Text>
    </KeyGroup>
  );
}

/** What the radar's colours mean, in the words that a press on the map gives. */
export function RadarKey(): ReactNode {
  const t = useStrings(radarStrings);
  const { outline } = useColors();
  const view = useRadarView();
  const { product, stops } = useScale(view);
  const hasNumbers = useAtomValue(showsDbz.atom);
  if (view.kind === 'off' || product === 'clouds' || !stops) return null;
  const scale = (span: readonly [number, number]): ReactNode => (
    <ColorScale stops={stops} span={span} height={SWATCH.height} />
  );
  const noCoverage = <KeyLine words={t.noCoverage} shapes={<Path d={HATCH} stroke={outline} />} />;
  if (product === 'velocity') {
    const figure = `0–${FASTEST_MPH} mph`;
    return (
      <KeyGroup title={t.products.velocity}>
        <KeyLine words={t.toward} figure={figure}>
          {scale([0, -FASTEST_METRES_A_SECOND])}
        </KeyLine>
        <KeyLine words={t.away} figure={figure}>
          {scale([0, FASTEST_METRES_A_SECOND])}
        </KeyLine>
        {noCoverage}
        <Text variant="small" ink="quietInk">
          {t.velocityNote}
        </Text>
      </KeyGroup>
    );
  }
  return (
    <KeyGroup title={t.products.reflectivity}>
      {RAIN_SPANS.map(([from, to]) => (
        <KeyLine
          key={from}
          words={t.echoes[from >= HAIL_POSSIBLE_DBZ ? 'hail' : (rainOf(from) ?? 'faint')]}
          figure={hasNumbers && `${from}–${to} dBZ`}
        >
          {scale([from, to])}
        </KeyLine>
      ))}
      {noCoverage}
      <Wrap>
        <Chip label={t.showDbz} selected={hasNumbers} onPress={() => void showsDbz.set(!hasNumbers)} />
      </Wrap>
    </KeyGroup>
  );
}
