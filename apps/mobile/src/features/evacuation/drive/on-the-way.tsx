// What a drive meets, each in the order in which it is passed.
import { isOver } from '@storm/core/alerts/alert';
import { nearestSignal, type Station } from '@storm/core/radio/station';
import type { Itinerary, MetClosure } from '@storm/core/roads/itinerary';
import { milestoneAt, type Milestone } from '@storm/core/roads/milestones';
import { passingOf, type MetAlert, type Passing } from '@storm/core/situation/drive';
import type { Tone } from '@storm/design/tokens';
import { eventName } from '@storm/strings/alert-events';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { phraseLeg } from '@storm/strings/evacuation-drive-wording';
import { formatAge, formatMiles, formatWhen } from '@storm/strings/format';
import Ban from 'lucide-react-native/icons/ban';
import Radio from 'lucide-react-native/icons/radio';
import { useMemo, type ReactNode } from 'react';
import { useStations } from '@/features/radio/stations.ts';
import { Footnote } from '@/ui/footnote.tsx';
import { Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Tag } from '@/ui/sign.tsx';
import { useStrings } from '@/ui/wording.ts';
import { AlertRow } from './alert-row.tsx';
import type { Drive } from './use-drive.ts';
import { useHomeReader } from './use-home-reader.ts';

/** Nearer than this is the start itself. */
const HERE_KM = 1;

function useAlong(): (km: number) => string {
  const { atStart } = useStrings(driveStrings);
  return (km) => (km < HERE_KM ? atStart : formatMiles(km));
}

const isCurrent = ({ report }: Drive, source: 'alerts' | 'closures'): boolean =>
  report.isLive && report.data?.sources[source] === 'fresh';

/** Less than this off the highways is only the streets at each end. */
const WORTH_SAYING_KM = 8;

export function Roads({
  itinerary,
  isWorkedOutHere,
}: {
  itinerary: Itinerary;
  isWorkedOutHere: boolean;
}): ReactNode {
  const t = useStrings(driveStrings);
  const reader = useHomeReader();
  const { legs, offHighwayKm, distanceKm } = itinerary;
  const notes = [
    t.roadsNote,
    legs.length > 0 && offHighwayKm >= WORTH_SAYING_KM && t.offHighway(formatMiles(offHighwayKm)),
    isWorkedOutHere && t.workedOutHere,
  ];
  return (
    <Section title={t.roads}>
      {legs.map((leg) => (
        <Row key={leg.alongKm} title={phraseLeg(leg, reader)} figure={formatMiles(leg.km)} />
      ))}
      {legs.length === 0 && <Row title={t.localStreets} figure={formatMiles(distanceKm)} />}
      <Footnote>{notes.filter(Boolean).join(' ')}</Footnote>
    </Section>
  );
}

const EFFECT_TONES: Record<MetClosure['effect'], Tone> = { blocks: 'work', avoided: 'plain', near: 'plain' };

export function Closures({ drive }: { drive: Drive }): ReactNode {
  const t = useStrings(driveStrings);
  const reader = useHomeReader();
  const along = useAlong();
  const closures = (drive.itinerary ?? drive.report.data)?.closures ?? [];
  const isChecked = isCurrent(drive, 'closures');
  return (
    <Section title={t.closures}>
      {closures.map(({ id, description, updatedAt, alongKm, effect }) => (
        <Row
          key={id}
          icon={Ban}
          title={description}
          detail={formatAge(updatedAt, reader)}
          figure={effect === 'avoided' ? undefined : along(alongKm)}
        >
          <Tag tone={EFFECT_TONES[effect]} label={t.effects[effect]} />
        </Row>
      ))}
      {(!isChecked || closures.length === 0) && (
        <Row title={isChecked ? t.noClosures : t.closuresUnchecked} />
      )}
      <Footnote>{t.floridaOnly}</Footnote>
    </Section>
  );
}

interface Met {
  alert: MetAlert;
  /** Undefined if its distance is along another line than the one shown. */
  passing: Passing | undefined;
  others: number;
}

const isMissed = ({ passing }: Pick<Met, 'passing'>): boolean => !!passing && passing.when !== 'in-force';

/** A hurricane brings a flood warning for each river. The first one that the car runs into stands for the rest. */
function firstOfEachName(all: Omit<Met, 'others'>[]): Met[] {
  const nameOf = ({ alert }: Omit<Met, 'others'>): string => eventName(alert, 'en');
  const missedLast = (a: Omit<Met, 'others'>, b: Omit<Met, 'others'>): number => +isMissed(a) - +isMissed(b);
  return [...new Set(all.map(nameOf))]
    .map((name) => {
      const alike = all
        .filter((each) => nameOf(each) === name)
        .sort((a, b) => missedLast(a, b) || a.alert.alongKm - b.alert.alongKm);
      return { ...alike[0]!, others: alike.length - 1 };
    })
    .sort(missedLast);
}

export function Warnings({ drive, milestones }: { drive: Drive; milestones: Milestone[] }): ReactNode {
  const t = useStrings(driveStrings);
  const reader = useHomeReader();
  const along = useAlong();
  const timed = drive.isWorkedOutHere ? undefined : drive.itinerary;
  const met = firstOfEachName(
    (drive.report.data?.alerts ?? [])
      .filter((alert) => !isOver(alert, reader.now))
      .map((alert) => ({ alert, passing: timed && passingOf(alert, timed, reader.now) })),
  );
  const whenPassed = ({ at, when }: Passing, { alongKm }: MetAlert): string | false =>
    when === 'in-force' ? alongKm >= HERE_KM && t.reachedAt(formatWhen(at, reader)) : t.passing[when];
  const isChecked = isCurrent(drive, 'alerts');
  return (
    <Section title={t.onTheWay}>
      {met.map(({ alert, passing, others }) => (
        <AlertRow
          key={alert.eventKey}
          alert={alert}
          at={milestoneAt(milestones, alert.alongKm)}
          notes={[passing && whenPassed(passing, alert), others > 0 && t.andMore(others)]}
          figure={passing && along(alert.alongKm)}
          isMissed={isMissed({ passing })}
        />
      ))}
      {(!isChecked || met.length === 0) && <Row title={isChecked ? t.noAlertsOnTheWay : t.alertsUnchecked} />}
      {timed && met.length > 0 && <Footnote>{t.passingNote}</Footnote>}
    </Section>
  );
}

/** A station that serves for less of the drive than this is not worth a turn of the dial. */
const MILESTONES_PER_TUNING = 5;

function stationsAlong(milestones: Milestone[], stations: Station[]): [Station, fromKm: number][] {
  const fromKm = new Map<Station, number>();
  for (const milestone of milestones.filter((_, at) => at % MILESTONES_PER_TUNING === 0)) {
    const station = nearestSignal(milestone, stations);
    if (station && !fromKm.has(station)) fromKm.set(station, milestone.alongKm);
  }
  return [...fromKm];
}

/** What to tune the car's radio to, and from where. It needs no signal once the stations are saved. */
export function RadioStations({ milestones }: { milestones: Milestone[] }): ReactNode {
  const t = useStrings(driveStrings);
  const along = useAlong();
  const stations = useStations().data?.stations;
  const heard = useMemo(() => stations && stationsAlong(milestones, stations), [milestones, stations]);
  if (!heard) return null;
  return (
    <Section title={t.radio}>
      {heard.map(([{ id, frequencyMhz, callSign, city }, km]) => (
        <Row
          key={id}
          icon={Radio}
          title={`${frequencyMhz.toFixed(1)} FM`}
          detail={`${callSign}, ${city}`}
          figure={along(km)}
        />
      ))}
      {heard.length === 0 && <Row title={t.noStations} />}
    </Section>
  );
}
