import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE, toInstant } from '@storm/core/time';
import { pino } from 'pino';
import { STAGES, USUAL_STAGE } from '../apps/server/src/drill/stages.ts';
import { readSettings } from '../apps/server/src/runtime/settings.ts';
import { openStore } from '../apps/server/src/runtime/store/store.ts';
import { DIST_DIR, spawnServer } from '../apps/server/test/process.ts';

const BEGAN_AT = Date.parse('2025-09-15T16:00:00Z');
/** By then the forecast has been corrected and the warnings have got worse. The next new one is half an hour off. */
const JOINED_AFTER_MS = 6 * MINUTE;

/** Drawing and reading these is most of what a start costs. The drill plays no such bucket. */
const NO_PICTURES = Object.fromEntries(
  ['MRMS', 'NEXRAD', 'HRRR', 'RRFS', 'GFS', 'SATELLITE'].map((name) => [
    `${name}_URL`,
    'https://none.invalid',
  ]),
);

/**
 * The demo, always at the same moment of the same day, and with no news due that would cover a test's screen.
 * `restartAt(ms)` brings it back on the same port and data, that long after the drill began, and
 * `restartAtStage(name)` at a later stage. Unless it is `whole`, it has no radar or satellite pictures.
 */
export async function startDrill({ stage = USUAL_STAGE, whole = false } = {}) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'storm-drill-'));
  const store = await openStore(
    readSettings({ DATA_DIR }, { drill: true }),
    pino({ enabled: false }),
    DIST_DIR,
  );
  await store.fact('drill-started-at', () => String(BEGAN_AT));
  await store.close();
  const spawnAt = (ms, PORT = '0') =>
    spawnServer('demo', {
      ...(!whole && NO_PICTURES),
      DATA_DIR,
      PORT,
      DRILL_STAGE: stage,
      CLOCK_START: toInstant(BEGAN_AT + ms),
    });
  let server = await spawnAt(JOINED_AFTER_MS);
  async function restartAt(ms) {
    await server.stop();
    server = await spawnAt(ms, new URL(server.url).port);
  }
  return {
    ...server,
    restartAt,
    restartAtStage: (later) => restartAt(STAGES[later] - STAGES[stage] + JOINED_AFTER_MS),
    stop: () => server.stop().then(() => rmSync(DATA_DIR, { recursive: true })),
  };
}
