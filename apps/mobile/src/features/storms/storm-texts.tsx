import type { Storm } from '@storm/core/storms/storm';
import { plainText, reflow } from '@storm/core/text/reflow';
import { formatWhen } from '@storm/strings/format';
import { stormStrings } from '@storm/strings/storms';
import type { ReactNode } from 'react';
import { ReadAloud } from '@/features/radio/read-aloud.tsx';
import { Bulletin, LanguageNote } from '@/ui/bulletin.tsx';
import { FoldingRow } from '@/ui/folding-row.tsx';
import { Block, Section, Wrap } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';

function OfficialText({ text }: { text: string }): ReactNode {
  return (
    <Block>
      <Wrap>
        <ReadAloud text={plainText(reflow(text))} lang="en" />
      </Wrap>
      <LanguageNote />
      <Bulletin text={text} />
    </Block>
  );
}

export function FoldedText({
  title,
  detail,
  text,
}: {
  title: string;
  detail: string;
  text: string;
}): ReactNode {
  return (
    <FoldingRow title={title} detail={detail}>
      {() => <OfficialText text={text} />}
    </FoldingRow>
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
        <LanguageNote />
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
      {update && (
        <FoldedText title={t.update} detail={formatWhen(update.issuedAt, reader)} text={update.text} />
      )}
      {discussion && (
        <FoldedText title={t.discussion} detail={t.advisory(discussion.advisory)} text={discussion.text} />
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
