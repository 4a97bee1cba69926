import { AlertShape, NEAR_FLORIDA, type ShapeScope } from '@storm/core/alerts/status';
import { overlaps, polygonsOf } from '@storm/core/geo/geometry';
import { groupBy } from '@storm/core/group-by';
import { TimeSlice } from '../runtime/time-slice.ts';
import type { ActiveAlert } from './alerts.ts';
import { outerEdges } from './outer-edges.ts';

const FIELDS = AlertShape.omit({ edge: true }).keyof().options;

/** Marine and minor alerts outnumber the rest and would hide the radar, unless they follow a storm. */
export function isDrawn({ alert }: ActiveAlert): boolean {
  if (!alert.geometry) return false;
  return alert.motion !== null || (alert.hazard !== 'marine' && alert.level !== 'advisory');
}

async function trace(event: ActiveAlert[], slice: TimeSlice): Promise<AlertShape[]> {
  const areas = event.map(({ alert }) => alert.geometry!);
  const edges = areas.flatMap(polygonsOf).length > 1 ? await outerEdges(areas, slice) : [];
  return event.map(
    ({ alert }, index) =>
      ({
        ...Object.fromEntries(FIELDS.map((field) => [field, alert[field]])),
        edge: edges[index] ?? null,
      }) as AlertShape,
  );
}

/** An event is traced again only when one of its messages has changed. Found by its first message. */
const traced = new WeakMap<ActiveAlert, { event: ActiveAlert[]; shapes: Promise<AlertShape[]> }>();

function shapesOf(event: ActiveAlert[], slice: TimeSlice): Promise<AlertShape[]> {
  const known = traced.get(event[0]!);
  if (known?.event.length === event.length && known.event.every((part, at) => part === event[at]))
    return known.shapes;
  const shapes = trace(event, slice);
  traced.set(event[0]!, { event, shapes });
  return shapes;
}

export async function drawnShapes(active: readonly ActiveAlert[], scope: ShapeScope): Promise<AlertShape[]> {
  const shapes: AlertShape[] = [];
  const slice = new TimeSlice();
  for (const event of groupBy(active.filter(isDrawn), ({ alert }) => alert.eventKey).values()) {
    const isWanted = scope === 'nation' || event.some(({ bounds }) => overlaps(bounds, NEAR_FLORIDA));
    if (isWanted) shapes.push(...(await shapesOf(event, slice)));
  }
  return shapes;
}
