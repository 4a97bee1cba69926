import type { ForecastImpact } from '@storm/core/storms/forecast-impact';
import type { Phase } from '@storm/core/storms/impact';
import type { CoastalAlert } from '@storm/core/storms/storm';
import type { WindThresholdKt } from '@storm/core/storms/strength';
import type { Tone } from '@storm/design/tokens';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import type { Glyph } from '@/ui/icon.tsx';

/** The hues of the hurricane center's own maps, which Floridians know. */
export const WIND_COLORS: Record<WindThresholdKt, string> = { 34: '#E8A400', 50: '#E8650A', 64: '#C81E28' };

export const COAST_LOOKS: Record<CoastalAlert['kind'], { color: string; isWatch: boolean }> = {
  hurricaneWarning: { color: '#E0121F', isWatch: false },
  hurricaneWatch: { color: '#F06EB4', isWatch: true },
  tropicalStormWarning: { color: '#2470E8', isWatch: false },
  tropicalStormWatch: { color: '#E8B400', isWatch: true },
};

interface SignLook {
  tone: Tone;
  icon: Glyph;
}

const PHASE_LOOKS: Record<Phase, SignLook> = {
  distant: { tone: 'plain', icon: Info },
  prepare: { tone: 'watch', icon: Clock },
  hurry: { tone: 'warning', icon: TriangleAlert },
  warned: { tone: 'watch', icon: TriangleAlert },
  shelter: { tone: 'warning', icon: TriangleAlert },
  winds: { tone: 'warning', icon: Wind },
  passed: { tone: 'plain', icon: Info },
  outdated: { tone: 'unknown', icon: CloudOff },
};

export function lookOf(impact: ForecastImpact | null): SignLook {
  if (!impact) return { tone: 'unknown', icon: CloudOff };
  // Red is kept for winds that are on the forecast track, and not only possible.
  return PHASE_LOOKS[impact.phase === 'hurry' && !impact.winds[34] ? 'prepare' : impact.phase];
}
