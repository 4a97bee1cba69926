import { MOST_IN_HOUSEHOLD, type Household } from '@storm/core/places/household';
import { membersOf } from '@storm/core/prepare/kit';
import { SPACE, TOUCH } from '@storm/design/tokens';
import { prepareStrings } from '@storm/strings/prepare';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/button.tsx';
import { Row } from '@/ui/row.tsx';
import { Text } from '@/ui/text.tsx';
import { ToggleRow } from '@/ui/toggle-row.tsx';
import { useStrings } from '@/ui/wording.ts';
import type { HouseholdChange } from './households.ts';

export interface HouseholdProps {
  household: Household;
  onChange: (change: HouseholdChange) => unknown;
}

interface CountRowProps extends HouseholdProps {
  of: 'people' | 'infants' | 'pets';
  least: number;
}

function CountRow({ of, least, household, onChange }: CountRowProps): ReactNode {
  const t = useStrings(prepareStrings);
  const count = membersOf(household)[of];
  const title = t.household[of];
  const step = (by: number): unknown =>
    onChange((before) => ({
      ...before,
      [of]: Math.max(least, Math.min(MOST_IN_HOUSEHOLD, membersOf(before)[of] + by)),
    }));
  const steppers = (
    <View style={styles.steppers}>
      <IconButton
        raised
        repeats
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
        repeats
        label={t.more(title)}
        icon={Plus}
        disabled={count >= MOST_IN_HOUSEHOLD}
        onPress={() => step(1)}
      />
    </View>
  );
  return <Row title={title} detail={of === 'people' ? t.withoutInfants : undefined} actions={steppers} />;
}

/** The part of a household that it shares with its kit. */
export function MemberRows(props: HouseholdProps): ReactNode {
  return (
    <>
      <CountRow {...props} of="people" least={1} />
      <CountRow {...props} of="infants" least={0} />
      <CountRow {...props} of="pets" least={0} />
      <ToggleRow
        title={useStrings(prepareStrings).household.medicalPower}
        value={props.household.medicalPower ?? false}
        onChange={(medicalPower) => props.onChange((others) => ({ ...others, medicalPower }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', alignItems: 'center', padding: SPACE.s },
  count: { minWidth: TOUCH, textAlign: 'center' },
});
