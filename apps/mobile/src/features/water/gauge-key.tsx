import { FloodCategory, isHighWater } from '@storm/core/water/flood';
import { FLOOD_TONES } from '@storm/map-style/layers/gauges';
import { mapStrings } from '@storm/strings/map';
import { waterStrings } from '@storm/strings/water';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { KeyGroup, KeyLine } from '@/map/key-line.tsx';
import { useColors } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';

function Mark({ category }: { category: FloodCategory }): ReactNode {
  const { signs, ink, link, outline } = useColors();
  if (isHighWater(category))
    return <Path d="M22 2L31 18H13z" fill={signs[FLOOD_TONES[category]].face} stroke={ink} />;
  const look = category === 'unknown' ? { fill: 'none', stroke: outline, strokeWidth: 2 } : { fill: link };
  return <Circle cx={22} cy={10} r={6} {...look} />;
}

export function GaugeKey(): ReactNode {
  const [{ layerNames }, { categories }] = [useStrings(mapStrings), useStrings(waterStrings)];
  return (
    <KeyGroup title={layerNames.gauges}>
      {[...FloodCategory.options].reverse().map((category) => (
        <KeyLine key={category} words={categories[category]} shapes={<Mark category={category} />} />
      ))}
    </KeyGroup>
  );
}
