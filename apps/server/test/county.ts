// Sarasota County with three zones side by side, its messages, and phones in it.
import { MINUTE } from '@storm/core/time';
import { box, IPAWS, NOW } from './alerts.ts';
import { addressOf, arcgisLayer, boxRing, zoneRow } from './arcgis.ts';
import { cap } from './cap.ts';
import { pushServer } from './phones.ts';

export const POINTS = {
  A: { lat: 27.205, lon: -82.455 },
  B: { lat: 27.205, lon: -82.435 },
  C: { lat: 27.205, lon: -82.415 },
  inland: { lat: 27.205, lon: -82.305 },
};

const ZONES = ['A', 'B', 'C'].map((zone, index) =>
  zoneRow(zone, [boxRing(-82.465 + index / 50, 27.19, -82.445 + index / 50, 27.22)]),
);

/** `send(words, more)` has the county send one more message a minute later. Takes `pushServer`'s options. */
export async function countyServer(given) {
  const server = await pushServer(given);
  const { mirror, sources, clock } = server;
  let count = 0;
  async function serve(...alerts) {
    mirror.serve(
      IPAWS,
      `<ns1:alerts xmlns:ns1="http://gov.fema.ipaws.services/feed">${alerts.join('')}</ns1:alerts>`,
    );
    await sources.poll('ipaws');
  }
  mirror.serve(addressOf('EVAC_ZONES_URL'), arcgisLayer(ZONES));
  await sources.poll('fdem-zones');
  await serve();
  return {
    ...server,
    serve,
    send(description, more) {
      clock.advance(MINUTE);
      const sent = (clock.now() - NOW) / MINUTE;
      const extra = '<senderName>Sarasota County Emergency Management</senderName>';
      return serve(
        cap({ id: `m${++count}`, county: '012115', headline: '', extra, sent, description, ...more }),
      );
    },
    /** A hurricane warning covers the county for a minute beside the alerts of `others`, and is cancelled. */
    async passHurricane(others = []) {
      const area = { number: 1000 + ++count, zones: ['FLC115'], geometry: box(-82.7, 26.9, -82, 27.4) };
      await server.issue([...others, server.alert('HU.W', area)], { afterMinutes: 1 });
      clock.advance(MINUTE);
      await server.issue([...others, server.alert('HU.W', { ...area, action: 'CAN' })]);
    },
    ask: ({ lat, lon }, more = '') => server.json(`/evac?lat=${lat}&lon=${lon}${more}`),
    live: (name, point, home, more) =>
      server.register(name, [{ id: 'home', name: 'Home', ...point, home }], more),
  };
}
