import { isDeepStrictEqual } from 'node:util';
import type { DraftOf } from '@storm/core/console/bulletin';
import { groupsIn } from '@storm/core/console/order';
import { APPROVAL_WAIT_MS } from '@storm/core/console/safeguards';
import { pathsOf, toLatLon, type Area } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { Directive, Group } from '@storm/core/orders/order';
import { ORDERS_KEPT_MS } from '@storm/core/orders/fold';
import { isSameGroup, type Standing } from '@storm/core/orders/standing';
import { ORDER_RANKS } from '@storm/core/push/orders';
import type { Facts } from '@storm/core/situation/facts';
import { nothingKnown } from '@storm/core/situation/known';
import { situationOf, type Situation } from '@storm/core/situation/situation';
import { toInstant, type Instant } from '@storm/core/time';
import type { County } from '@storm/florida/counties';
import { outlineOf } from '@storm/florida/county-outlines';
import { wordLift, wordOrder } from '@storm/strings/order-pushes';
import { describeGroup, nameGroups } from '@storm/strings/order-wording';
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
  factsAt: (point: LatLon) => Facts;
}

/** Stands for the name of the reader's place in a preview. */
const ANY_PLACE = 'Home';

/** Of one home in the first zone. Once the winds have begun, phones are told to stay, and the sender must see that. */
function situationUnder(
  entry: StaffOrder,
  county: County,
  outlines: Record<string, Area>,
  subjects: Subjects,
  now: number,
): Situation {
  const [zoneLetter, outline] = Object.entries(outlines)[0] ?? [];
  const home = outline ? toLatLon(pathsOf(outline)[0]![0]!) : county;
  const { alerts, shelterCalls, winds } = subjects.factsAt(home);
  const facts = {
    ...nothingKnown(home, county.name),
    alerts,
    shelterCalls,
    winds,
    ...(zoneLetter && { zone: { result: 'in', zoneLetter } as const }),
    orders: [fromStaff(entry)],
  };
  const household = { home: zoneLetter ? 'house' : 'mobile' } as const;
  return situationOf(facts, { isGeneralArea: false, household }, now);
}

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

/** What was ticked, and the homes and the deadline that are only in the instructions, which must not be lost. */
function termsOf(draft: DraftOf<'order'>, now: number): { groups: Group[]; deadline: Instant | undefined } {
  const read = readInstructions(draft.text, requireCounty(draft.countyFips), toInstant(now));
  return {
    groups: groupsIn({ zones: draft.zones, homes: [...(draft.homes ?? []), ...read.homes] }),
    deadline: draft.deadline ?? read.deadline,
  };
}

/** Whom a draft is about. None is the whole county. */
export function groupsOf(draft: DraftOf<'order' | 'lifting'>, now: number): Group[] {
  if (draft.kind === 'order') return termsOf(draft, now).groups;
  return draft.everything ? [] : groupsIn(draft);
}

function requireTimely(deadline: Instant, now: number): void {
  // One that passes while the order waits for approval must not hold the order back.
  if (Date.parse(deadline) < now - APPROVAL_WAIT_MS)
    throw new HttpError(400, 'invalid_request', 'deadline: It has passed. Choose a later one, or none.');
  if (Date.parse(deadline) > now + ORDERS_KEPT_MS)
    throw new HttpError(400, 'invalid_request', 'deadline: The order would lapse before it.');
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
  if (draft.deadline) requireTimely(draft.deadline, now);

  const { groups, deadline } = termsOf(draft, now);
  const [spanish, creole] = [draft.spanish || undefined, draft.creole || undefined];
  const standingFor = (group: Group): Standing[] =>
    subjects.orders.standingIn(county.name).filter(({ directive }) => isSameGroup(directive, group));
  const isEntered = ({ directive, order }: Standing): boolean =>
    directive.action === level &&
    (!draft.deadline || directive.deadline === draft.deadline) &&
    isDeepStrictEqual([order.text, order.spanish, order.creole], [text, spanish, creole]);
  if (groups.every((group) => standingFor(group).some(isEntered)))
    throw new HttpError(409, 'no_change', 'They are under this order already.');

  // Staff can lower their own order. The county's may be newer than what they are relaying.
  function isOursToLower(group: Group): boolean {
    const mandatory = standingFor(group).filter(({ directive }) => directive.action === 'mandatory');
    return mandatory.length > 0 && mandatory.every(({ since }) => inputs.records.get('entry', since));
  }
  const staysMandatory = (group: Group): boolean =>
    level === 'voluntary' &&
    !isOursToLower(group) &&
    standingFor(group).some(({ directive }) => directive.action === 'mandatory' && !directive.isDoubtful);
  if (groups.every(staysMandatory)) {
    const message =
      "They are under the county's mandatory order. If the county has lowered it, lift it first.";
    throw new HttpError(409, 'no_change', message);
  }
  // Homes that the instructions only mention may be named there because they still have to go.
  const stepsDown = groupsIn(draft)
    .filter((group) => level === 'voluntary' && isOursToLower(group))
    .map((group): Directive => ({ ...group, action: 'lift', ends: 'mandatory' }));
  const directives = [...stepsDown, ...groups.map((group) => ({ ...group, action: level, deadline }))];
  const issuedAt = issuedAfter(subjects, county, now);
  const entry = { id, countyFips, directives, text, spanish, creole, issuedAt, outlines };

  const situation = situationUnder(entry, county, outlines, subjects, now);
  const { titles } = orderStrings.en;
  return planEntry(
    entry,
    inputs,
    stepsDown.length ? 'Lowered to a voluntary evacuation' : titles[level],
    zones.length ? joinAreas(Object.values(outlines)) : outlineOf(county),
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
  const { countyFips } = draft;
  const { id, now } = inputs;
  const [county, groups] = [requireCounty(countyFips), groupsOf(draft, now)];
  const standing = subjects.orders.standingIn(county.name);
  const free = groups.find(
    ({ zone, home }) =>
      !standing.some(({ directive }) => (zone ? directive.zone === zone : directive.home === home)),
  );
  if (free || !standing.length)
    throw new HttpError(
      409,
      'no_order',
      `There is no order to lift for ${free ? describeGroup(free) : `${county.name} County`}.`,
    );

  const directives = (groups.length ? groups : [{}]).map((group): Directive => ({
    ...group,
    action: 'lift',
  }));
  const entry = { id, countyFips, directives, text: '', issuedAt: issuedAfter(subjects, county, now) };
  const zones = groups.flatMap(({ zone }) => zone ?? []);
  const outlines = await outlinesOf(subjects, county, zones);
  const drawn = Object.values(outlines);
  const area = drawn.length && zones.length === groups.length ? joinAreas(drawn) : outlineOf(county);
  const situation = situationUnder(entry, county, outlines, subjects, now);
  return planEntry(entry, inputs, orderStrings.en.lifted, area, {
    kind: 'order-lifted',
    severity: 'severe',
    wordings: inEachLanguage((language) =>
      wordLift(situation, fromStaff(entry), 'mandatory', ANY_PLACE, {
        language,
        timeZone: county.timeZone,
        now,
      }),
    ),
    audience: { kind: 'zones', area },
  });
}
