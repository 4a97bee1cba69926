import type { Covered } from '@storm/core/alerts/events';
import type { SavedLocation } from '@storm/core/places/place';
import { eventName, eventPeriod } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Wrap } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Tag } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { LocalHeadline, Provenance } from './alert-sign.tsx';
import { GLYPHS, toneOf } from './look.ts';
import { openAlert } from './open-alert.ts';

export interface EventRowProps {
  covered: Covered<SavedLocation>[];
  /** False where it is plain which place is meant. */
  namesPlaces?: boolean;
}

/** One event, however many places it covers. A place where it ends at another time says so. */
export function EventRow({ covered, namesPlaces }: EventRowProps): ReactNode {
  const t = useStrings(alertStrings);
  const reader = useReader();
  const { alert, place } = covered[0]!;
  const periods = covered.map((each) =>
    eventPeriod(each.alert, { ...reader, timeZone: each.place.timeZone }),
  );
  const names = covered.map((each, index) => {
    const name = each.alert.isPartOfTown ? t.aPartOf(each.place.name) : each.place.name;
    return periods[index] === periods[0] ? name : `${name} (${periods[index]})`;
  });
  return (
    <Row title={eventName(alert, reader.language)} onPress={() => openAlert(alert.eventKey, place.id)}>
      <LocalHeadline alert={alert} />
      {!alert.isOrder && (
        <Wrap style={styles.tags}>
          <Tag tone={toneOf(alert)} icon={GLYPHS[alert.hazard]} label={t.levels[alert.level]} />
          <Text variant="small" style={styles.shrinking}>
            {periods[0]}
          </Text>
        </Wrap>
      )}
      {namesPlaces && <Text variant="small">{names.join(', ')}</Text>}
      <Provenance alert={alert} town={namesPlaces ? undefined : place.name} />
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  tags: { marginVertical: 2, rowGap: 2 },
});
