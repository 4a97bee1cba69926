import { shellStrings } from '@storm/strings/shell';
import { knownServer } from '@/data/clock.ts';
import { language } from '@/data/preferences.ts';
import { shareText } from '@/platform/share';
import { showToast } from './toast.tsx';

/** Opens the share sheet, and says what happened where there is none. */
export async function share(text: string): Promise<void> {
  const { copied, shareFailed } = shellStrings[language.get()];
  const outcome = await shareText(text);
  if (outcome !== 'offered') showToast(outcome === 'copied' ? copied : shareFailed);
}

/** Whoever gets the message sees no orange strip, so a drill or a replay says so in its first line. */
export function shareWeather(paragraphs: string[]): Promise<void> {
  const mode = knownServer.get()?.mode ?? 'live';
  const mark = mode === 'live' ? [] : [shellStrings[language.get()].modes[mode]];
  return share([...mark, ...paragraphs].join('\n\n'));
}
