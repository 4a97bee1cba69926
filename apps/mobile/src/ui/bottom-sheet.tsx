import Sheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { RADIUS } from '@storm/design/tokens';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { HIGH_SHARE, type BottomSheetProps } from './bottom-sheet-props.ts';
import { useColors } from './theme.ts';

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
  const heights = useMemo(() => [room * lowShare, room * HIGH_SHARE], [room, lowShare]);
  return (
    <GestureHandlerRootView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <Sheet
        index={raised ? 1 : 0}
        snapPoints={heights}
        enableDynamicSizing={false}
        enablePanDownToClose
        // Otherwise a screen reader meets the whole sheet as one element.
        accessible={false}
        handleComponent={null}
        backgroundStyle={{
          backgroundColor: surface,
          borderColor: outline,
          borderWidth: 1,
          borderRadius: RADIUS.sign,
        }}
        onChange={(index) => onRaisedChange(index === 1)}
        onClose={onClose}
      >
        {header}
        <BottomSheetScrollView>{children}</BottomSheetScrollView>
      </Sheet>
    </GestureHandlerRootView>
  );
}
