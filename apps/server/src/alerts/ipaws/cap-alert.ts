// One alert of the feed, as loosely as senders write them.
import { toPosition, type Area, type Position } from '@storm/core/geo/geometry';
import { LatLon, travel } from '@storm/core/geo/point';
import { z } from 'zod';
import { CapSeverity, CapText } from '../../formats/cap.ts';
import { repeated } from '../../formats/xml.ts';
import { enclosesAnything } from '../polygon.ts';

const Pairs = repeated(z.object({ valueName: CapText, value: CapText }).catch({ valueName: '', value: '' }));
type Pairs = z.infer<typeof Pairs>;

/** An empty element is read as an empty string. */
const element = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess((given) => (typeof given === 'object' ? given : {}), z.object(shape));

export const Info = element({
  language: CapText,
  event: CapText,
  responseType: repeated(CapText),
  severity: CapSeverity,
  eventCode: Pairs,
  effective: CapText,
  onset: CapText,
  expires: CapText,
  senderName: CapText,
  headline: CapText,
  description: CapText,
  instruction: CapText,
  parameter: Pairs,
  area: repeated(
    element({ areaDesc: CapText, polygon: repeated(CapText), circle: repeated(CapText), geocode: Pairs }),
  ),
});
export type Info = z.infer<typeof Info>;

export const CapAlert = element({
  identifier: CapText,
  sender: CapText,
  sent: CapText,
  status: CapText,
  msgType: CapText,
  scope: CapText,
  references: CapText,
  info: repeated(Info),
});
export type CapAlert = z.infer<typeof CapAlert>;

export const valuesOf = (pairs: Pairs, name: string): string[] =>
  pairs.filter(({ valueName }) => valueName === name).map(({ value }) => value);

export const geocodesOf = ({ area }: Info, kind: 'SAME' | 'UGC'): string[] =>
  area.flatMap(({ geocode }) => valuesOf(geocode, kind));

export const areaDescOf = ({ area }: Info): string => area.map(({ areaDesc }) => areaDesc).join('; ');

/** CAP writes latitude first. */
function readPoint(text: string): LatLon | undefined {
  const [lat, lon] = text.split(',').map(Number.parseFloat);
  return LatLon.safeParse({ lat, lon }).data;
}

function readPolygon(text: string): Position[] | undefined {
  const points = text.split(/\s+/).map(readPoint);
  const ring = points.every((point) => !!point) ? points.map(toPosition) : [];
  return enclosesAnything(ring) ? ring : undefined;
}

function readCircle(text: string): Position[] | undefined {
  const [middle = '', radius] = text.split(/\s+/);
  const [centre, km] = [readPoint(middle), Number(radius)];
  if (!centre || !(km > 0)) return undefined;
  return Array.from({ length: 37 }, (_, step) => toPosition(travel(centre, (step * 10) % 360, km)));
}

/** Null if any part is unusable or missing: its counties then stand in, so that nobody is left out. */
export function geometryOf({ area }: Info): Area | null {
  const parts = area.map(({ polygon, circle }) => [...polygon.map(readPolygon), ...circle.map(readCircle)]);
  const rings = parts.flatMap((part) => (part.length ? part : [undefined]));
  if (!rings.length || !rings.every((ring) => !!ring)) return null;
  return rings.length === 1
    ? { type: 'Polygon', coordinates: rings }
    : { type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) };
}
