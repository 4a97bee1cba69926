import { ShapeScope, type AlertShape } from '@storm/core/alerts/status';
import { contains } from '@storm/core/geo/geometry';
import { LatLon } from '@storm/core/geo/point';
import { SPACE } from '@storm/design/tokens';
import { eventName, eventWords } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import { formatWhen, type Reader } from '@storm/strings/format';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { z } from 'zod';
import { useShapes } from '@/features/alerts/alerts-layer.ts';
import { useStatus } from '@/features/alerts/status.ts';
import { selectOnMap, type MapSelection } from '@/features/map-state/selection.ts';
import { Chip } from '@/ui/choice.tsx';
import { FoldingRow } from '@/ui/folding-row.tsx';
import { Block } from '@/ui/layout.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { AlertText } from './alert-text.tsx';
import { useEvent } from './event.ts';

const Tap = LatLon.extend({ messageId: z.string(), scope: ShapeScope });

/** Two of one name are numbered, and say when each ends. The map outlines whichever is chosen. */
function labelOf(shape: AlertShape, here: AlertShape[], reader: Reader): string {
  const name = eventName(shape, reader.language);
  const namesakes = here.filter((other) => eventName(other, reader.language) === name);
  if (namesakes.length === 1) return name;
  const numbered = `${name} ${namesakes.indexOf(shape) + 1}`;
  if (shape.untilFurtherNotice) return numbered;
  return `${numbered}. ${eventWords[reader.language].until(formatWhen(shape.expires, reader))}`;
}

/** The text of the alert that was tapped on the map. The others that lie under the finger are one tap away. */
export function AlertSheet({ selection }: { selection: MapSelection }): ReactNode {
  const t = useStrings(alertStrings);
  const reader = useReader();
  const { cramped } = useScreenLayout();
  const tap = Tap.parse(selection.properties);
  const event = useEvent({ eventKey: selection.id, point: tap, messageId: tap.messageId });
  const here = useShapes(tap.scope)
    .filter(({ id, geometry }) => id === tap.messageId || contains(geometry, tap))
    .filter(({ eventKey }, index, all) => all.findIndex((other) => other.eventKey === eventKey) === index);
  // Offline, the phone may hold this very message for one of its places.
  const held = useStatus().data?.alerts.find(({ id }) => id === tap.messageId);
  const chips = (onChosen?: () => void): ReactNode =>
    here.map((shape) => (
      <Chip
        key={shape.eventKey}
        role="tab"
        label={labelOf(shape, here, reader)}
        selected={shape.eventKey === selection.id}
        onPress={() => {
          selectOnMap({ kind: 'alert', id: shape.eventKey, properties: { ...tap, messageId: shape.id } });
          onChosen?.();
        }}
      />
    ));
  return (
    <>
      {here.length > 1 &&
        (cramped ? (
          <FoldingRow title={t.more(here.length - 1)}>
            {(fold) => (
              <Block role="tablist" aria-label={t.alertsHere}>
                {chips(fold)}
              </Block>
            )}
          </FoldingRow>
        ) : (
          <ScrollView
            horizontal
            role="tablist"
            aria-label={t.alertsHere}
            contentContainerStyle={styles.chips}
          >
            {chips()}
          </ScrollView>
        ))}
      <AlertText source={event} alert={event.data ? event.data.alert : held} ending={event.data?.ending} />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.xs },
});
