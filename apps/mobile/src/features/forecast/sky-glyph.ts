import type { Sky } from '@storm/core/forecast/sky';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';
import type { ForecastDay } from '@storm/core/forecast/forecast';
import { DAY, HOUR } from '@storm/core/time';
import type { Glyph } from '@/ui/icon.tsx';

const GLYPHS: Record<Sky, [day: Glyph, night?: Glyph]> = {
  clear: [Sun, Moon],
  'partly-cloudy': [CloudSun, CloudMoon],
  cloudy: [Cloud],
  fog: [CloudFog],
  rain: [CloudRain],
  wintry: [CloudSnow],
  storms: [CloudLightning],
  'tropical-storm': [Wind],
  hurricane: [Wind],
};

export function skyGlyph(sky: Sky | null, isNight: boolean): Glyph {
  if (!sky) return CloudOff;
  const [day, night = day] = GLYPHS[sky];
  return isNight ? night : day;
}

/** Whether most of the hour from `time` is dark. The sun's times move too little in two days to need each day's own. */
export function isDark(time: string, day: ForecastDay | undefined): boolean {
  if (!day?.sunrise || !day.sunset) return false;
  const sunrise = Date.parse(day.sunrise);
  return (((Date.parse(time) + HOUR / 2 - sunrise) % DAY) + DAY) % DAY > Date.parse(day.sunset) - sunrise;
}
