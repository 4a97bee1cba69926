// The wordings here are model-written. No county's real message was available.
import { expect, test } from 'vitest';
import { evacuationIn } from './evacuation-wording.ts';

test.each([
  ['Mandatory evacuation for zone A', '', 'order'],
  ['Hurricane', 'The county has ordered an evacuation of zone A until it is lifted.', 'order'],
  ['Hurricane', 'The evacuation order has not been lifted.', 'order'],
  ['Hurricane', 'The curfew is lifted. The mandatory evacuation remains.', 'order'],
  ['Evacuation order lifted', 'The mandatory evacuation began on Monday.', 'order'],
  ['Hurricane', 'There is no evacuation order at this time.', null],
  ['Hurricane', 'A voluntary evacuation notice is in place.', null],
  ['Tolls lifted for the evacuation', '', null],
  ['Mandatory evacuation for zone A, schools cancelled', '', 'order'],
  ['Tolls lifted mandatory evacuation zone A', '', 'order'],
  ['Hurricane', 'Evacuation buses have wheelchair lifts.', null],
  ['Hurricane', 'The evacuation order will be lifted after the storm.', 'order'],
  ['Evacuation order lifted for zone C', 'Zones A and B remain under a mandatory evacuation.', 'order'],
  ['Evacuation lifted on the mainland', 'The order remains in effect for the islands.', 'order'],
  ['Evacuation order lifted', 'A boil water order remains in effect. Shelters remain open.', 'lifted'],
  ['County lifts mandatory evacuation', '', 'lifted'],
  ['Hurricane', 'The evacuation order for zones A, B and C has been cancelled.', 'lifted'],
  ['Evacuation order and curfew lifted', '', 'lifted'],
  ['Hurricane', 'Evacuation of Zone A is now mandatory.', 'order'],
  ['Hurricane', 'Voluntary evacuation for Zone B and mandatory evacuation for Zone A.', 'order'],
  ['Evacuation order lifted for Zone C', 'An evacuation order is issued for Zone D.', 'order'],
  ['Evacuation lifted for the mainland', 'Island residents may not return yet.', 'order'],
  ['Hurricane', 'The evacuation order for St. Johns County has been lifted.', 'lifted'],
  ['Hurricane', 'The evacuation order for Sanibel has been lifted.', 'lifted'],
  ['SHELTER IN PLACE LIFTED', 'Resume normal activities.', null],
])('"%s. %s" is read as %s', (headline, description, expected) => {
  expect(
    evacuationIn({ event: 'Civil Emergency Message', headline, description, instruction: null }, false),
  ).toBe(expected);
});

test.each([
  ['Leave now. School is cancelled.', 'order'],
  ['Leave now and wait for the all clear.', 'order'],
  ['The voluntary evacuation is cancelled and replaced by a mandatory evacuation of Zones A and B.', 'order'],
  ['Evacuation of Zone A is now mandatory. The voluntary evacuation is cancelled.', 'order'],
  ['Mandatory evacuation for Zone A begins at 6 AM and all bus routes are cancelled.', 'order'],
  ['EVACUATION OF ZONE A BEGINS AT NOON AND FERRIES ARE CANCELLED', 'order'],
  ['Evacuation for Zone A and the parade on Main Street is cancelled.', 'order'],
  ['Evacuation bus routes are cancelled.', 'order'],
  ['Buses for the evacuation are cancelled.', 'order'],
  ['The county has cancelled evacuation buses.', 'order'],
  ['Cancelled: ferry to the island. Leave by road.', 'order'],
  ['The voluntary evacuation is cancelled. Zone A must leave.', 'order'],
  ['The voluntary evacuation is cancelled and upgraded.', 'order'],
  ['The order has not been lifted.', 'order'],
  ["The order hasn't been lifted.", 'order'],
  ['No evacuation has been lifted.', 'order'],
  ['Stay away until the order is lifted.', 'order'],
  ['You may return after the order is lifted.', 'order'],
  ['The order will be lifted on Friday.', 'order'],
  ['The order is lifted at 6 AM tomorrow.', 'order'],
  ['Rumors that the evacuation is cancelled are false.', 'order'],
  ['Evacuation lifted? Leave now.', 'order'],
  ['The evacuation for the gas leak on Main Street has been lifted.', 'lifted'],
  ['THE MANDATORY EVACUATION ORDER FOR ZONES A AND B IS LIFTED', 'lifted'],
  ['Lifted for Zone C', 'lifted'],
  ['All clear. You may return home.', 'lifted'],
  ['The order is lifted.', 'lifted'],
])('a message coded as an evacuation that says "%s" is read as %s', (description, expected) => {
  const text = { event: 'Evacuation Immediate', headline: 'Hurricane', description, instruction: null };
  expect(evacuationIn(text, true)).toBe(expected);
});
