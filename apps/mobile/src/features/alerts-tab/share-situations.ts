import { alertStrings } from '@storm/strings/alerts';
import { formatWhen, type Reader } from '@storm/strings/format';
import type { PlaceAlerts } from '@/features/alerts/status.ts';
import type { Situations } from '@/features/situation/situations.tsx';
import { signWords } from '@/features/situation/words.ts';
import { shareWeather } from '@/ui/share.ts';

/** Each place's situation and its age, as a text that gets through when little else does. It names no address. */
export function shareSituations(
  places: PlaceAlerts[],
  situations: Situations,
  reader: Reader,
): Promise<void> {
  const t = alertStrings[reader.language];
  const paragraphs = places.flatMap(({ place, freshness: { checkedAt } }) => {
    const situation = situations[place.id];
    if (!situation) return [];
    const there = { ...reader, timeZone: place.timeZone };
    const { headline, reasons, advice, deadline, unchecked } = signWords(situation, there);
    const age = checkedAt && `${t.asOf(formatWhen(checkedAt, there, { zone: true }))}.`;
    return [`${place.name}: ${headline}.`, reasons[0], ...advice, deadline, ...unchecked, age]
      .filter(Boolean)
      .join(' ');
  });
  return shareWeather(paragraphs);
}
