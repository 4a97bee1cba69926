import type { Route, Shelter } from '@storm/core/evac/features';
import { isRuledOut, shelterState, type ShelterState } from '@storm/core/evac/shelters';
import { SPACE, type Tone } from '@storm/design/tokens';
import { evacuationStrings } from '@storm/strings/evacuation';
import { phraseRoute, phraseShelter } from '@storm/strings/evacuation-answer';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import PawPrint from 'lucide-react-native/icons/paw-print';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Wrap } from '@/ui/layout.tsx';
import { Tag } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';

const SHELTER_TONES: Record<ShelterState, Tone> = {
  open: 'guide',
  full: 'work',
  'ordered-out': 'warning',
  closed: 'work',
  'was-open': 'unknown',
  'not-announced': 'plain',
};

const Note = ({ text }: { text: string | undefined }): ReactNode =>
  text ? <Text variant="small">{text}</Text> : null;

/** How old the entry is of a site that no live list has. */
export const inventoryLine = ({ inventoryYear }: Shelter, t: typeof evacuationStrings.en): string =>
  inventoryYear ? t.inventory(inventoryYear) : t.undatedInventory;

/** `isCurrent` is false for a saved copy, whose "Open" does not get the green of a fresh source. */
export function ShelterStatus({ shelter, isCurrent }: { shelter: Shelter; isCurrent: boolean }): ReactNode {
  const t = useStrings(evacuationStrings);
  const reader = useReader();
  const state = shelterState(shelter, reader.now);
  const { status, detail } = phraseShelter(shelter, reader);
  const icon = state === 'open' ? Check : isRuledOut(shelter) && shelter.statusBy ? Ban : undefined;
  return (
    <>
      <Wrap style={styles.tags}>
        <Tag
          tone={state === 'open' && !isCurrent ? 'unknown' : SHELTER_TONES[state]}
          icon={icon}
          label={status}
        />
        {shelter.zoneLetter && <Tag tone="watch" icon={TriangleAlert} label={t.inZone(shelter.zoneLetter)} />}
        {shelter.takesPets && <Tag tone="plain" icon={PawPrint} label={t.filters.pets} />}
        {shelter.specialNeeds && <Tag tone="plain" icon={Accessibility} label={t.filters.specialNeeds} />}
      </Wrap>
      <Note text={detail} />
      <Note text={shelter.isOrderedOut && t.orderedOut} />
      <Note text={shelter.note} />
    </>
  );
}

export type RouteCondition = Pick<Route, 'status' | 'closure' | 'updatedAt' | 'note'>;

export function RouteStatus({ route, isCurrent }: { route: RouteCondition; isCurrent: boolean }): ReactNode {
  const { status, detail } = phraseRoute(route, isCurrent, useReader());
  const isClosed = route.status === 'closed';
  if (route.status === 'unknown') return <Note text={status} />;
  return (
    <>
      <Wrap style={styles.tags}>
        <Tag
          tone={isClosed ? 'work' : isCurrent ? 'guide' : 'unknown'}
          icon={isClosed ? Ban : Check}
          label={status}
        />
      </Wrap>
      <Note text={detail} />
      <Note text={route.note} />
    </>
  );
}

const styles = StyleSheet.create({ tags: { gap: SPACE.xs, marginVertical: 2 } });
