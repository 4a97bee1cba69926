import type { LatLon } from '@storm/core/geo/point';
import type { DriveReport } from '@storm/core/situation/drive';
import { Destinations } from './drives/destinations.ts';
import { driveBetween as drive } from './drives/drive.ts';
import type { Subjects } from './facts.ts';

export const driveBetween = (subjects: Subjects, start: LatLon, end: LatLon): DriveReport =>
  drive(subjects, start, new Destinations(subjects).at(end));
