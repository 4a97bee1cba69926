import type { Language } from '@storm/core/language';
import type { Household } from '@storm/core/places/household';
import { defineStrings } from './define.ts';

export const householdStrings = defineStrings({
  en: {
    title: 'Your household',
    of: (place: string) => `Household at ${place}`,
    invitation: 'Your kind of home, pets and needs change what to do, and how early.',
    kindOfHome: 'Kind of home',
    homes: { house: 'House', apartment: 'Apartment', mobile: 'Mobile home or RV', boat: 'Boat' },
    floor: 'Floor (the ground floor is 1)',
    badFloor: (highest: number) => `Give a floor from 1 to ${highest}, or leave it empty.`,
    car: 'Is there a car to leave in?',
    hasCar: 'Yes',
    noCar: 'No',
    notSaid: 'No answer',
    privacy:
      'Only the kind of home goes to our server, so that the right orders wake you. The rest stays on this device.',
    done: 'Done',
    sharedWithKit: (place: string) =>
      `These are the people and pets of ${place}. A change here is saved there too.`,
    summary: {
      floor: (floor: number) => `floor ${floor}`,
      people: (count: number) => (count === 1 ? '1 person' : `${count} people`),
      infants: (count: number) => (count === 1 ? '1 infant' : `${count} infants`),
      pets: (count: number) => (count === 1 ? '1 pet' : `${count} pets`),
      medicalPower: 'a medical device',
      noCar: 'no car',
    },
  },
  es: {
    title: 'Su hogar',
    of: (place) => `Hogar en ${place}`,
    invitation:
      'Su tipo de vivienda, sus mascotas y sus necesidades cambian qué hacer y con cuánta antelación.',
    kindOfHome: 'Tipo de vivienda',
    homes: { house: 'Casa', apartment: 'Apartamento', mobile: 'Casa móvil o rodante', boat: 'Barco' },
    floor: 'Piso (la planta baja es el 1)',
    badFloor: (highest) => `Indique un piso del 1 al ${highest}, o déjelo vacío.`,
    car: '¿Hay un auto para salir?',
    hasCar: 'Sí',
    noCar: 'No',
    notSaid: 'Sin respuesta',
    privacy:
      'Solo el tipo de vivienda va a nuestro servidor, para que le despierten las órdenes que le tocan. Lo demás queda en este dispositivo.',
    done: 'Listo',
    sharedWithKit: (place) =>
      `Son las personas y mascotas de ${place}. Lo que cambie aquí se guarda allí también.`,
    summary: {
      floor: (floor) => `piso ${floor}`,
      people: (count) => (count === 1 ? '1 persona' : `${count} personas`),
      infants: (count) => (count === 1 ? '1 bebé' : `${count} bebés`),
      pets: (count) => (count === 1 ? '1 mascota' : `${count} mascotas`),
      medicalPower: 'un equipo médico',
      noCar: 'sin auto',
    },
  },
  ht: {
    title: 'Moun lakay ou',
    of: (place) => `Moun ki rete ${place}`,
    invitation: 'Kalite kay ou, bèt ou ak bezwen ou chanje sa pou w fè, ak konbyen tan davans.',
    kindOfHome: 'Kalite kay',
    homes: { house: 'Kay', apartment: 'Apatman', mobile: 'Kay mobil oswa RV', boat: 'Bato' },
    floor: 'Etaj (sa ki atè a se 1)',
    badFloor: (highest) => `Mete yon etaj ant 1 ak ${highest}, oswa kite l vid.`,
    car: 'Èske gen yon machin pou pati?',
    hasCar: 'Wi',
    noCar: 'Non',
    notSaid: 'San repons',
    privacy:
      'Se sèlman kalite kay la ki ale sou sèvè nou an, pou lòd ki konsène w yo ka reveye w. Rès la rete sou aparèy sa a.',
    done: 'Fini',
    sharedWithKit: (place) => `Se moun ak bèt ki rete ${place}. Sa ou chanje isit la ap chanje la tou.`,
    summary: {
      floor: (floor) => `etaj ${floor}`,
      people: (count) => `${count} moun`,
      infants: (count) => `${count} tibebe`,
      pets: (count) => `${count} bèt`,
      medicalPower: 'yon aparèy medikal',
      noCar: 'pa gen machin',
    },
  },
});

/** "Apartment, floor 3, 2 pets, no car". Empty when nothing has been said. */
export function summarise(household: Household, language: Language): string {
  const { homes, summary: t } = householdStrings[language];
  const { home, floor, people, infants, pets, medicalPower, hasCar } = household;
  const line = [
    home && homes[home],
    floor && t.floor(floor),
    people && t.people(people),
    infants && t.infants(infants),
    pets && t.pets(pets),
    medicalPower && t.medicalPower,
    hasCar === false && t.noCar,
  ]
    .filter(Boolean)
    .join(', ');
  return line.charAt(0).toUpperCase() + line.slice(1);
}
