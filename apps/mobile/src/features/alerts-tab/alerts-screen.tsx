import { eventsOver } from '@storm/core/alerts/events';
import { byGravity } from '@storm/core/situation/gravity';
import type { Situation } from '@storm/core/situation/situation';
import { SPACE } from '@storm/design/tokens';
import { alertStrings } from '@storm/strings/alerts';
import { formatWhen } from '@storm/strings/format';
import { shellStrings } from '@storm/strings/shell';
import { useAtomValue } from 'jotai';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { lowData } from '@/data/preferences.ts';
import { EventRow } from '@/features/alerts/event-row.tsx';
import { useStatus, type PlaceAlerts } from '@/features/alerts/status.ts';
import { UnsentStrip } from '@/features/notifications/unsent-strip.tsx';
import { startAdding } from '@/features/places/adding.ts';
import { AfterStorm } from '@/features/prepare/after-storm.tsx';
import type { WeatherAround } from '@/features/radar/radar-with-alerts.tsx';
import { situationsAtom, type Situations } from '@/features/situation/situations.tsx';
import { UpdateRows } from '@/features/situation/update-rows.tsx';
import { leadingAlert } from '@/features/situation/words.ts';
import { useStorms } from '@/features/storms/storms.ts';
import type { TropicsSection } from '@/features/storms/tropics-section.tsx';
import { Button } from '@/ui/button.tsx';
import { Footnote } from '@/ui/footnote.tsx';
import { BelowTheFold, Section, Wrap } from '@/ui/layout.tsx';
import { Message } from '@/ui/message.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { NotificationsOff } from './notifications-off.tsx';
import { PlaceSituation } from './place-situation.tsx';
import { shareSituations } from './share-situations.ts';

/** The warnings do not wait for these, so the route gives them: they are not in the first download. */
export interface AlertsParts {
  TropicsSection: typeof TropicsSection;
  WeatherAround: typeof WeatherAround;
}

function worstFirst(places: PlaceAlerts[], situations: Situations): PlaceAlerts[] {
  return [...places].sort((first, second) => {
    const [a, b] = [situations[first.place.id], situations[second.place.id]];
    return a && b ? byGravity(a, b) : Number(!a) - Number(!b);
  });
}

/** An update that stands for several places is listed under the first, and wherever it is the answer. */
function firstMentions(byPlace: (Situation | undefined)[]): Situation['updates'][] {
  const listed = new Set<string>();
  return byPlace.map((situation) => {
    const all = situation?.updates ?? [];
    const unlisted = all.filter(({ id }) => !listed.has(id) && listed.add(id));
    return situation?.action === 'read-update' ? all : unlisted;
  });
}

/** A line for each place with its situation, the worst first, and then each event once. */
export function AlertsScreen(parts: AlertsParts): ReactNode {
  const t = useStrings(alertStrings);
  const { tabs, share } = useStrings(shellStrings);
  const reader = useReader();
  const status = useStatus();
  const situations = useAtomValue(situationsAtom);
  const storms = useStorms().data?.storms;
  const isLowData = useAtomValue(lowData.atom);

  const { freshness, data } = status;
  const places = worstFirst(status.places, situations);
  const worst = places[0] && situations[places[0].place.id];
  const onSign = worst && leadingAlert(worst);
  const events = eventsOver(places).filter(
    ([first, other]) =>
      other || first!.place !== places[0]!.place || first!.alert.eventKey !== onSign?.eventKey,
  );
  const updates = firstMentions(places.map(({ place }) => situations[place.id]));
  const sources = data?.localAlerts === 'fresh' ? t.checked : t.checkedWithoutLocal;
  // Advice for the days after a storm must not push a warning out of view.
  const isWarned = worst?.level === 'warning' || worst?.level === 'emergency';
  const add = { label: t.addPlace, onPress: () => startAdding({ activate: false }) };
  return (
    <Screen
      tab
      title={tabs.alerts}
      data={places.length ? status : undefined}
      beside={!isLowData && <parts.WeatherAround places={places.map(({ place }) => place)} />}
    >
      <NotificationsOff />
      <UnsentStrip />
      {!isWarned && <AfterStorm />}
      {places.map((each, rank) => (
        <PlaceSituation
          key={each.place.id}
          of={each}
          isWorst={rank === 0}
          mayTick={!!storms && !storms.some(({ basin }) => basin === 'atlantic')}
        >
          <UpdateRows updates={updates[rank]!} timeZone={each.place.timeZone} />
        </PlaceSituation>
      ))}
      {places.length ? (
        <Wrap style={styles.actions}>
          <Button
            look="quiet"
            icon={Share}
            label={share}
            onPress={() => shareSituations(places, situations, reader)}
          />
          <Button look="quiet" icon={Plus} {...add} />
        </Wrap>
      ) : (
        <Message icon={MapPin} title={t.noPlaces}>
          <Button look="solid" {...add} />
        </Message>
      )}
      <BelowTheFold>
        {events.length > 0 && (
          <Section title={t.inEffect}>
            {events.map((covered) => (
              <EventRow key={covered[0]!.alert.eventKey} covered={covered} namesPlaces={places.length > 1} />
            ))}
          </Section>
        )}
        {freshness.checkedAt && <Footnote>{sources(formatWhen(freshness.checkedAt, reader))}</Footnote>}
        {isWarned && <AfterStorm />}
        <parts.TropicsSection />
      </BelowTheFold>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-between', paddingHorizontal: SPACE.s, paddingTop: SPACE.xs },
});
