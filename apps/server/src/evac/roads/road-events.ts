import type { RoadEvent } from '@storm/core/evac/features';
import { distanceKm } from '@storm/core/geo/point';
import { MINUTE, toInstant } from '@storm/core/time';
import { countyNamed } from '@storm/florida/counties';
import { ArcgisLayer, firstThatAnswers } from '../../formats/arcgis/layer.ts';
import type { Fields } from '../../formats/arcgis/page.ts';
import { pointOf, stableId } from '../../formats/arcgis/values.ts';
import type { Poll, Source } from '../../runtime/polling/source.ts';
import { liveSource, type LiveList } from '../arcgis-sources.ts';
import { kindOf } from './event-kind.ts';
import { roadName } from './road-name.ts';

type Events = LiveList<RoadEvent>;

const DOUBT_EMPTY_FOR_MS = 20 * MINUTE;

/** Only times that state their zone are believed. The feeds also write local times in formats that vary. */
function timeOf(written = ''): number {
  if (/^\d{13}$/.test(written)) return Number(written);
  return /(Z|[+-]\d\d:\d\d)$/.test(written) ? Date.parse(written) : NaN;
}

/** Reads a row of the Highway Patrol's, FL511's or the transportation department's layers. */
function toRoadEvent(fields: Fields, { previous, now }: Poll<Events>, usualType = ''): RoadEvent | undefined {
  if (/resolved|cleared/i.test(fields.text('status') ?? '')) return undefined;
  const type = fields.text('eventtypedesc', 'TYPEEVENT', 'type', 'eventtypesae');
  const description = fields.text('descriptionen', 'DESCRIPT', 'REMARKS') ?? type;
  if (!description) throw new Error('a road event has no description');
  const point = pointOf(fields);
  if (!point) throw new Error('a road event has no position in Florida');
  const id = stableId('e', description, point.lat.toFixed(2), point.lon.toFixed(2));
  const stated = timeOf(fields.text('datalastupdatedat', 'UPDATED', 'REPORTED'));
  const firstSeen = previous?.items.find((event) => event.id === id)?.updatedAt ?? now;
  return {
    id,
    kind: kindOf(`${usualType} ${type}`, `${description} ${fields.text('affectedlanes') ?? ''}`),
    road: roadName(fields.text('highway', 'LOCATION') ?? '') || null,
    direction: fields.text('direction') ?? null,
    county: countyNamed(fields.text('county') ?? '')?.name ?? null,
    description,
    ...point,
    updatedAt: toInstant(stated <= now ? stated : firstSeen),
  };
}

/** What each layer of the state's Road_Closures service holds, by its number. */
const STATE_LAYERS = ['closure', 'crash', 'fire', 'other', 'crash', 'congestion', 'construction', 'other'];

/** The Highway Patrol's and FL511's events, as the emergency management division republishes them. */
export function stateRoadEvents(services: readonly string[]): Source<Events> {
  return liveSource({
    id: 'fdem-road-events',
    name: 'State road closures',
    doubtEmptyForMs: DOUBT_EMPTY_FOR_MS,
    read: (poll) =>
      firstThatAnswers(services, async (service) => {
        const layers = STATE_LAYERS.map((type, number) =>
          new ArcgisLayer(poll.upstream, `${service}/${number}`).rows(
            (row) => toRoadEvent(row, poll, type),
            poll.reject,
          ),
        );
        return (await Promise.all(layers)).flat();
      }),
  });
}

export function transportationRoadEvents(addresses: readonly string[]): Source<Events> {
  return liveSource({
    id: 'fdot-road-events',
    name: 'FDOT road closures',
    doubtEmptyForMs: DOUBT_EMPTY_FOR_MS,
    read: (poll) =>
      firstThatAnswers(addresses, (address) =>
        new ArcgisLayer(poll.upstream, address).rows((row) => toRoadEvent(row, poll), poll.reject),
      ),
  });
}

/** The feeds repeat each other. The first copy of an event is kept, and it is a closure if any copy is. */
export function eachOnce(events: readonly RoadEvent[]): RoadEvent[] {
  const byDescription = new Map<string, RoadEvent[]>();
  for (const event of events) {
    const alike = byDescription.get(event.description) ?? [];
    const copy = alike.findIndex((other) => other.id === event.id || distanceKm(other, event) < 0.3);
    if (copy < 0) alike.push(event);
    else if (event.kind === 'closure') alike[copy] = { ...alike[copy]!, kind: 'closure' };
    byDescription.set(event.description, alike);
  }
  return [...byDescription.values()].flat();
}
