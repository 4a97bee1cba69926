import type { ColorStop, RadarProduct } from '@storm/core/radar/frame';
import { channelsOf, PALETTES } from '@storm/core/radar/palette';
import { INFRARED_COLORS } from '@storm/core/satellite/infrared';
import { useAtomValue } from 'jotai';
import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { radarPalette } from './choices.ts';
import type { RadarView } from './radar-view.ts';

/** The colours of the frame on the map. Baron's tiles have their own, known only where Baron publishes them. */
export function useScale(view: RadarView): {
  product: RadarProduct | 'clouds';
  stops: readonly ColorStop[] | undefined;
} {
  const palette = useAtomValue(radarPalette.atom);
  const frame = view.kind === 'frames' ? view.step?.frame : undefined;
  if (frame?.layer === 'satellite') return { product: 'clouds', stops: INFRARED_COLORS };
  const product = frame?.product ?? 'reflectivity';
  if (view.kind !== 'frames' || frame?.provider !== 'baron')
    return { product, stops: PALETTES[product][palette] };
  return { product, stops: frame.layer === 'national' ? view.list.data?.baronLegend : undefined };
}

interface ColorScaleProps {
  stops: readonly ColorStop[];
  /** The values at its left and right ends. */
  span: readonly [from: number, to: number];
  height: number;
}

/** A stretch of a scale, as wide as its parent. */
export function ColorScale({ stops, span: [from, to], height }: ColorScaleProps): ReactNode {
  const gradient = useId();
  const [least, most] = [stops[0]!.value, stops.at(-1)!.value];
  const along = (value: number): string => `${(100 * (value - from)) / (to - from)}%`;
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradient} x1={along(least)} y1="0" x2={along(most)} y2="0">
          {stops.map(({ value, color }) => (
            <Stop
              key={value}
              offset={(value - least) / (most - least)}
              stopColor={color.slice(0, 7)}
              stopOpacity={channelsOf(color)[3]! / 255}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" rx={2} fill={`url(#${gradient})`} />
    </Svg>
  );
}
