import { roundPoint } from '@storm/core/geo/point';
import type { LightningStrike } from '@storm/core/lightning/strike';
import { isInRegion } from '@storm/core/nowcast/region';
import { MINUTE, SECOND, toInstant } from '@storm/core/time';
import { recentStrikes } from '../recent-strikes.ts';
import { decodeGlm } from './decode.ts';

export function strikesIn({ bytes, startedAt }: { bytes: Uint8Array; startedAt: number }): LightningStrike[] {
  const flashes = decodeGlm(bytes);
  if (flashes.some(({ time }) => Math.abs(time - startedAt) > MINUTE)) {
    throw new Error('a GLM file holds flashes of another time');
  }
  return flashes
    .filter((flash) => flash.quality === 0 && isInRegion(flash))
    .map((flash) => ({
      id: `${(startedAt / SECOND).toString(36)}-${flash.id}`,
      time: toInstant(flash.time),
      ...roundPoint(flash),
      // The instrument is a camera.
      polarity: 'unknown',
      cloudToGround: null,
    }));
}

export function keepRecent({ strikes, now }: { strikes: LightningStrike[]; now: number }): LightningStrike[] {
  return recentStrikes(strikes, now);
}
