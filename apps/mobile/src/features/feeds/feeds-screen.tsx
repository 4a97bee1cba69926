import { FeedSource, MOST_FEED_ITEMS, type FeedItem } from '@storm/core/feeds/item';
import { feedStrings } from '@storm/strings/feeds';
import { shellStrings } from '@storm/strings/shell';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useEffect, useState, type ReactNode } from 'react';
import { lowData } from '@/data/preferences.ts';
import { useActivePlace } from '@/data/saved-places.ts';
import { keepServerData, useServerData } from '@/data/server-data.ts';
import { readMarks } from '@/data/weather-memory.ts';
import { Button } from '@/ui/button.tsx';
import { Block } from '@/ui/layout.tsx';
import { Loading, Message } from '@/ui/message.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useStrings } from '@/ui/wording.ts';
import { feedQuery, markOf, markRead, PAGE_SIZE } from './feed-data.ts';
import { FeedEntry } from './feed-entry.tsx';
import { SourceChoice } from './source-choice.tsx';

/** `?source=` picks the tab and `&item=` opens an item, which is how a push leads here. */
export function FeedsScreen(): ReactNode {
  const t = useStrings(feedStrings);
  const shell = useStrings(shellStrings);
  const params = useLocalSearchParams<{ source?: string; item?: string }>();
  const source = FeedSource.catch('nws_office').parse(params.source);
  const place = useActivePlace();
  const [limits, setLimits] = useState<Partial<Record<FeedSource, number>>>({});
  const limit = limits[source] ?? PAGE_SIZE;
  const focused = useIsFocused();
  const feed = useServerData(feedQuery(source, place, limit), { enabled: focused });
  const marks = useAtomValue(readMarks.atom);

  const items = feed.data?.items ?? [];
  const unread = items.filter((item) => !marks.includes(markOf(item)));
  const opened: FeedItem | undefined = unread.find(({ id }) => id === params.item);
  useEffect(() => {
    if (opened) markRead([opened]);
  }, [opened]);

  // A pushed item is newer than the list at hand.
  const { refresh } = feed;
  const isMissing = Boolean(params.item) && !items.some(({ id }) => id === params.item);
  useEffect(() => {
    if (isMissing) void refresh();
  }, [isMissing, params.item, refresh]);

  // So that every tab has something to show offline.
  useEffect(() => {
    if (focused && !lowData.get())
      for (const other of FeedSource.options) void keepServerData(feedQuery(other, place));
  }, [focused, place]);

  function nothing(): ReactNode {
    if (feed.loading) return <Loading />;
    if (feed.freshness.state === 'fresh')
      return <Message icon={Newspaper} title={t.empty} detail={t.emptyDetails[source]} />;
    return (
      <Message icon={CloudOff} title={shell.couldNotCheck}>
        <Button label={shell.tryAgain} onPress={refresh} />
      </Message>
    );
  }

  return (
    <Screen tab title={shell.tabs.feeds} data={feed}>
      <SourceChoice source={source} />
      {items.length === 0 && nothing()}
      {items.map((item) => (
        <FeedEntry
          key={item.id}
          item={item}
          unread={unread.includes(item)}
          open={item.id === params.item}
          onToggle={() => router.setParams({ item: item.id === params.item ? undefined : item.id })}
        />
      ))}
      <Block>
        {items.length < Math.min(feed.data?.total ?? 0, MOST_FEED_ITEMS) && (
          <Button
            label={t.more}
            onPress={() =>
              setLimits({ ...limits, [source]: Math.min(limit + 2 * PAGE_SIZE, MOST_FEED_ITEMS) })
            }
          />
        )}
        {unread.length > 0 && <Button look="quiet" label={t.markAllRead} onPress={() => markRead(unread)} />}
      </Block>
    </Screen>
  );
}
