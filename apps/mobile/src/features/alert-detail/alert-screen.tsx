import { SPACE } from '@storm/design/tokens';
import { eventName } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import { router, useLocalSearchParams } from 'expo-router';
import { useAtom, useAtomValue } from 'jotai';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Radar from 'lucide-react-native/icons/radar';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { lowData } from '@/data/preferences.ts';
import { EventRow } from '@/features/alerts/event-row.tsx';
import { readAtAtom } from '@/features/alerts/open-alert.ts';
import { useStatus, type PlaceAlerts } from '@/features/alerts/status.ts';
import { askedForRadarAtom } from '@/features/radar/choices.ts';
import { Button, IconButton } from '@/ui/button.tsx';
import { Chip } from '@/ui/choice.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useColors, useScreenLayout } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import type { AlertRadar } from './alert-radar.tsx';
import { AlertText } from './alert-text.tsx';
import { useEvent } from './event.ts';

type Wanted = { eventKey: string; place?: string; message?: string };

/** Finds an event's latest message: in the places' status, which works offline, or else from the server. */
function useAlertToRead({ eventKey, place: placeId, message: messageId }: Wanted, wantsOutline: boolean) {
  const status = useStatus();
  const heldIn = (each: PlaceAlerts | undefined) => each?.alerts.find((alert) => alert.eventKey === eventKey);
  const readAt = useAtomValue(readAtAtom);
  // A saved place under the same event has its own text and surge heights, which are not this message's.
  const own = messageId
    ? undefined
    : (status.places.find(({ place }) => place.id === placeId) ?? status.places.find(heldIn));
  const held = heldIn(own);
  const point = readAt && readAt.messageId === messageId ? readAt.point : own?.place;
  const event = useEvent({ eventKey, point, messageId }, wantsOutline || !held);
  // A warning that is trimmed goes on without this place, and has no ending for it.
  const isGoneHere = !!point && event.data?.alert === null && !event.data.ending;
  const anywhere = useEvent({ eventKey, point: undefined }, isGoneHere).data;
  const isEventNewer = (event.freshness.checkedAt ?? '') >= (own?.freshness.checkedAt ?? '');
  const prefersEvent = !held || (isEventNewer && !!event.freshness.checkedAt);
  return {
    own,
    point,
    source: prefersEvent ? event : status,
    alert: prefersEvent ? event.data?.alert : held,
    outlined: event.data?.alert,
    ending: isGoneHere ? anywhere?.ending : event.data?.ending,
    elsewhere: isGoneHere ? anywhere?.alert : undefined,
    covered: messageId ? [] : status.places.filter(heldIn).map(({ place }) => place),
  };
}

/** An alert's text above the radar, or beside it on a wide screen. */
export function AlertScreen({ RadarMap }: { RadarMap: typeof AlertRadar }): ReactNode {
  const wanted = useLocalSearchParams<Wanted>();
  const { eventKey } = wanted;
  const t = useStrings(alertStrings);
  const { language } = useReader();
  const { surface, outline } = useColors();
  const { wide, cramped } = useScreenLayout();
  const { bottom } = useSafeAreaInsets();
  const [radarAsked, setRadarAsked] = useAtom(askedForRadarAtom);
  const [radarLarge, setRadarLarge] = useState(false);
  const showsRadar = !useAtomValue(lowData.atom) || radarAsked;
  const { own, point, source, alert, outlined, ending, elsewhere, covered } = useAlertToRead(
    wanted,
    showsRadar,
  );
  const others = own?.alerts.filter((other) => other.eventKey !== eventKey) ?? [];
  // Large text needs the room to show what to do.
  const radarShare = cramped && !wide ? 1.2 : 2.2;
  const name = alert ? eventName(alert, language) : t.alert;

  return (
    <Screen fixed title={own?.place.name ?? t.alert} data={source}>
      <View
        style={[styles.panes, wide && styles.sideBySide, { backgroundColor: surface, paddingBottom: bottom }]}
      >
        <ScrollView
          tabIndex={0}
          role="region"
          aria-label={name}
          style={wide ? styles.column : { flex: radarLarge ? 1 : 3 }}
        >
          {own && covered.some(({ id }) => id !== own.place.id) && (
            <ScrollView
              horizontal
              role="tablist"
              aria-label={t.readFor}
              contentContainerStyle={styles.places}
            >
              {covered.map(({ id, name: label }) => (
                <Chip
                  key={id}
                  role="tab"
                  label={label}
                  selected={id === own.place.id}
                  onPress={() => router.setParams({ place: id })}
                />
              ))}
            </ScrollView>
          )}
          <AlertText source={source} alert={alert} ending={ending} elsewhere={elsewhere} place={own?.place} />
          {own && others.length > 0 && (
            <Section title={t.inEffectFor(own.place.name)}>
              {others.map((other) => (
                <EventRow key={other.eventKey} covered={[{ alert: other, place: own.place }]} />
              ))}
            </Section>
          )}
          <Block>
            <Button label={t.allAlerts} onPress={() => router.dismissTo('/alerts')} />
          </Block>
        </ScrollView>
        {showsRadar ? (
          <View
            style={[
              wide ? styles.besideText : styles.underText,
              { flex: radarLarge ? 3 : radarShare, borderColor: outline },
            ]}
          >
            <RadarMap eventKey={eventKey} name={name} alert={outlined} point={point} />
            {!wide && (
              <IconButton
                raised
                label={radarLarge ? t.biggerText : t.biggerRadar}
                icon={radarLarge ? ChevronsDown : ChevronsUp}
                onPress={() => setRadarLarge(!radarLarge)}
                style={styles.resize}
              />
            )}
          </View>
        ) : (
          <Block>
            <Button label={t.showRadar} icon={Radar} onPress={() => setRadarAsked(true)} />
          </Block>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  column: { width: 480, flexGrow: 0 },
  places: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
  underText: { borderTopWidth: 1 },
  besideText: { borderLeftWidth: 1 },
  resize: { position: 'absolute', top: SPACE.s, right: SPACE.s },
});
