import { corridorBetween, DriveReport, LONGEST_DRIVE_KM } from '@storm/core/evac/drive';
import { packPoint } from '@storm/core/evac/pack';
import { boundsOf, toPosition } from '@storm/core/geo/geometry';
import { distanceKm, roundPoint, type LatLon } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { MINUTE } from '@storm/core/time';
import type { MapView } from '@storm/map-style/camera';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { formatMiles } from '@storm/strings/format';
import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { pointQuery } from '@/data/api.ts';
import { useServerData, type ServerQuery } from '@/data/server-data.ts';
import { EmbeddedMap } from '@/features/map/embedded-map.tsx';
import { useActivePlace } from '@/features/places/saved-places.ts';
import { Button } from '@/ui/button.tsx';
import { Block } from '@/ui/layout.tsx';
import { Loading, Message } from '@/ui/message.tsx';
import { Screen } from '@/ui/screen.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useScheme } from '@/ui/theme.ts';
import { showToast } from '@/ui/toast.tsx';
import { useStrings } from '@/ui/wording.ts';
import { Directions } from '../directions.tsx';
import { useEvacuation } from '../use-evacuation.ts';
import { corridorOverlay } from './corridor-overlay.ts';
import { DestinationPicker } from './destination-picker.tsx';
import { destination, type Destination } from './destination.ts';
import { AtDestination, OnTheWay, RadioOnTheWay } from './drive-report.tsx';

function driveQuery(from: SavedLocation, to: LatLon): ServerQuery<DriveReport> {
  const { lat, lon } = roundPoint(to);
  const end = `toLat=${lat}&toLon=${lon}`;
  // One slot for the whole drive, so that a phone which loses its signal on the road keeps the last reply.
  return {
    path: `/evac/drive?${pointQuery(packPoint(from))}&${end}`,
    schema: DriveReport,
    refreshMs: MINUTE,
    cacheAs: `evac-drive ${from.id} ${end}`,
  };
}

function Drive({ from, to }: { from: SavedLocation; to: Destination }): ReactNode {
  const t = useStrings(driveStrings);
  const scheme = useScheme();
  const drive = useServerData(driveQuery(from, to));
  const { answer } = useEvacuation(from);
  const corridor = useMemo(() => corridorBetween(from, to), [from, to]);
  const closures = drive.data?.closures;
  const overlay = useMemo(
    () => corridorOverlay(scheme, corridor, closures ?? []),
    [scheme, corridor, closures],
  );
  const bounds = boundsOf({ type: 'LineString', coordinates: corridor.map(toPosition) });
  const sections = drive.data && { report: drive.data, corridor, isLive: drive.isLive };
  return (
    <Screen title={t.title} data={drive}>
      <Block>
        <Sign tone="service">
          <Text variant="display" level={2}>
            {t.to(to.name)}
          </Text>
          <Text>{t.from(formatMiles(corridor.at(-1)!.alongKm), from.name)}</Text>
          <Button label={t.change} onPress={() => destination.set(null)} />
        </Sign>
        <Directions to={to} answer={answer} />
      </Block>
      <EmbeddedMap label={t.mapLabel} view={{ bounds }} overlays={[overlay]} style={styles.map} />
      {sections ? (
        <>
          <AtDestination {...sections} isCityCentre={to.isCityCentre} />
          <OnTheWay {...sections} />
        </>
      ) : drive.offline ? (
        <Message icon={CloudOff} {...t.couldNotCheck} />
      ) : (
        <Loading />
      )}
      <RadioOnTheWay corridor={corridor} />
    </Screen>
  );
}

const SOUTHEAST: MapView = { bounds: [-89, 25, -79.5, 35] };

function Choosing({ from }: { from: SavedLocation }): ReactNode {
  const t = useStrings(driveStrings);
  function choose(point: LatLon): void {
    if (distanceKm(from, point) > LONGEST_DRIVE_KM) showToast(t.tooFar);
    else void destination.set({ ...point, name: t.spotOnMap, isCityCentre: false });
  }
  return (
    <Screen title={t.title}>
      <DestinationPicker from={from} />
      <EmbeddedMap label={t.mapLabel} view={SOUTHEAST} onPress={choose} style={styles.tallMap} />
    </Screen>
  );
}

export function DriveScreen(): ReactNode {
  const [from, to] = [useActivePlace(), useAtomValue(destination.atom)];
  if (!from) return null;
  return to && distanceKm(from, to) <= LONGEST_DRIVE_KM ? (
    <Drive from={from} to={to} />
  ) : (
    <Choosing from={from} />
  );
}

const styles = StyleSheet.create({ map: { height: 260 }, tallMap: { height: 420 } });
