import { defineStrings } from './define.ts';

export const nowcastStrings = defineStrings({
  en: {
    rain: { none: 'Dry', light: 'Light rain', moderate: 'Rain', heavy: 'Heavy rain' },
    coming: (rain: string, minutes: number) => `${rain} in about ${minutes} minutes`,
    raining: (rain: string) => `${rain} now`,
    heavyIn: (minutes: number) => `Heavy in about ${minutes} minutes`,
    endsIn: (minutes: number) => `Ending in about ${minutes} minutes`,
    dryHour: 'No rain expected within the hour',
    dryNow: 'No rain on radar now',
    unknown: 'Could not check for rain',
    checking: 'Checking the radar',
    now: 'Now',
    basis: (age: string) =>
      `From NOAA radar, ${age}. It follows rain that is already falling, so a new storm can form without notice.`,
    notCovered: 'Lightning and storms are followed only in and near Florida.',
  },
  es: {
    rain: { none: 'Sin lluvia', light: 'Lluvia ligera', moderate: 'Lluvia', heavy: 'Lluvia fuerte' },
    coming: (rain, minutes) => `${rain} en unos ${minutes} minutos`,
    raining: (rain) => `${rain} ahora`,
    heavyIn: (minutes) => `Fuerte en unos ${minutes} minutos`,
    endsIn: (minutes) => `Termina en unos ${minutes} minutos`,
    dryHour: 'No se espera lluvia en la próxima hora',
    dryNow: 'No hay lluvia en el radar ahora',
    unknown: 'No se pudo comprobar si hay lluvia',
    checking: 'Consultando el radar',
    now: 'Ahora',
    basis: (age) =>
      `Del radar de NOAA, ${age}. Sigue la lluvia que ya cae, así que una tormenta nueva puede formarse sin aviso.`,
    notCovered: 'Los rayos y las tormentas solo se siguen en Florida y sus alrededores.',
  },
  ht: {
    rain: { none: 'Pa gen lapli', light: 'Ti lapli', moderate: 'Lapli', heavy: 'Gwo lapli' },
    coming: (rain, minutes) => `${rain} nan anviwon ${minutes} minit`,
    raining: (rain) => `${rain} kounye a`,
    heavyIn: (minutes) => `L ap vin fò nan anviwon ${minutes} minit`,
    endsIn: (minutes) => `L ap sispann nan anviwon ${minutes} minit`,
    dryHour: 'Nou pa prevwa lapli nan pwochen èdtan an',
    dryNow: 'Pa gen lapli sou rada a kounye a',
    unknown: 'Nou pa t kapab tcheke pou lapli',
    checking: 'N ap tcheke rada a',
    now: 'Kounye a',
    basis: (age) =>
      `Soti nan rada NOAA, ${age}. Li swiv lapli ki deja ap tonbe, kidonk yon nouvo loraj ka fòme san avèti.`,
    notCovered: 'Nou swiv zèklè ak loraj sèlman nan Florid ak toupre li.',
  },
});
