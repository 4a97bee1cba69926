import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useInk, type Ink } from './text.tsx';

/** Import each by its own path, as in `lucide-react-native/icons/map`: the package's index holds all of them. */
export type Glyph = LucideIcon;

export interface IconProps {
  glyph: Glyph;
  size?: number;
  ink?: Ink;
  filled?: boolean;
}

/** Decorative: the words beside it carry the meaning. */
export function Icon({ glyph: Drawing, size = 22, ink, filled }: IconProps): ReactNode {
  const color = useInk(ink);
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} fill={filled ? color : 'none'} strokeWidth={2.25} />
    </View>
  );
}
