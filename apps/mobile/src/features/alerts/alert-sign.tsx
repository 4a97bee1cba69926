import type { WarningAlert } from '@storm/core/alerts/alert';
import type { SavedLocation } from '@storm/core/places/place';
import { SPACE, type TypeStyle } from '@storm/design/tokens';
import { whatToDo } from '@storm/strings/alert-advice';
import { eventName, eventPeriod, eventWords } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '@/ui/icon.tsx';
import { Wrap } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Sign, Tag } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useRoom } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { GLYPHS, TONES } from './look.ts';
import { officialText } from './official-text.ts';
import { openAlert } from './open-alert.ts';

interface TitleProps {
  glyph: Glyph;
  title: string;
  variant?: TypeStyle;
  /** The sign leads somewhere. */
  leads?: boolean;
  /** How far large text may grow, where the sign covers something. */
  mostScale?: number;
}

/** The first line of a sign. */
export function SignTitle({ glyph, title, variant = 'title', leads, mostScale }: TitleProps): ReactNode {
  const { cramped } = useRoom();
  return (
    <View style={styles.line}>
      {!cramped && <Icon glyph={glyph} size={variant === 'title' ? 28 : 22} />}
      <Text variant={variant} maxFontSizeMultiplier={mostScale} style={styles.filling}>
        {title}
      </Text>
      {leads && !cramped && <Icon glyph={ChevronRight} />}
    </View>
  );
}

/** A local message's name says little, and the same name can order a thing or call it off. */
function LocalHeadline({ alert }: { alert: WarningAlert }): ReactNode {
  const { headline, lang } = officialText(alert, useReader().language);
  return alert.source === 'emergency_mgmt' && headline !== alert.event && <Text lang={lang}>{headline}</Text>;
}

function Provenance({ alert }: { alert: WarningAlert }): ReactNode {
  const t = useStrings(alertStrings);
  const source = `${t.severities[alert.severity]}, ${alert.senderName || t.sources[alert.source]}`;
  return (
    <Text variant="small" ink="quietInk">
      {alert.approximate ? `${source}. ${t.approximate}` : source}
    </Text>
  );
}

export interface AlertSignProps {
  alert: WarningAlert;
  timeZone: string | undefined;
  onPress?: () => void;
}

/** What it is, until when, and what to do, in the reader's language. */
export function AlertSign({ alert, timeZone, onPress }: AlertSignProps): ReactNode {
  const reader = useReader(timeZone);
  const { language } = reader;
  return (
    <Sign tone={TONES[alert.level]} onPress={onPress}>
      {alert.damageThreat && <Text variant="legend">{eventWords[language].damage[alert.damageThreat]}</Text>}
      <SignTitle glyph={GLYPHS[alert.hazard]} title={eventName(alert, language)} leads={!!onPress} />
      <Text variant="strong">{eventPeriod(alert, reader)}</Text>
      <LocalHeadline alert={alert} />
      <Text>{whatToDo(alert, language)}</Text>
      <Provenance alert={alert} />
    </Sign>
  );
}

export function AlertRow({ alert, place }: { alert: WarningAlert; place: SavedLocation }): ReactNode {
  const t = useStrings(alertStrings);
  const reader = useReader(place.timeZone);
  return (
    <Row title={eventName(alert, reader.language)} onPress={() => openAlert(alert.eventKey, place.id)}>
      <LocalHeadline alert={alert} />
      <Wrap style={styles.tags}>
        <Tag tone={TONES[alert.level]} icon={GLYPHS[alert.hazard]} label={t.levels[alert.level]} />
        <Text variant="small" style={styles.shrinking}>
          {eventPeriod(alert, reader)}
        </Text>
      </Wrap>
      <Provenance alert={alert} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  filling: { flex: 1 },
  shrinking: { flexShrink: 1 },
  tags: { marginVertical: 2, rowGap: 2 },
});
