import { shownLevel, type AlertLevel, type Hazard, type WarningAlert } from '@storm/core/alerts/alert';
import type { Tone } from '@storm/design/tokens';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import Flame from 'lucide-react-native/icons/flame';
import House from 'lucide-react-native/icons/house';
import LogOut from 'lucide-react-native/icons/log-out';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Snowflake from 'lucide-react-native/icons/snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Tornado from 'lucide-react-native/icons/tornado';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import WavesRising from 'lucide-react-native/icons/waves-arrow-up';
import Wind from 'lucide-react-native/icons/wind';
import type { Glyph } from '@/ui/icon.tsx';

export const TONES: Record<AlertLevel, Tone> = {
  emergency: 'emergency',
  warning: 'warning',
  watch: 'watch',
  advisory: 'plain',
};

/** One hazard has one colour: on a sign, in a list, in the banner and on the map. */
export const toneOf = (alert: Pick<WarningAlert, 'level' | 'hazard'>): Tone => TONES[shownLevel(alert)];

export const GLYPHS: Record<Hazard, Glyph> = {
  tornado: Tornado,
  'extreme-wind': Wind,
  tsunami: WavesRising,
  'flash-flood': WavesRising,
  evacuation: LogOut,
  'shelter-in-place': House,
  thunderstorm: CloudLightning,
  surge: WavesRising,
  hurricane: CloudRainWind,
  civil: Megaphone,
  'tropical-storm': CloudRainWind,
  fire: Flame,
  flood: Waves,
  'coastal-flood': Waves,
  wind: Wind,
  heat: ThermometerSun,
  cold: Snowflake,
  marine: Sailboat,
  'fire-weather': Flame,
  'rip-current': Waves,
  fog: CloudFog,
  air: CloudFog,
  other: TriangleAlert,
};
