// A radar cell is one byte, its level. The order matters: the greater of two levels is the one worth showing.

/** No radar sees this cell. It says nothing about rain. */
export const NO_COVERAGE = 0;
export const NO_ECHO = 1;
const LOWEST_ECHO = 2;

const echoLevel = (steps: number): number => LOWEST_ECHO + Math.min(253, Math.max(0, Math.round(steps)));

/** Reflectivity runs from -32 to 94.5 dBZ in steps of a half, as in NEXRAD's own products. */
export const levelOfDbz = (dbz: number): number => echoLevel((dbz + 32) * 2);
export const dbzOfLevel = (level: number): number => (level - LOWEST_ECHO) / 2 - 32;

/** Velocity runs from -127 to 126 m/s in steps of one. Negative is toward the radar. */
export const levelOfVelocity = (metresPerSecond: number): number => echoLevel(metresPerSecond + 127);
export const velocityOfLevel = (level: number): number => level - LOWEST_ECHO - 127;
