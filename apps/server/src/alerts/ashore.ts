import { groupBy } from '@storm/core/group-by';
import { areSame } from '../runtime/derived.ts';
import type { Zones } from '../zones/index.ts';
import type { Coverage } from './coverage.ts';

const narrowed = new WeakMap<Coverage, { onLand: Coverage[]; coverage: Coverage }>();

function besideLand(atSea: Coverage, onLand: Coverage[], zones: Zones): Coverage {
  const known = narrowed.get(atSea);
  if (known && areSame(known.onLand, onLand)) return known.coverage;
  const match: Coverage['match'] = (where) => {
    const how = atSea.match(where);
    return how && !onLand.some((part) => part.match(where)) ? how : undefined;
  };
  const coverage: Coverage = {
    ...atSea,
    inside: [],
    footprint: [atSea, ...onLand].map(({ footprint }) => footprint).join(),
    match,
    covers: (point) => match(zones.locate(point)) !== undefined,
  };
  narrowed.set(atSea, { onLand, coverage });
  return coverage;
}

/** A hurricane warning has one number on land and at sea. A beach or a bridge that both cover gets the land's words. */
export function keptOffshore(active: Coverage[], zones: Zones): Coverage[] {
  const onLand = groupBy(
    active.filter(({ isAtSea }) => !isAtSea),
    ({ alert }) => alert.eventKey,
  );
  return active.map((part) => {
    const others = part.isAtSea && onLand.get(part.alert.eventKey);
    return others ? besideLand(part, others, zones) : part;
  });
}
