import type { WarningAlert } from '@storm/core/alerts/alert';
import type { Wording } from '@storm/core/push/message';
import { whatToDo } from '@storm/strings/alert-advice';
import { eventName, eventPeriod, eventWords } from '@storm/strings/alert-events';
import { formatWhen, type Reader } from '@storm/strings/format';
import { pushStrings } from '@storm/strings/pushes';
import type { Ending } from '../../alerts/index.ts';
import type { NamedPlace } from '../notice.ts';

/** As much of an alert as its push says. */
export type AlertGist = Pick<
  WarningAlert,
  | 'event'
  | 'hazard'
  | 'level'
  | 'damageThreat'
  | 'sent'
  | 'onset'
  | 'expires'
  | 'untilFurtherNotice'
  | 'isPartOfTown'
  | 'topics'
> & {
  /** A local authority's event names say little, and the same one can give an order or lift it. */
  headline?: string;
};

export function gistOf(alert: WarningAlert): AlertGist {
  const { event, hazard, level, damageThreat, sent, onset, expires, untilFurtherNotice, isPartOfTown } =
    alert;
  const headline =
    alert.source === 'emergency_mgmt' ? alert.headline.replace(/[.\s]+$/, '').slice(0, 160) : undefined;
  return {
    event,
    hazard,
    level,
    damageThreat,
    sent,
    onset,
    expires,
    untilFurtherNotice,
    isPartOfTown,
    topics: alert.topics,
    headline,
  };
}

function bodyOf(gist: AlertGist, reader: Reader): string {
  const damage = gist.damageThreat && eventWords[reader.language].damage[gist.damageThreat];
  return [gist.headline, damage, eventPeriod(gist, reader), whatToDo(gist, reader.language)]
    .filter(Boolean)
    .join('. ');
}

function titleOf(gist: AlertGist, event: string, place: string, { language }: Reader): string {
  const { atPlace, partOf } = pushStrings[language];
  return atPlace(event, gist.isPartOfTown ? partOf(place) : place);
}

interface Worded {
  event: string;
  body: string;
  byPlaceName: Map<string, Wording>;
}

/** A reader lasts for a thousand pushes, which go to a few towns and differ only in their names. */
const worded = new WeakMap<Reader, Map<AlertGist, Worded>>();

export function wordAlert(gist: AlertGist, { name }: Pick<NamedPlace, 'name'>, reader: Reader): Wording {
  let known = worded.get(reader);
  if (!known) worded.set(reader, (known = new Map()));
  if (!known.has(gist))
    known.set(gist, {
      event: eventName(gist, reader.language),
      body: bodyOf(gist, reader),
      byPlaceName: new Map(),
    });
  const { event, body, byPlaceName } = known.get(gist)!;
  let wording = byPlaceName.get(name);
  if (!wording) byPlaceName.set(name, (wording = { title: titleOf(gist, event, name, reader), body }));
  return wording;
}

/** Worst first. The first is at the place that the push is sent for. */
export type Summary = { gist: AlertGist; placeName: string }[];

export function wordSummary([worst, ...others]: Summary, place: NamedPlace, reader: Reader): Wording {
  const { summaryTitle } = pushStrings[reader.language];
  const { title, body } = wordAlert(worst!.gist, place, reader);
  const lines = others.map(({ gist, placeName }) =>
    titleOf(gist, eventName(gist, reader.language), placeName, reader),
  );
  return { title: summaryTitle(title, others.length), body: [body, ...lines].join('\n') };
}

export type Ended = Pick<Ending, 'event' | 'reason' | 'endedAt'>;

export function wordEnded(ended: Ended, place: NamedPlace, reader: Reader): Wording {
  const words = pushStrings[reader.language];
  const time = formatWhen(ended.endedAt, reader, { zone: true });
  return {
    title: words.endedTitle(eventName(ended, reader.language), place.name),
    body: `${ended.reason === 'cancelled' ? words.cancelled(time) : words.expired(time)} ${words.afterwards}`,
  };
}
