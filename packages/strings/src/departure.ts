// When to start the drive, and the assumption behind it.
import { EVACUATION_MPH, type Departure } from '@storm/core/situation/timing';
import { defineStrings } from './define.ts';
import type { Reader } from './format.ts';
import { formatHour } from './storm-wording.ts';

const departureStrings = defineStrings({
  en: {
    hours: (count: number): string => (count === 1 ? '1 hour' : `${count} hours`),
    allows: (when: string, hours: string, mph: number) =>
      `Leaving by ${when} allows ${hours} for your drive, at ${mph} mph in evacuation traffic.`,
    tooFar: (hours: string, mph: number) =>
      `Your drive could take ${hours}, at ${mph} mph in evacuation traffic, which leaves no time to spare.`,
    goNearer: 'Somewhere nearer leaves more.',
  },
  es: {
    hours: (count) => (count === 1 ? '1 hora' : `${count} horas`),
    allows: (when, hours, mph) =>
      `Salir antes de ${when} deja ${hours} para su viaje, a ${mph} mph con tráfico de evacuación.`,
    tooFar: (hours, mph) =>
      `Su viaje podría tomar ${hours}, a ${mph} mph con tráfico de evacuación, y no queda tiempo de sobra.`,
    goNearer: 'Un lugar más cercano deja más.',
  },
  ht: {
    hours: (count) => `${count} èdtan`,
    allows: (when, hours, mph) =>
      `Si w pati anvan ${when}, w ap gen ${hours} pou vwayaj la, a ${mph} mph nan trafik evakyasyon.`,
    tooFar: (hours, mph) =>
      `Vwayaj ou a ka pran ${hours}, a ${mph} mph nan trafik evakyasyon, kidonk pa gen tan pou pèdi.`,
    goNearer: 'Yon kote ki pi pre ap ba w plis tan.',
  },
});

export function phraseDeparture({ at, driveHours, hasPassed }: Departure, reader: Reader): string {
  const t = departureStrings[reader.language];
  const hours = t.hours(driveHours);
  if (!hasPassed) return t.allows(formatHour(at, reader, { zone: true }), hours, EVACUATION_MPH);
  return [t.tooFar(hours, EVACUATION_MPH), driveHours > 1 && t.goNearer].filter(Boolean).join(' ');
}
