import type { PaceRules } from '../../runtime/upstream/host-queue.ts';

export const NWS_API = 'https://api.weather.gov';

/** Zones weigh most, since alerts are matched only by county until their outlines are in. */
export const nwsPace = (perSecond: number): Record<string, PaceRules> => ({
  [new URL(NWS_API).host]: {
    perSecond,
    urgent: ['alerts'],
    weights: { zones: 8, stations: 2, gridpoints: 2 },
  },
});

/** Throws a reason fit for /health, where JSON's own error would quote the page. */
export function parseReply(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new Error('api.weather.gov sent something other than JSON');
  }
}
