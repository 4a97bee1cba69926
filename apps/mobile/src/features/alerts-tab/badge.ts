import { byGravity, needsAttention } from '@storm/core/situation/gravity';
import { alertStrings } from '@storm/strings/alerts';
import { useAtomValue } from 'jotai';
import { situationsAtom } from '@/features/situation/situations.tsx';
import { signWords } from '@/features/situation/words.ts';
import type { CountProps } from '@/ui/count.tsx';
import { useReader } from '@/ui/wording.ts';

/** For the tab: how many places have something to do, in the colour of the worst one's sign. */
export function useAlertsBadge(): CountProps | undefined {
  const reader = useReader();
  const pressing = Object.values(useAtomValue(situationsAtom))
    .filter((situation) => !!situation)
    .filter(needsAttention)
    .sort(byGravity);
  return (
    pressing[0] && {
      id: 'alerts-badge',
      tone: signWords(pressing[0], reader).tone,
      figure: String(pressing.length),
      meaning: alertStrings[reader.language].needAttention(pressing.length),
    }
  );
}
