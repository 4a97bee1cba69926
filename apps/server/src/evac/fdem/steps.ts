/** Zones and routes are stored in whole steps of a millionth of a degree, about 10 cm. */
export const STEPS_PER_DEGREE = 1e6;
