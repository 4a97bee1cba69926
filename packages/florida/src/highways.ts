import { RoadNetwork } from '@storm/core/roads/network';
import table from './generated/highways.ts';

const LANDMARKS = {
  keyWest: { lat: 24.56, lon: -81.78 },
  palmBeach: { lat: 26.71, lon: -80.04 },
  naples: { lat: 26.14, lon: -81.79 },
  clearwater: { lat: 27.97, lon: -82.8 },
  cocoaBeach: { lat: 28.32, lon: -80.61 },
  apalachicola: { lat: 29.73, lon: -84.99 },
  newOrleans: { lat: 29.95, lon: -90.07 },
  nashville: { lat: 36.16, lon: -86.78 },
  raleigh: { lat: 35.78, lon: -78.64 },
};

let [network, unguided]: (RoadNetwork | undefined)[] = [];

/** Florida's highways, and its neighbours' as far as New Orleans, Nashville and Charlotte. */
export const highways = (): RoadNetwork => (network ??= new RoadNetwork(table, Object.values(LANDMARKS)));

/** The same for a phone, whose few searches would not repay the time that landmarks take to set up. */
export const highwaysForFewDrives = (): RoadNetwork => (unguided ??= new RoadNetwork(table, []));
