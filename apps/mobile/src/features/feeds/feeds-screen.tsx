import { FeedSource, type FeedItem } from '@storm/core/feeds/item';
import { COLUMN_WIDTH } from '@storm/design/tokens';
import { feedStrings } from '@storm/strings/feeds';
import { shellStrings } from '@storm/strings/shell';
import { router, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { lowData } from '@/data/preferences.ts';
import { useActivePlace } from '@/data/saved-places.ts';
import { WeatherAround } from '@/features/radar/radar-with-alerts.tsx';
import { Button } from '@/ui/button.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Loading, Message } from '@/ui/message.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useColors, useScreenLayout } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import { markOf, markRead } from './feed-data.ts';
import { FeedEntry, FeedText } from './feed-entry.tsx';
import { SourceTabs } from './source-tabs.tsx';
import { useFeeds, type Feed, type FeedTab } from './use-feeds.ts';

function Nothing({ tab, reply }: { tab: FeedTab; reply: Feed['reply'] }): ReactNode {
  const t = useStrings(feedStrings);
  const { couldNotCheck, tryAgain } = useStrings(shellStrings);
  if (reply.loading) return <Loading />;
  if (reply.freshness.state === 'fresh')
    return (
      <Message
        icon={Newspaper}
        title={tab === 'latest' ? t.nothingNew : t.empty}
        detail={t.emptyDetails[tab]}
      />
    );
  return (
    <Message icon={CloudOff} title={couldNotCheck}>
      <Button label={tryAgain} onPress={() => void reply.refresh()} />
    </Message>
  );
}

/** An open item has been read, and one that a push names may be newer than the list at hand. */
function useOpened({ items, unread, reply }: Feed, id: string | undefined): FeedItem | undefined {
  const opened = items.find((item) => item.id === id);
  const isUnread = !!opened && unread.includes(opened);
  useEffect(() => {
    if (opened && isUnread) markRead([opened]);
  }, [opened, isUnread]);
  const askedFor = useRef<string>(undefined);
  useEffect(() => {
    if (!id || opened || askedFor.current === id) return;
    askedFor.current = id;
    void reply.refresh();
  }, [id, opened, reply]);
  return opened;
}

/** Opens on the latest of all sources. `?source=` picks one and `&item=` opens an item, which is how a push leads here. */
export function FeedsScreen(): ReactNode {
  const t = useStrings(feedStrings);
  const { tabs } = useStrings(shellStrings);
  const { surface } = useColors();
  const { split } = useScreenLayout();
  const [place, isLowData] = [useActivePlace(), useAtomValue(lowData.atom)];
  const params = useLocalSearchParams<{ source?: string; item?: string }>();
  const tab = FeedSource.safeParse(params.source).data ?? 'latest';
  const feeds = useFeeds();
  const { reply, items, unread, showMore, markAllRead } = feeds[tab];
  const opened = useOpened(feeds[tab], params.item);
  const list = useRef<ScrollView>(null);
  useEffect(() => list.current?.scrollTo({ y: 0, animated: false }), [tab]);

  const entry = (item: FeedItem): ReactNode => (
    <FeedEntry
      key={item.id}
      item={item}
      unread={unread.includes(item)}
      open={item === opened}
      onToggle={() => router.setParams({ item: item === opened ? undefined : item.id })}
      // The item that closes above it would otherwise pull it out of view.
      onUnfolded={(y) => list.current?.scrollTo({ y, animated: false })}
    />
  );
  const [news, background] = [
    items.filter((item) => !item.isBackground),
    items.filter((item) => item.isBackground),
  ];
  const reading = opened && (
    <ScrollView
      key={markOf(opened)}
      tabIndex={0}
      style={{ backgroundColor: surface }}
      contentContainerStyle={styles.page}
    >
      <FeedText item={opened} />
    </ScrollView>
  );
  return (
    <Screen
      tab
      title={tabs.feeds}
      data={reply}
      scroller={list}
      pinned={<SourceTabs chosen={tab} feeds={feeds} />}
      beside={split && (reading || (!isLowData && <WeatherAround places={place ? [place] : []} />))}
    >
      {items.length === 0 && <Nothing tab={tab} reply={reply} />}
      {news.map(entry)}
      {news.length > 0 && background.length > 0 && <Section title={t.background}>{null}</Section>}
      {background.map(entry)}
      <Block>
        {showMore && <Button label={t.more} onPress={showMore} />}
        {(tab === 'latest' ? Object.values(feeds) : [feeds[tab]]).some((feed) => feed.unread.length) && (
          <Button look="quiet" icon={CheckCheck} label={t.markAllRead} onPress={markAllRead} />
        )}
      </Block>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' } });
