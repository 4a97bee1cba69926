// Phones, and a weather service that a test writes the warnings for.
import { MINUTE } from '@storm/core/time';
import { onTestFinished, vi } from 'vitest';
import { testMirror } from './mirror.ts';
import { nwsAlert, TAMPA } from './nws-alert.ts';
import { playExpo } from './push-providers.ts';
import { testServer } from './server.ts';

export { boxAround, ORLANDO, TAMPA } from './nws-alert.ts';

export const tokenOf = (name) => `ExponentPushToken[${name}]`;
export const nameOf = (token) => token.slice('ExponentPushToken['.length, -1);

/**
 * A server with Expo's service on its mirror. `delivered()` finishes the sending and gives the new pushes, each with
 * its phone's name. Takes `testServer`'s options, and an earlier result as `after` to play a restart.
 */
export async function pushServer({ after, ...given } = {}) {
  const mirror = after?.mirror ?? (await testMirror());
  const expo = after?.expo ?? playExpo(mirror, given.expo);
  const env = { EXPO_PUSHES_PER_SECOND: '1000000', ...given.env };
  const server = await testServer({ clock: after?.clock, ...given, env, mirror: mirror.url });
  const serveList = (features) => mirror.serve('api.weather.gov/alerts/active', { features });
  return {
    ...server,
    mirror,
    expo,
    serveList,
    alert: (code, options) => nwsAlert(code, server.clock.now(), options),
    async register(name, locations = [TAMPA], more = {}) {
      const reply = await server.post('/devices', { pushToken: tokenOf(name), locations, ...more });
      if (reply.statusCode !== 200) throw new Error(reply.body);
      return reply.json();
    },
    async delivered() {
      await server.push.drain();
      return expo.accepted.splice(0).map((push) => ({ phone: nameOf(push.to), ...push }));
    },
    /** Moves the clock on, polls this list and gives the pushes that follow. */
    async issue(features, { afterMinutes = 0 } = {}) {
      server.clock.advance(afterMinutes * MINUTE);
      serveList(features);
      await server.sources.poll('nws-alerts');
      return this.delivered();
    },
  };
}

/** "ana: Tornado Warning: Tampa" for each push. */
export const titles = (pushes) => pushes.map(({ phone, title }) => `${phone}: ${title}`);

/** Retries follow the wall clock. This moves it along with the weather's. */
export function timeTravel(server) {
  const realNow = Date.now;
  let ahead = 0;
  const spy = vi.spyOn(Date, 'now').mockImplementation(() => realNow() + ahead);
  onTestFinished(() => spy.mockRestore());
  return (ms) => {
    ahead += ms;
    server.clock.advance(ms);
    return server.delivered();
  };
}

export const failWith = (status, headers) => (_, response) =>
  response.writeHead(status, headers).end('<html>');
export const phonesOf = (pushes) => pushes.map(({ phone }) => phone).sort();

export async function registerMany(server, count) {
  for (let phone = 0; phone < count; phone++) await server.register(`phone-${phone}`);
  await server.delivered();
}
