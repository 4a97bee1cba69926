import { floorTo, HOUR, toInstant } from '@storm/core/time';
import { haveWarningsEnded, STORM, type DrillPart } from '../../drill/scene.ts';

const TEXTS: Record<string, string> = {
  AFD: `.KEY MESSAGES...
- THIS IS A DRILL. Hurricane ${STORM.name} is fictional.

- It is forecast to cross the coast near Tampa Bay as a major
  hurricane, with surge, destructive wind and flooding rain.

.DISCUSSION...
Outer rain bands are moving ashore, and the strongest cells in them
could produce brief tornadoes. Conditions will worsen steadily as
the center nears the coast.`,
  HWO: `.DAY ONE...
THIS IS A DRILL. Tornadoes and flash flooding are possible in the
rain bands of Hurricane ${STORM.name}.`,
  HLS: `.NEW INFORMATION...
THIS IS A DRILL. Finish preparing for Hurricane ${STORM.name} now, and
leave if local officials have ordered your zone to evacuate.`,
};

const DISTANT = `.DISCUSSION...
THIS IS A DRILL. Fair weather lasts a few more days. ${STORM.name} may then
near the west coast as a hurricane, so check your supplies now.`;
const PASSED = `.DISCUSSION...
THIS IS A DRILL. ${STORM.name} has moved out to sea. Rivers are still rising,
and it will be hot where the power is out.`;

export const play: DrillPart = (mirror, scene) => {
  mirror.get<{ Params: { code: string; office: string } }>(
    '/api.weather.gov/products/types/:code/locations/:office',
    ({ params }) => {
      const issuedAt = floorTo(scene.now(), 3 * HOUR);
      return {
        '@graph': [{ id: `${params.code}-${params.office}-${issuedAt}`, issuanceTime: toInstant(issuedAt) }],
      };
    },
  );
  mirror.get<{ Params: { id: string } }>('/api.weather.gov/products/:id', ({ params }) => ({
    productText: haveWarningsEnded(scene)
      ? PASSED
      : scene.hasReached('orders')
        ? TEXTS[params.id.slice(0, 3)]
        : DISTANT,
  }));
};
