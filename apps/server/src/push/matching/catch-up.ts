// What catching up on alerts and catching up on orders share.
import { addTo, groupBy } from '@storm/core/group-by';
import { decide, type Pushable } from '@storm/core/push/decision';
import { TimeSlice } from '../../runtime/time-slice.ts';
import type { PushContext } from '../context.ts';
import { placeNumber } from '../devices/grid.ts';
import type { Profile } from '../devices/profiles.ts';
import type { DevicePlace } from '../devices/record.ts';
import { CATCH_UP_LABEL, type Draft } from '../notices.ts';
import type { PushDb } from '../tables.ts';
import type { Recheck } from './rechecks.ts';

/** An alert or an order's news, at a place whose owner wants it now. */
export interface Finding<Subject> {
  device: number;
  place: DevicePlace;
  rules: Profile;
  subject: Subject;
  isNewPlace: boolean;
}

/** Holds what stands at each place against its owner's choices. `held` has the phones in quiet hours, by their end. */
export async function examine<Subject>(
  { profiles, clock }: PushContext,
  rechecks: Recheck[],
  places: Map<number, DevicePlace[]>,
  subjectsAt: (place: DevicePlace, rules: Profile) => Subject[],
  pushableOf: (subject: Subject) => Pushable,
): Promise<{ findings: Finding<Subject>[]; held: Map<number, Recheck[]> }> {
  const findings: Finding<Subject>[] = [];
  const held = new Map<number, Recheck[]>();
  const rulesById = await profiles.load([...places.values()].flat().map(({ profile }) => profile));
  const slice = new TimeSlice();
  for (const { device, newSlots } of rechecks) {
    if (slice.isOver) await slice.yield();
    const wakings = new Set<number>();
    for (const place of places.get(device) ?? []) {
      const rules = rulesById.get(place.profile)!;
      const isNewPlace = (newSlots & (1 << place.slot)) !== 0;
      for (const subject of subjectsAt(place, rules)) {
        const decision = decide(pushableOf(subject), rules, clock.now());
        if (decision.send) findings.push({ device, place, rules, subject, isNewPlace });
        else if (decision.because === 'quiet-hours') wakings.add(decision.until);
      }
    }
    for (const until of wakings) addTo(held, until, { device, newSlots });
  }
  return { findings, held };
}

/** Stores a notice for these findings and queues its pushes. A summary has a part for each. */
export async function queueCatchUp(
  { notices, outbox }: PushContext,
  db: PushDb,
  draft: Draft,
  findings: Finding<unknown>[],
): Promise<void> {
  const notice = await notices.add(db, { ...draft, label: CATCH_UP_LABEL }, findings.length);
  const recipients = findings.map(({ device, place, rules: { provider } }, index) => ({
    provider,
    place: placeNumber(device, place.slot),
    part: draft.kind === 'summary' ? index : 0,
  }));
  const queued = groupBy(recipients, ({ provider }) => provider);
  await outbox.add(db, notice!, queued);
}
