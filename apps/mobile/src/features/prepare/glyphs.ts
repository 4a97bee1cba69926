import type { ArticleId } from '@storm/core/prepare/guide';
import Accessibility from 'lucide-react-native/icons/accessibility';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import Fuel from 'lucide-react-native/icons/fuel';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Hammer from 'lucide-react-native/icons/hammer';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import House from 'lucide-react-native/icons/house';
import Signpost from 'lucide-react-native/icons/signpost';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Tornado from 'lucide-react-native/icons/tornado';
import WavesRising from 'lucide-react-native/icons/waves-arrow-up';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { Glyph } from '@/ui/icon.tsx';

export const ARTICLE_GLYPHS: Record<ArticleId, Glyph> = {
  'stay-or-go': Signpost,
  'get-ready': Hammer,
  surge: WavesRising,
  'special-needs': Accessibility,
  hurricane: CloudRainWind,
  tornado: Tornado,
  lightning: CloudLightning,
  flood: Waves,
  generators: Fuel,
  heat: ThermometerSun,
  'food-and-water': GlassWater,
  'going-home': House,
  aid: HandHelping,
};
