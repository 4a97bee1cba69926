import type { Bounds } from '@storm/core/geo/geometry';
import type { PushContext } from '../context.ts';
import { pushableOfKind } from '../define.ts';
import { deviceOf, slotOf } from '../devices/grid.ts';
import type { DevicePlace } from '../devices/record.ts';
import { ProfileDecisions } from '../matching/fan-out.ts';
import { scan } from '../matching/scan.ts';

/** The 48 states and Puerto Rico. */
const EVERYWHERE: Bounds = [-125, 17, -64, 50];

/** The places whose phones asked for the morning summary, a chunk at a time. */
export async function* placesWantingSummary({
  db,
  profiles,
  devices,
  clock,
}: PushContext): AsyncGenerator<DevicePlace[]> {
  const anyone = db
    .selectFrom('push_profiles')
    .select('id')
    .where('profile', 'like', '%"morningSummary":true%');
  if (!(await anyone.limit(1).executeTakeFirst())) return;
  const decisions = new ProfileDecisions(pushableOfKind('morning'), () => clock.now());
  for await (const candidates of scan(db, 'morning', [
    { nearby: { boxes: [EVERYWHERE], covers: () => true } },
  ])) {
    await decisions.load(candidates, profiles);
    const wanting = candidates
      .filter(({ profile }) => decisions.get(profile)?.send)
      .map(({ place }) => place);
    if (!wanting.length) continue;
    const placesOf = await devices.places(wanting.map(deviceOf));
    yield wanting.flatMap(
      (place) => placesOf.get(deviceOf(place))?.filter(({ slot }) => slot === slotOf(place)) ?? [],
    );
  }
}
