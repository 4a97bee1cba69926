import { toLatLon } from '@storm/core/geo/geometry';
import { distanceKm, type LatLon } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { Itinerary } from '@storm/core/roads/itinerary';
import { LONGEST_DRIVE_KM } from '@storm/core/situation/drive';
import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo } from 'react';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { destination, noteDriveKm, type Destination } from '@/features/places/destination.ts';
import { useClosures } from '../map/map-data.ts';
import { driveQuery, type SavedDrive, type Start } from './drive-query.ts';

export interface Drive {
  report: ServerData<SavedDrive>;
  /** Undefined while it is on its way, or if neither the server nor the highway graph can be had. */
  itinerary: Itinerary | undefined;
  /** The phone found the way itself, so the distances in `report` are along another line. */
  isWorkedOutHere: boolean;
  hasFailed: boolean;
}

/** A phone that has come this far needs the way from where it is now. */
const MOVED_ON_KM = 5;

const startsAt = ({ line, offHighwayKm }: Itinerary, from: LatLon): boolean =>
  distanceKm(from, toLatLon(line.coordinates[0]!)) <= offHighwayKm + MOVED_ON_KM;

/** The server's drive or its saved copy, and failing those the phone's own, by the same rule. */
export function useDrive(from: Start, to: LatLon): Drive {
  const report = useServerData(driveQuery(from, to));
  const { data, unanswered } = report;
  const told = useMemo(() => Itinerary.safeParse(data).data, [data]);
  const serves = told !== undefined && startsAt(told, from);
  // Asked for while there is signal, so that they are here when there is none.
  const statewide = useClosures().data?.closures;
  const closures = [...(data?.closures ?? []), ...(statewide ?? [])];
  const own = useQuery({
    queryKey: ['own-drive', from.lat, from.lon, to.lat, to.lon, closures.map(({ id }) => id)],
    queryFn: async () => (await import('./own-routing.ts')).routeHere(from, to, closures),
    enabled: !serves && unanswered,
    staleTime: Infinity,
  });
  const isWorkedOutHere = !serves && own.data !== undefined;
  const itinerary = isWorkedOutHere ? own.data : told;
  return { report, itinerary, isWorkedOutHere, hasFailed: !itinerary && own.isError };
}

/** The destination, unless it is too far from this place to plan. */
export function useDestination(from: LatLon): Destination | undefined {
  const to = useAtomValue(destination.atom);
  return to && distanceKm(from, to) <= LONGEST_DRIVE_KM ? to : undefined;
}

/** The drive to the household's destination. Its length is saved, since "Leave by" counts back with it everywhere. */
export function useChosenDrive(from: SavedLocation, to: Destination): Drive {
  const drive = useDrive(from, to);
  const km = drive.itinerary && Math.round(drive.itinerary.distanceKm);
  useEffect(() => {
    if (km !== undefined && km !== to.kmFrom?.[from.id]) void noteDriveKm(from.id, to, km);
  }, [from.id, to, km]);
  return drive;
}
