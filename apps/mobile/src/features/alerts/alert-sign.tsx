import type { WarningAlert } from '@storm/core/alerts/alert';
import { whatToDo } from '@storm/strings/alert-advice';
import { eventName, eventPeriod, eventWords } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import type { ReactNode } from 'react';
import { SignTitle } from '@/ui/sign-title.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { GLYPHS, toneOf } from './look.ts';
import { officialText } from './official-text.ts';

/** A local message's name says little, and the same name can order a thing or call it off. */
export function LocalHeadline({ alert }: { alert: WarningAlert }): ReactNode {
  const { headline, lang } = officialText(alert, useReader().language);
  return alert.source === 'emergency_mgmt' && headline !== alert.event && <Text lang={lang}>{headline}</Text>;
}

export function Provenance({ alert, town }: { alert: WarningAlert; town?: string }): ReactNode {
  const t = useStrings(alertStrings);
  const sender = alert.senderName || t.sources[alert.source];
  // The weather service rates a Tornado Watch extreme, which would read as worse than most warnings.
  const isRated = !alert.isOrder && (alert.level === 'warning' || alert.level === 'emergency');
  const notes = [
    alert.isPartOfTown && town && t.partOf(town),
    isRated ? `${t.severities[alert.severity]}, ${sender}` : sender,
    alert.approximate && t.approximate,
  ];
  return (
    <Text variant="small" ink="quietInk">
      {notes.filter(Boolean).join('. ')}
    </Text>
  );
}

export interface AlertSignProps {
  alert: WarningAlert;
  timeZone: string | undefined;
  /** The saved place that it is read for. */
  town?: string;
}

/**
 * What it is, until when, and what to do, in the reader's language. An order's message goes to its whole county,
 * so it gets no colour and no advice: those are the situation's to give.
 */
export function AlertSign({ alert, timeZone, town }: AlertSignProps): ReactNode {
  const reader = useReader(timeZone);
  const { language } = reader;
  return (
    <Sign tone={alert.isOrder ? 'plain' : toneOf(alert)}>
      {alert.damageThreat && <Text variant="legend">{eventWords[language].damage[alert.damageThreat]}</Text>}
      <SignTitle glyph={GLYPHS[alert.hazard]} title={eventName(alert, language)} />
      {!alert.isOrder && <Text variant="strong">{eventPeriod(alert, reader)}</Text>}
      <LocalHeadline alert={alert} />
      {!alert.isOrder && <Text>{whatToDo(alert, language)}</Text>}
      <Provenance alert={alert} town={town} />
    </Sign>
  );
}
