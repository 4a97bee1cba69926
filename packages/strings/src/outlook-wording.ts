import { roughMinutes } from '@storm/core/cells/path';
import type { Outlook } from '@storm/core/nowcast/outlook';
import type { Reader } from './format.ts';
import { nowcastStrings } from './nowcast.ts';

/** "Light rain now", and what comes next: "Heavy in about 20 minutes". */
export function outlookWords(outlook: Outlook, { language, now }: Reader): { title: string; next?: string } {
  const t = nowcastStrings[language];
  if (outlook.kind === 'unknown') return { title: t.unknown };
  if (outlook.kind === 'dry') return { title: outlook.forTheHour ? t.dryHour : t.dryNow };
  const minutesTo = (time: number): number => roughMinutes(time - now);
  const heavy = outlook.heavyAt === undefined ? undefined : minutesTo(outlook.heavyAt);
  if (outlook.kind === 'coming') {
    const start = minutesTo(outlook.at);
    // Heavy rain right behind the first drops is the news.
    if (heavy !== undefined && heavy - start <= 5) return { title: t.coming(t.rain.heavy, start) };
    return { title: t.coming(t.rain[outlook.rain], start), next: heavy ? t.heavyIn(heavy) : undefined };
  }
  const ending = outlook.endsAt === undefined ? undefined : t.endsIn(minutesTo(outlook.endsAt));
  return { title: t.raining(t.rain[outlook.rain]), next: heavy ? t.heavyIn(heavy) : ending };
}
