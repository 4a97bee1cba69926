import { COUNTIES, countyNamed, type County } from '@storm/florida/counties';
import { outlineOf } from '@storm/florida/county-outlines';
import type { DrillPart } from '../../drill/scene.ts';
import { NWS_API } from '../../formats/nws/api.ts';

export interface Office {
  id: string;
  name: string;
}

/** Roughly the real offices' areas. */
export function officeOf({ lat, lon }: County): Office {
  if (lon < -86.4) return { id: 'MOB', name: 'NWS Mobile AL' };
  if (lon < -83.1) return { id: 'TAE', name: 'NWS Tallahassee FL' };
  if (lat > 29.4) return { id: 'JAX', name: 'NWS Jacksonville FL' };
  if (lon < -81.6 && lat > 26.4) return { id: 'TBW', name: 'NWS Tampa Bay Ruskin FL' };
  return lat > 27 ? { id: 'MLB', name: 'NWS Melbourne FL' } : { id: 'MFL', name: 'NWS Miami FL' };
}

export const countiesNamed = (names: string): County[] => names.split(', ').map((name) => countyNamed(name)!);

/** In the drill each county is one forecast zone and one fire zone, under the county's number. */
export const zoneCode = (kind: string, { fips }: County): string =>
  `FL${kind === 'county' ? 'C' : 'Z'}${fips.slice(2)}`;

export const zoneAddress = (kind: string, county: County): string =>
  `${NWS_API}/zones/${kind}/${zoneCode(kind, county)}`;

function zoneFeature(kind: string, county: County): object {
  const properties = {
    id: zoneCode(kind, county),
    name: county.name,
    state: 'FL',
    cwa: [officeOf(county).id],
  };
  return { id: zoneAddress(kind, county), type: 'Feature', geometry: null, properties };
}

export const play: DrillPart = (mirror) => {
  mirror.get<{ Params: { kind: string } }>('/api.weather.gov/zones/:kind', ({ params }) => ({
    type: 'FeatureCollection',
    features: COUNTIES.map((county) => zoneFeature(params.kind, county)),
  }));
  mirror.get<{ Params: { kind: string; code: string } }>(
    '/api.weather.gov/zones/:kind/:code',
    ({ params }, reply) => {
      const county = COUNTIES.find((each) => zoneCode(params.kind, each) === params.code);
      return county
        ? { ...zoneFeature(params.kind, county), geometry: outlineOf(county) }
        : reply.code(404).send();
    },
  );
};
