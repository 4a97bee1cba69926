import { toPosition } from '@storm/core/geo/geometry';
import { bearingDegrees, distanceKm, type LatLon } from '@storm/core/geo/point';
import { floorTo, MINUTE, toInstant } from '@storm/core/time';
import { KM_PER_NAUTICAL_MILE } from '@storm/core/units';
import { COUNTIES, countyByFips } from '@storm/florida/counties';
import { DRILL_GRID, drillCellAt } from '../drill/grid-cells.ts';
import { STORM, type DrillPart, type Scene } from '../drill/scene.ts';
import { NWS_API } from '../formats/nws/api.ts';

const measured = (unit: string, value: number): object => ({
  unitCode: `wmoUnit:${unit}`,
  value: Math.round(value),
});

/** The wind circles the centre and falls off with distance, and the air under the rain is cooler. */
function reportAt(station: LatLon, scene: Scene): object {
  const time = floorTo(scene.now(), 5 * MINUTE) - 5 * MINUTE;
  const centre = scene.centreAt(time);
  const closeness = Math.min(1, (2 * STORM.eyeRadiusKm) / distanceKm(station, centre)) ** 0.75;
  const windKmh = scene.windKtAt(time) * KM_PER_NAUTICAL_MILE * closeness * 0.8;
  return {
    timestamp: toInstant(time),
    temperature: measured('degC', 29 - 10 * Math.min(closeness, 0.5)),
    windSpeed: measured('km_h-1', windKmh),
    windGust: measured('km_h-1', 1.4 * windKmh),
    windDirection: measured('degree_(angle)', (bearingDegrees(station, centre) + 250) % 360),
  };
}

/** One station in the middle of each county. */
export const play: DrillPart = (mirror, scene) => {
  type At = { Params: { at: string } };
  mirror.get<At>('/api.weather.gov/points/:at', ({ params }) => ({
    properties: {
      observationStations: `${NWS_API}/gridpoints/TBW/${params.at}/stations`,
      forecastGridData: `${NWS_API}${DRILL_GRID}/${drillCellAt(params.at)}`,
    },
  }));
  mirror.get<At>('/api.weather.gov/gridpoints/TBW/:at/stations', ({ params }) => {
    const [lat = 0, lon = 0] = params.at.split(',').map(Number);
    const nearest = COUNTIES.toSorted((a, b) => distanceKm({ lat, lon }, a) - distanceKm({ lat, lon }, b));
    const features = nearest.slice(0, 5).map((county) => ({
      geometry: { type: 'Point', coordinates: toPosition(county) },
      properties: { stationIdentifier: county.fips, name: `${county.name} County drill station` },
    }));
    return { type: 'FeatureCollection', features };
  });
  mirror.get<At>('/api.weather.gov/stations/:at/observations', ({ params }) => {
    const station = countyByFips(params.at);
    return { type: 'FeatureCollection', features: station ? [{ properties: reportAt(station, scene) }] : [] };
  });
};
