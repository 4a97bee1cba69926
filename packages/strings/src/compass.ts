import type { CompassPoint } from '@storm/core/geo/point';
import { defineStrings } from './define.ts';

export const compassStrings = defineStrings<Record<CompassPoint, string>>({
  en: {
    N: 'north',
    NE: 'northeast',
    E: 'east',
    SE: 'southeast',
    S: 'south',
    SW: 'southwest',
    W: 'west',
    NW: 'northwest',
  },
  es: {
    N: 'norte',
    NE: 'noreste',
    E: 'este',
    SE: 'sureste',
    S: 'sur',
    SW: 'suroeste',
    W: 'oeste',
    NW: 'noroeste',
  },
  ht: { N: 'nò', NE: 'nòdès', E: 'lès', SE: 'sidès', S: 'sid', SW: 'sidwès', W: 'lwès', NW: 'nòdwès' },
});
