// What the drill's counties say. A message that called itself a drill would be read as one, and order nobody out.
import { DAY, HOUR, MINUTE } from '@storm/core/time';
import type { County } from '@storm/florida/counties';
import type { Stage } from '../../drill/stages.ts';
import { countiesNamed } from '../../zones/nws/zones.drill.ts';

export interface CountyMessage {
  county: County;
  stage: Stage;
  /** From the start of that stage. */
  sentAfterMs: number;
  lastsMs: number;
  code: 'EVI' | 'CEM' | 'SPW';
  words: Record<'en-US' | 'es-US', [headline: string, description: string, instruction?: string]>;
}

const TAMPA_BAY = countiesNamed('Pinellas, Hillsborough, Manatee, Sarasota');

const orders = TAMPA_BAY.map((county): CountyMessage => ({
  county,
  stage: 'orders',
  sentAfterMs: -10 * MINUTE,
  lastsMs: 30 * HOUR,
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
}));

/** One county goes through a whole evacuation in the first hour of the outer bands, far faster than the storm moves. */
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

function messageFrom(
  county: County,
  english: string,
  spanish: string,
): Pick<CountyMessage, 'county' | 'words'> {
  return {
    county,
    words: {
      'en-US': [`Fictional message from ${county.name} County.`, english],
      'es-US': [`Mensaje ficticio del condado de ${county.name}.`, spanish],
    },
  };
}

const sequence = STEPS.map(([code, english, spanish], step): CountyMessage => ({
  ...messageFrom(SEQUENCE_COUNTY, english, spanish),
  stage: 'outer-bands',
  sentAfterMs: step * STEP_MS,
  lastsMs: code === 'SPW' ? STEP_MS : HOUR,
  code,
}));

// prettier-ignore
const AFTERWARD: [Stage, english: string, spanish: string][] = [
  ['aftermath', 'Water, ice and tarps are being handed out at the Practice Way fairgrounds from 9 AM to 5 PM.', 'Se reparten agua, hielo y lonas en el recinto ferial de Practice Way de 9 a. m. a 5 p. m.'],
  ['aftermath', 'The bridges to the barrier islands are closed until they have been inspected.', 'Los puentes a las islas de barrera están cerrados hasta que se inspeccionen.'],
  ['aftermath', 'A boil water notice is in effect for the whole county. Boil tap water for one minute before you drink it.', 'Hay un aviso de hervir el agua en todo el condado. Hierva el agua del grifo un minuto antes de beberla.'],
  ['aftermath', 'A curfew is in effect from 8 PM to 6 AM each night.', 'Hay toque de queda cada noche de 8 p. m. a 6 a. m.'],
  ['aftermath', 'Re-entry is not yet allowed. Crews are still searching homes and clearing power lines.', 'Aún no se permite el reingreso. Los equipos siguen revisando viviendas y retirando cables.'],
  ['return', 'A boil water notice is still in effect for the whole county.', 'Sigue vigente el aviso de hervir el agua en todo el condado.'],
  ['return', 'All evacuation orders are lifted. Residents may return. Bring proof of your address.', 'Se levantan todas las órdenes de evacuación. Los residentes pueden regresar. Lleve un comprobante de domicilio.'],
];

const afterward = TAMPA_BAY.flatMap((county) =>
  AFTERWARD.map(([stage, english, spanish], index): CountyMessage => ({
    ...messageFrom(county, english, spanish),
    stage,
    sentAfterMs: (index - AFTERWARD.length) * STEP_MS,
    lastsMs: stage === 'return' ? 18 * HOUR : DAY + 6 * HOUR,
    code: 'CEM',
  })),
);

export const COUNTY_MESSAGES = [...orders, ...sequence, ...afterward];
