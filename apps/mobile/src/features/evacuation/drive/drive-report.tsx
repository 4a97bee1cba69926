import { CORRIDOR_KM, type DriveReport, type Milestone } from '@storm/core/situation/drive';
import { isOver } from '@storm/core/alerts/alert';
import type { LatLon } from '@storm/core/geo/point';
import { nearestSignal, type Station } from '@storm/core/radio/station';
import type { AlertBrief } from '@storm/core/situation/facts';
import { savedSituation } from '@storm/core/situation/saved';
import { eventName, eventPeriod } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import { phraseSurge, phraseZone } from '@storm/strings/evacuation-answer';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { formatAge, formatMiles } from '@storm/strings/format';
import { phraseSituation } from '@storm/strings/situation-wording';
import Ban from 'lucide-react-native/icons/ban';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Radio from 'lucide-react-native/icons/radio';
import Waves from 'lucide-react-native/icons/waves';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GLYPHS, TONES } from '@/features/alerts/look.ts';
import { openAlertAt } from '@/features/alerts/open-alert.ts';
import { useStations } from '@/features/radio/stations.ts';
import { SituationSign } from '@/features/situation/situation-sign.tsx';
import { leadingAlert } from '@/features/situation/words.ts';
import { Footnote } from '@/ui/footnote.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { useColors } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { Quotation } from '../quotation.tsx';
import type { Destination } from './destination.ts';

function AlertRow({
  alert,
  at,
  figure,
  others = 0,
}: {
  alert: AlertBrief;
  at: LatLon;
  figure?: string;
  others?: number;
}): ReactNode {
  const t = useStrings(driveStrings);
  const reader = useReader();
  const { face } = useColors().signs[TONES[alert.level]];
  return (
    <View style={[styles.edged, { borderColor: face }]}>
      <Row
        icon={GLYPHS[alert.hazard]}
        title={eventName(alert, reader.language)}
        detail={[eventPeriod(alert, reader), others > 0 && t.andMore(others)].filter(Boolean).join('. ')}
        figure={figure}
        onPress={() => openAlertAt(alert, at)}
      />
    </View>
  );
}

/** A hurricane brings a flood warning for each river. The first one that is met stands for the rest. */
function firstOfEachName(
  alerts: DriveReport['alerts'],
): { alert: DriveReport['alerts'][number]; others: number }[] {
  const nameOf = (alert: AlertBrief): string => eventName(alert, 'en');
  return [...new Set(alerts.map(nameOf))].map((name) => {
    const alike = alerts.filter((alert) => nameOf(alert) === name).sort((a, b) => a.alongKm - b.alongKm);
    return { alert: alike[0]!, others: alike.length - 1 };
  });
}

const milestoneAt = (corridor: Milestone[], km: number): Milestone =>
  corridor.reduce((a, b) => (Math.abs(b.alongKm - km) < Math.abs(a.alongKm - km) ? b : a));

function useAlong(): (km: number) => string {
  const { atStart } = useStrings(driveStrings);
  return (km) => (km === 0 ? atStart : formatMiles(km));
}

export interface DriveSectionProps {
  report: DriveReport;
  corridor: Milestone[];
  /** False for a saved copy, in which an empty list says nothing. */
  isLive: boolean;
}

export function AtDestination({
  report: { destination: facts },
  isLive,
  isLoading,
  to,
}: DriveSectionProps & { to: Destination; isLoading: boolean }): ReactNode {
  const t = useStrings(driveStrings);
  const { orderMayStand } = useStrings(alertStrings);
  const { language, now } = useReader();
  // The household's kind of home stays behind.
  const there = savedSituation(
    { ...to, county: facts.county },
    { report: { facts, ageMs: isLive ? 0 : Infinity } },
    { isGeneralArea: to.isCityCentre, household: {} },
    now,
  );
  const leading = leadingAlert(there);
  const zone = phraseZone(facts.zone, language);
  const surge = phraseSurge(there.surge, to.isCityCentre, language);
  const zoneDetails = to.isCityCentre && facts.zone.result !== 'unknown' ? [t.ofCityCentre] : zone.details;
  const { orders } = phraseSituation(there, useReader());
  return (
    <Section title={t.atDestination}>
      <Block>
        <SituationSign
          form="compact"
          legend={to.name}
          situation={{ ...there, awaited: isLoading ? there.unchecked : [] }}
          timeZone={undefined}
          onPress={leading && (() => openAlertAt(leading, to))}
        />
        {orders.map((quote, index) => (
          <Quotation key={index} quote={quote} />
        ))}
      </Block>
      {there.alerts
        .filter((alert) => alert !== leading)
        .map((alert) => (
          <AlertRow key={alert.eventKey} alert={alert} at={to} />
        ))}
      {/* A copy that release 0.1.0 saved knows of an order, but not its words. */}
      {facts.hasOrder && !facts.orders.length && <Row icon={Megaphone} title={orderMayStand} />}
      <Row icon={LandPlot} title={`${zone.label}: ${zone.value}`} detail={zoneDetails.join(' ')} />
      <Row icon={Waves} title={`${surge.label}: ${surge.value}`} detail={surge.details.join(' ')} />
    </Section>
  );
}

export function OnTheWay({
  report: { sources, closures, ...report },
  corridor,
  isLive,
}: DriveSectionProps): ReactNode {
  const t = useStrings(driveStrings);
  const reader = useReader();
  const alerts = firstOfEachName(report.alerts.filter((alert) => !isOver(alert, reader.now)));
  const along = useAlong();
  const [alertsAreCurrent, closuresAreCurrent] = [sources.alerts, sources.closures].map(
    (state) => isLive && state === 'fresh',
  );
  return (
    <>
      <Section title={t.onTheWay}>
        {alerts.map(({ alert, others }) => (
          <AlertRow
            key={alert.eventKey}
            alert={alert}
            at={milestoneAt(corridor, alert.alongKm)}
            others={others}
            figure={along(alert.alongKm)}
          />
        ))}
        {(!alertsAreCurrent || alerts.length === 0) && (
          <Row title={alertsAreCurrent ? t.noAlertsOnTheWay : t.alertsUnchecked} />
        )}
        <Footnote>{t.corridor(formatMiles(CORRIDOR_KM))}</Footnote>
      </Section>
      <Section title={t.closures}>
        {closures.map(({ id, description, updatedAt, alongKm }) => (
          <Row
            key={id}
            icon={Ban}
            title={description}
            detail={formatAge(updatedAt, reader)}
            figure={along(alongKm)}
          />
        ))}
        {(!closuresAreCurrent || closures.length === 0) && (
          <Row title={closuresAreCurrent ? t.noClosures : t.closuresUnchecked} />
        )}
        <Footnote>{t.floridaOnly}</Footnote>
      </Section>
    </>
  );
}

/** What to tune the car's radio to, and from where. It needs no signal once the stations are saved. */
export function RadioOnTheWay({ corridor }: { corridor: Milestone[] }): ReactNode {
  const t = useStrings(driveStrings);
  const along = useAlong();
  const stations = useStations().data?.stations;
  if (!stations) return null;
  const fromKm = new Map<Station, number>();
  for (const milestone of corridor) {
    const station = nearestSignal(milestone, stations);
    if (station && !fromKm.has(station)) fromKm.set(station, milestone.alongKm);
  }
  return (
    <Section title={t.radio}>
      {[...fromKm].map(([{ id, frequencyMhz, callSign, city }, km]) => (
        <Row
          key={id}
          icon={Radio}
          title={`${frequencyMhz.toFixed(1)} FM`}
          detail={`${callSign}, ${city}`}
          figure={along(km)}
        />
      ))}
      {fromKm.size === 0 && <Row title={t.noStations} />}
    </Section>
  );
}

const styles = StyleSheet.create({ edged: { borderLeftWidth: 6 } });
