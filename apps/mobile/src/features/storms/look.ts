import type { WarningAlert } from '@storm/core/alerts/alert';
import type { Situation } from '@storm/core/situation/situation';
import type { ForecastImpact } from '@storm/core/storms/forecast-impact';
import type { Phase } from '@storm/core/storms/impact';
import type { Tone } from '@storm/design/tokens';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import { toneOf } from '@/features/alerts/look.ts';
import type { Glyph } from '@/ui/icon.tsx';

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

/** Our "finish preparing" must not stand beside a county's order, or beside "too late". */
export const isDecided = ({ isTooLateToDrive, order }: Situation): boolean =>
  isTooLateToDrive || ['mandatory', 'unclear', 'voluntary'].includes(order.result);

/** `alerts` are the place's own for this storm. Under a warning, nothing is yellow. */
export function lookOf(impact: ForecastImpact | null, alerts: readonly WarningAlert[]): SignLook {
  if (!impact) return { tone: 'unknown', icon: CloudOff };
  // Red is kept for winds that are on the forecast track, and not only possible.
  const look = PHASE_LOOKS[impact.phase === 'hurry' && !impact.winds[34] ? 'prepare' : impact.phase];
  const isWarned = alerts.some((alert) => ['warning', 'emergency'].includes(toneOf(alert)));
  return isWarned && look.tone === 'watch' ? { ...look, tone: 'warning' } : look;
}
