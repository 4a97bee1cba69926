import type { Hazard } from '@storm/core/alerts/alert';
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

export { toneOf, TONES } from '@storm/core/alerts/tone';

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
