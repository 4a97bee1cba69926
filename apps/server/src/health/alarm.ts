import type { Context } from '../runtime/context.ts';
import { reasonOf } from '../runtime/polling/source.ts';
import { httpUrl, readEnv } from '../runtime/settings.ts';

/** Tells the operator of each change in what keeps warnings from people, in the log and by OPERATOR_WEBHOOK. */
export class Alarm {
  readonly #context: Context;
  readonly #webhook: string | undefined;
  #logged = '';
  /** It moves on only after a call has got through, so one that fails is made again. */
  #posted = '';
  #isWebhookFailing = false;

  constructor(context: Context) {
    this.#context = context;
    this.#webhook = readEnv(context.env, { OPERATOR_WEBHOOK: httpUrl.optional() }).OPERATOR_WEBHOOK;
  }

  async tell(problems: string[]): Promise<void> {
    const { log, settings, upstream } = this.#context;
    const problem = problems.join(' ');
    if (problem !== this.#logged) {
      if (problem) log.warn({ source: 'health', problem }, 'Warnings may not be reaching people');
      else log.info({ source: 'health' }, 'Working again');
      this.#logged = problem;
    }

    if (!this.#webhook || problem === this.#posted) return;
    const text = `Storm Radar Alert (${settings.publicUrl ?? settings.mode}): ${problem || 'Working again.'}`;
    try {
      await upstream.bytes(this.#webhook, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ text, status: problem ? 'failing' : 'ok', problems }),
      });
      this.#posted = problem;
      this.#isWebhookFailing = false;
    } catch (error) {
      if (!this.#isWebhookFailing)
        log.warn(
          { source: 'operator-webhook', problem: reasonOf(error) },
          'OPERATOR_WEBHOOK did not take the message',
        );
      this.#isWebhookFailing = true;
    }
  }
}
