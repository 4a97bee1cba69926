// A local authority types an event's name and picks its severity freely, so the code and the words decide.
import type { Hazard, NoticeTopic } from '@storm/core/alerts/alert';
import { classify, type Rank } from '@storm/core/alerts/classify';
import type { LocalMessage } from '@storm/core/orders/local-message';
import { isTest } from '@storm/core/orders/reader/is-test';
import { readOrder } from '@storm/core/orders/reader/read';
import type { Directive } from '@storm/core/orders/order';
import { isAtLeast, type Severity } from '@storm/core/severity';
import { countyByFips } from '@storm/florida/counties';
import { TIME_ZONES } from '@storm/florida/tables';
import { toLocalMessage } from './civil.ts';
import { eventOfCodes } from './event-codes.ts';
import type { Message } from './message.ts';
import { BOIL_WATER, readTopics, SUPPLIES } from './read-topics.ts';
import { senderNameOf } from './sender.ts';

const ROUTINE =
  /sand ?bag|water (main|pressure|service|restriction)|conserve water|\b(garbage|trash|recycling)\b|debris (pick|remov|collect)|\b(roads?|lanes?|streets?|schools?|offices?|parks?)\b.{0,30}\b(clos|reopen)|detour|burn ban|power outage|mosquito|\bdistribution\b/i;
export const DEADLY =
  /life.threatening|\b(deadly|imminent|toxic|poison\w*|explosi\w+|shoot\w+|gun\w*|armed|bomb|chemical|higher ground|take cover|dam|levee|dike)\b/i;
const DANGER =
  /\b(danger(ous)?|leak|spill|(wild)?fire|tornado|surge|flood\w*|rising|collapse\w*|do not drink)\b/i;
const ALL_CLEAR = /(^|[\n.!:] ?)(the )?all.clear([.!:,\n]| (for|has been given|is given)\b|$)/i;

const rankAs = (event: string, severity: Severity | null, hazard?: Hazard): Rank =>
  classify({ event, severity, damageThreat: null, hazard });

/** News that bears on an emergency and is none. */
const news = (severity: Severity | null): Rank =>
  rankAs('Civil Emergency Message', severity && !isAtLeast(severity, 'severe') ? severity : 'severe');

function rankOf(message: LocalMessage, severity: Severity | null, directives: Directive[]): Rank {
  const { codes, responses, headline, description, instruction, phoneTexts } = message;
  const leaving = directives.filter(({ action }) => action === 'mandatory' || action === 'voluntary');
  if (leaving.some(({ action, isDoubtful }) => action === 'mandatory' || isDoubtful))
    return rankAs('Evacuation Immediate', severity);
  if (directives.some(({ action }) => action === 'shelter'))
    return rankAs('Shelter In Place Warning', severity);
  if (leaving.length) return { ...news(severity), hazard: 'evacuation' };

  const lead = [headline, description.slice(0, 300), ...phoneTexts].join('\n');
  const coded = rankAs(eventOfCodes(codes) ?? message.event, severity);
  const isOver = directives.length > 0 || responses.includes('AllClear') || ALL_CLEAR.test(lead);
  if (isOver || coded.hazard === 'evacuation') return news(severity);

  const subject = `${message.event}\n${lead}`;
  const whole = [lead, description, instruction].join('\n');
  // A notice to boil water often names the flood behind it, and calls the water dangerous.
  const isRoutine = BOIL_WATER.test(subject)
    ? !DEADLY.test(whole)
    : coded.level !== 'emergency' &&
      !codes.includes('LEW') &&
      (ROUTINE.test(subject) || SUPPLIES.test(subject)) &&
      !DEADLY.test(whole) &&
      !DANGER.test(whole);
  if (!isRoutine || (coded.hazard !== 'civil' && coded.hazard !== 'other')) return coded;
  return rankAs('Advisory', severity === 'minor' ? severity : 'moderate', 'civil');
}

/** An order, or a message that tells of a danger, must not go by the name of a curfew or a bridge that it mentions. */
function topicsOf(
  message: LocalMessage,
  { level }: Rank,
  directives: Directive[],
): NoticeTopic[] | undefined {
  const { headline, description, instruction, phoneTexts, isCancel } = message;
  const whole = [headline, description, instruction, ...phoneTexts].join('\n');
  const isGrave = level === 'emergency' || DEADLY.test(whole) || (level !== 'advisory' && DANGER.test(whole));
  if (isCancel || directives.length || isGrave) return undefined;
  const { inForce } = readTopics(whole);
  return inForce.length ? inForce : undefined;
}

/** A local authority's message as it is shown. `severity` is the sender's own. */
export function rankedLocal(message: Message, severity: Severity | null = message.alert.severity): Message {
  const local = toLocalMessage(message, '');
  const { name = '', timeZone = TIME_ZONES.E } = countyByFips(local.counties[0] ?? '') ?? {};
  const { directives } = local.isCancel
    ? { directives: [] }
    : readOrder(local, { name, zones: [], timeZone });
  const rank = rankOf(local, severity, directives);
  const alert = {
    ...message.alert,
    ...rank,
    topics: topicsOf(local, rank, directives),
    senderName: senderNameOf(local.senderName, local.counties),
    ...(directives.length > 0 && local.counties.length > 0 && { isOrder: true as const }),
  };
  return { ...message, alert, ...(!directives.length && isTest(local) && { isTest: true }) };
}
