import { readFile } from 'node:fs/promises';
import { StationsReply, type Station } from '@storm/core/radio/station';
import { SECOND } from '@storm/core/time';
import { z } from 'zod';
import type { Context } from '../runtime/context.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { reasonOf } from '../runtime/polling/source.ts';
import { readEnv } from '../runtime/settings.ts';
import { StartupError } from '../runtime/startup-error.ts';
import { NETWORK_TABLE } from './network.ts';
import { readStationTable } from './station-table.ts';

export interface Radio {
  stations(): Station[];
}

export async function serveRadio({ api, env, jobs, upstream }: Context): Promise<Radio> {
  const { STATIONS_FILE } = readEnv(env, { STATIONS_FILE: z.string().optional() });

  async function load(): Promise<{ stations: Station[]; reply: PreparedReply }> {
    try {
      const table = STATIONS_FILE ? await readFile(STATIONS_FILE) : Buffer.from(NETWORK_TABLE);
      const stations = readStationTable(table).map((station) => ({
        ...station,
        streamUrl: upstream.locate(station.streamUrl),
        spareStreamUrls: station.spareStreamUrls.map((url) => upstream.locate(url)),
      }));
      return { stations, reply: new PreparedReply({ stations }, { sharedSeconds: 60 }) };
    } catch (error) {
      throw new StartupError(`STATIONS_FILE cannot be used: ${reasonOf(error)}.`);
    }
  }

  let current = await load();
  // A mistake in a later edit is logged, and the last good table stays.
  if (STATIONS_FILE) jobs.every('reload-stations', 30 * SECOND, async () => (current = await load()));

  const schema = { summary: 'Partner stations and their repeaters', response: { 200: StationsReply } };
  api.get('/stations', { schema }, (_, reply) => current.reply.send(reply));
  return { stations: () => current.stations };
}
