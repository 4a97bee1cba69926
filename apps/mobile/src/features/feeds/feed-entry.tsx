import type { FeedItem } from '@storm/core/feeds/item';
import { SPACE } from '@storm/design/tokens';
import { feedStrings } from '@storm/strings/feeds';
import { formatMiles, formatWhen } from '@storm/strings/format';
import { shellStrings } from '@storm/strings/shell';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { PlayClip } from '@/features/radio/play-clip.tsx';
import { ReadAloud } from '@/features/radio/read-aloud.tsx';
import { Button } from '@/ui/button.tsx';
import { Block, Wrap } from '@/ui/layout.tsx';
import { Tag } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';

const HAS_COLUMNS = /\S {3,}\S/;
const HEADING = /^[A-Z][A-Z\d /&-]{2,50}$/;
const PREVIEW_CHARACTERS = 240;

function Paragraph({ text, lang }: { text: string; lang: string }): ReactNode {
  if (HAS_COLUMNS.test(text) && text.includes('\n')) {
    return (
      <ScrollView horizontal tabIndex={0}>
        <Text variant="small" style={styles.table}>
          {text}
        </Text>
      </ScrollView>
    );
  }
  return (
    <Text selectable lang={lang} variant={HEADING.test(text) ? 'strong' : 'body'}>
      {text}
    </Text>
  );
}

/** A bulletin opens with its letterhead, so the preview starts at the first real sentence. */
function previewOf(body: string): string {
  const start = body
    .split('\n\n')
    .find((text) => /[a-z][.!?](\s|$)/.test(text) && !/^\W*(Issued|Updated) at/.test(text));
  return (start ?? body).slice(0, PREVIEW_CHARACTERS);
}

export interface FeedEntryProps {
  item: FeedItem;
  unread: boolean;
  open: boolean;
  onToggle: () => void;
}

export function FeedEntry({ item, unread, open, onToggle }: FeedEntryProps): ReactNode {
  const t = useStrings(feedStrings);
  const { inEnglish } = useStrings(shellStrings);
  const { surface, rule } = useColors();
  const reader = useReader();
  const translation = reader.language === 'en' ? undefined : item.translations?.[reader.language];
  const { title, body } = translation ?? item;
  const lang = translation ? reader.language : 'en';
  const { retraction, correctedAt, expiresAt, url, audioUrl, distanceKm } = item;
  const where = [item.areaDesc, distanceKm !== undefined && formatMiles(distanceKm)];
  const byline = [formatWhen(item.publishedAt, reader), item.author, ...where].filter(Boolean).join(' · ');
  const tags = [
    unread && <Tag key="new" tone="service" label={t.unread} />,
    item.closed && <Tag key="closed" tone="work" label={t.closed} />,
    retraction && <Tag key="retracted" tone="warning" label={t.retracted} />,
    correctedAt && <Tag key="corrected" tone="watch" label={t.corrected(formatWhen(correctedAt, reader))} />,
    expiresAt && Date.parse(expiresAt) < reader.now && <Tag key="expired" tone="unknown" label={t.expired} />,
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
                onPress={() => void Linking.openURL(url)}
              />
            )}
          </Wrap>
          {lang !== reader.language && <Tag tone="plain" label={inEnglish} />}
          {body.split(/\n{2,}/).map((text, index) => (
            <Paragraph key={index} text={text} lang={lang} />
          ))}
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
  table: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
