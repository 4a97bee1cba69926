import type { WarningAlert } from '../alerts/alert.ts';
import { orderIn } from './orders.ts';
import type { EvacReport } from './report.ts';
import { distinctCalls, shelterCallsIn } from './shelter-call.ts';
import { highestSurgeLevel, surgeLevel } from './surge.ts';

/** A saved report, with the dangers in alerts that reached the phone after it. They take nothing away. */
export function withNewerAlerts(report: EvacReport, alerts: readonly WarningAlert[]): EvacReport {
  const decidedBy = highestSurgeLevel(alerts.map(surgeLevel));
  const orders = alerts
    .filter(({ hazard, id }) => hazard === 'evacuation' && !report.orders.some((known) => known.id === id))
    .map(orderIn);
  return {
    ...report,
    surge: decidedBy ? { ...report.surge, result: 'in', decidedBy } : report.surge,
    orders: [...orders, ...report.orders],
    shelterCalls: distinctCalls([...shelterCallsIn(alerts), ...report.shelterCalls]),
  };
}
