import { RADIUS } from '@storm/design/tokens';
import type { PlateLook } from '@storm/map-style/layers/storm-look';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InkContext, Text } from '@/ui/text.tsx';

/** A small square sign with the number or letter that the map shows for the same thing. The words beside it say more. */
export function MarkPlate({
  mark,
  look,
  large,
}: {
  mark: string;
  look: PlateLook;
  large?: boolean;
}): ReactNode {
  const size = large ? 56 : 36;
  return (
    <View aria-hidden style={[styles.plate, { width: size, height: size, backgroundColor: look.face }]}>
      <View style={[styles.keyline, { borderColor: look.ink }]}>
        <InkContext value={look.ink}>
          <Text variant={large ? 'display' : 'heading'} maxFontSizeMultiplier={1}>
            {mark}
          </Text>
        </InkContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { padding: 2, borderRadius: RADIUS.control },
  keyline: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.control - 2,
  },
});
