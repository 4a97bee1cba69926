import { notificationStrings } from '@storm/strings/notifications';
import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Strip } from '@/ui/strip.tsx';
import { useStrings } from '@/ui/wording.ts';
import { standingAtom } from './registration.ts';

/** A switch that the server has not heard of must not look as if it worked. */
export function UnsentStrip(): ReactNode {
  const { unsent } = useStrings(notificationStrings);
  return useAtomValue(standingAtom) === 'behind' && <Strip tone="unknown" icon={CloudOff} text={unsent} />;
}
