import { HOUR } from '@storm/core/time';
import { strikesBetween } from '../../cells/drill/storms.ts';
import type { DrillPart } from '../../drill/scene.ts';

export const play: DrillPart = (mirror, scene) => {
  mirror.get<{ Querystring: { time_start: string } }>(
    '/api.velocityweather.com/v1/:key/reports/lightning/region.json',
    ({ query }) => {
      const since = Math.max(Date.parse(query.time_start), scene.now() - HOUR);
      return { lightning: { data: strikesBetween(scene, since, scene.now()), meta: { page: 1, pages: 1 } } };
    },
  );
};
