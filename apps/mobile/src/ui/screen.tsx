import { COLUMN_WIDTH, SPACE } from '@storm/design/tokens';
import { shellStrings } from '@storm/strings/shell';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ServerData } from '@/data/server-data.ts';
import { LabelledButton } from './button.tsx';
import { Header, type HeaderProps } from './header.tsx';
import { FreshnessStrip } from './strip.tsx';
import { useColors, useScreenLayout, useTextScale } from './theme.ts';
import { useStrings } from './wording.ts';

export interface ScreenProps extends HeaderProps {
  /** What the screen shows. It brings the offline strip and pull to refresh. */
  data?: ServerData<unknown>;
  /** The children fill the screen and do their own scrolling. */
  fixed?: boolean;
  /** Stays under the header while the rest scrolls. */
  pinned?: ReactNode;
  /** A map or a text that fills the room beside the column on a desktop or a tablet. A phone does not mount it. */
  beside?: ReactNode;
  scroller?: Ref<ScrollView>;
  children: ReactNode;
}

/** On a narrower screen, Refresh would squeeze the title. */
const ROOM_FOR_REFRESH = 360;
const LIST_WIDTH = 440;

/** A header over one scrolling column. */
export function Screen({
  data,
  fixed,
  pinned,
  beside,
  scroller,
  children,
  actions,
  ...header
}: ScreenProps): ReactNode {
  const t = useStrings(shellStrings);
  const { ground, rule } = useColors();
  const { split, cramped } = useScreenLayout();
  const { width, fontScale } = useWindowDimensions();
  const scale = fontScale * useTextScale();
  const hasRoom = width >= ROOM_FOR_REFRESH && !cramped;
  const isSplit = split && !!beside;
  const { bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  function refresh(): void {
    setRefreshing(true);
    void data?.refresh().finally(() => setRefreshing(false));
  }
  // A browser has nothing to pull.
  const refreshButton = data && Platform.OS === 'web' && hasRoom && (
    <LabelledButton label={t.refresh} icon={RefreshCw} disabled={refreshing} onPress={refresh} />
  );
  return (
    <View style={[styles.screen, { backgroundColor: ground }]}>
      <Header
        {...header}
        actions={
          <>
            {actions}
            {refreshButton}
          </>
        }
      />
      {data && <FreshnessStrip of={data} />}
      {pinned}
      {fixed ? (
        children
      ) : (
        <View style={styles.panes}>
          <ScrollView
            ref={scroller}
            style={isSplit && [styles.list, { width: Math.min(width / 2, LIST_WIDTH * scale) }]}
            tabIndex={0}
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, { paddingBottom: SPACE.xxl + (header.tab ? 0 : bottom) }]}
            refreshControl={data && <RefreshControl refreshing={refreshing} onRefresh={refresh} />}
          >
            {children}
          </ScrollView>
          {isSplit && <View style={[styles.beside, { borderColor: rule }]}>{beside}</View>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  list: { flexGrow: 0, flexShrink: 0 },
  beside: { flex: 1, borderLeftWidth: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
