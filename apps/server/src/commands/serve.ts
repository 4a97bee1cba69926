import type { Mode } from '@storm/core/server-info';
import { createApp } from '../app.ts';
import type { ServerOptions } from '../open-context.ts';
import { StartupError } from '../runtime/startup-error.ts';
import { backUpDaily } from './daily-backups.ts';

const SERVING: Record<Mode, string> = {
  live: 'live weather',
  replay: 'a REPLAY from the mirror',
  drill: 'a DRILL with fictional weather',
};

/** Listens and polls until the process is told to stop. */
export async function serve(options: ServerOptions): Promise<void> {
  const app = await createApp(options);
  backUpDaily(app);
  const stopAsked = new Promise((stop) => process.once('SIGINT', stop).once('SIGTERM', stop));
  const { host, port, mode } = app.settings;
  const address = await app.api.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    const advice = error.code === 'EADDRINUSE' ? 'Stop the program that has it, or choose' : 'Choose';
    throw new StartupError(
      `Could not listen on HOST ${host} and PORT ${port} (${error.code}). ${advice} another.`,
    );
  });
  // One stray promise must not stop the warnings.
  process.on('unhandledRejection', (error) => app.log.error({ err: error }, 'A promise failed unnoticed'));
  app.jobs.start();
  console.log(`Serving ${SERVING[mode]}. App: ${address}/app/  Console: ${address}/console/`);

  await stopAsked;
  await app.close();
}
