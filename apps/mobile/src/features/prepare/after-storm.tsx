import { prepareStrings } from '@storm/strings/prepare';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { hurricaneWarned } from '@/data/weather-memory.ts';
import { Button } from '@/ui/button.tsx';
import { Block, Wrap } from '@/ui/layout.tsx';
import { PointerSign } from '@/ui/pointer-sign.tsx';
import { SignTitle } from '@/ui/sign-title.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { useIsAfterStorm } from './hurricane-memory.ts';

const openAftermath = (): void => router.push('/prepare');

/** The end of a hurricane warning is when generators, wires, water and heat begin to kill. */
export function AfterStorm({ compact }: { compact?: boolean }): ReactNode {
  const t = useStrings(prepareStrings).afterStorm;
  if (!useIsAfterStorm()) return null;
  if (compact) {
    return (
      <PointerSign
        tone="watch"
        glyph={TriangleAlert}
        title={`${t.open}: ${t.title}`}
        onPress={openAftermath}
      />
    );
  }
  return (
    <Block>
      <Sign tone="watch">
        <SignTitle glyph={TriangleAlert} title={t.title} level={2} />
        <Text>{t.detail}</Text>
        <Wrap>
          <Button label={t.open} onPress={openAftermath} />
          <Button look="quiet" label={t.dismiss} onPress={() => hurricaneWarned.set({})} />
        </Wrap>
      </Sign>
    </Block>
  );
}
