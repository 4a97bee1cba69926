import { Point, toLatLon } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { z } from 'zod';
import { CapTime } from '../formats/cap.ts';
import { NWS_API } from '../formats/nws/api.ts';
import { BEARING, DEGREES_F, measure, MPH, type Quantity } from '../formats/nws/units.ts';
import { convertEach } from '../runtime/polling/source.ts';
import { UpstreamError, type Upstream } from '../runtime/upstream/upstream.ts';

export interface Station extends LatLon {
  id: string;
  name: string;
}

export interface Report {
  observedAt: string;
  temperatureF: number | null;
  windMph: number | null;
  gustMph: number | null;
  windFromDegrees: number | null;
}

const STATIONS_KEPT = 8;
/** An hour of five-minute reports. Many of those lack wind, and the hourly one has it. */
const REPORTS_ASKED = 13;
/** Quality control's marks for rejected, questioned and bad. */
const FAILED_CHECKS = ['X', 'Q', 'B'];

/** Null if it is missing, failed its checks or is in a unit we do not know. */
const measured = (quantity: Quantity) =>
  z
    .object({ unitCode: z.string(), value: z.number(), qualityControl: z.string().default('') })
    .transform(({ unitCode, value, qualityControl }) => {
      const converted = measure(quantity, value, unitCode);
      const isUsable = converted !== null && !FAILED_CHECKS.includes(qualityControl.replace(/^.*:/, ''));
      return isUsable ? Math.round(converted * 10) / 10 : null;
    })
    .catch(null);

const Collection = z.object({ features: z.array(z.unknown()) });
const PointReply = z.object({ properties: z.object({ observationStations: z.string().nullish() }) });
const StationFeature = z.object({
  geometry: Point,
  properties: z.object({ stationIdentifier: z.string().regex(/^\w+$/), name: z.string() }),
});
const Observation = z.object({
  properties: z.object({
    timestamp: CapTime,
    temperature: measured(DEGREES_F),
    windSpeed: measured(MPH),
    windGust: measured(MPH),
    windDirection: measured(BEARING),
  }),
});

const skip = (): void => {};

/** Nearest first. None for a point that the weather service does not cover. */
export async function stationsNear(upstream: Upstream, latLon: string): Promise<Station[]> {
  const point = await upstream.json(`${NWS_API}/points/${latLon}`).catch((error: unknown) => {
    if (error instanceof UpstreamError && error.status === 404) return { properties: {} };
    throw error;
  });
  const { observationStations } = PointReply.parse(point).properties;
  if (!observationStations) return [];
  const { features } = Collection.parse(await upstream.json(NWS_API + new URL(observationStations).pathname));
  const toStation = (raw: unknown): Station => {
    const { geometry, properties } = StationFeature.parse(raw);
    return { id: properties.stationIdentifier, name: properties.name, ...toLatLon(geometry.coordinates) };
  };
  return convertEach(features, toStation, skip).slice(0, STATIONS_KEPT);
}

/** Newest first. */
export async function reportsOf(upstream: Upstream, stationId: string): Promise<Report[]> {
  const reply = await upstream.json(`${NWS_API}/stations/${stationId}/observations?limit=${REPORTS_ASKED}`);
  const toReport = (raw: unknown): Report => {
    const { timestamp, temperature, windSpeed, windGust, windDirection } = Observation.parse(raw).properties;
    return {
      observedAt: timestamp,
      temperatureF: temperature,
      windMph: windSpeed,
      gustMph: windGust,
      windFromDegrees: windDirection,
    };
  };
  const reports = convertEach(Collection.parse(reply).features, toReport, skip);
  return reports.sort((a, b) => Date.parse(b.observedAt) - Date.parse(a.observedAt));
}
