import type { LightningStrike } from './strike.ts';

/** Numbers the squares of a grid. Positive strikes are rare and dangerous, so they have squares of their own. */
export function squareOf({ lat, lon, polarity }: LightningStrike, degrees: number): number {
  const square = Math.floor((lat + 90) / degrees) * 1e6 + Math.floor((lon + 180) / degrees);
  return 2 * square + Number(polarity === 'positive');
}

/** About 1 km. */
const FINEST_DEGREES = 0.01;

/**
 * At most `most` strikes. Past that, only the newest of each small square stays, so a lone strike is never lost to a
 * busy storm elsewhere.
 */
export function thinStrikes(newestFirst: LightningStrike[], most: number): LightningStrike[] {
  let strikes = newestFirst;
  for (let degrees = FINEST_DEGREES; strikes.length > most; degrees *= 1.25) {
    const taken = new Set<number>();
    strikes = newestFirst.filter((strike) => {
      const square = squareOf(strike, degrees);
      return !taken.has(square) && taken.add(square);
    });
  }
  return strikes;
}
