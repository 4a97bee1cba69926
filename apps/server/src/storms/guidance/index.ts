import { ModelsReply, type ModelCycle } from '@storm/core/storms/models';
import type { Storm } from '@storm/core/storms/storm';
import type { Context } from '../../runtime/context.ts';
import { derived } from '../../runtime/derived.ts';
import { PreparedReply } from '../../runtime/http/prepared-reply.ts';
import { arrivalSource, modelsSource, pastTracksSource, type ByStorm } from './sources.ts';

/** Serves the model tracks. The function that it returns gives storms their past tracks and arrival times. */
export async function serveGuidance({
  sources,
  workers,
  api,
}: Context): Promise<(storms: Storm[]) => Storm[]> {
  const readers = workers<typeof import('./nhc-guidance.worker.ts')>('nhc-guidance', { occasional: true });
  const pastTracks = await sources.watch(pastTracksSource);
  const earliest = await sources.watch(arrivalSource('earliest', readers));
  const mostLikely = await sources.watch(arrivalSource('mostLikely', readers));
  const models = await sources.watch(modelsSource(readers));

  const prepared = derived((cycles: ByStorm<ModelCycle> | undefined) => {
    const storms = Object.entries(cycles ?? {}).flatMap(([stormId, cycle]) =>
      cycle ? { stormId, ...cycle } : [],
    );
    return new PreparedReply({ storms });
  });
  const schema = {
    summary: 'Where computer models take each Atlantic storm. These are not forecasts.',
    response: { 200: ModelsReply },
  };
  api.get('/storms/models', { schema }, (_, reply) => prepared(models.value).send(reply, models.freshness()));

  type Maps = typeof earliest.value;
  const joined = derived((storms: Storm[], past: typeof pastTracks.value, early: Maps, likely: Maps) =>
    storms.map((storm): Storm => {
      const maps = {
        earliest: early?.[storm.id]?.content ?? null,
        mostLikely: likely?.[storm.id]?.content ?? null,
      };
      const arrivalMaps = maps.earliest || maps.mostLikely ? maps : null;
      return { ...storm, pastTrack: past?.[storm.id] ?? [], arrivalMaps };
    }),
  );
  return (storms) => joined(storms, pastTracks.value, earliest.value, mostLikely.value);
}
