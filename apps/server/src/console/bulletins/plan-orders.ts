import type { DraftOf } from '@storm/core/console/bulletin';
import type { Area } from '@storm/core/geo/geometry';
import type { Directive } from '@storm/core/orders/order';
import { ORDERS_KEPT_MS } from '@storm/core/orders/fold';
import type { Standing } from '@storm/core/orders/standing';
import { ORDER_RANKS } from '@storm/core/push/orders';
import { nothingKnown } from '@storm/core/situation/known';
import { situationOf } from '@storm/core/situation/situation';
import { toInstant } from '@storm/core/time';
import type { County } from '@storm/florida/counties';
import { outlineOf } from '@storm/florida/county-outlines';
import { wordLift, wordOrder } from '@storm/strings/order-pushes';
import { nameGroups } from '@storm/strings/order-wording';
import { orderStrings } from '@storm/strings/orders';
import type { Evac } from '../../evac/index.ts';
import type { Orders, StaffOrder } from '../../orders/index.ts';
import { fromStaff, readInstructions } from '../../orders/staff.ts';
import { HttpError } from '../../runtime/http/errors.ts';
import { inEachLanguage, type PlanInputs, type Plan, type PlannedPush } from './plan.ts';
import { joinAreas, requireCounty } from './reach.ts';

interface Subjects {
  evac: Evac;
  orders: Orders;
}

/** Stands for the name of the reader's place in a preview. */
const ANY_PLACE = 'Home';

/** After all that the county has said, even if the county's clock runs ahead of ours. */
function issuedAfter({ orders }: Subjects, { name }: County, now: number): string {
  const latest = orders.all().find(({ counties }) => counties.includes(name));
  return toInstant(Math.max(now, latest ? Date.parse(latest.issuedAt) + 1 : now));
}

async function outlinesOf(
  { evac }: Subjects,
  county: County,
  zones: string[],
): Promise<Record<string, Area>> {
  const outlines: Record<string, Area> = {};
  for (const zone of zones) {
    const area = await evac.zoneArea(county.fips, [zone]);
    if (area) outlines[zone] = area;
  }
  return outlines;
}

function planEntry(
  entry: StaffOrder,
  { author }: PlanInputs,
  title: string,
  area: Area,
  preview: Pick<PlannedPush, 'kind' | 'severity' | 'wordings' | 'audience'>,
): Plan {
  const { id, directives, countyFips, issuedAt } = entry;
  const areaDesc = [`${requireCounty(countyFips).name} County`, nameGroups(directives, 'en')]
    .filter(Boolean)
    .join(', ');
  return {
    summary: `${title}: ${areaDesc}`,
    reach: { area, areaDesc, isStatewide: false },
    writes: [
      { kind: 'entry', id, value: { ...entry, author }, keepUntil: Date.parse(issuedAt) + ORDERS_KEPT_MS },
    ],
    pushes: [{ ...preview, id, subjectId: id, supersedes: [] }],
  };
}

/** Phones are told only what is news to them, so an order that the county has sent itself does not sound twice. */
export async function planOrder(
  draft: DraftOf<'order'>,
  inputs: PlanInputs,
  subjects: Subjects,
): Promise<Plan> {
  const { countyFips, level, text } = draft;
  const { id, now } = inputs;
  const [county, zones] = [requireCounty(countyFips), [...new Set(draft.zones)]];
  const outlines = await outlinesOf(subjects, county, zones);
  const unknown = zones.find((zone) => !Object.hasOwn(outlines, zone));
  if (unknown)
    throw new HttpError(400, 'invalid_request', `zones: ${county.name} County has no zone ${unknown}.`);

  const standing = subjects.orders.standingIn(county.name);
  const standingFor = (zone: string): Standing[] =>
    standing.filter(({ directive }) => directive.zone === zone);
  const isEntered = (zone: string): boolean =>
    standingFor(zone).some(({ directive, order }) => directive.action === level && order.text === text);
  if (zones.every(isEntered))
    throw new HttpError(409, 'no_change', 'These zones are under this order already.');

  const issuedAt = issuedAfter(subjects, county, now);
  const { deadline, homes } = readInstructions(text, county, issuedAt);
  const ordered = [...zones.map((zone) => ({ zone })), ...homes.map((home) => ({ home }))];
  // Staff can lower their own order. The county's may be newer than what they are relaying.
  function isOursToLower(zone: string): boolean {
    const mandatory = standingFor(zone).filter(({ directive }) => directive.action === 'mandatory');
    return mandatory.length > 0 && mandatory.every(({ since }) => inputs.records.get('entry', since));
  }
  const stepsDown = zones
    .filter((zone) => level === 'voluntary' && isOursToLower(zone))
    .map((zone): Directive => ({ action: 'lift', zone, ends: 'mandatory' }));
  const directives = [...stepsDown, ...ordered.map((group) => ({ ...group, action: level, deadline }))];
  const entry = { id, countyFips, directives, text, issuedAt, outlines };

  const facts = {
    ...nothingKnown(county, county.name),
    zone: { result: 'in', zoneLetter: zones[0]! } as const,
    orders: [fromStaff(entry)],
  };
  const situation = situationOf(facts, { isGeneralArea: false, household: { home: 'house' } }, now);
  const { titles } = orderStrings.en;
  return planEntry(
    entry,
    inputs,
    stepsDown.length ? 'Lowered to a voluntary evacuation' : titles[level],
    joinAreas(Object.values(outlines)),
    {
      kind: 'order',
      severity: ORDER_RANKS[level].severity,
      wordings: inEachLanguage((language) =>
        wordOrder(situation, level, ANY_PLACE, { language, timeZone: county.timeZone, now }),
      ),
      audience: { kind: 'counties', counties: [countyFips] },
    },
  );
}

/** Of the county's own orders as well as of staff's. */
export async function planLifting(
  draft: DraftOf<'lifting'>,
  inputs: PlanInputs,
  subjects: Subjects,
): Promise<Plan> {
  const { countyFips, everything } = draft;
  const { id, now } = inputs;
  const [county, zones] = [requireCounty(countyFips), everything ? [] : [...new Set(draft.zones)]];
  const standing = subjects.orders.standingIn(county.name);
  const free = zones.find((zone) => !standing.some(({ directive }) => directive.zone === zone));
  if (free || !standing.length)
    throw new HttpError(
      409,
      'no_order',
      `${free ? `Zone ${free}` : `${county.name} County`} has no order to lift.`,
    );

  const directives = (everything ? [{}] : zones.map((zone) => ({ zone }))).map((group): Directive => ({
    ...group,
    action: 'lift',
  }));
  const entry = { id, countyFips, directives, text: '', issuedAt: issuedAfter(subjects, county, now) };
  const outlines = Object.values(await outlinesOf(subjects, county, zones));
  const area = outlines.length ? joinAreas(outlines) : outlineOf(county);
  return planEntry(entry, inputs, orderStrings.en.lifted, area, {
    kind: 'order-lifted',
    severity: 'severe',
    wordings: inEachLanguage((language) =>
      wordLift(fromStaff(entry), 'mandatory', ANY_PLACE, { language, now }),
    ),
    audience: { kind: 'zones', area },
  });
}
