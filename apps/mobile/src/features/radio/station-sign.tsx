import type { Station } from '@storm/core/radio/station';
import { radioStrings } from '@storm/strings/radio';
import { shellStrings } from '@storm/strings/shell';
import { useAtomValue } from 'jotai';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { playerAtom } from './playing.ts';
import { turnOff, turnOn } from './stations.ts';
import { StopGlyph } from './stop-glyph.tsx';
import { TuneTo } from './tune-to.tsx';

export const stationName = ({ callSign, frequencyMhz }: Station): string =>
  `${callSign} ${frequencyMhz.toFixed(1)} FM`;

/** The selected station and its one control. */
export function StationSign({
  station,
  offline,
}: {
  station: Station | undefined;
  offline: boolean;
}): ReactNode {
  const t = useStrings(radioStrings);
  const { tryAgain } = useStrings(shellStrings);
  const state = useAtomValue(playerAtom)?.state;
  // The stations' streams do not pass through our server, so one may play while the server is out of reach.
  if (!station || state === 'no-connection' || (offline && !state)) {
    return (
      <Sign tone="unknown">
        <Text variant="display" role="status">
          {t.states['no-connection']}
        </Text>
        <TuneTo />
        {station && (
          <Button look="solid" tone="plain" icon={Play} label={tryAgain} onPress={() => turnOn(station)} />
        )}
        {state && (
          <>
            <Text>{t.willResume}</Text>
            <Button icon={StopGlyph} label={t.stop} onPress={turnOff} />
          </>
        )}
      </Sign>
    );
  }
  const control =
    state && state !== 'paused'
      ? { icon: StopGlyph, label: t.stop, onPress: turnOff }
      : { icon: Play, label: t.play, onPress: () => turnOn(station) };
  return (
    <Sign tone="service">
      <Text variant="legend" role="status">
        {t.states[state ?? 'off']}
      </Text>
      <Text variant="display" level={2}>
        {stationName(station)}
      </Text>
      <Text>{station.city}</Text>
      <Button look="solid" tone="plain" {...control} />
    </Sign>
  );
}
