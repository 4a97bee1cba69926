const SIDE = 256;

function randomLattice(): Float32Array {
  let seed = 20_240;
  return Float32Array.from(
    { length: SIDE * SIDE },
    () => ((seed = (seed * 48271) % 2147483647) / 2147483647) * 2 - 1,
  );
}

const LATTICE = randomLattice();

/** Smooth, repeatable bumps from -1 to 1, about a unit apart. Along `u` they repeat after `period`, a power of 2. */
export function noise(u: number, v: number, period = SIDE): number {
  const left = Math.floor(u);
  const top = Math.floor(v);
  const across = smoothStep(0, 1, u - left);
  const down = smoothStep(0, 1, v - top);
  const west = left & (period - 1);
  const east = (left + 1) & (period - 1);
  const upperRow = (top & (SIDE - 1)) * SIDE;
  const lowerRow = ((top + 1) & (SIDE - 1)) * SIDE;
  const upper = LATTICE[upperRow + west]! * (1 - across) + LATTICE[upperRow + east]! * across;
  const lower = LATTICE[lowerRow + west]! * (1 - across) + LATTICE[lowerRow + east]! * across;
  return upper + (lower - upper) * down;
}

/** Eases from 0 at `from` to 1 at `to`. */
export function smoothStep(from: number, to: number, value: number): number {
  const share = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return share * share * (3 - 2 * share);
}
