import { mapStrings } from '@storm/strings/map';
import { shellStrings } from '@storm/strings/shell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import type { OpenSheet } from '@/features/map-state/selection.ts';
import { useLoaded } from '@/map/use-loaded.ts';
import { Button } from '@/ui/button.tsx';
import { Loading, Message } from '@/ui/message.tsx';
import { useStrings } from '@/ui/wording.ts';

const loadSheets = () => import('./sheet-content.tsx');

/** Fetches the sheets' code once there is time for it, so that the first tap need not wait. */
export function useSheetsAhead(hasTime: boolean): void {
  useLoaded(loadSheets, hasTime);
}

/** What a sheet holds. No sheet is open at the start, so their code is not in the first download. */
export function SheetBody({ sheet }: { sheet: OpenSheet }): ReactNode {
  const [{ couldNotOpen }, { tryAgain }] = [useStrings(mapStrings), useStrings(shellStrings)];
  const [code, setCode] = useLoaded(loadSheets);
  if (!code) return <Loading />;
  if (code !== 'failed') return <code.SheetContent sheet={sheet} />;
  return (
    <Message icon={CloudOff} title={couldNotOpen}>
      <Button label={tryAgain} onPress={() => setCode(undefined)} />
    </Message>
  );
}
