import { radioStrings } from '@storm/strings/radio';
import { useAtomValue } from 'jotai';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button.tsx';
import { useStrings } from '@/ui/wording.ts';
import { playerAtom } from './playing.ts';
import { turnOff, turnOn, useSelectedStation } from './stations.ts';
import { StopGlyph } from './stop-glyph.tsx';

/** Starts the nearest station without leaving the warning. */
export function ListenLive(): ReactNode {
  const t = useStrings(radioStrings);
  const station = useSelectedStation();
  const state = useAtomValue(playerAtom)?.state;
  if (!station) return null;
  if (!state) return <Button icon={RadioTower} label={t.listenLive} onPress={() => turnOn(station)} />;
  const trouble = state === 'playing' ? '' : ` (${t.states[state]})`;
  return <Button icon={StopGlyph} label={`${t.stop} ${station.callSign}${trouble}`} onPress={turnOff} />;
}
