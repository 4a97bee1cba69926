import { UNAVAILABLE } from '@storm/core/freshness';
import type { LightningProvider, LightningReply, LightningStrike } from '@storm/core/lightning/strike';
import { readBaronAccount } from '../formats/baron-api.ts';
import type { Context } from '../runtime/context.ts';
import type { Watched } from '../runtime/polling/source.ts';
import { readFieldNames } from './baron/record.ts';
import { baronLightningSource } from './baron/source.ts';
import { glmSource } from './glm/source.ts';

const NOTHING_YET: LightningReply = { strikes: [], provider: null, freshness: UNAVAILABLE };
/** The drill plays Baron, so that it can show polarity. */
const DRILL_SETTINGS = { BARON_KEY: 'drill', BARON_SECRET: 'drill' };

/** Baron's lightning while it is fresh, and otherwise NOAA's, which is always kept ready to take over. */
export async function watchProviders(context: Context): Promise<() => LightningReply> {
  const { sources, settings } = context;
  const isDrill = settings.mode === 'drill';
  const env = isDrill ? DRILL_SETTINGS : context.env;
  const account = readBaronAccount(env);
  const providers: [LightningProvider, Watched<{ strikes: LightningStrike[] }>][] = [];
  if (account)
    providers.push([
      'baron',
      await sources.watch(baronLightningSource(account, readFieldNames(env), context.workers)),
    ]);
  if (!isDrill) providers.push(['glm', await sources.watch(glmSource(context))]);

  return () => {
    let latest = NOTHING_YET;
    for (const [provider, watched] of providers) {
      if (!watched.value) continue;
      const answer = { provider, strikes: watched.value.strikes, freshness: watched.freshness() };
      if (answer.freshness.state === 'fresh') return answer;
      if ((answer.freshness.checkedAt ?? '') > (latest.freshness.checkedAt ?? '')) latest = answer;
    }
    return latest;
  };
}
