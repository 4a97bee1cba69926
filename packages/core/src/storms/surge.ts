import type { Freshness } from '../freshness.ts';
import type { Area, Line } from '../geo/geometry.ts';

interface SurgeProduct {
  stormId: string;
  advisory: string;
}

/** Feet above ground somewhere on a stretch of coast. Bays, rivers and keys are areas; open coast is a line. */
export interface PeakSurge extends SurgeProduct {
  /** Such as "Tampa Bay". */
  name: string;
  lowFt: number;
  highFt: number;
  geometry: Area | Line;
}

/** The hurricane center's own outline of a storm surge watch or warning. */
export interface SurgeAlertArea extends SurgeProduct {
  level: 'watch' | 'warning';
  geometry: Area;
}

export interface SurgeForecast {
  peaks: PeakSurge[];
  /** Often missing. The same watches and warnings come as weather service alerts, with coarser outlines. */
  alertAreas: SurgeAlertArea[];
  /** Only when it is fresh do empty lists mean that no surge is forecast. */
  freshness: Freshness;
}
