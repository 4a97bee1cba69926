import { radarStrings } from '@storm/strings/radar';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { useStrings } from '@/ui/wording.ts';

export type PictureWords = typeof radarStrings.en;

/** For the Map tab's picture: the radar's words, with the satellite's in their place while no radar is on. */
export function usePictureWords(): PictureWords {
  const t = useStrings(radarStrings);
  const hasRadar = [useLayerShown('nationalRadar'), useLayerShown('localRadar')].includes(true);
  return hasRadar ? t : { ...t, ...t.ofSatellite };
}
