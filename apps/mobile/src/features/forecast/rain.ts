import type { LatLon } from '@storm/core/geo/point';
import { outlookOf, type Outlook } from '@storm/core/nowcast/outlook';
import type { RadarPointReply } from '@storm/core/radar/frame';
import { nowcastStrings } from '@storm/strings/nowcast';
import { outlookWords } from '@storm/strings/outlook-wording';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import type { ServerData } from '@/data/server-data.ts';
import { useRadarPoint } from '@/features/radar/use-radar-point.ts';
import type { Glyph } from '@/ui/icon.tsx';
import { useReader } from '@/ui/wording.ts';

const GLYPHS: Record<Outlook['kind'], Glyph> = {
  unknown: CloudOff,
  dry: Cloud,
  coming: CloudRain,
  raining: CloudRain,
};

export interface RainAnswer {
  radar: ServerData<RadarPointReply>;
  isKnown: boolean;
  glyph: Glyph;
  /** "Heavy rain in about 20 minutes". */
  title: string;
  /** What follows, such as "Ending in about 40 minutes". */
  next?: string;
}

export function useRain(place: LatLon): RainAnswer {
  const reader = useReader();
  const radar = useRadarPoint(place);
  const { national = null, nowcast = [] } = radar.data ?? {};
  const outlook = outlookOf({ national, nowcast, freshness: radar.freshness }, reader.now);
  const isKnown = outlook.kind !== 'unknown';
  const words =
    !isKnown && radar.loading
      ? { title: nowcastStrings[reader.language].checking }
      : outlookWords(outlook, reader);
  return { radar, isKnown, glyph: GLYPHS[outlook.kind], ...words };
}
