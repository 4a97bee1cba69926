import { SPACE } from '@storm/design/tokens';
import { feedStrings } from '@storm/strings/feeds';
import { shellStrings } from '@storm/strings/shell';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Count, describedBy } from '@/ui/count.tsx';
import { Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useStrings } from '@/ui/wording.ts';
import { FEED_TABS, type Feed, type FeedTab } from './use-feeds.ts';

/** How much of the tab before the chosen one stays in view, to show that the row goes on. */
const PEEK = 56;

/** One row, which scrolls sideways and keeps the chosen tab in view. */
export function SourceTabs({ chosen, feeds }: { chosen: FeedTab; feeds: Record<FeedTab, Feed> }): ReactNode {
  const t = useStrings(feedStrings);
  const { tabs } = useStrings(shellStrings);
  const { surface, rule, link } = useColors();
  const row = useRef<ScrollView>(null);
  const [widths, setWidths] = useState<Partial<Record<FeedTab, number>>>({});
  const left = FEED_TABS.slice(0, FEED_TABS.indexOf(chosen)).reduce(
    (sum, tab) => sum + (widths[tab] ?? 0),
    0,
  );
  useEffect(() => row.current?.scrollTo({ x: Math.max(0, left - PEEK) }), [left]);

  function tabFor(tab: FeedTab): ReactNode {
    const { items, unread, showMore } = feeds[tab];
    const label = tab === 'latest' ? t.latest : t.sources[tab];
    const figure = `${unread.length}${showMore && unread.includes(items.at(-1)!) ? '+' : ''}`;
    const count = unread.length ? { id: `unread-${tab}`, figure, meaning: t.unreadCount(figure) } : undefined;
    return (
      <Touchable
        key={tab}
        role="tab"
        aria-label={label}
        aria-selected={tab === chosen}
        {...describedBy(count)}
        onLayout={({ nativeEvent: { layout } }) => setWidths((known) => ({ ...known, [tab]: layout.width }))}
        onPress={() => router.setParams({ source: tab === 'latest' ? undefined : tab, item: undefined })}
        style={[styles.tab, { borderColor: tab === chosen ? link : 'transparent' }]}
      >
        <Text variant="strong" ink={tab === chosen ? 'link' : 'quietInk'} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        {count && <Count tone="service" {...count} />}
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, { backgroundColor: surface, borderColor: rule }]}>
      <ScrollView
        ref={row}
        horizontal
        role="tablist"
        aria-label={tabs.feeds}
        contentContainerStyle={styles.row}
      >
        {FEED_TABS.map(tabFor)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: { paddingHorizontal: SPACE.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderBottomWidth: 3,
  },
});
