import type { Language } from '@storm/core/language';
import type { LatLon } from '@storm/core/geo/point';
import { SERVER_URL } from '@/data/api.ts';
import type { Whereabouts } from '@/features/places/gazetteer.ts';

/** A text gets forwarded, so its link names only the town, or failing that a point to the nearest 10 km. */
export function textLink({ lat, lon }: LatLon, near: Whereabouts | undefined, lang: Language): string {
  const where: Record<string, string> =
    near?.town && near.county
      ? { q: near.town, county: near.county }
      : { lat: lat.toFixed(1), lon: lon.toFixed(1), rough: 'true' };
  return `${SERVER_URL}/text?${new URLSearchParams({ ...where, lang })}`;
}
