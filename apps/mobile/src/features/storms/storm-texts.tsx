import type { Storm } from '@storm/core/storms/storm';
import { plainText, reflow } from '@storm/core/text/reflow';
import { formatWhen } from '@storm/strings/format';
import { stormStrings } from '@storm/strings/storms';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Bulletin } from '@/features/alerts/bulletin.tsx';
import { ReadAloud } from '@/features/radio/read-aloud.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';

export function OfficialText({ text }: { text: string }): ReactNode {
  return (
    <Block>
      <ReadAloud text={plainText(reflow(text))} lang="en" />
      <Bulletin text={text} />
    </Block>
  );
}

function Folded({ title, detail, text }: { title: string; detail: string; text: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const marker = <Icon glyph={open ? ChevronUp : ChevronDown} ink="quietInk" />;
  return (
    <>
      <Row
        title={title}
        detail={detail}
        aria-expanded={open}
        marker={marker}
        onPress={() => setOpen(!open)}
      />
      {open && <OfficialText text={text} />}
    </>
  );
}

/** The center's headline, and its key messages where it gives any. */
export function KeyMessages({ storm: { headline, discussion } }: { storm: Storm }): ReactNode {
  const t = useStrings(stormStrings);
  const messages = discussion?.keyMessages ?? [];
  if (!headline && !messages.length) return null;
  return (
    <Section title={t.keyMessages}>
      <Block>
        {headline && (
          <Text variant="strong" lang="en">
            {headline}
          </Text>
        )}
        {messages.map((message) => (
          <Text key={message} lang="en">
            {message}
          </Text>
        ))}
        {discussion && messages.length > 0 && (
          <Text variant="small" ink="quietInk">
            {`${t.center}, ${t.advisory(discussion.advisory)}`}
          </Text>
        )}
      </Block>
    </Section>
  );
}

export function StormTexts({ storm: { update, discussion, advisoryText } }: { storm: Storm }): ReactNode {
  const t = useStrings(stormStrings);
  const reader = useReader();
  return (
    <Section title={t.advisoryText}>
      {update && <Folded title={t.update} detail={formatWhen(update.issuedAt, reader)} text={update.text} />}
      {discussion && (
        <Folded title={t.discussion} detail={t.advisory(discussion.advisory)} text={discussion.text} />
      )}
      {advisoryText ? (
        <OfficialText text={advisoryText} />
      ) : (
        <Block>
          <Text>{t.advisoryUnread}</Text>
        </Block>
      )}
    </Section>
  );
}
