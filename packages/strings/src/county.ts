import { defineStrings } from './define.ts';

/** Whom to ask in a county. */
export const countyStrings = defineStrings({
  en: {
    title: (county: string) => `${county} County`,
    call: (phone: string) => `Call ${phone}`,
    countyLine: 'County emergency management. In danger, call 911.',
    stateLine: 'The state’s line, open during emergencies. We have no number for this county.',
    countyPage: 'County emergency page',
    statePage: 'State emergency page',
    ride: 'Ask for a ride to a shelter. Rides stop before the winds come.',
    registry: 'Special Needs Registry',
    countyRegistry: 'Register before a storm for a special needs shelter, or for help to leave.',
    stateRegistry:
      'The state’s registry. Register before a storm for a special needs shelter, or for help to leave.',
    reentry: 'Rules for re-entry',
    noReentry:
      'We do not have this county’s rules. Carry ID with your address, and ask whether you need a pass.',
    updated: (when: string) => `Entered by the storm center: ${when}`,
  },
  es: {
    title: (county) => `Condado de ${county}`,
    call: (phone) => `Llamar al ${phone}`,
    countyLine: 'Manejo de emergencias del condado. Si hay peligro, llame al 911.',
    stateLine: 'La línea del estado, abierta en emergencias. No tenemos un número de este condado.',
    countyPage: 'Página de emergencias del condado',
    statePage: 'Página de emergencias del estado',
    ride: 'Pida transporte a un refugio. Se suspende antes de que lleguen los vientos.',
    registry: 'Registro de Necesidades Especiales',
    countyRegistry:
      'Inscríbase antes de una tormenta para un refugio especial o para recibir ayuda al salir.',
    stateRegistry:
      'El registro del estado. Inscríbase antes de una tormenta para un refugio especial o para recibir ayuda al salir.',
    reentry: 'Reglas de reingreso',
    noReentry:
      'No tenemos las reglas de este condado. Lleve una identificación con su dirección y pregunte si necesita un pase.',
    updated: (when) => `Anotado por el centro de tormentas: ${when}`,
  },
  ht: {
    title: (county) => `Konte ${county}`,
    call: (phone) => `Rele ${phone}`,
    countyLine: 'Jesyon ijans konte a. Si gen danje, rele 911.',
    stateLine: 'Liy eta a, ki louvri pandan ijans. Nou pa gen nimewo pou konte sa a.',
    countyPage: 'Paj ijans konte a',
    statePage: 'Paj ijans eta a',
    ride: 'Mande transpò pou ale nan yon abri. Li kanpe anvan van yo rive.',
    registry: 'Rejis Bezwen Espesyal',
    countyRegistry: 'Enskri anvan yon tanpèt pou yon abri bezwen espesyal, oswa pou jwenn èd pou pati.',
    stateRegistry:
      'Rejis eta a. Enskri anvan yon tanpèt pou yon abri bezwen espesyal, oswa pou jwenn èd pou pati.',
    reentry: 'Règ pou tounen',
    noReentry:
      'Nou pa gen règ konte sa a. Pote yon pyès idantite ki gen adrès ou, epi mande si ou bezwen yon pas.',
    updated: (when) => `Sant tanpèt la antre sa: ${when}`,
  },
});
