import { firstToArrive } from '@storm/core/cells/path';
import type { SavedLocation } from '@storm/core/places/place';
import { cellDue } from '@storm/strings/cell-wording';
import { joinPhrases } from '@storm/strings/forecast-wording';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Zap from 'lucide-react-native/icons/zap';
import { useCells } from '@/features/cells/cells.ts';
import { useLightning, useLightningNear } from '@/features/lightning/lightning.ts';
import type { Glyph } from '@/ui/icon.tsx';
import { useReader } from '@/ui/wording.ts';
import { useForecast } from './use-forecast.ts';
import { useHeadline } from './use-headline.ts';

interface Line {
  glyph: Glyph;
  words: string;
}

/** A strong storm on its way, and then lightning close by. Mostly there is neither. */
export function useStormSigns(place: SavedLocation): Line[] {
  const reader = useReader();
  const lightning = useLightningNear(useLightning(), place);
  const due = firstToArrive(useCells({ strongOnly: true }).cells, place, reader.now);
  return [
    ...(due ? [{ glyph: CloudLightning, words: cellDue(due, reader) }] : []),
    ...(lightning.kind === 'close' ? [{ glyph: Zap, words: lightning.words }] : []),
  ];
}

/** What the closed sheet says: the most pressing line, and for a screen reader all of them. */
export function useForecastLine(place: SavedLocation): Line & { spoken: string } {
  const { glyph, line } = useHeadline(place, useForecast(place));
  const lines = [...useStormSigns(place), { glyph, words: line }];
  return { ...lines[0]!, spoken: joinPhrases(...lines.map(({ words }) => words)) };
}
