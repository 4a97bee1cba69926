import type { DraftOf } from '@storm/core/console/bulletin';
import { tracedTo, wordingIn, type Update } from '@storm/core/console/update';
import { isAtLeast } from '@storm/core/severity';
import { DAY, HOUR, toInstant } from '@storm/core/time';
import { asCorrection, stormCenterPushStrings as strings } from '@storm/strings/storm-center-pushes';
import { HttpError } from '../../runtime/http/errors.ts';
import type { Write } from '../staff-records.ts';
import type { PushGateway } from './gateway.ts';
import { inEachLanguage, type PlanInputs, type Plan, type PlannedPush } from './plan.ts';
import { reachOf } from './reach.ts';

const KEPT_AFTER_EXPIRY_MS = 30 * DAY;

/** A correction's second push, to the phones that the original had not reached. */
export const restIdOf = (bulletinId: string): string => `${bulletinId}-rest`;

function save(update: Update): Write[] {
  const keepUntil = Date.parse(update.expiresAt) + KEPT_AFTER_EXPIRY_MS;
  return [{ kind: 'update', id: update.id, value: update, keepUntil }];
}

function standingUpdate({ records }: PlanInputs, id: string): Update {
  const update = records.get('update', id);
  if (!update) throw new HttpError(404, 'not_found', 'There is no such update.');
  if (update.retraction) throw new HttpError(409, 'retracted', 'This update was retracted. Write a new one.');
  return update;
}

function pushToArea(id: string, update: Update): PlannedPush {
  return {
    id,
    eventKey: update.id,
    edition: update.followUpIds.length,
    kind: 'storm-center',
    severity: update.content.severity,
    wordings: inEachLanguage((language) => wordingIn(update.content, language)),
    subjectId: update.id,
    expiresAt: Date.parse(update.expiresAt),
    audience: update.target,
    supersedes: [],
  };
}

/** A push to those who got the original, which it replaces on their phones. None if it was never pushed. */
function followUp(original: Update, push: Pick<PlannedPush, 'id' | 'severity' | 'wordings'>): PlannedPush[] {
  const { id, pushIds, followUpIds } = original;
  if (pushIds.length === 0) return [];
  const audience = { kind: 'earlier-recipients', of: id, pushIds } as const;
  const [edition, supersedes] = [followUpIds.length + 1, [...pushIds, ...followUpIds]];
  return [{ ...push, kind: 'storm-center', edition, subjectId: id, audience, supersedes }];
}

export function planUpdate(draft: DraftOf<'update'>, inputs: PlanInputs): Plan {
  const { id, author, now } = inputs;
  const { content, target } = draft;
  const reach = reachOf(target);
  const update: Update = {
    id,
    content,
    target,
    areaDesc: reach.areaDesc,
    author,
    publishedAt: toInstant(now),
    expiresAt: toInstant(now + draft.lastsHours * HOUR),
    correctedAt: null,
    retraction: null,
    pushIds: draft.push ? [id] : [],
    followUpIds: [],
  };
  return {
    summary: content.en.title,
    reach,
    writes: save(update),
    pushes: draft.push ? [pushToArea(id, update)] : [],
  };
}

export async function planCorrection(
  draft: DraftOf<'correction'>,
  inputs: PlanInputs,
  gateway: PushGateway,
): Promise<Plan> {
  const { id, author, now } = inputs;
  const original = standingUpdate(inputs, draft.updateId);
  const content = tracedTo(original.content, draft.content);
  const { severity } = original.content;
  const isRaised = !isAtLeast(severity, content.severity);
  const expiresAt = draft.lastsHours === null ? original.expiresAt : toInstant(now + draft.lastsHours * HOUR);
  const followUps = followUp(original, {
    id,
    // Never quieter than the original: whoever it woke has to hear that it was wrong.
    severity: isRaised ? content.severity : severity,
    wordings: inEachLanguage((language) => asCorrection(wordingIn(content, language), language)),
  });
  // The wrong words stop going out. The right ones go to the phones that were still to get them, or that now qualify.
  const mayGoOn = followUps.length > 0 && Date.parse(expiresAt) > now;
  const restIds = mayGoOn && (isRaised || (await gateway.isSending(original.pushIds))) ? [restIdOf(id)] : [];
  const corrected: Update = {
    ...original,
    content,
    author,
    expiresAt,
    correctedAt: toInstant(now),
    pushIds: [...original.pushIds, ...restIds],
    followUpIds: [...original.followUpIds, ...followUps.map((push) => push.id)],
  };
  return {
    summary: strings.en.correction(content.en.title),
    reach: reachOf(original.target),
    writes: save(corrected),
    pushes: [...followUps, ...restIds.map((restId) => pushToArea(restId, corrected))],
  };
}

export function planRetraction({ updateId, reason }: DraftOf<'retraction'>, inputs: PlanInputs): Plan {
  const original = standingUpdate(inputs, updateId);
  return {
    summary: strings.en.retraction(original.content.en.title),
    reach: reachOf(original.target),
    writes: save({ ...original, retraction: { at: toInstant(inputs.now), reason, by: inputs.author } }),
    pushes: followUp(original, {
      id: inputs.id,
      severity: original.content.severity,
      wordings: inEachLanguage((language) => ({
        title: strings[language].retraction(wordingIn(original.content, language).title),
        body: `${strings[language].disregard} ${reason}`,
      })),
    }),
  };
}
