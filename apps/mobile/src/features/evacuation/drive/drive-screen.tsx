import { corridorBetween, LONGEST_DRIVE_KM } from '@storm/core/situation/drive';
import { boundsOf, toPosition } from '@storm/core/geo/geometry';
import { distanceKm, type LatLon } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import type { MapView } from '@storm/map-style/camera';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { formatMiles } from '@storm/strings/format';
import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useActivePlace } from '@/data/saved-places.ts';
import { useServerData } from '@/data/server-data.ts';
import { openSituation } from '@/features/situation/open-situation.ts';
import { SituationSign } from '@/features/situation/situation-sign.tsx';
import { useSituation } from '@/features/situation/use-situation.ts';
import { EmbeddedMap } from '@/map/embedded-map.tsx';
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
import { corridorOverlay } from './corridor-overlay.ts';
import { DestinationPicker } from './destination-picker.tsx';
import { destination, type Destination } from './destination.ts';
import { driveQuery } from './drive-query.ts';
import { AtDestination, OnTheWay, RadioOnTheWay } from './drive-report.tsx';

function Drive({ from, to }: { from: SavedLocation; to: Destination }): ReactNode {
  const t = useStrings(driveStrings);
  const scheme = useScheme();
  const drive = useServerData(driveQuery(from, to));
  const situation = useSituation(from);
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
        {situation.action !== 'none' && (
          <SituationSign
            form="compact"
            legend={from.name}
            situation={situation}
            timeZone={from.timeZone}
            onPress={() => openSituation(situation, from)}
          />
        )}
        <Directions to={to} situation={situation} />
      </Block>
      <EmbeddedMap label={t.mapLabel} view={{ bounds }} overlays={[overlay]} style={styles.map} />
      {sections ? (
        <>
          <AtDestination {...sections} to={to} isLoading={drive.loading} />
          <OnTheWay {...sections} />
        </>
      ) : drive.unanswered ? (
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
