import { CITIES_BEYOND, type City } from './cities-beyond.ts';
import rows from './generated/inland-towns.ts';
import { TOWNS } from './towns.ts';

const PORTS = ['Brunswick, GA', 'Savannah, GA', 'Mobile, AL', 'New Orleans, LA', 'Charleston, SC'];

/** Where an evacuee could be sent: away from the sea, and large enough to have beds and fuel. */
export const INLAND_TOWNS: readonly City[] = [
  ...rows.map((row) => TOWNS[row]!),
  ...CITIES_BEYOND.filter(({ name }) => !PORTS.includes(name)),
].map(({ name, lat, lon }) => ({ name, lat, lon }));
