import type { LatLon } from '@storm/core/geo/point';
import type { AlertBrief } from '@storm/core/situation/facts';
import { eventName, eventPeriod } from '@storm/strings/alert-events';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GLYPHS, toneOf } from '@/features/alerts/look.ts';
import { openAlertAt } from '@/features/alerts/open-alert.ts';
import { Row } from '@/ui/row.tsx';
import { useColors } from '@/ui/theme.ts';
import { useHomeReader } from './use-home-reader.ts';

export interface AlertRowProps {
  alert: AlertBrief;
  /** Its text differs from place to place. */
  at: LatLon;
  figure?: string;
  notes?: (string | false | undefined)[];
  /** It is not due to be in force when the car passes, so it has no colour. */
  isMissed?: boolean;
}

export function AlertRow({ alert, at, figure, notes = [], isMissed }: AlertRowProps): ReactNode {
  const reader = useHomeReader();
  const { signs, rule } = useColors();
  return (
    <View style={[styles.edged, { borderColor: isMissed ? rule : signs[toneOf(alert)].face }]}>
      <Row
        icon={GLYPHS[alert.hazard]}
        title={eventName(alert, reader.language)}
        detail={[eventPeriod(alert, reader), ...notes].filter(Boolean).join('. ')}
        figure={figure}
        onPress={() => openAlertAt(alert, at)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ edged: { borderLeftWidth: 6 } });
