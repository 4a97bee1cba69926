import type { Radar } from '../radar/index.ts';
import type { Context } from '../runtime/context.ts';
import { historyOf } from './history.ts';
import { nowcastSource } from './source.ts';

export async function serveNowcast(
  { sources, workers }: Context,
  { radar }: { radar: Radar },
): Promise<void> {
  const source = radar.frames.backing(nowcastSource(radar, workers));
  let isWatched = false;
  // It joins the schedule once there is motion to see. A first start would otherwise report it as failing.
  radar.national.onChange(async (national) => {
    if (isWatched || !historyOf(national).length) return;
    isWatched = true;
    try {
      (await sources.watch(source)).onChange(({ frames }) => radar.showNowcast(frames));
    } catch (error) {
      isWatched = false;
      throw error;
    }
  });
}
