import { HOUR } from '@storm/core/time';
import { stamp } from '../../formats/s3-listing.ts';

export interface Model {
  name: 'HRRR' | 'RRFS' | 'GFS';
  bucket: string;
  runsEveryHours: number;
  /** An older run is worse than the next model's newer one. */
  usableForHours: number;
  reachHours(run: number): number;
  /** A file's key is this prefix, the forecast hour, and the suffix. */
  prefix(run: number): string;
  suffix(hour: number): string;
}

const padded = (hour: number, digits: number): string => String(hour).padStart(digits, '0');

const GFS = {
  name: 'GFS',
  bucket: 'noaa-gfs-bdp-pds',
  runsEveryHours: 6,
  usableForHours: 24,
  reachHours: () => 120,
} as const;

/** Best first. HRRR alone ends 2 to 8 hours short of two days ahead, because its long runs are that old. */
export const MODELS: readonly Model[] = [
  {
    name: 'HRRR',
    bucket: 'noaa-hrrr-bdp-pds',
    runsEveryHours: 1,
    usableForHours: 14,
    reachHours: (run) => (run % (6 * HOUR) ? 18 : 48),
    prefix: (run) => `hrrr.${stamp(run, 'YYYYMMDD')}/conus/hrrr.t${stamp(run, 'hh')}z.wrfsfcf`,
    suffix: (hour) => `${padded(hour, 2)}.grib2`,
  },
  {
    name: 'RRFS',
    bucket: 'noaa-rrfs-ops-pds',
    runsEveryHours: 6,
    usableForHours: 18,
    reachHours: () => 84,
    prefix: (run) => `rrfs.${stamp(run, 'YYYYMMDD/hh')}/rrfs.t${stamp(run, 'hh')}z.2dfld.3km.f`,
    suffix: (hour) => `${padded(hour, 3)}.conus.grib2`,
  },
  // Version 17 renamed its files.
  {
    ...GFS,
    prefix: (run) =>
      `gfs.${stamp(run, 'YYYYMMDD/hh')}/products/atmos/grib2/0p25/gfs.t${stamp(run, 'hh')}z.pres_a.0p25.f`,
    suffix: (hour) => `${padded(hour, 3)}.grib2`,
  },
  {
    ...GFS,
    prefix: (run) => `gfs.${stamp(run, 'YYYYMMDD/hh')}/atmos/gfs.t${stamp(run, 'hh')}z.pgrb2.0p25.f`,
    suffix: (hour) => padded(hour, 3),
  },
];
