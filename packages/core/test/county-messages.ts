// A short way to write a county's message and what it should be read as.
import type { LocalMessage } from '../src/orders/local-message.ts';
import type { Directive, Group, Reading } from '../src/orders/order.ts';
import { readOrder, type County } from '../src/orders/reader/read.ts';

const county = (name: string, zones: string, timeZone = 'America/New_York'): County => ({
  name,
  zones: zones.split(',').filter(Boolean),
  timeZone,
});

/** The lists exercise the kinds of name that zones have. They are not reference data. */
export const COUNTIES: Record<string, County> = {
  Manatee: county('Manatee', 'A,B,C,D,E,F'),
  Bay: county('Bay', 'A,B,C,D', 'America/Chicago'),
  Brevard: county('Brevard', 'A,B,C,D,E,F,G,H,I,J,K,L,M'),
  Clay: county('Clay', 'A,B,C,Black Creek 1,Black Creek 2,Black Creek 3'),
  Monroe: county('Monroe', '1,2,3,4,5'),
  PalmBeach: county('Palm Beach', 'A,B,C,D,E,L,LAKE,NPBC'),
  Taylor: county('Taylor', ''),
  Volusia: county('Volusia', 'A,BC,DE'),
};

/**
 * "[EVI Update] headline || description || instruction || phone text", sent on Tuesday 8 October 2024 at 10 AM in
 * the east. The brackets may hold codes, responses, Update or Cancel, and a county other than Manatee.
 */
export function messageOf(written: string): [LocalMessage, County] {
  const [, labels = '', words = ''] = /^(?:\[([\w ]+)\] ?)?(.*)$/s.exec(written)!;
  const tags = labels.split(' ');
  const [headline = '', description = '', instruction = null, ...phoneTexts] = words.split(/ ?\|\| ?/);
  const own = COUNTIES[tags.find((tag) => tag in COUNTIES) ?? 'Manatee']!;
  const message: LocalMessage = {
    id: 'message',
    eventKey: 'event',
    senderName: `${own.name} County`,
    sent: '2024-10-08T14:00:00.000Z',
    expires: '2024-10-09T02:00:00.000Z',
    references: tags.includes('Update') || tags.includes('Cancel') ? ['earlier'] : [],
    isCancel: tags.includes('Cancel'),
    event: tags.includes('EVI') ? 'Evacuation Immediate' : 'Civil Emergency Message',
    codes: tags.filter((tag) => /^[A-Z]{3}$/.test(tag)),
    responses: tags.filter((tag) => /^(Evacuate|Shelter|AllClear|Prepare)$/.test(tag)),
    headline,
    description,
    instruction,
    phoneTexts,
    spanish: null,
    areaDesc: `${own.name} County`,
    counties: ['12081'],
    polygon: null,
  };
  return [message, own];
}

export const read = (written: string): Reading => readOrder(...messageOf(written));

const nameOf = ({ zone, home, place, isCoast }: Group): string =>
  [zone?.replaceAll(' ', ''), home, place && (isCoast ? 'coast' : 'place')].filter(Boolean).join('+') ||
  'all';

/** "mandatory A B+place mobile; voluntary C?; lift all-D": `?` is in doubt, and `-` an exception. */
export function summaryOf({ directives, isIncident }: Reading): string {
  const actionOf = ({ action, ends }: Directive): string => (ends ? `${action}-${ends}` : action);
  const groupOf = (each: Directive): string =>
    [nameOf(each), ...(each.except ?? []).map(nameOf).sort()].join('-') + (each.isDoubtful ? '?' : '');
  const parts = [...new Set(directives.map(actionOf))].sort().map((action) => {
    const groups = directives.filter((each) => actionOf(each) === action).map(groupOf);
    return [action, ...groups.sort()].join(' ');
  });
  return [...parts, ...(isIncident && parts.length ? ['incident'] : [])].join('; ') || 'nothing';
}
