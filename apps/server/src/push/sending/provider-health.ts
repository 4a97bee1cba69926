import type { ProviderName } from '@storm/core/push/registration';
import { MINUTE } from '@storm/core/time';
import type { Clock } from '../../clock.ts';

/** Longer than the wait before refused pushes are tried again, so that a lasting fault shows without a gap. */
const REMEMBERED_MS = 15 * MINUTE;
/** A few bad tokens on a quiet day are no outage. */
const LEAST_FAILURES = 10;

/** Which providers are failing this process. The canary cannot tell, since it goes through none of them. */
export class ProviderHealth {
  readonly #clock: Clock;
  /** Each failure adds to a provider's debt, and each push that it accepts pays one off. */
  readonly #debts = new Map<ProviderName, { pushes: number; failedAt: number }>();

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  #debtOf(provider: ProviderName): number {
    const debt = this.#debts.get(provider);
    return debt && this.#clock.now() - debt.failedAt < REMEMBERED_MS ? debt.pushes : 0;
  }

  note(provider: ProviderName, { sent, failed }: { sent: number; failed: number }): void {
    const pushes = Math.max(0, Math.min(10 * LEAST_FAILURES, this.#debtOf(provider) + failed - sent));
    const failedAt = failed ? this.#clock.now() : (this.#debts.get(provider)?.failedAt ?? 0);
    this.#debts.set(provider, { pushes, failedAt });
  }

  failing(): ProviderName[] {
    return [...this.#debts.keys()].filter((provider) => this.#debtOf(provider) >= LEAST_FAILURES);
  }
}
