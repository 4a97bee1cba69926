import type { Household } from '@storm/core/places/household';
import { householdStrings } from '@storm/strings/household';
import { onboardingStrings } from '@storm/strings/onboarding';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactNode } from 'react';
import { HouseholdForm } from '@/features/household/household-form.tsx';
import { startAdding } from '@/features/places/adding.ts';
import { Button } from '@/ui/button.tsx';
import { Block } from '@/ui/layout.tsx';
import { FormStep, Step } from '@/ui/step.tsx';
import { useStrings } from '@/ui/wording.ts';

export function HomeStep({
  onNoAddress,
  onSkip,
}: {
  onNoAddress: () => void;
  onSkip: () => void;
}): ReactNode {
  const t = useStrings(onboardingStrings).home;
  return (
    <Step icon={House} title={t.title} reason={t.reason} level={1}>
      <Button look="solid" label={t.add} onPress={() => startAdding()} />
      <Button label={t.noAddress} onPress={onNoAddress} />
      <Button look="quiet" label={t.decline} onPress={onSkip} />
    </Step>
  );
}

export function HouseholdStep({ onDone }: { onDone: (household: Household) => void }): ReactNode {
  const { title, reason } = useStrings(onboardingStrings).household;
  const [household, change] = useState<Household>({});
  return (
    <>
      <FormStep title={title} reason={reason} />
      <HouseholdForm household={household} onChange={change} />
      <Block>
        <Button look="solid" label={useStrings(householdStrings).done} onPress={() => onDone(household)} />
      </Block>
    </>
  );
}
