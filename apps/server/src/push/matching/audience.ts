import type { Pushable } from '@storm/core/push/decision';
import type { PushKind } from '@storm/core/push/kinds';
import { deviceOf } from '../devices/grid.ts';
import type { PushContext } from '../context.ts';
import type { Coverage } from '../notice.ts';
import { ProfileDecisions } from './fan-out.ts';
import { scan } from './scan.ts';

/** The phones that a notice would reach now: the same scan and the same decisions, with nothing written. */
export async function countAudience(
  { db, profiles, clock }: PushContext,
  notice: Pushable & { kind: PushKind },
  coverage: Coverage,
): Promise<number> {
  const decisions = new ProfileDecisions(notice, () => clock.now());
  let counted: Uint8Array = new Uint8Array(0);
  let count = 0;
  for await (const candidates of scan(db, notice.kind, [coverage])) {
    await decisions.load(candidates, profiles);
    for (const { place, profile } of candidates) {
      const device = deviceOf(place);
      if (counted[device] || !decisions.get(profile)!.send) continue;
      if (device >= counted.length) counted = Buffer.concat([counted], 2 * device + 1);
      counted[device] = 1;
      count++;
    }
  }
  return count;
}
