import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Pushable } from '@storm/core/push/decision';
import type { PushKind } from '@storm/core/push/kinds';
import { deviceOf } from '../devices/grid.ts';
import type { PushContext } from '../context.ts';
import type { Coverage } from '../notice.ts';
import { ProfileDecisions } from './fan-out.ts';
import { PhoneSet } from './phone-set.ts';
import { scan } from './scan.ts';

const TOLD_PER_CHUNK = 10_000;

/** The phones that a notice would reach now: the same scan and the same decisions, with nothing queued. */
export async function countAudience(
  { db, profiles, ledger, clock }: PushContext,
  notice: Pushable & { kind: PushKind },
  coverage: Coverage,
  eventKey?: string,
): Promise<number> {
  const decisions = new ProfileDecisions(notice, () => clock.now());
  const phones = new PhoneSet();
  if (eventKey !== undefined && (await ledger.knows(eventKey))) {
    for await (const told of ledger.recipients(eventKey, TOLD_PER_CHUNK)) {
      for (const device of told.keys()) phones.add(device);
      await yieldToEventLoop();
    }
  }
  const alreadyTold = phones.size;
  for await (const candidates of scan(db, notice.kind, [coverage])) {
    await decisions.load(candidates, profiles);
    for (const { place, profile } of candidates)
      if (decisions.get(profile)!.send) phones.add(deviceOf(place));
  }
  return phones.size - alreadyTold;
}
