import type { FeedItem } from '@storm/core/feeds/item';
import type { Language } from '@storm/core/language';
import { SEVERITY_TONES, SPACE } from '@storm/design/tokens';
import { alertStrings } from '@storm/strings/alerts';
import { feedStrings } from '@storm/strings/feeds';
import { formatMiles, formatWhen, type Reader } from '@storm/strings/format';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { TONES } from '@/features/alerts/look.ts';
import { PlayClip } from '@/features/radio/play-clip.tsx';
import { ReadAloud } from '@/features/radio/read-aloud.tsx';
import { Blocks, LanguageNote } from '@/ui/bulletin.tsx';
import { Button } from '@/ui/button.tsx';
import { Block, Wrap } from '@/ui/layout.tsx';
import { openLink } from '@/ui/link.tsx';
import { Tag } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useColors, useScreenLayout } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { blocksOf, previewOf } from './feed-body.ts';

function wordsOf(
  item: FeedItem,
  { language }: Reader,
): Pick<FeedItem, 'title' | 'body' | 'headline'> & { lang: Language } {
  const translation = language === 'en' ? undefined : item.translations?.[language];
  return translation ? { ...translation, lang: language } : { ...item, lang: 'en' };
}

function Heading({
  item,
  unread,
  isLarge,
}: {
  item: FeedItem;
  unread?: boolean;
  isLarge?: boolean;
}): ReactNode {
  const t = useStrings(feedStrings);
  const { severities, levels } = useStrings(alertStrings);
  const reader = useReader();
  const { title, lang } = wordsOf(item, reader);
  const { severity, level, retraction, correctedAt, expiresAt, distanceKm } = item;
  const byline = [
    formatWhen(item.publishedAt, reader),
    item.author,
    ![item.author, title].some((said) => said.includes(item.areaDesc ?? '')) && item.areaDesc,
    distanceKm !== undefined && formatMiles(distanceKm),
  ];
  const hasExpired = expiresAt && Date.parse(expiresAt) < reader.now;
  const tags = [
    unread && <Tag key="new" tone="service" label={t.unread} />,
    level && <Tag key="level" tone={TONES[level]} label={levels[level]} />,
    severity && !level && !retraction && (
      <Tag
        key="severity"
        tone={hasExpired ? 'plain' : SEVERITY_TONES[severity]}
        label={severities[severity]}
      />
    ),
    item.closed && <Tag key="closed" tone="work" label={t.closed} />,
    retraction && <Tag key="retracted" tone="unknown" label={t.retracted} />,
    correctedAt && <Tag key="corrected" tone="plain" label={t.corrected(formatWhen(correctedAt, reader))} />,
    hasExpired && <Tag key="expired" tone="unknown" label={t.expired} />,
  ].filter(Boolean);
  return (
    <>
      {tags.length > 0 && <Wrap style={styles.tags}>{tags}</Wrap>}
      <Text
        variant={isLarge ? 'title' : 'heading'}
        level={isLarge ? 2 : undefined}
        lang={lang}
        style={retraction && styles.struck}
      >
        {title}
      </Text>
      <Text variant="small" ink="quietInk">
        {byline.filter(Boolean).join(', ')}
      </Text>
      {retraction && <Text variant="strong">{retraction.reason}</Text>}
    </>
  );
}

function Body({ item }: { item: FeedItem }): ReactNode {
  const t = useStrings(feedStrings);
  const { title, body, lang } = wordsOf(item, useReader());
  const { url, audioUrl, author, retraction } = item;
  if (retraction) return null;
  return (
    <>
      <Wrap>
        {audioUrl && <PlayClip path={audioUrl} title={title} author={author} />}
        <ReadAloud text={`${title}.\n${body}`} lang={lang} />
        {url && (
          <Button
            look="quiet"
            role="link"
            icon={ExternalLink}
            label={t.website}
            onPress={() => openLink(url)}
          />
        )}
      </Wrap>
      <LanguageNote lang={lang} />
      <Blocks blocks={blocksOf(body)} lang={lang} />
    </>
  );
}

/** An item in full, for the room beside the list. */
export function FeedText({ item }: { item: FeedItem }): ReactNode {
  return (
    <Block>
      <Heading item={item} isLarge />
      <Body item={item} />
    </Block>
  );
}

export interface FeedEntryProps {
  item: FeedItem;
  unread: boolean;
  open: boolean;
  onToggle: () => void;
  /** Tells where in the list its top then is. */
  onUnfolded: (y: number) => void;
}

/** An item of the list. On a phone it unfolds, and beside its text it is only marked as the open one. */
export function FeedEntry({ item, unread, open, onToggle, onUnfolded }: FeedEntryProps): ReactNode {
  const { surface, pressed, rule } = useColors();
  const { split } = useScreenLayout();
  const { headline, body, lang } = wordsOf(item, useReader());
  const isUnfolded = open && !split;
  const hasTold = useRef(false);
  useEffect(() => {
    if (!isUnfolded) hasTold.current = false;
  }, [isUnfolded]);
  function tell({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isUnfolded || hasTold.current) return;
    hasTold.current = true;
    onUnfolded(layout.y);
  }
  return (
    <View
      onLayout={tell}
      style={[styles.entry, { backgroundColor: open && split ? pressed : surface, borderColor: rule }]}
    >
      <Touchable aria-expanded={open} onPress={onToggle} style={styles.summary}>
        <Heading item={item} unread={unread} />
        {!isUnfolded && !item.retraction && (
          <Text variant={headline ? 'small' : 'body'} numberOfLines={headline ? 4 : 3} lang={lang}>
            {headline ?? previewOf(body)}
          </Text>
        )}
      </Touchable>
      {isUnfolded && (
        <Block style={styles.body}>
          <Body item={item} />
        </Block>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { borderBottomWidth: 1 },
  summary: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, gap: SPACE.xs },
  tags: { gap: SPACE.xs },
  body: { paddingTop: 0 },
  struck: { textDecorationLine: 'line-through' },
});
