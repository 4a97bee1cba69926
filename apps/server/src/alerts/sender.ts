import { countyByFips } from '@storm/florida/counties';

const LONGEST_NAME = 80;
/** IPAWS writes "id,group,agency", with underscores where it must be one word. */
const AFTER_GROUP_ID = /^\d{3,}[,_ ]+(.*)/;

/** A name fit to show. Without one it is the county's, or empty if the message is not for one of Florida's. */
export function senderNameOf(given: string, counties: string[]): string {
  const words = given
    .slice(0, 4 * LONGEST_NAME)
    .replace(/[\p{Cc}\p{Cf}]/gu, ' ')
    .split(/\s+/);
  const whole = words.filter((word) => !/@|:\/\/|^www\./.test(word)).join(' ');
  const name = (AFTER_GROUP_ID.exec(whole)?.[1]!.split(/,|__/)[0] ?? whole).replaceAll('_', ' ').trim();
  if (/\p{L}{2}/u.test(name)) return name.slice(0, LONGEST_NAME);
  const county = counties.length === 1 ? countyByFips(counties[0]!) : undefined;
  return county ? `${county.name} County` : '';
}
