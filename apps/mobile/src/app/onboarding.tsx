import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen.tsx';

export default function OnboardingRoute(): ReactNode {
  return (
    <Screen tab title="Onboarding">
      {null}
    </Screen>
  );
}
