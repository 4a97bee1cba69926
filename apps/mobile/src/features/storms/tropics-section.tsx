import { formatWhen } from '@storm/strings/format';
import { outlookWords, stormOutlookStrings } from '@storm/strings/storm-outlook';
import { stormStrings } from '@storm/strings/storms';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Footnote } from '@/ui/footnote.tsx';
import { Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { useOutlook } from './guidance.ts';
import { AtlanticRows } from './storm-rows.tsx';
import { useStorms } from './storms.ts';

/** The way to the storms and the outlook from another screen. */
export function TropicsSection(): ReactNode {
  const [t, { outlook }] = [useStrings(stormStrings), useStrings(stormOutlookStrings)];
  const reader = useReader();
  const storms = useStorms();
  const { answer, tropics } = useOutlook();
  const { checkedAt } = storms.freshness;
  const { headline, detail } = outlookWords(answer, false, reader);
  const summary = answer.kind === 'areas' && detail ? `${headline}. ${detail}` : headline;
  return (
    <Section title={t.tropics}>
      <AtlanticRows storms={storms} />
      <Row
        title={outlook}
        detail={tropics.loading ? undefined : summary}
        onPress={() => router.push('/storm')}
      />
      {checkedAt && <Footnote>{`${t.center}, ${formatWhen(checkedAt, reader)}`}</Footnote>}
    </Section>
  );
}
