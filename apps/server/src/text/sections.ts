import { actionsOf } from '@storm/core/alerts/actions';
import type { Freshness } from '@storm/core/freshness';
import type { Language } from '@storm/core/language';
import { weatherRadioFor } from '@storm/core/radio/weather-radio';
import { plainText } from '@storm/core/text/reflow';
import { whatToDo } from '@storm/strings/alert-advice';
import { eventName, eventPeriod } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import { phraseSurge, phraseZone } from '@storm/strings/evacuation-answer';
import { formatWhen, type Reader } from '@storm/strings/format';
import { radioStrings } from '@storm/strings/radio';
import { shellStrings } from '@storm/strings/shell';
import { situationStrings } from '@storm/strings/situation';
import { phraseSituation, type PhrasedSituation } from '@storm/strings/situation-wording';
import { textPageStrings } from '@storm/strings/text-page';
import { waterStrings } from '@storm/strings/water';
import { waterInBrief } from '@storm/strings/water-wording';
import { countySection, recoverySection } from './county.ts';
import { sentences, short, type Detail } from './detail.ts';
import { forecastSection } from './forecast.ts';
import { html, type Content, type Html } from './html.ts';
import { countyWords, quote } from './quote.ts';
import { isUrgent, type PlaceStatus } from './status.ts';
import { outlookParagraph, stormParagraph } from './storms.ts';
import { routesSection, sheltersSection } from './ways-out.ts';

const MOST_STORMS = 3;

/** `nothing` is said only when a fresh source says so. */
function standing({ state, checkedAt }: Freshness, nothing: Content, reader: Reader): Html {
  const t = shellStrings[reader.language];
  if (!checkedAt) return html`<p><b>${t.sourceDown}</b></p>`;
  const when = formatWhen(checkedAt, reader, { zone: true });
  if (state === 'stale') return html`<p><b>${t.updatedSourceDown(when)}</b></p>`;
  return html`<p>${nothing} ${textPageStrings[reader.language].checked(when)}</p>`;
}

function answerSection({
  headline,
  reasons,
  advice,
  deadline,
  household,
  unchecked,
}: PhrasedSituation): Html {
  const paragraphs = [sentences(...advice, deadline), sentences(...reasons), sentences(...household)];
  return html`<section>
    <h2>${short(headline)}</h2>
    ${paragraphs.map((text) => text && html`<p>${text}</p>`)}
    ${unchecked.length > 0 && html`<p><b>${sentences(...unchecked)}</b></p>`}
  </section>`;
}

function updatesSection({ updates }: PhrasedSituation, reader: Reader, detail: Detail): Content {
  return (
    updates.length > 0 &&
    html`<h2>${situationStrings[reader.language].update.source}</h2>
      ${updates.slice(0, detail.mostUpdates).map((update) => countyWords(update, detail.updateCharacters, reader))}`
  );
}

function evacuationSection(
  { situation }: PlaceStatus,
  { orders, ordersNote }: PhrasedSituation,
  reader: Reader,
  detail: Detail,
): Html {
  const { zone, surge } = situation;
  const { language } = reader;
  const more = orders.length - detail.mostOrders;
  const facts = [phraseZone(zone, language), phraseSurge(surge, zone === null, language)];
  return html`<h2>${shellStrings[language].tabs.evacuation}</h2>
    ${orders.slice(0, detail.mostOrders).map((order) => countyWords(order, detail.orderCharacters, reader))}
    <p>${sentences(more > 0 && textPageStrings[language].moreOrders(more), ordersNote)}</p>
    ${facts.map(({ label, value, details }) => html`<p>${label}: <b>${value}.</b> ${sentences(...details)}</p>`)}`;
}

function alertsRemark({ situation, alerts }: PlaceStatus, language: Language): Content {
  if (situation.unchecked.includes('alerts'))
    return html`<b>${situationStrings[language].couldNotCheck.alerts}</b>`;
  if (situation.unchecked.includes('orders')) return html`<b>${alertStrings[language].localUnchecked}.</b>`;
  // Beside an order, "no watch or warning" would read as a reason to stay.
  return !alerts.length && !situation.orders.length && textPageStrings[language].noAlerts;
}

function alertsSection(status: PlaceStatus, reader: Reader, detail: Detail): Html {
  const { alerts, alertsFreshness } = status;
  const { language } = reader;
  const t = textPageStrings[language];
  const more = alerts.length - detail.mostAlerts;
  const shown = alerts.slice(0, detail.mostAlerts);
  // A hurricane warning and a surge warning come with the same lines.
  const actions = shown.map((alert) => (alert.level === 'advisory' ? '' : plainText(actionsOf(alert))));
  return html`<h2>${shellStrings[language].tabs.alerts}</h2>
    ${standing(alertsFreshness, alertsRemark(status, language), reader)}
    ${shown.map(
      (alert, index) =>
        html`<h3>${short(eventName(alert, language))}</h3>
          <p>
            ${sentences(alert.isPartOfTown && t.partOfTown, eventPeriod(alert, reader), whatToDo(alert, language))}
          </p>
          ${actions.indexOf(actions[index]!) === index && quote(actions[index]!, 'en', detail.quoteCharacters, reader)}`,
    )}
    ${more > 0 && html`<p>${t.moreAlerts(more)}</p>`}`;
}

function stormsSection(status: PlaceStatus, reader: Reader): Html {
  const { storms, stormsFreshness } = status;
  const t = textPageStrings[reader.language];
  return html`<h2>${t.storms}</h2>
    ${standing(stormsFreshness, !storms.length && t.noStorms, reader)}
    ${storms.slice(0, MOST_STORMS).map((storm) => stormParagraph(storm, reader))}
    ${!isUrgent(status) && outlookParagraph(status.outlook, reader)}`;
}

function waterSection({ water, storms }: PlaceStatus, reader: Reader, { mostWaterLines }: Detail): Content {
  const near = storms.map(({ name, impact = null }) => ({ name, impact }));
  const lines = waterInBrief(water, near, reader).slice(0, mostWaterLines);
  return (
    lines.length > 0 &&
    html`<h2>${waterStrings[reader.language].title}</h2>
      ${lines.map((line) => html`<p>${line}</p>`)}`
  );
}

function radioSection({ signal, situation }: PlaceStatus, { language }: Reader): Content {
  const t = radioStrings[language];
  const frequencies = weatherRadioFor(situation.county).map(({ frequency }) => `${frequency} MHz`);
  return (
    (signal !== undefined || frequencies.length > 0) &&
    html`<h2>${shellStrings[language].tabs.radio}</h2>
      <p>
        ${signal && html`<b>${t.tuneTo(signal.frequencyMhz.toFixed(1))}</b> (${signal.callSign}).`}
        ${frequencies.length > 0 && t.weatherRadio([...new Set(frequencies)].join(', '))}
      </p>`
  );
}

/** The answer, then `choices` that change it, then what it rests on. Where no source reaches, only storms are known. */
export function statusSections(
  status: PlaceStatus,
  choices: Content,
  reader: Reader,
  detail: Detail,
): Content {
  const phrased = phraseSituation(status.situation, reader);
  if (!status.situation.isCovered) return [answerSection(phrased), stormsSection(status, reader)];
  const dangers = [alertsSection(status, reader, detail), evacuationSection(status, phrased, reader, detail)];
  const isAboutAlert = status.situation.reasons[0] === 'alert';
  const rest = isUrgent(status)
    ? [stormsSection, sheltersSection, routesSection, waterSection, forecastSection, radioSection]
    : [forecastSection, stormsSection, waterSection, sheltersSection, routesSection, radioSection];
  return [
    answerSection(phrased),
    recoverySection(status.situation, phrased, reader, detail),
    choices,
    updatesSection(phrased, reader, detail),
    isAboutAlert || !phrased.orders.length ? dangers : dangers.toReversed(),
    countySection(status.situation, reader, detail),
    rest.map((section) => section(status, reader, detail)),
  ];
}
