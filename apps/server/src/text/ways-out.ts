import type { NearRoute, NearShelter } from '@storm/core/evac/features';
import { isRuledOut, shelterState } from '@storm/core/evac/shelters';
import { nearestShelterFor } from '@storm/core/evac/shelters-first';
import type { Household } from '@storm/core/places/household';
import { evacuationStrings } from '@storm/strings/evacuation';
import { driveCaution, phraseRoute, phraseShelter } from '@storm/strings/evacuation-answer';
import { formatMiles, type Reader } from '@storm/strings/format';
import { textPageStrings } from '@storm/strings/text-page';
import { sentences, short, type Detail } from './detail.ts';
import { html, type Content, type Html } from './html.ts';
import type { PlaceStatus } from './status.ts';

/** The nearest that can take the household, the nearest with room, one each for pets and special needs, and the nearest of all, whatever its state. */
function sheltersToList(all: NearShelter[], household: Household, most: number, now: number): NearShelter[] {
  const withRoom = all.filter((shelter) => shelterState(shelter, now) === 'open');
  const likely = withRoom.length ? withRoom : all.filter((shelter) => !isRuledOut(shelter));
  const listed = [
    nearestShelterFor(household, all, now),
    ...likely.slice(0, most),
    likely.find(({ takesPets }) => takesPets),
    likely.find(({ specialNeeds }) => specialNeeds),
    all[0],
  ];
  return [...new Set(listed)].filter((shelter) => shelter !== undefined);
}

function shelterLine(shelter: NearShelter, reader: Reader): Html {
  const [t, ofPage] = [evacuationStrings[reader.language], textPageStrings[reader.language]];
  const { name, address, distanceKm, takesPets, specialNeeds, zoneLetter, note } = shelter;
  const { status, detail } = phraseShelter(shelter, reader);
  const where = [short(name), address && short(address), formatMiles(distanceKm)];
  const flags = [takesPets && ofPage.takesPets, specialNeeds && t.filters.specialNeeds];
  const remarks = sentences(
    detail,
    shelter.isOrderedOut && t.orderedOut,
    ...flags,
    zoneLetter && t.inZone(short(zoneLetter)),
    note && short(note),
  );
  return html`<p>${where.filter(Boolean).join(', ')}. <b>${status}.</b> ${remarks}</p>`;
}

export function sheltersSection(
  { waysOut, situation }: PlaceStatus,
  reader: Reader,
  { mostWays }: Detail,
): Content {
  const t = evacuationStrings[reader.language];
  const listed = sheltersToList(waysOut.shelters, situation.household, mostWays, reader.now);
  const cautions = sentences(
    driveCaution(situation, reader.language),
    waysOut.sources.openShelters !== 'fresh' && t.openUnchecked,
  );
  return html`<h2>${t.shelters}</h2>
    ${cautions && html`<p><b>${cautions}</b></p>`} ${listed.map((shelter) => shelterLine(shelter, reader))}
    ${!listed.length && html`<p>${t.noShelters.detail}</p>`}
    ${listed.some(({ zoneLetter }) => zoneLetter) && html`<p>${textPageStrings[reader.language].shelterZones}</p>`}`;
}

/** The nearest that can be driven, and the nearest that are closed. */
function routesToList(all: NearRoute[], most: number): NearRoute[] {
  const nearest = (isClosed: boolean): NearRoute[] =>
    all.filter(({ status }) => (status === 'closed') === isClosed).slice(0, most);
  const listed = [...nearest(true), ...nearest(false)];
  return all.filter((route) => listed.includes(route));
}

export function routesSection({ waysOut }: PlaceStatus, reader: Reader, { mostWays }: Detail): Content {
  const t = evacuationStrings[reader.language];
  const lines = routesToList(waysOut.routes, mostWays).map((route) => {
    const { status, detail } = phraseRoute(route, waysOut.sources.closures === 'fresh', reader);
    const state = route.status === 'closed' ? html`<b>${status}.</b>` : sentences(status);
    const remarks = sentences(detail && short(detail), route.note && short(route.note));
    return html`<p>
      ${short(route.name || t.unnamedRoad)}, ${formatMiles(route.distanceKm)}. ${state} ${remarks}
    </p>`;
  });
  return html`<h2>${t.routes}</h2>
    ${lines.length ? lines : html`<p>${sentences(t.noRoutes.title, t.noRoutes.detail)}</p>`}`;
}
