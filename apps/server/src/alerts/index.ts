import { UNAVAILABLE } from '@storm/core/freshness';
import type { Context } from '../context.ts';
import type { Alerts } from './alerts.ts';

export type * from './alerts.ts';

export async function serveAlerts(_context: Context): Promise<Alerts> {
  return {
    at: () => [],
    active: () => [],
    endings: () => [],
    ordersAt: () => [],
    freshness: () => UNAVAILABLE,
    jurisdictionAt: () => ({ county: undefined, forecastZone: undefined, office: undefined }),
    onChange: () => {},
    setStaffAlerts: async () => {},
  };
}
