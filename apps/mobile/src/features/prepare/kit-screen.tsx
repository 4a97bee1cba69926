import { Household, kitFor, MOST_IN_HOUSEHOLD } from '@storm/core/prepare/kit';
import { SPACE, TOUCH } from '@storm/design/tokens';
import { prepareStrings } from '@storm/strings/prepare';
import { useAtomValue } from 'jotai';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { savedValue } from '@/data/saved-value.ts';
import { Button, IconButton } from '@/ui/button.tsx';
import { goBack } from '@/ui/header.tsx';
import { Block } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { Text } from '@/ui/text.tsx';
import { showToast } from '@/ui/toast.tsx';
import { ToggleRow } from '@/ui/toggle-row.tsx';
import { useStrings } from '@/ui/wording.ts';
import { addKit, hasRoomFor } from './checklist.ts';

const household = savedValue<Household>({
  key: 'household',
  schema: Household,
  initial: { people: 2, infants: 0, pets: 0, medicalPower: false },
});

function CountRow({ of, least }: { of: 'people' | 'infants' | 'pets'; least: number }): ReactNode {
  const t = useStrings(prepareStrings);
  const count = useAtomValue(household.atom)[of];
  const title = t.household[of];
  const step = (by: number): Promise<boolean> =>
    household.update((members) => ({
      ...members,
      [of]: Math.max(least, Math.min(MOST_IN_HOUSEHOLD, members[of] + by)),
    }));
  const steppers = (
    <View style={styles.steppers}>
      <IconButton
        raised
        label={t.fewer(title)}
        icon={Minus}
        disabled={count <= least}
        onPress={() => step(-1)}
      />
      <Text variant="heading" aria-live="polite" style={styles.count}>
        {count}
      </Text>
      <IconButton
        raised
        label={t.more(title)}
        icon={Plus}
        disabled={count >= MOST_IN_HOUSEHOLD}
        onPress={() => step(1)}
      />
    </View>
  );
  return <Row title={title} actions={steppers} />;
}

export function KitScreen(): ReactNode {
  const t = useStrings(prepareStrings);
  const members = useAtomValue(household.atom);
  const supplies = kitFor(members).map(({ supply, quantity }) => ({ label: t.supplies[supply], quantity }));

  async function add(): Promise<void> {
    if (!hasRoomFor(supplies.length)) return showToast(t.problems.full);
    if (!(await addKit(supplies))) return;
    showToast(t.kitAdded);
    goBack();
  }

  return (
    <Screen title={t.kit}>
      <CountRow of="people" least={1} />
      <CountRow of="infants" least={0} />
      <CountRow of="pets" least={0} />
      <ToggleRow
        title={t.household.medicalPower}
        value={members.medicalPower}
        onChange={(medicalPower) => household.update((others) => ({ ...others, medicalPower }))}
      />
      <Block>
        <Button look="solid" label={t.addKit} onPress={add} />
      </Block>
      {supplies.map(({ label, quantity }) => (
        <Row key={label} title={label} figure={String(quantity)} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', alignItems: 'center', padding: SPACE.s },
  count: { minWidth: TOUCH, textAlign: 'center' },
});
