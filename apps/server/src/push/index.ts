import type { Alerts } from '../alerts/index.ts';
import type { Context } from '../context.ts';
import type { Push } from './notice.ts';

export type { Composer, Coverage, Notice, Progress, Push, SendNotice } from './notice.ts';

const notBuilt = (): Promise<never> => Promise.reject(new Error('Push is not built yet'));

export async function servePush(_context: Context, _uses: { alerts: Alerts }): Promise<Push> {
  return {
    define: () => notBuilt,
    count: notBuilt,
    knowsPhone: notBuilt,
    stop: notBuilt,
    progress: notBuilt,
    checkProviders: notBuilt,
    canary: notBuilt,
    drain: notBuilt,
  };
}
