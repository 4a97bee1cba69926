import { SPACE } from '@storm/design/tokens';
import type { Target } from '@storm/map-style/press';
import { mapStrings } from '@storm/strings/map';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openSheetAtom, type OpenSheet } from '@/features/map-state/selection.ts';
import { Button } from '@/ui/button.tsx';
import { Wrap } from '@/ui/layout.tsx';
import { useStrings } from '@/ui/wording.ts';

const lastPressAtom = atom<{ opened: OpenSheet | null; targets: Target[] }>({ opened: null, targets: [] });

/** Call it once the first of the `targets` has been opened. */
export function offerOthers(targets: Target[]): void {
  const store = getDefaultStore();
  store.set(lastPressAtom, { opened: store.get(openSheetAtom), targets });
}

/** What else lay under the finger, so that a warning and the storm within it are each one tap from the other. */
export function AlsoHere({ sheet }: { sheet: OpenSheet }): ReactNode {
  const t = useStrings(mapStrings);
  const { opened, targets } = useAtomValue(lastPressAtom);
  const others = opened === sheet ? targets.slice(1).filter(({ name }) => name) : [];
  if (!others.length) return null;
  function open(target: Target): void {
    target.open();
    offerOthers([target, ...targets.filter((other) => other !== target)]);
  }
  return (
    <Wrap style={styles.others}>
      {others.map((target) => (
        <Button
          key={target.name}
          look="quiet"
          label={t.alsoHere(target.name!)}
          onPress={() => open(target)}
        />
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({ others: { gap: 0, paddingHorizontal: SPACE.xs } });
