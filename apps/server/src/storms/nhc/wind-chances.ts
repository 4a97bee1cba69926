import type { WindChanceSite } from '@storm/core/storms/impact';
import type { Bulletin } from './bulletin.ts';

/** The table gives names only. These are its sites in Florida, and Kings Bay on the state line. */
const SITES: [listedAs: string, name: string, lat: number, lon: number][] = [
  ['KINGS BAY', 'Kings Bay', 30.8, -81.53],
  ['MAYPORT', 'Mayport', 30.39, -81.42],
  ['JACKSONVILLE', 'Jacksonville', 30.33, -81.66],
  ['GAINESVILLE FL', 'Gainesville', 29.65, -82.32],
  ['DAYTONA BEACH', 'Daytona Beach', 29.21, -81.02],
  ['THE VILLAGES', 'The Villages', 28.93, -81.96],
  ['ORLANDO', 'Orlando', 28.54, -81.38],
  ['COCOA BEACH', 'Cocoa Beach', 28.32, -80.61],
  ['PATRICK', 'Patrick Space Force Base', 28.23, -80.61],
  ['FT PIERCE', 'Fort Pierce', 27.45, -80.33],
  ['W PALM BEACH', 'West Palm Beach', 26.72, -80.05],
  ['FT LAUDERDALE', 'Fort Lauderdale', 26.12, -80.14],
  ['MIAMI', 'Miami', 25.77, -80.19],
  ['HOMESTEAD', 'Homestead', 25.49, -80.38],
  ['MARATHON', 'Marathon', 24.71, -81.09],
  ['KEY WEST', 'Key West', 24.56, -81.78],
  ['NAPLES', 'Naples', 26.14, -81.79],
  ['FT MYERS', 'Fort Myers', 26.64, -81.87],
  ['VENICE FL', 'Venice', 27.1, -82.45],
  ['TAMPA', 'Tampa', 27.95, -82.46],
  ['CEDAR KEY', 'Cedar Key', 29.14, -83.04],
  ['TALLAHASSEE', 'Tallahassee', 30.44, -84.28],
  ['ST MARKS', 'St. Marks', 30.16, -84.21],
  ['APALACHICOLA', 'Apalachicola', 29.73, -84.98],
  ['PANAMA CITY FL', 'Panama City', 30.16, -85.66],
  ['DESTIN', 'Destin', 30.4, -86.47],
  ['WHITING FLD', 'Whiting Field', 30.72, -87.02],
  ['PENSACOLA', 'Pensacola', 30.42, -87.22],
];

/** "TAMPA FL       64  X  35(35)  15(50) ... X(50)": the last bracket is the chance over five days. */
const ROW = /^(.{14}) (34|50|64) .*\( ?(\d+|X)\)$/gm;

export function readWindChances({ text }: Bulletin): WindChanceSite[] {
  const rows = [...text.matchAll(ROW)];
  return SITES.flatMap(([listedAs, name, lat, lon]) => {
    const own = rows.filter((row) => row[1]!.startsWith(listedAs));
    // "X" is under 1 percent.
    const percentOf = (kt: string): number | null => Number(own.find((row) => row[2] === kt)?.[3]) || null;
    const percent = { 34: percentOf('34'), 50: percentOf('50'), 64: percentOf('64') };
    return own.length ? { name, lat, lon, percent } : [];
  });
}
