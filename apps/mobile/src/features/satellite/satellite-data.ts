import { SatelliteReply } from '@storm/core/satellite/frame';
import { MINUTE } from '@storm/core/time';
import { useServerData, type ServerData } from '@/data/server-data.ts';

const FRAMES = { path: '/satellite', schema: SatelliteReply, refreshMs: 5 * MINUTE };

export function useSatelliteFrames(wanted: boolean): ServerData<SatelliteReply> {
  return useServerData(FRAMES, { enabled: wanted });
}
