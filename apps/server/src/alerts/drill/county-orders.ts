// What the drill's counties say. A message that called itself a drill would be read as one, and order nobody out.
import { HOUR, MINUTE } from '@storm/core/time';
import type { County } from '@storm/florida/counties';
import { RUN_MS } from '../../drill/scene.ts';
import { countiesNamed } from '../../zones/nws/zones.drill.ts';

export interface CountyMessage {
  county: County;
  /** From the start of a run. */
  sentAfterMs: number;
  lastsMs: number;
  code: 'EVI' | 'CEM' | 'SPW';
  words: Record<'en-US' | 'es-US', [headline: string, description: string, instruction?: string]>;
}

const aroundTampaBay = countiesNamed('Pinellas, Hillsborough, Manatee, Sarasota').map(
  (county): CountyMessage => ({
    county,
    sentAfterMs: -HOUR,
    lastsMs: RUN_MS + HOUR,
    code: 'EVI',
    words: {
      'en-US': [
        `Fictional: Mandatory evacuation of zones A and B in ${county.name} County`,
        `${county.name} County has ordered everyone in zones A and B, and in any mobile home, to leave.`,
        'Go to a shelter, or to a strong building outside the evacuation zones.',
      ],
      'es-US': [
        `Ficticio: Evacuación obligatoria de las zonas A y B del condado de ${county.name}`,
        `El condado de ${county.name} ordenó salir a quienes estén en las zonas A y B o en casas móviles.`,
        'Vaya a un refugio o a un edificio resistente fuera de las zonas de evacuación.',
      ],
    },
  }),
);

/** One county goes through a whole evacuation in the first hour of a run, far faster than the storm moves. */
const SEQUENCE_COUNTY = countiesNamed('Citrus')[0]!;
export const STEP_MS = 10 * MINUTE;

// prettier-ignore
const STEPS: [CountyMessage['code'], english: string, spanish: string][] = [
  ['CEM', 'A voluntary evacuation is recommended for Zone A and for all mobile homes.', 'Se recomienda la evacuación voluntaria de la Zona A y de todas las casas móviles.'],
  ['EVI', 'A mandatory evacuation is ordered for Zone A and for all mobile homes.', 'Se ordena la evacuación obligatoria de la Zona A y de todas las casas móviles.'],
  ['EVI', 'The mandatory evacuation now covers Zones A, B and C and all mobile homes.', 'La evacuación obligatoria abarca ahora las Zonas A, B y C y todas las casas móviles.'],
  ['SPW', 'It is now too late to evacuate. Shelter in place.', 'Ya es tarde para evacuar. Refúgiese donde está.'],
  ['CEM', 'The evacuation order is lifted for Zones B and C. Zone A and mobile homes remain under the mandatory order.', 'Se levanta la orden para las Zonas B y C. La Zona A y las casas móviles siguen bajo orden obligatoria.'],
  ['CEM', 'All evacuation orders are lifted. Residents may return.', 'Se levantan todas las órdenes de evacuación. Los residentes pueden regresar.'],
];

const sequence = STEPS.map(([code, english, spanish], step): CountyMessage => ({
  county: SEQUENCE_COUNTY,
  sentAfterMs: step * STEP_MS,
  lastsMs: code === 'SPW' ? STEP_MS : HOUR,
  code,
  words: {
    'en-US': [`Fictional message from ${SEQUENCE_COUNTY.name} County`, english],
    'es-US': [`Mensaje ficticio del condado de ${SEQUENCE_COUNTY.name}`, spanish],
  },
}));

export const COUNTY_MESSAGES = [...aroundTampaBay, ...sequence];
