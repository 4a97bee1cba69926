import { COLUMN_WIDTH, SPACE } from '@storm/design/tokens';
import { shellStrings } from '@storm/strings/shell';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ServerData } from '@/data/server-data.ts';
import { IconButton } from './button.tsx';
import { Header, type HeaderProps } from './header.tsx';
import { FreshnessStrip } from './strip.tsx';
import { useColors, useScreenLayout } from './theme.ts';
import { useStrings } from './wording.ts';

export interface ScreenProps extends HeaderProps {
  /** What the screen shows. It brings the offline strip and pull to refresh. */
  data?: ServerData<unknown>;
  /** The children fill the screen and do their own scrolling. */
  fixed?: boolean;
  children: ReactNode;
}

/** A header over one scrolling column. */
export function Screen({ data, fixed, children, actions, ...header }: ScreenProps): ReactNode {
  const t = useStrings(shellStrings);
  const { ground } = useColors();
  const { cramped } = useScreenLayout();
  const { bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  function refresh(): void {
    setRefreshing(true);
    void data?.refresh().finally(() => setRefreshing(false));
  }
  // A browser has nothing to pull.
  const refreshButton = data && Platform.OS === 'web' && !cramped && (
    <IconButton label={t.refresh} icon={RefreshCw} disabled={refreshing} onPress={refresh} />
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
      {fixed ? (
        children
      ) : (
        <ScrollView
          tabIndex={0}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, { paddingBottom: SPACE.xxl + (header.tab ? 0 : bottom) }]}
          refreshControl={data && <RefreshControl refreshing={refreshing} onRefresh={refresh} />}
        >
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
