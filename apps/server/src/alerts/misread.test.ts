// Messages that look like an update, an end or a repeat of another and are not, or the other way round.
import { MINUTE } from '@storm/core/time';
import { expect, test } from 'vitest';
import { alertServer, at, box, feature, IPAWS, OUTLINES } from '../../test/alerts.ts';
import { cap, feedOf, pair } from '../../test/cap.ts';
import { boxAround, pushServer, TAMPA, titles } from '../../test/phones.ts';

const BRIDGE = { lat: 27.66, lon: -82.58 };
const notice = (given) =>
  cap({
    event: 'Civil Emergency Message',
    code: 'CEM',
    severity: 'Severe',
    headline: 'Curfew',
    description: 'A curfew begins at 9 PM.',
    ...given,
  });

async function sendLocal(server, ...alerts) {
  server.mirror.serve(IPAWS, feedOf(...alerts));
  await server.sources.poll('ipaws');
  return server.delivered();
}

test('a warning that "will expire" stands until its time, also off the list', async () => {
  const server = await pushServer();
  await server.register('ana');
  const warning = server.alert('TO.W', { minutes: 20 });
  await server.issue([warning]);
  server.clock.advance(10 * MINUTE);
  const expiry = server.alert('TO.W', { action: 'EXP', minutes: 10, geometry: null, replaces: [warning] });
  expect(await server.issue([expiry])).toEqual([]);
  for (let poll = 0; poll < 9; poll++) expect(await server.issue([], { afterMinutes: 1 })).toEqual([]);
  expect(server.alerts.at(TAMPA)).toMatchObject([{ expires: at(20), geometry: warning.geometry }]);
  expect(titles(await server.issue([], { afterMinutes: 1 }))).toEqual(['ana: Ended: Tornado Warning, Tampa']);
});

test("the shore keeps a hurricane warning's land text when a newer one comes for the waters", async () => {
  const server = await pushServer({ after: await alertServer() });
  await server.sources.poll('nws-zones');
  const hurricane = (given) =>
    feature({ event: 'Hurricane Warning', vtec: 'CON.KTBW.HU.W.1014', ends: null, ...given });
  const land = hurricane({ zones: ['FLZ151'], geometry: OUTLINES['forecast/FLZ151'], sent: -60 });
  const sea = hurricane({ geocode: { UGC: ['GMZ830'] }, geometry: box(-83.2, 27.5, -82.4, 28) });
  await server.register('ana', [{ id: 'bridge', name: 'Bridge', ...BRIDGE }]);
  await server.delivered();
  expect(await server.issue([land, sea])).toMatchObject([{ data: { alertId: land.properties.id } }]);
  const idsAt = (point) => server.alerts.at(point).map(({ id }) => id);
  expect([TAMPA, BRIDGE, { lat: 27.8, lon: -83.1 }].flatMap(idsAt)).toEqual(
    [land, land, sea].map(({ properties }) => properties.id),
  );
});

test('two flood warnings with one number each keep their place, through updates and a cancel', async () => {
  const server = await alertServer({ outlines: false });
  const rivers = [
    { lat: 27.87, lon: -82.21 },
    { lat: 28.15, lon: -82.23 },
  ];
  const flood = (action, river, sent) =>
    feature({
      event: 'Flood Warning',
      vtec: `${action}.KTBW.FL.W.0069`,
      geometry: boxAround(rivers[river], 0.05),
      sent,
      description: `${action} ${river}`,
    });
  const texts = () => rivers.map((river) => server.alerts.at(river).map(({ description }) => description));
  const first = flood('NEW', 0, -30);
  await server.list([first, flood('NEW', 1, -20)]);
  expect(texts()).toEqual([['NEW 0'], ['NEW 1']]);
  await server.list([first, flood('CON', 1, -10)]);
  await server.list([first, flood('CAN', 1, 0)]);
  expect(texts()).toEqual([['NEW 0'], []]);
});

test('a notice sent twice is one row and one push, and outlives the cancel of its first copy', async () => {
  const server = await pushServer();
  await server.register('ana');
  const [first, second] = [notice({ id: 'a', sent: -1 }), notice({ id: 'b' })];
  expect(await sendLocal(server, first)).toHaveLength(1);
  expect(await sendLocal(server, first, second)).toEqual([]);
  expect((await server.json('/alerts')).alerts).toMatchObject([{ id: 'b' }]);
  await sendLocal(server, cap({ id: 'c', type: 'Cancel', sent: 1, replaces: 'a' }));
  expect(server.alerts.at(TAMPA)).toMatchObject([{ id: 'b' }]);
  await sendLocal(server, cap({ id: 'd', type: 'Cancel', sent: 2, replaces: 'b' }));
  expect(server.alerts.at(TAMPA)).toEqual([]);
});

test("an office's statements on two subjects are both listed and told, and a reissue is not", async () => {
  const server = await pushServer();
  await server.register('ana');
  await server.delivered();
  const statement = (sent, headline) =>
    feature({
      event: 'Special Weather Statement',
      severity: 'Moderate',
      sent,
      description: headline,
      parameters: { NWSheadline: [headline] },
    });
  const both = [statement(-20, 'Patchy Fog Tonight'), statement(-10, 'Elevated Fire Danger Today')];
  expect(await server.issue(both)).toHaveLength(2);
  expect(await server.issue([...both, statement(0, 'Dense Fog This Morning')])).toEqual([]);
  expect(server.alerts.at(TAMPA).map(({ description }) => description)).toEqual([
    'Dense Fog This Morning',
    'Elevated Fire Danger Today',
  ]);
});

test("each area gets its own block's words, in both languages", async () => {
  const server = await alertServer({ outlines: false });
  const [daytona, deland] = ['29.21,-81.02', '29.03,-81.3'].map((centre) => `<circle>${centre} 5</circle>`);
  const block = (language, description, shape) =>
    `<info><language>${language}</language><description>${description}</description>
     <area>${shape}${pair('geocode', 'SAME', '012127')}</area></info>`;
  const moreInfo = block('en-US', 'A bridge is out.', deland) + block('es-US', 'Puente caído.', deland);
  await server.ipaws(notice({ county: '012127', shape: daytona, moreInfo }));
  expect(server.alerts.at({ lat: 29.21, lon: -81.02 })).toMatchObject([
    { headline: 'Curfew', spanish: null },
  ]);
  expect(server.alerts.at({ lat: 29.03, lon: -81.3 })).toMatchObject([
    { description: 'A bridge is out.', spanish: { description: 'Puente caído.' } },
  ]);
});
