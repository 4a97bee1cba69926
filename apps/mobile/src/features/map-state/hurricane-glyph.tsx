import type { LucideProps } from 'lucide-react-native';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Glyph } from '@/ui/icon.tsx';

function Hurricane({ size, color, strokeWidth }: LucideProps): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
    >
      <Circle cx={12} cy={12} r={5.5} />
      <Circle cx={12} cy={12} r={0.6} />
      <Path d="M6.5 12C6.5 6 10.5 2.5 16.5 2M17.5 12C17.5 18 13.5 21.5 7.5 22" />
    </Svg>
  );
}

/** Lucide has no hurricane, and its tornado means something else here. */
export const HurricaneGlyph = Hurricane as Glyph;
