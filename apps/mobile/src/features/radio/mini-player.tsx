import { SPACE } from '@storm/design/tokens';
import { radioStrings } from '@storm/strings/radio';
import { router, usePathname } from 'expo-router';
import { useAtomValue } from 'jotai';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/button.tsx';
import { Icon } from '@/ui/icon.tsx';
import { InkContext, Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useStrings } from '@/ui/wording.ts';
import { playerAtom } from './playing.ts';
import { stationName } from './station-sign.tsx';
import { turnOff } from './stations.ts';
import { StopGlyph } from './stop-glyph.tsx';

/** Follows the listener across tabs while the radio is on. */
export function MiniPlayer(): ReactNode {
  const t = useStrings(radioStrings);
  const { signs } = useColors();
  const player = useAtomValue(playerAtom);
  if (usePathname() === '/radio' || !player) return null;
  const { face, ink } = player.state === 'no-connection' ? signs.unknown : signs.service;
  return (
    <View style={[styles.bar, { backgroundColor: face }]}>
      <InkContext value={ink}>
        <Touchable onPress={() => router.navigate('/radio')} style={styles.station}>
          <Icon glyph={RadioTower} size={20} />
          <Text variant="strong" maxFontSizeMultiplier={1.3} style={styles.words}>
            {`${stationName(player.station)}, ${t.states[player.state]}`}
          </Text>
        </Touchable>
        <IconButton label={t.stop} icon={StopGlyph} onPress={turnOff} />
      </InkContext>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  station: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingLeft: SPACE.l },
  words: { flexShrink: 1 },
});
