import type { ProviderName } from '@storm/core/push/registration';
import { MINUTE } from '@storm/core/time';
import type { Clock } from '../../runtime/clock.ts';

/** Longer than the wait for a retry or a receipt, so that a lasting fault shows without a gap. */
const REMEMBERED_MS = 20 * MINUTE;
/** A few bad tokens on a quiet day are no outage. */
const LEAST_FAILURES = 10;

/** `retries` are for pushes that a provider could not take just then, and `answers` for those that it refused. */
type Evidence = 'answers' | 'retries' | 'receipts';

interface Debt {
  provider: ProviderName;
  pushes: number;
  failedAt: number;
}

/** Which providers are failing this process. The canary cannot tell, since it goes through none of them. */
export class ProviderHealth {
  readonly #clock: Clock;
  /** Each failure adds to a debt, and each success pays one off. A good ticket does not pay for a bad receipt. */
  readonly #debts = new Map<`${ProviderName} ${Evidence}`, Debt>();
  /** Pushes taken less tokens refused, since the process began with its present settings. */
  readonly #balances = new Map<ProviderName, number>();
  readonly #workedAt = new Map<ProviderName, number>();

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  #owed(debt: Debt | undefined): number {
    return debt && this.#clock.now() - debt.failedAt < REMEMBERED_MS ? debt.pushes : 0;
  }

  note(
    provider: ProviderName,
    { sent, failed }: { sent: number; failed: number },
    by: Evidence = 'answers',
  ): void {
    const debt = this.#debts.get(`${provider} ${by}`);
    // One push fails many times in an outage and is taken once, so it could never pay for itself.
    const isOutageOver = by === 'retries' && sent > 0 && !failed;
    const owed = isOutageOver ? 0 : this.#owed(debt) + failed - sent;
    const pushes = Math.max(0, Math.min(10 * LEAST_FAILURES, owed));
    const failedAt = failed ? this.#clock.now() : (debt?.failedAt ?? 0);
    this.#debts.set(`${provider} ${by}`, { provider, pushes, failedAt });
    if (sent && by === 'answers') this.#workedAt.set(provider, this.#clock.now());
  }

  /** When it last took a push from this process. */
  lastWorkedAt(provider: ProviderName): number {
    return this.#workedAt.get(provider) ?? 0;
  }

  failing(): ProviderName[] {
    const deep = [...this.#debts.values()].filter((debt) => this.#owed(debt) >= LEAST_FAILURES);
    return [...new Set(deep.map(({ provider }) => provider))];
  }

  count(provider: ProviderName, { sent, refused }: { sent: number; refused: number }): void {
    this.#balances.set(provider, (this.#balances.get(provider) ?? 0) + sent - refused);
  }

  refusesMost(provider: ProviderName): boolean {
    return (this.#balances.get(provider) ?? 0) < 0;
  }
}
