import { isInBounds, type Bounds } from '@storm/core/geo/geometry';
import { DAY, MINUTE, SECOND } from '@storm/core/time';
import { isHighWater } from '@storm/core/water/flood';
import type { RiverGauge } from '@storm/core/water/river';
import pLimit from 'p-limit';
import type { Context } from '../../runtime/context.ts';
import { reasonOf, type Source } from '../../runtime/polling/source.ts';
import { floodFacts, gaugesIn, type FloodFacts } from './nwps.ts';

/** Florida and the rivers that run into it, in pieces: the service is slow over a large box, or gives up. */
export const BOXES: readonly Bounds[] = [
  [-88, 29.5, -86, 31.4],
  [-86, 29.5, -84, 31.4],
  [-84, 29.5, -82.5, 31.2],
  [-82.5, 29.5, -81, 31.2],
  [-83.6, 28.3, -81.9, 29.5],
  [-81.9, 28.3, -80.3, 29.5],
  [-83, 27.2, -81.9, 28.3],
  [-81.9, 27.2, -80, 28.3],
  [-83, 24.3, -81.2, 27.2],
  [-81.2, 24.3, -79.9, 27.2],
];
const REQUESTS_AT_ONCE = 3;
/** The readings wait this long for flood stages. In a wet week the rest come with later polls. */
const DETAILS_MS = 20 * SECOND;

function withFacts(gauge: RiverGauge, facts: FloodFacts | undefined): RiverGauge {
  if (!facts) return gauge;
  const highest = Math.max(gauge.stageFeet ?? -Infinity, gauge.crest?.stageFeet ?? -Infinity);
  const impact = facts.impacts.find(({ stageFeet }) => stageFeet <= highest) ?? null;
  return { ...gauge, floodStageFeet: facts.floodStageFeet, impact };
}

export function riversSource({ lookup, upstream }: Context): Source<RiverGauge[]> {
  const factsOf = lookup({
    kind: 'river-flood-stages',
    freshForMs: DAY,
    keepForMs: 60 * DAY,
    load: (id) => floodFacts(upstream, id),
  });
  return {
    id: 'rivers',
    name: 'River gauges',
    pollEveryMs: 15 * MINUTE,
    async poll(poll) {
      const inTurn = pLimit(REQUESTS_AT_ONCE);
      const problems: string[] = [];
      const lists = await inTurn.map(BOXES, (box) =>
        gaugesIn(box, poll).catch((error) => {
          problems.push(reasonOf(error));
          return poll.previous?.filter((gauge) => isInBounds(gauge, box)) ?? [];
        }),
      );
      const gauges = [...new Map(lists.flat().map((gauge) => [gauge.id, gauge])).values()];
      if (problems.length === BOXES.length || !gauges.length)
        throw new Error(problems[0] ?? 'no gauge is listed');

      const detailsBy = Date.now() + DETAILS_MS;
      const whole = await inTurn.map(gauges, async (gauge) => {
        if (!isHighWater(gauge.category)) return gauge;
        const facts = Date.now() < detailsBy ? await factsOf(gauge.id) : factsOf.known(gauge.id);
        return withFacts(gauge, facts.value);
      });
      if (!problems.length) return whole;
      // What was read is shown, but as stale: a place in a missing area must not read as having no river.
      await poll.publish(whole);
      throw new Error(`${problems.length} of ${BOXES.length} areas: ${problems[0]}`);
    },
  };
}
