import { extendedData, kml, kmz, point, polygon } from './kml.ts';

/** The one disturbance of the drill's outlook, as the text has it. */
export const DISTURBANCE = `Eastern Tropical Atlantic:
A wave south of the Cabo Verde Islands may develop slowly as it
moves west next week.
* Formation chance through 48 hours...low...10 percent.
* Formation chance through 7 days...medium...40 percent.`;

function waveMarks(): string[] {
  const data = extendedData({
    Disturbance: 1,
    '2day_percentage': '10%',
    '7day_percentage': '40%',
    Discussion: `1. ${DISTURBANCE.replaceAll('* ', '')}`,
  });
  const oval = Array.from({ length: 37 }, (_, step) => {
    const turn = ((step % 36) / 18) * Math.PI;
    return [-36 + 12 * Math.cos(turn), 12.5 + 3 * Math.sin(turn) - 1.5 * Math.cos(turn)];
  });
  return [polygon(oval) + data, point([-25.5, 11.2]) + data];
}

export function outlookKmz(issuedAt: number, placemarks = waveMarks()): Buffer {
  const [weekday, day, month, year, clock] = new Date(issuedAt).toUTCString().split(/,? /);
  const name = `Graphical Tropical Weather Outlook - North Atlantic basin - ${weekday} ${month} ${day} ${clock} ${year}`;
  return kmz(kml(name, placemarks));
}
