import { serveAlerts } from './alerts/index.ts';
import { serveCells } from './cells/index.ts';
import { serveConditions } from './conditions/index.ts';
import { serveConsole } from './console/index.ts';
import { serveCounties } from './counties/index.ts';
import { serveEvac } from './evac/index.ts';
import { serveFeeds } from './feeds/index.ts';
import { serveForecast } from './forecast/index.ts';
import { serveHealth } from './health/index.ts';
import { serveLightning } from './lightning/index.ts';
import { serveNowcast } from './nowcast/index.ts';
import { openContext, type ServerOptions } from './open-context.ts';
import { serveOrders } from './orders/index.ts';
import { servePlaces } from './places/index.ts';
import { servePush } from './push/index.ts';
import { serveRadar } from './radar/index.ts';
import { serveRadio } from './radio/index.ts';
import { serveRecovery } from './recovery/index.ts';
import type { Context } from './runtime/context.ts';
import { serveBatches } from './runtime/http/batch-route.ts';
import { serveWebApps } from './runtime/http/web-apps.ts';
import { serveSatellite } from './satellite/index.ts';
import { serveSituations } from './situation/index.ts';
import { serveStorms } from './storms/index.ts';
import { serveText } from './text/index.ts';
import { serveWater } from './water/index.ts';

const CLOSING_GRACE_MS = 2000;

/** Builds each subject from the ones before it. */
async function wire(context: Context) {
  const places = await servePlaces(context);
  await serveConditions(context);
  const alerts = await serveAlerts(context);
  const forecasts = await serveForecast(context);
  const radar = await serveRadar(context);
  await serveNowcast(context, { radar });
  await serveSatellite(context, { radar });
  const water = await serveWater(context, { radar });
  const lightning = await serveLightning(context);
  const cells = await serveCells(context);
  const storms = await serveStorms(context, { alerts });
  const evac = await serveEvac(context, { alerts, storms });
  const orders = serveOrders(context, { alerts, evac });
  const recovery = await serveRecovery(context, { alerts, storms, orders });
  const counties = serveCounties();
  const feeds = await serveFeeds(context, { alerts, storms, evac });
  const situations = serveSituations(context, { alerts, storms, evac, orders, recovery, counties, feeds });
  const radio = await serveRadio(context);
  const push = await servePush(context, { alerts, storms, cells, lightning });
  await serveConsole(
    context,
    push,
    { feeds, cells, storms, evac, orders, recovery, counties },
    { alerts, water },
  );
  push.followOrders({ orders, evac, situations });
  push.followForecasts(forecasts);
  serveText(context, { places, alerts, storms, situations, radio, forecasts, water });
  serveHealth(context, { alerts, push });
  serveBatches(context.api);
  await serveWebApps(context);
  return { alerts, forecasts, push, radar, cells, storms, evac, orders, situations, radio, feeds };
}

export interface App extends Context, Awaited<ReturnType<typeof wire>> {
  close(): Promise<void>;
}

/** The whole server, not yet listening or polling. */
export async function createApp(options: ServerOptions): Promise<App> {
  const context = await openContext(options);
  async function close(): Promise<void> {
    // Requests under way get a moment to finish. An open stream would otherwise hold the server for ever.
    const patience = setTimeout(() => context.api.server.closeAllConnections(), CLOSING_GRACE_MS);
    await context.api.close();
    clearTimeout(patience);
    await context.jobs.stop();
  }
  try {
    return { ...context, ...(await wire(context)), close };
  } catch (error) {
    await close();
    throw error;
  }
}
