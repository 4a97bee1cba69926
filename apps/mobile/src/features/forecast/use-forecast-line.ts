import { firstToArrive } from '@storm/core/cells/path';
import type { SavedLocation } from '@storm/core/places/place';
import { cellDue } from '@storm/strings/cell-wording';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Zap from 'lucide-react-native/icons/zap';
import { useCells } from '@/features/cells/cells.ts';
import { useLightning, useLightningNear } from '@/features/lightning/lightning.ts';
import type { Glyph } from '@/ui/icon.tsx';
import { useReader } from '@/ui/wording.ts';
import { useRain } from './rain.ts';

export interface ForecastLine {
  glyph: Glyph;
  words: string;
  /** The words, and all else that they had no room for. */
  spoken: string;
}

/** What the closed sheet says. A strong storm or close lightning comes before the rain. */
export function useForecastLine(place: SavedLocation): ForecastLine {
  const reader = useReader();
  const { glyph, title, next } = useRain(place);
  const lightning = useLightningNear(useLightning(), place);
  const due = firstToArrive(useCells({ strongOnly: true }).cells, place, reader.now);
  const lines = [
    ...(due ? [{ glyph: CloudLightning, words: cellDue(due, reader) }] : []),
    ...(lightning.kind === 'close' ? [{ glyph: Zap, words: lightning.words }] : []),
    { glyph, words: next ? `${title}. ${next}` : title },
  ];
  return { ...lines[0]!, spoken: lines.map(({ words }) => words).join('. ') };
}
