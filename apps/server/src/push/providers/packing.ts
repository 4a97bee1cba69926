// Pushes and their outcomes as they cross between threads. Objects take longer to copy than to send.
import type { Outcome, Outgoing } from './provider.ts';

/** Tokens and place ids hold no control characters. */
const SEPARATOR = '\t';

export interface PackedPushes {
  /** One push for each wording. */
  samples: Outgoing[];
  titles: string[];
  /** For each push: its token, its place's id, and the indexes of its sample and title. */
  fields: string;
}

/** Whether two pushes differ in no more than their token, place and title. The push id stands for the notice. */
const areAlike = (a: Outgoing, b: Outgoing): boolean =>
  a.body === b.body &&
  a.subtitle === b.subtitle &&
  a.ttlSeconds === b.ttlSeconds &&
  a.data.alertId === b.data.alertId &&
  a.data.pushId === b.data.pushId;

export function packPushes(pushes: Outgoing[]): PackedPushes {
  const samples: Outgoing[] = [];
  const titles: string[] = [];
  const fields: (string | number)[] = [];
  for (const push of pushes) {
    let sample = 0;
    while (sample < samples.length && !areAlike(push, samples[sample]!)) sample++;
    samples[sample] ??= push;
    let title = titles.indexOf(push.title);
    if (title < 0) title = titles.push(push.title) - 1;
    fields.push(push.to, push.data.locationId, sample, title);
  }
  return { samples, titles, fields: fields.join(SEPARATOR) };
}

export function pushesIn({ samples, titles, fields }: PackedPushes): Outgoing[] {
  const list = fields.split(SEPARATOR);
  const pushes: Outgoing[] = [];
  for (let at = 0; at < list.length - 1; at += 4) {
    const sample = samples[Number(list[at + 2])]!;
    const title = titles[Number(list[at + 3])]!;
    pushes.push({ ...sample, to: list[at]!, title, data: { ...sample.data, locationId: list[at + 1]! } });
  }
  return pushes;
}

/** JSON with a ticket, or an empty string, for each push that was sent, and the outcome of each other one. */
export type PackedOutcomes = string;

export const packOutcomes = (outcomes: Outcome[]): PackedOutcomes =>
  JSON.stringify(outcomes.map((outcome) => (outcome.result === 'sent' ? (outcome.ticket ?? '') : outcome)));

export const outcomesIn = (packed: PackedOutcomes): Outcome[] =>
  (JSON.parse(packed) as (string | Outcome)[]).map((entry) =>
    typeof entry === 'string' ? { result: 'sent', ticket: entry } : entry,
  );
