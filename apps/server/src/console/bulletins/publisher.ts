import { isDeepStrictEqual } from 'node:util';
import type { Bulletin, Draft, Review, Submission } from '@storm/core/console/bulletin';
import { reworkOf } from '@storm/core/console/rework';
import { confirms, isWaiting, safeguardsFor, type ApprovalPolicy } from '@storm/core/console/safeguards';
import type { LatLon } from '@storm/core/geo/point';
import { toneOfKind } from '@storm/core/push/kinds';
import { finishWording } from '@storm/core/push/message';
import type { Mode } from '@storm/core/server-info';
import type { Facts } from '@storm/core/situation/facts';
import { DAY, toInstant } from '@storm/core/time';
import type { Evac } from '../../evac/index.ts';
import type { Orders } from '../../orders/index.ts';
import type { Recovery } from '../../recovery/index.ts';
import type { Clock } from '../../runtime/clock.ts';
import { HttpError } from '../../runtime/http/errors.ts';
import type { Change, Write } from '../staff-records.ts';
import type { Clips } from '../clips.ts';
import type { StaffRecords } from '../staff-records.ts';
import { requireCurrentDraft, withBasis } from './basis.ts';
import type { PushGateway } from './gateway.ts';
import { planNoticePush } from './plan-notices.ts';
import { planLifting, planOrder } from './plan-orders.ts';
import { planCorrection, planRetraction, planUpdate } from './plan-updates.ts';
import { inEachLanguage, isOurs, type Plan } from './plan.ts';

type Person = Bulletin['author'];
type GuardedPlan = Plan & Pick<Review, 'phrase' | 'needsApprover'>;

interface Parts {
  records: StaffRecords;
  gateway: PushGateway;
  clips: Clips;
  orders: Orders;
  evac: Evac;
  recovery: Recovery;
  factsAt: (point: LatLon) => Facts;
  clock: Clock;
  mode: Mode;
  policy: ApprovalPolicy;
}

/** For this long a retry is known for what it is. */
const BULLETIN_KEPT_MS = 30 * DAY;

const PREVIEW_ID = 'preview';

function save(bulletin: Bulletin): Write {
  const keepUntil = Date.parse(bulletin.submittedAt) + BULLETIN_KEPT_MS;
  return { kind: 'bulletin', id: bulletin.id, value: bulletin, keepUntil };
}

function requireConfirmation(typed: string, { phrase }: GuardedPlan): void {
  if (!confirms(typed, phrase)) throw new HttpError(400, 'not_confirmed', `Type ${phrase} to send this.`);
}

function detailOf({ id, draft }: Bulletin, { summary, reach, pushes: [push] }: Plan): string {
  const how = push ? `${push.severity} push` : 'feed only';
  return `${summary} (${draft.kind}, ${how}, ${reach.areaDesc}, id ${id})`;
}

/** Takes a draft through review, confirmation and approval to its release. Each step can be repeated safely. */
export class Publisher {
  readonly #parts: Parts;

  constructor(parts: Parts) {
    this.#parts = parts;
  }

  async review(draft: Draft, author: Person): Promise<Review> {
    const { gateway, mode } = this.#parts;
    const { summary, reach, pushes, phrase, needsApprover } = await this.plan(draft, author);
    const [push, rest] = pushes;
    return {
      summary,
      areaDesc: reach.areaDesc,
      area: reach.area,
      push: push
        ? {
            phones: await gateway.countPhones(...pushes),
            to: push.audience.kind !== 'earlier-recipients' ? 'area' : rest ? 'both' : 'earlier-recipients',
            tone: toneOfKind(push.kind, push.severity),
            notifications: inEachLanguage((language) => finishWording(push.wordings[language], mode)),
          }
        : null,
      phrase,
      needsApprover,
    };
  }

  submit({ id, draft, confirmation }: Submission, author: Person): Promise<Bulletin> {
    return this.#change(id, async (earlier) => {
      if (earlier && earlier.author.username === author.username && isDeepStrictEqual(earlier.draft, draft)) {
        return undefined;
      }
      if (earlier) {
        const message = `This draft was already submitted as "${earlier.summary}". Your later changes were not sent.`;
        throw new HttpError(409, 'already_submitted', message);
      }
      const plan = await this.plan(draft, author, id);
      requireConfirmation(confirmation, plan);
      const submittedAt = toInstant(this.#parts.clock.now());
      const bulletin: Bulletin = {
        id,
        draft,
        summary: plan.summary,
        author,
        submittedAt,
        state: 'waiting',
        decidedBy: null,
      };
      const log = { actor: author.username, detail: detailOf(bulletin, plan) };
      return plan.needsApprover
        ? { writes: [save(bulletin)], log: { ...log, action: 'Asked for approval' } }
        : { writes: this.#release(bulletin, plan), log: { ...log, action: 'Published' } };
    });
  }

  approve(id: string, confirmation: string, approver: Person): Promise<Bulletin> {
    return this.#change(id, async (found) => {
      if (found?.state === 'released') return undefined;
      const bulletin = this.#requireWaiting(found);
      if (bulletin.author.username === approver.username) {
        throw new HttpError(403, 'own_bulletin', 'Someone else has to approve what you wrote.');
      }
      const plan = await this.plan(withBasis(bulletin, this.#parts), bulletin.author, id);
      requireConfirmation(confirmation, plan);
      return {
        writes: this.#release({ ...bulletin, decidedBy: approver.name }, plan),
        log: { actor: approver.username, action: 'Approved and published', detail: detailOf(bulletin, plan) },
      };
    });
  }

  /** By a colleague, or by its author to withdraw it. */
  decline(id: string, by: Person): Promise<Bulletin> {
    return this.#change(id, async (found) => {
      if (found?.state === 'declined') return undefined;
      const bulletin = this.#requireWaiting(found);
      return {
        writes: [save({ ...bulletin, state: 'declined', decidedBy: by.name })],
        log: { actor: by.username, action: 'Declined', detail: `${bulletin.summary} (id ${id})` },
      };
    });
  }

  /** What releasing the draft now would do, and what it takes. Throws if it cannot be released. */
  async plan(draft: Draft, author: Person, id = PREVIEW_ID): Promise<GuardedPlan> {
    const { clips, mode, policy } = this.#parts;
    if ('content' in draft && draft.content.clipId && !(await clips.has(draft.content.clipId))) {
      throw new HttpError(400, 'unknown_clip', 'The audio clip is no longer stored. Upload it again.');
    }
    this.#requireFirstRework(draft, id);
    // A preview of a bulletin from release 0.1.0 has no basis to check. Its approval does.
    if (id !== PREVIEW_ID || ('basis' in draft && draft.basis)) requireCurrentDraft(draft, this.#parts);
    const plan = await this.#planByKind(draft, author, id);
    const stakes = {
      kind: draft.kind,
      isPushed: plan.pushes.length > 0,
      isExtreme: plan.pushes.some(({ severity }) => severity === 'extreme'),
      isStatewide: plan.reach.isStatewide,
    };
    return { ...plan, ...safeguardsFor(stakes, mode, policy) };
  }

  /** Two people who each rework the same bulletin would otherwise both send it. */
  #requireFirstRework(draft: Draft, id: string): void {
    const first =
      'reworks' in draft && draft.reworks && reworkOf(draft.reworks, this.#parts.records.all('bulletin'));
    if (!first || first.id === id) return;
    // An approver's review names no bulletin, only its draft.
    if (id === PREVIEW_ID && first.state === 'waiting' && isDeepStrictEqual(first.draft, draft)) return;
    const message = `${first.author.name} has already reworked this ${draft.kind}, as "${first.summary}". See the Desk.`;
    throw new HttpError(409, 'already_reworked', message);
  }

  #planByKind(draft: Draft, author: Person, id: string): Plan | Promise<Plan> {
    const { records, clock, orders, evac, recovery, gateway, factsAt } = this.#parts;
    const inputs = { records, id, author: author.name, now: clock.now() };
    switch (draft.kind) {
      case 'update':
        return planUpdate(draft, inputs);
      case 'correction':
        return planCorrection(draft, inputs, gateway);
      case 'retraction':
        return planRetraction(draft, inputs);
      case 'notice':
        return planNoticePush(draft, inputs, { evac, recovery });
      case 'order':
        return planOrder(draft, inputs, { evac, orders, factsAt });
      case 'lifting':
        return planLifting(draft, inputs, { evac, orders, factsAt });
    }
  }

  #release(bulletin: Bulletin, { writes, pushes }: Plan): Write[] {
    const next = 1 + Math.max(0, ...this.#parts.records.all('outgoing').map(({ position }) => position));
    const queued = pushes.filter(isOurs).map((push, index): Write => ({
      kind: 'outgoing',
      id: push.id,
      value: { ...push, position: next + index },
    }));
    return [save({ ...bulletin, state: 'released' }), ...writes, ...queued];
  }

  #requireWaiting(bulletin: Bulletin | undefined): Bulletin {
    if (!bulletin) throw new HttpError(404, 'not_found', 'There is no such bulletin.');
    if (isWaiting(bulletin, this.#parts.clock.now())) return bulletin;
    const fate =
      bulletin.state === 'waiting' ? 'waited too long. Submit it again' : `was already ${bulletin.state}`;
    throw new HttpError(409, 'not_waiting', `This bulletin ${fate}.`);
  }

  async #change(
    id: string,
    decide: (bulletin: Bulletin | undefined) => Promise<Change | undefined>,
  ): Promise<Bulletin> {
    const { records, gateway } = this.#parts;
    await records.change(() => decide(records.get('bulletin', id)));
    await gateway.flush();
    return records.get('bulletin', id)!;
  }
}
