// The phones' sheet would add its gesture and animation libraries to the first download.
import { RADIUS } from '@storm/design/tokens';
import { useState, type PointerEvent, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HIGH_SHARE, type BottomSheetProps } from './bottom-sheet-props.ts';
import { useColors } from './theme.ts';

/** A drag this long moves the sheet to its next height. */
const DECISIVE_POINTS = 40;

export function BottomSheet({
  room,
  lowShare,
  raised,
  onRaisedChange,
  onClose,
  header,
  children,
}: BottomSheetProps): ReactNode {
  const { surface, outline } = useColors();
  const [drag, setDrag] = useState<{ fromY: number; lift: number }>();
  const height = room * (raised ? HIGH_SHARE : lowShare) + (drag?.lift ?? 0);

  function grab({ target, currentTarget, pointerId, clientY }: PointerEvent): void {
    if ((target as Element).closest('button')) return;
    currentTarget.setPointerCapture(pointerId);
    setDrag({ fromY: clientY, lift: 0 });
  }
  function release(): void {
    setDrag(undefined);
    if (!drag || Math.abs(drag.lift) < DECISIVE_POINTS) return;
    if (height < room * lowShare - DECISIVE_POINTS) onClose();
    else onRaisedChange(drag.lift > 0);
  }

  return (
    <View
      style={[
        styles.sheet,
        { height: Math.min(room, height), backgroundColor: surface, borderColor: outline },
      ]}
    >
      <div
        style={{ touchAction: 'none', userSelect: 'none', cursor: 'grab' }}
        onPointerDown={grab}
        onPointerMove={({ clientY }) => drag && setDrag({ ...drag, lift: drag.fromY - clientY })}
        onPointerUp={release}
        onPointerCancel={() => setDrag(undefined)}
      >
        {header}
      </div>
      <ScrollView tabIndex={0}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sign,
    borderTopRightRadius: RADIUS.sign,
  },
});
