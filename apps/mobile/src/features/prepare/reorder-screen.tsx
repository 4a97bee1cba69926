import type { ChecklistItem } from '@storm/core/prepare/checklist';
import { COLUMN_WIDTH } from '@storm/design/tokens';
import { prepareStrings } from '@storm/strings/prepare';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Grip from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/button.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useStrings } from '@/ui/wording.ts';
import { putItem } from './checklist.ts';
import { useChecklist } from './kit.ts';

/** The grip is for dragging. The arrows do the same for a keyboard, a screen reader or an unsteady hand. */
function MovableRow({ item, isLast }: { item: ChecklistItem; isLast: boolean }): ReactNode {
  const t = useStrings(prepareStrings);
  const drag = useReorderableDrag();
  const { label, position } = item;
  const grip = (
    <Pressable aria-hidden tabIndex={-1} hitSlop={16} onPressIn={drag}>
      <Icon glyph={Grip} size={26} ink="quietInk" />
    </Pressable>
  );
  const arrows = (
    <>
      <IconButton
        label={t.moveUp(label)}
        icon={ArrowUp}
        disabled={position === 0}
        onPress={() => putItem(item, position - 1)}
      />
      <IconButton
        label={t.moveDown(label)}
        icon={ArrowDown}
        disabled={isLast}
        onPress={() => putItem(item, position + 1)}
      />
    </>
  );
  return <Row title={label} lead={grip} actions={arrows} />;
}

export function ReorderScreen(): ReactNode {
  const items = useChecklist();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen fixed title={useStrings(prepareStrings).reorder}>
      <GestureHandlerRootView style={styles.column}>
        <ReorderableList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <MovableRow item={item} isLast={item.position === items.length - 1} />}
          onReorder={({ from, to }) => putItem(items[from]!, to)}
          contentContainerStyle={{ paddingBottom: bottom }}
        />
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
