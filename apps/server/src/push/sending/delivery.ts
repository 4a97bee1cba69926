import { addTo } from '@storm/core/group-by';
import type { ProviderName } from '@storm/core/push/registration';
import { MINUTE, SECOND } from '@storm/core/time';
import type { Clock } from '../../runtime/clock.ts';
import type { Recipient } from '../matching/rechecks.ts';
import { RETRY_WINDOW_MS, type StoredNotice } from '../notices.ts';
import type { Outcome } from '../providers/provider.ts';
import type { Dropped } from './dropped.ts';
import type { Batch } from './outbox.ts';
import { packTickets, type Ticket } from './tickets.ts';

/** One for each recipient of a batch. */
export type Outcomes = (Outcome | Dropped)[];

const backoffMs = (attempts: number): number =>
  Math.min(SECOND * 2 ** (attempts - 1), MINUTE) * (1 + Math.random() / 4);

/** A batch's recipients after one attempt, sorted by what is to become of them. */
export class Delivery {
  readonly batch: Batch;
  readonly notice: StoredNotice;
  readonly triedAt: number;
  readonly tickets: string | undefined;
  readonly gone: Recipient[] = [];
  readonly moved = new Map<ProviderName, Recipient[]>();
  readonly withdrawn: Recipient[] = [];
  /** For what the provider calls a fault of the token. */
  readonly refused: Recipient[] = [];
  readonly refusedForUs: Recipient[] = [];
  readonly reasons = new Set<string>();
  readonly held: Recipient[] = [];
  again: Recipient[] = [];
  givenUp: Recipient[] = [];
  sent = 0;
  retryAt: number;
  pauseUntil = 0;

  constructor(batch: Batch, notice: StoredNotice, outcomes: Outcomes, triedAt: number, clock: Clock) {
    const now = clock.wallNow();
    const tickets: Ticket[] = [];
    this.batch = batch;
    this.notice = notice;
    this.triedAt = triedAt;
    this.retryAt = now + backoffMs(batch.attempts);
    outcomes.forEach((outcome, index) => {
      const recipient = batch.recipients[index]!;
      switch (outcome.result) {
        case 'sent':
          this.sent++;
          if (outcome.ticket) tickets.push([outcome.ticket, recipient.place, recipient.part]);
          break;
        case 'gone':
          this.gone.push(recipient);
          break;
        case 'withdrawn':
          this.withdrawn.push(recipient);
          break;
        case 'moved':
          addTo(this.moved, outcome.provider, recipient);
          break;
        case 'held':
          this.held.push(recipient);
          break;
        case 'overtaken':
          break;
        case 'refused':
          this.reasons.add(outcome.reason);
          (outcome.isOurFault ? this.refusedForUs : this.refused).push(recipient);
          break;
        case 'retry':
          this.reasons.add(outcome.reason);
          this.again.push(recipient);
          this.retryAt = Math.max(this.retryAt, now + (outcome.afterMs ?? 0));
          if (outcome.overQuota)
            this.pauseUntil = Math.max(this.pauseUntil, now + (outcome.afterMs ?? SECOND));
      }
    });
    this.tickets = tickets.length ? packTickets({ noticeId: notice.id, tickets }) : undefined;
    if (this.retryAt > batch.firstTriedAt + RETRY_WINDOW_MS) [this.givenUp, this.again] = [this.again, []];
    if (!this.again.length) this.retryAt = now + SECOND;
    // No later than a retry could still matter.
    this.pauseUntil = Math.min(this.pauseUntil, now + RETRY_WINDOW_MS / 2);
  }

  /** Those who stay in the batch. */
  get remaining(): Recipient[] {
    return [...this.again, ...this.held];
  }

  get failed(): number {
    const stillQueued = this.remaining.length + [...this.moved.values()].flat().length;
    return this.batch.recipients.length - this.sent - stillQueued;
  }
}
