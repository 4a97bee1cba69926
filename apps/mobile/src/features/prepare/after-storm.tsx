import { prepareStrings } from '@storm/strings/prepare';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { hurricaneWarned } from '@/data/weather-memory.ts';
import { situationsAtom } from '@/features/situation/situations.tsx';
import { Button } from '@/ui/button.tsx';
import { Block, Wrap } from '@/ui/layout.tsx';
import { PointerSign } from '@/ui/pointer-sign.tsx';
import { SignTitle } from '@/ui/sign-title.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { useIsAfterStorm } from './hurricane-memory.ts';

const openAftermath = (): void => router.push('/prepare');

/**
 * The end of a hurricane warning is when generators, wires, water and heat begin to kill. A place's own sign says so
 * once the server has told of the end. This one goes by the phone's memory, for when the towers are down.
 */
export function AfterStorm({ compact }: { compact?: boolean }): ReactNode {
  const t = useStrings(prepareStrings).afterStorm;
  const isOnSign = Object.values(useAtomValue(situationsAtom)).some(
    (each) => each?.reasons[0] === 'going-back',
  );
  if (!useIsAfterStorm() || isOnSign) return null;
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
