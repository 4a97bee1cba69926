import { z } from 'zod';
import { NWS_API } from '../../formats/nws/api.ts';
import { UpstreamError, type Upstream } from '../../runtime/upstream/upstream.ts';
import { ZONE_KINDS, type ZoneKey } from '../zone.ts';

const ZoneList = z.object({
  features: z.array(z.object({ properties: z.object({ id: z.string().regex(/^\w+$/) }) })).min(1),
});

export async function listFloridaZones(upstream: Upstream): Promise<ZoneKey[]> {
  const lists = ZONE_KINDS.map(async (kind) => {
    const { features } = ZoneList.parse(await upstream.json(`${NWS_API}/zones/${kind}?area=FL`));
    return features.map(({ properties }): ZoneKey => `${kind}/${properties.id}`);
  });
  return (await Promise.all(lists)).flat();
}

/** One request for each zone, because the lists leave outlines out. Null for a zone that does not exist. */
export async function downloadZone(upstream: Upstream, key: ZoneKey): Promise<Buffer | null> {
  try {
    return await upstream.bytes(`${NWS_API}/zones/${key}`);
  } catch (error) {
    if (error instanceof UpstreamError && error.status === 404) return null;
    throw error;
  }
}
