import type { Reader } from '@storm/strings/format';
import { useActivePlace } from '@/data/saved-places.ts';
import { useReader } from '@/ui/wording.ts';

/** A drive can cross into Central time. All its times are told as at home, like its "Leave by". */
export function useHomeReader(): Reader {
  return useReader(useActivePlace()?.timeZone);
}
