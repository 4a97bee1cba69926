import { LightningReply, STRIKE_LIFETIME_MS, strikesSince } from '@storm/core/lightning/strike';
import type { LightningStrike } from '@storm/core/lightning/strike';
import { floorTo, MINUTE } from '@storm/core/time';
import type { Context } from '../runtime/context.ts';
import { derived } from '../runtime/derived.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { watchProviders } from './providers.ts';

export interface Lightning {
  strikes(): readonly LightningStrike[];
}

export async function serveLightning(context: Context): Promise<Lightning> {
  const { api, clock } = context;
  const current = await watchProviders(context);
  const prepared = derived(
    (strikes: readonly LightningStrike[], provider: LightningReply['provider'], minute: number) =>
      new PreparedReply({ strikes: strikesSince(strikes, minute - STRIKE_LIFETIME_MS), provider }),
  );

  api.get(
    '/lightning',
    { schema: { summary: 'Recent lightning in and around Florida', response: { 200: LightningReply } } },
    (_, reply) => {
      const { provider, strikes, freshness } = current();
      return prepared(strikes, provider, floorTo(clock.now(), MINUTE)).send(reply, freshness);
    },
  );

  return { strikes: () => current().strikes };
}
