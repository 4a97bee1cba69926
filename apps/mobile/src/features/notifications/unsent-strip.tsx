import { notificationStrings } from '@storm/strings/notifications';
import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Strip } from '@/ui/strip.tsx';
import { useStrings } from '@/ui/wording.ts';
import { unsentAtom } from './registration.ts';

/** A place or a switch that the server has not heard of must not look as if it worked. */
export function UnsentStrip(): ReactNode {
  const { unsent } = useStrings(notificationStrings);
  return useAtomValue(unsentAtom) && <Strip tone="unknown" icon={CloudOff} text={unsent} />;
}
