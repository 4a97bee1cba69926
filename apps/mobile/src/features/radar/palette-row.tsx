import { radarStrings } from '@storm/strings/radar';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ToggleRow } from '@/ui/toggle-row.tsx';
import { useStrings } from '@/ui/wording.ts';
import { radarPalette } from './choices.ts';

export function PaletteRow(): ReactNode {
  const t = useStrings(radarStrings);
  return (
    <ToggleRow
      title={t.colorblind}
      detail={t.colorblindDetail}
      value={useAtomValue(radarPalette.atom) === 'colorblind'}
      onChange={(on) => radarPalette.set(on ? 'colorblind' : 'standard')}
    />
  );
}
