import { actionsOf } from '@storm/core/alerts/actions';
import type { WarningAlert } from '@storm/core/alerts/alert';
import { plainAnswer } from '@storm/core/evac/plain-answer';
import type { EvacReport } from '@storm/core/evac/report';
import type { Freshness } from '@storm/core/freshness';
import type { Language } from '@storm/core/language';
import type { Station } from '@storm/core/radio/station';
import { weatherRadioFor } from '@storm/core/radio/weather-radio';
import type { Storm } from '@storm/core/storms/storm';
import { plainText } from '@storm/core/text/reflow';
import { whatToDo } from '@storm/strings/alert-advice';
import { eventName, eventPeriod } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import { phraseAnswer, phraseShelter, type Quote } from '@storm/strings/evacuation-answer';
import { formatMiles, formatWhen, type Reader } from '@storm/strings/format';
import { radioStrings } from '@storm/strings/radio';
import { shellStrings } from '@storm/strings/shell';
import { impactAnswer, stormMovement, stormStrength, stormTitle } from '@storm/strings/storm-wording';
import { textPageStrings } from '@storm/strings/text-page';
import { html, type Content, type Html } from './html.ts';

export interface PlaceStatus {
  isCityCentre: boolean;
  alerts: WarningAlert[];
  alertsArePartial: boolean;
  alertsFreshness: Freshness;
  storms: Storm[];
  stormsFreshness: Freshness;
  evac: EvacReport;
  signal: Station | undefined;
}

/** How much a page says. A busy day gets the same headings with shorter quotes. */
export interface Detail {
  quoteCharacters: number;
  mostAlerts: number;
}

const MOST_STORMS = 3;
const MOST_ORDERS = 2;
const MOST_SHELTERS = 4;
const NAME_CHARACTERS = 90;

const clip = (text: string, most: number): string =>
  text.length > most ? `${text.slice(0, most).replace(/\s\S*$/, '')}…` : text;
const name = (text: string): string => clip(text, NAME_CHARACTERS);

function quote(text: string, language: Language, reader: Reader, { quoteCharacters }: Detail): Content {
  if (!text || quoteCharacters === 0) return false;
  const isUntranslated = language === 'en' && reader.language !== 'en';
  return html`${isUntranslated && html`<small>${shellStrings[reader.language].inEnglish}</small>`}
    <blockquote lang="${language}">${clip(text, quoteCharacters)}</blockquote>`;
}

/** `nothing` is said only when a fresh source says so. */
function standing({ state, checkedAt }: Freshness, nothing: string | false, reader: Reader): Html {
  const t = shellStrings[reader.language];
  if (!checkedAt) return html`<p><b>${t.sourceDown}</b></p>`;
  const when = formatWhen(checkedAt, reader, { zone: true });
  if (state === 'stale') return html`<p><b>${t.updatedSourceDown(when)}</b></p>`;
  return html`<p>${nothing} ${textPageStrings[reader.language].checked(when)}</p>`;
}

function alertsSection(status: PlaceStatus, reader: Reader, detail: Detail): Html {
  const { alerts, alertsArePartial, alertsFreshness } = status;
  const { language } = reader;
  const t = textPageStrings[language];
  const remark = alertsArePartial ? alertStrings[language].partial : !alerts.length && t.noAlerts;
  const more = alerts.length - detail.mostAlerts;
  // A hurricane warning and a surge warning come with the same lines.
  const actions = alerts.map((alert) => (alert.level === 'advisory' ? '' : plainText(actionsOf(alert))));
  return html`<h2>${shellStrings[language].tabs.alerts}</h2>
    ${standing(alertsFreshness, remark, reader)}
    ${alerts.slice(0, detail.mostAlerts).map(
      (alert, index) =>
        html`<h3>${name(eventName(alert, language))}</h3>
          <p>${eventPeriod(alert, reader)}. ${whatToDo(alert, language)}</p>
          ${actions.indexOf(actions[index]!) === index && quote(actions[index]!, 'en', reader, detail)}`,
    )}
    ${more > 0 && html`<p>${t.moreAlerts(more)}</p>`}`;
}

function evacuationSection({ evac, isCityCentre }: PlaceStatus, reader: Reader, detail: Detail): Html {
  const answer = phraseAnswer(
    plainAnswer(evac, { now: reader.now, receivedAt: reader.now, isCityCentre }),
    reader,
  );
  const order = ({ title, text, language, byline }: Quote): Html =>
    html`<h3>${name(title)}</h3>
      ${quote(text, language, reader, detail)}
      <p>${clip(byline, 2 * NAME_CHARACTERS)}</p>`;
  return html`<h2>${shellStrings[reader.language].tabs.evacuation}</h2>
    <p><b>${answer.headline.replace(/\.?$/, '.')}</b> ${answer.advice.join(' ')} ${answer.deadline}</p>
    ${answer.orders.slice(0, MOST_ORDERS).map(order)}
    <p>${answer.ordersNote}</p>
    ${[answer.zone, answer.surge].map(({ label, value, details }) => html`<p>${label}: <b>${value}.</b> ${details.join(' ')}</p>`)}`;
}

function stormsSection({ storms, stormsFreshness }: PlaceStatus, reader: Reader): Html {
  const { language } = reader;
  const t = textPageStrings[language];
  return html`<h2>${t.storms}</h2>
    ${standing(stormsFreshness, !storms.length && t.noStorms, reader)}
    ${storms
      .slice(0, MOST_STORMS)
      .map(
        (storm) =>
          html`<p>
            <b>${name(stormTitle(storm, language))}.</b> ${stormStrength(storm, language)}.
            ${stormMovement(storm, language)}. ${impactAnswer(storm.impact ?? null, reader)}
          </p>`,
      )}`;
}

function sheltersSection({ evac }: PlaceStatus, reader: Reader): Html {
  const t = textPageStrings[reader.language];
  const open = evac.shelters.filter(({ status }) => status === 'open');
  const shown = (open.length ? open : evac.shelters).slice(0, MOST_SHELTERS);
  return html`<h2>${t.shelters}</h2>
    ${evac.sources.openShelters !== 'fresh' && html`<p><b>${t.sheltersUnchecked}</b></p>`}
    ${shown.map((shelter) => {
      const { status, detail } = phraseShelter(shelter, reader);
      const where = [
        name(shelter.name),
        shelter.address && name(shelter.address),
        formatMiles(shelter.distanceKm),
      ];
      return html`<p>${where.filter(Boolean).join(', ')}. <b>${status}.</b> ${detail}</p>`;
    })}`;
}

function radioSection({ signal, evac }: PlaceStatus, { language }: Reader): Content {
  const t = radioStrings[language];
  const frequencies = weatherRadioFor(evac.county).map(({ frequency }) => `${frequency} MHz`);
  return (
    (signal !== undefined || frequencies.length > 0) &&
    html`<h2>${shellStrings[language].tabs.radio}</h2>
      <p>
        ${signal && html`<b>${t.tuneTo(signal.frequencyMhz.toFixed(1))}</b> (${signal.callSign}).`}
        ${frequencies.length > 0 && t.weatherRadio([...new Set(frequencies)].join(', '))}
      </p>`
  );
}

export function statusSections(status: PlaceStatus, reader: Reader, detail: Detail): Content {
  return [alertsSection, evacuationSection, stormsSection, sheltersSection, radioSection].map((section) =>
    section(status, reader, detail),
  );
}
