import { toneOf } from '@storm/core/alerts/tone';
import { peakAt } from '@storm/core/evac/surge';
import type { Situation } from '@storm/core/situation/situation';
import { situationTone } from '@storm/core/situation/tone';
import { eventName, eventPeriod } from '@storm/strings/alert-events';
import { formatFeet, phraseSurge, phraseZone } from '@storm/strings/evacuation-answer';
import type { Reader } from '@storm/strings/format';
import { phraseSituation } from '@storm/strings/situation-wording';
import { Clock, CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Tag } from '../../ui/signs.tsx';

/** The app's full sign and what follows it. Every word comes from the app's own phrasing. */
export function TheirScreen({ situation, reader }: { situation: Situation; reader: Reader }): ReactNode {
  const words = phraseSituation(situation, reader);
  const { language } = reader;
  const { zone, surge, isCovered, goingBack, alerts } = situation;
  const [reason, ...otherReasons] = words.reasons;
  const [tone, peak] = [situationTone(situation), peakAt(surge)];
  const facts =
    isCovered && !goingBack ? [phraseZone(zone, language), phraseSurge(surge, !zone, language)] : [];
  return (
    <div className="stack tight" lang={language}>
      <div className="their-sign" style={{ background: `var(--${tone}-face)`, color: `var(--${tone}-ink)` }}>
        <h2 aria-live="polite">{words.headline}</h2>
        {reason && <b>{reason}</b>}
        {words.advice.length > 0 && <p>{words.advice.join(' ')}</p>}
        {words.deadline && (
          <b>
            <Clock aria-hidden /> {words.deadline}
          </b>
        )}
        {otherReasons.length > 0 && <small>{otherReasons.join(' ')}</small>}
        {words.unchecked.length > 0 && (
          <small>
            <CloudOff aria-hidden /> {words.unchecked.join(' ')}
          </small>
        )}
        {facts.map(({ label, value }, index) => (
          <p key={label} className="fact">
            {label}
            <b>{index && peak ? `${value}, ${formatFeet(peak)}` : value}</b>
          </p>
        ))}
      </div>
      <ul className="rows their-rows">
        {words.household.map((line) => (
          <li key={line}>{line}</li>
        ))}
        {[...words.calls, ...words.orders, ...words.notices, ...words.updates].map((quote, index) => (
          <li key={index}>
            <b>{quote.title}</b>
            <p lang={quote.language} className="written">
              {quote.text}
            </p>
            <p className="quiet">{quote.byline}</p>
          </li>
        ))}
        <li className="quiet">{words.ordersNote}</li>
        {alerts.map((alert) => (
          <li key={alert.eventKey}>
            <Tag tone={toneOf(alert)}>{eventName(alert, language)}</Tag>
            <p className="quiet">{eventPeriod(alert, reader)}</p>
          </li>
        ))}
      </ul>
    </div>
  );
}
