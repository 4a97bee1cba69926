import type { DeskMap } from '@storm/core/console/desk-map';
import { needsOf, type Needs } from '@storm/core/console/needs';
import { surgeLevel } from '@storm/core/evac/surge';
import { groupBy } from '@storm/core/group-by';
import { countyByFips } from '@storm/florida/counties';
import type { ActiveAlert } from '../../alerts/index.ts';
import type { Push } from '../../push/index.ts';
import type { Context } from '../../runtime/context.ts';
import type { Api } from '../../runtime/http/api.ts';
import { inboxOf } from '../inbox.ts';
import type { StaffRecords } from '../staff-records.ts';
import { PhoneCounter } from './phone-counter.ts';
import { drawnAlerts, orderAreas, thingsOnMap, type Subjects } from './things.ts';

const countiesOf = (messages: readonly ActiveAlert[]): string[] =>
  [...new Set(messages.flatMap((message) => message.floridaCounties()))]
    .map((fips) => countyByFips(fips)!.name)
    .sort();

function needsAt({ clock, sources }: Context, records: StaffRecords, subjects: Subjects): Needs {
  const { alerts, orders, evac } = subjects;
  const surgeWarnings = alerts.active().filter(({ alert }) => surgeLevel(alert) === 'warning');
  return needsOf(
    {
      inbox: inboxOf(records, subjects),
      bulletins: records.all('bulletin'),
      underSurgeWarning: countiesOf(surgeWarnings).map((county) => ({
        county,
        standing: orders.standingIn(county),
      })),
      shelters: evac.layers.shelters(),
      sources: Object.values(sources.health()),
      checks: {
        messages: alerts.floridaFreshness('emergency_mgmt').state,
        warnings: alerts.floridaFreshness('nws').state,
        shelters: evac.layers.openSheltersFreshness().state,
      },
    },
    clock.now(),
  );
}

/** What the desk shows beside the public layers. */
export function serveDesk(
  api: Api,
  context: Context,
  records: StaffRecords,
  push: Push,
  subjects: Subjects,
): void {
  const phones = new PhoneCounter(context, push, () => thingsOnMap(subjects, context.clock.now()));
  api.get('/needs', async () => needsAt(context, records, subjects));
  api.get('/map', async (): Promise<DeskMap> => {
    const events = [...groupBy(drawnAlerts(subjects.alerts), ({ alert }) => alert.eventKey)];
    return {
      orders: orderAreas(subjects),
      closedRoutes: subjects.evac.layers.routeStatuses().closedByStaff(),
      alertCounties: Object.fromEntries(events.map(([key, messages]) => [key, countiesOf(messages)])),
      phones: phones.latest(),
      freshness: subjects.alerts.floridaFreshness('emergency_mgmt'),
    };
  });
}
