import { WarningAlert } from '@storm/core/alerts/alert';
import { eventName } from '@storm/strings/alert-events';
import { expect, test } from 'vitest';
import { IPAWS } from '../../test/alerts.ts';
import { cap, feedOf } from '../../test/cap.ts';
import { pushServer, TAMPA } from '../../test/phones.ts';
import { readIpawsFeed } from './ipaws/feed.ts';

const worded = (code, event, severity, description, more) =>
  cap({ id: description, code, event, severity, headline: event, description, ...more });
const alertOf = (message) => readIpawsFeed(Buffer.from(feedOf(message))).messages[0].alert;

const GAS = ['SPW', 'Natural gas leak', 'Severe', 'A main has broken on Orange Avenue.'];
const CHLORINE = ['HMW', 'Chlorine release', 'Unknown', 'A tank car has split. Roads are closed.'];
const BOIL = ['CEM', 'Civil Emergency Message', 'Extreme', 'A boil water notice is in effect.'];

test.each([
  [...GAS, 'shelter-in-place emergency extreme'],
  [...CHLORINE, 'civil emergency extreme'],
  [...BOIL, 'civil advisory moderate'],
  [
    'CDW',
    'Civil Danger Warning',
    'Extreme',
    'Boil your water before drinking it.',
    'civil advisory moderate',
  ],
  ['LAE', 'Boil Water Notice', 'Extreme', 'Storm surge broke a main.', 'civil advisory moderate'],
  ['CDW', 'Spill', 'Severe', 'The wells are toxic. Boiling water does not help.', 'civil emergency extreme'],
  ['LEW', 'Police', 'Extreme', 'Main Street is closed. Lock your doors.', 'civil warning extreme'],
  ['CEM', 'Police', 'Extreme', 'Roads are closed after a shooting.', 'civil warning extreme'],
  ['LAE', 'Sandbags', 'Extreme', 'Sandbag sites open at 8 AM.', 'civil advisory moderate'],
  [
    'CEM',
    'County update',
    'Severe',
    'Ice and tarps are being handed out at noon.',
    'civil advisory moderate',
  ],
  [
    'CEM',
    'County update',
    'Severe',
    'Do not drink tap water. Water is handed out at noon.',
    'civil warning severe',
  ],
  ['CEM', 'Dam failure', 'Extreme', 'Roads are closed. The lake is rising.', 'civil warning extreme'],
  ['CEM', 'Hurricane Milton update', 'Severe', 'A curfew begins at 9 PM.', 'civil warning severe'],
  ['HMW', 'Chlorine release', 'Extreme', 'All clear. The leak is sealed.', 'civil warning severe'],
  ['TOR', 'Twister', 'Unknown', 'One is on the ground.', 'tornado warning extreme'],
])('%s "%s", rated %s, saying "%s" is %s', (code, event, rated, description, rank) => {
  const { hazard, level, severity } = alertOf(worded(code, event, rated, description));
  expect(`${hazard} ${level} ${severity}`).toBe(rank);
});

test('quiet hours give way to a gas leak and a chlorine release, and not to a boil-water notice or a test', async () => {
  const server = await pushServer();
  const prefs = [{ locationId: 'tampa', source: 'emergency_mgmt', quietStart: '16:00', quietEnd: '18:00' }];
  await server.register('ana', [TAMPA], { prefs });
  await server.delivered();
  const drill = [
    'EVI',
    'Evacuation Immediate',
    'Extreme',
    'This is a test of the warning system. No action is needed.',
  ];
  server.mirror.serve(IPAWS, feedOf(...[GAS, CHLORINE, BOIL, drill].map((row) => worded(...row))));
  await server.sources.poll('ipaws');
  const pushes = await server.delivered();
  expect(pushes.map(({ sound, body }) => [sound, /indoors|shelter/i.test(body)]).sort()).toEqual([
    ['warning.wav', false],
    ['warning.wav', true],
  ]);
  expect(server.alerts.at(TAMPA).map(({ event }) => event)).toEqual([GAS[1], CHLORINE[1], BOIL[1]]);
});

test.each([
  ['200123,Manatee County EM,FL', 'Manatee County EM'],
  ['201308,Fillmore County, MN,FILLMORE COUNTY MN', 'Fillmore County'],
  ['201308_Fillmore_County__MN_FILLMORE_COUNTY_MN', 'Fillmore County'],
  ['City of Tampa, Office of the Mayor', 'City of Tampa, Office of the Mayor'],
  ['Tampa Police (alerts@tampa.example)', 'Tampa Police'],
  ['jane.doe@county.example', 'Hillsborough County'],
  ['', 'Hillsborough County'],
])('the sender "%s" is shown as "%s"', (given, shown) => {
  expect(alertOf(cap({ extra: `<senderName>${given}</senderName>` })).senderName).toBe(shown);
});

test.each([
  ['A boil water notice is in effect after the flood.', 'Boil water'],
  ['A curfew begins at 9 PM.', 'Curfew'],
  ['The curfew is lifted.', 'Civil Emergency Message'],
  ['The bridge is closed for a gas leak.', 'Civil Emergency Message'],
  ['Zone A must evacuate now. A curfew begins at 9 PM.', 'Civil Emergency Message'],
])('"%s" is named %s', async (description, name) => {
  const server = await pushServer();
  server.mirror.serve(IPAWS, feedOf(worded('CEM', 'Civil Emergency Message', 'Severe', description)));
  await server.sources.poll('ipaws');
  const { alerts } = await server.json('/alerts?lat=27.95&lon=-82.46');
  expect(alerts.map((alert) => eventName(WarningAlert.parse(alert), 'en'))).toEqual([name]);
});
