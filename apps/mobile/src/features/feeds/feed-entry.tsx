import type { FeedItem } from '@storm/core/feeds/item';
import { SEVERITY_TONES, SPACE } from '@storm/design/tokens';
import { alertStrings } from '@storm/strings/alerts';
import { feedStrings } from '@storm/strings/feeds';
import { formatMiles, formatWhen } from '@storm/strings/format';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayClip } from '@/features/radio/play-clip.tsx';
import { ReadAloud } from '@/features/radio/read-aloud.tsx';
import { Blocks, LanguageNote } from '@/ui/bulletin.tsx';
import { Button } from '@/ui/button.tsx';
import { Block, Wrap } from '@/ui/layout.tsx';
import { openLink } from '@/ui/link.tsx';
import { Tag } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { blocksOf, previewOf } from './feed-body.ts';

export interface FeedEntryProps {
  item: FeedItem;
  unread: boolean;
  open: boolean;
  onToggle: () => void;
}

export function FeedEntry({ item, unread, open, onToggle }: FeedEntryProps): ReactNode {
  const t = useStrings(feedStrings);
  const { severities } = useStrings(alertStrings);
  const { surface, rule } = useColors();
  const reader = useReader();
  const translation = reader.language === 'en' ? undefined : item.translations?.[reader.language];
  const { title, body } = translation ?? item;
  const lang = translation ? reader.language : 'en';
  const { severity, retraction, correctedAt, expiresAt, url, audioUrl, distanceKm } = item;
  const where = [item.areaDesc, distanceKm !== undefined && formatMiles(distanceKm)];
  const byline = [formatWhen(item.publishedAt, reader), item.author, ...where].filter(Boolean).join(', ');
  const hasExpired = expiresAt && Date.parse(expiresAt) < reader.now;
  const tags = [
    severity && !retraction && (
      <Tag
        key="severity"
        tone={hasExpired ? 'plain' : SEVERITY_TONES[severity]}
        label={severities[severity]}
      />
    ),
    unread && <Tag key="new" tone="service" label={t.unread} />,
    item.closed && <Tag key="closed" tone="work" label={t.closed} />,
    retraction && <Tag key="retracted" tone="warning" label={t.retracted} />,
    correctedAt && <Tag key="corrected" tone="watch" label={t.corrected(formatWhen(correctedAt, reader))} />,
    hasExpired && <Tag key="expired" tone="unknown" label={t.expired} />,
  ].filter(Boolean);

  return (
    <View style={[styles.entry, { backgroundColor: surface, borderColor: rule }]}>
      <Touchable aria-expanded={open} onPress={onToggle} style={styles.summary}>
        {tags.length > 0 && <Wrap>{tags}</Wrap>}
        <Text variant="heading" lang={lang} style={retraction && styles.struck}>
          {title}
        </Text>
        <Text variant="small" ink="quietInk">
          {byline}
        </Text>
        {retraction && <Text variant="strong">{retraction.reason}</Text>}
        {!open && !retraction && (
          <Text numberOfLines={3} lang={lang}>
            {previewOf(body)}
          </Text>
        )}
      </Touchable>
      {open && !retraction && (
        <Block style={styles.body}>
          <Wrap>
            {audioUrl && <PlayClip path={audioUrl} title={title} author={item.author} />}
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
        </Block>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { borderBottomWidth: 1 },
  summary: { padding: SPACE.l, gap: SPACE.xs },
  body: { paddingTop: 0 },
  struck: { textDecorationLine: 'line-through' },
});
