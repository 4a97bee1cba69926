import { isRuledOut } from '@storm/core/evac/shelters';
import type { LatLon } from '@storm/core/geo/point';
import { isGeneralArea, type SavedLocation } from '@storm/core/places/place';
import { milestonesOf } from '@storm/core/roads/itinerary';
import { phraseDeparture } from '@storm/strings/departure';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useActivePlace } from '@/data/saved-places.ts';
import { destination, type Destination } from '@/features/places/destination.ts';
import { openSituation } from '@/features/situation/open-situation.ts';
import { SituationSign } from '@/features/situation/situation-sign.tsx';
import { useSituation, type KnownSituation } from '@/features/situation/use-situation.ts';
import { Button } from '@/ui/button.tsx';
import { Block } from '@/ui/layout.tsx';
import { Loading, Message } from '@/ui/message.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { destinationOf, Directions } from '../directions.tsx';
import { AtDestination } from './at-destination.tsx';
import { ChoosingScreen } from './choosing-screen.tsx';
import { ChosenShelterStatus, useChosenShelter } from './chosen-shelter.tsx';
import { DriveMap } from './drive-map.tsx';
import { DriveSign } from './drive-sign.tsx';
import { Closures, RadioStations, Roads, Warnings } from './on-the-way.tsx';
import { useChosenDrive, useDestination, useDrive, type Drive } from './use-drive.ts';

interface DrivePageProps {
  from: LatLon & { name: string };
  to: Destination;
  drive: Drive;
  /** What matters more than the drive. */
  above?: ReactNode;
  /** What to know and do before setting out. */
  children: ReactNode;
}

function DrivePage({ from, to, drive, above, children }: DrivePageProps): ReactNode {
  const t = useStrings(driveStrings);
  const { split } = useScreenLayout();
  const { report, itinerary, isWorkedOutHere } = drive;
  const line = itinerary?.line;
  const milestones = useMemo(
    () => milestonesOf({ line: line ?? { type: 'LineString', coordinates: [] } }, from, to),
    [line, from, to],
  );
  const map = (
    <DriveMap from={from} to={to} itinerary={itinerary} style={split ? styles.beside : styles.within} />
  );
  const isAwaited = !report.data && !report.unanswered;
  return (
    <Screen title={t.title} data={report} beside={map}>
      <Block>
        {above}
        <DriveSign from={from.name} to={to.name} drive={drive} />
        {children}
      </Block>
      {!split && map}
      {isAwaited && <Loading />}
      {report.data && (
        <AtDestination
          to={to}
          facts={report.data.destination}
          isLive={report.isLive}
          isLoading={report.loading}
        />
      )}
      {!report.data && report.unanswered && <Message icon={CloudOff} {...t.couldNotCheck} />}
      {itinerary && <Roads itinerary={itinerary} isWorkedOutHere={isWorkedOutHere} />}
      {!isAwaited && <Closures drive={drive} />}
      {report.data && <Warnings drive={drive} milestones={milestones} />}
      {itinerary && <RadioStations milestones={milestones} />}
    </Screen>
  );
}

interface WayProps {
  home: SavedLocation;
  to: Destination;
  situation: KnownSituation;
  /** The button that turns the drive round. */
  turn: ReactNode;
}

function WayOut({ home, to, situation, turn }: WayProps): ReactNode {
  const t = useStrings(driveStrings);
  const reader = useReader(home.timeZone);
  const shelter = useChosenShelter(home, to);
  const drive = useChosenDrive(home, to);
  const { action, departure, isTooLateToDrive } = situation;
  const isBlocked = drive.itinerary?.closures.some(({ effect }) => effect === 'blocks');
  const isShut = to.shelterId !== undefined && (!shelter || isRuledOut(shelter));
  const atHome = action !== 'none' && (
    <SituationSign
      form="compact"
      legend={home.name}
      situation={situation}
      timeZone={home.timeZone}
      notes={[departure && phraseDeparture(departure, reader)]}
      onPress={() => openSituation(situation, home)}
    />
  );
  return (
    <DrivePage from={home} to={to} drive={drive} above={isTooLateToDrive && atHome}>
      {to.shelterId && <ChosenShelterStatus from={home} to={to} />}
      {!isTooLateToDrive && atHome}
      <Directions
        to={shelter ? destinationOf(shelter) : to}
        situation={situation}
        isAdvisedAgainst={isBlocked || isShut}
      />
      {turn}
      <Button look="quiet" label={t.change} onPress={() => router.setParams({ choose: '1' })} />
    </DrivePage>
  );
}

function WayBack({ home, to, situation, turn }: WayProps): ReactNode {
  const end = useMemo(() => ({ ...home, isCityCentre: isGeneralArea(home) }), [home]);
  return (
    <DrivePage from={to} to={end} drive={useDrive(to, home)}>
      <SituationSign
        form="compact"
        legend={home.name}
        situation={situation}
        timeZone={home.timeZone}
        onPress={() => openSituation(situation, home)}
      />
      <Directions to={home} situation={situation} />
      {turn}
    </DrivePage>
  );
}

function Planned({ home, to }: Pick<WayProps, 'home' | 'to'>): ReactNode {
  const t = useStrings(driveStrings);
  const situation = useSituation(home);
  const [isBack, setIsBack] = useState(useLocalSearchParams().back !== undefined);
  const turn = (isBack || situation.goingBack) && (
    <Button label={isBack ? t.wayOut : t.wayBack} onPress={() => setIsBack(!isBack)} />
  );
  const Way = isBack ? WayBack : WayOut;
  return <Way home={home} to={to} situation={situation} turn={turn} />;
}

function PlaceDrive({ from }: { from: SavedLocation }): ReactNode {
  const to = useDestination(from);
  const isChoosing = !!useLocalSearchParams().choose;
  const choose = (chosen: Destination): void =>
    void destination.set(chosen).then(() => router.setParams({ choose: undefined }));
  return to && !isChoosing ? (
    <Planned home={from} to={to} />
  ) : (
    <ChoosingScreen from={from} onChoose={choose} />
  );
}

export function DriveScreen(): ReactNode {
  const from = useActivePlace();
  return from && <PlaceDrive from={from} />;
}

const styles = StyleSheet.create({ beside: { flex: 1 }, within: { height: 280 } });
