import { evacuationStrings } from '@storm/strings/evacuation';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button.tsx';
import { useStrings } from '@/ui/wording.ts';

/** "Do I have to leave?", which leads to the Evacuation tab. */
export function SeeAnswer(): ReactNode {
  return (
    <Button label={useStrings(evacuationStrings).seeAnswer} onPress={() => router.navigate('/evacuation')} />
  );
}
