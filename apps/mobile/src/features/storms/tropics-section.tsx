import { formatWhen } from '@storm/strings/format';
import { outlookSummary } from '@storm/strings/storm-wording';
import { stormStrings } from '@storm/strings/storms';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Footnote } from '@/ui/footnote.tsx';
import { Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { AtlanticRows } from './storm-rows.tsx';
import { useStorms } from './storms.ts';

/** The way to the storms and the outlook from the Alerts tab. */
export function TropicsSection(): ReactNode {
  const t = useStrings(stormStrings);
  const reader = useReader();
  const storms = useStorms();
  const { checkedAt } = storms.freshness;
  const outlook = storms.data?.outlook;
  return (
    <Section title={t.tropics}>
      <AtlanticRows storms={storms} />
      <Row
        title={t.outlook}
        detail={outlook ? outlookSummary(outlook, reader) : undefined}
        onPress={() => router.push('/storm')}
      />
      {checkedAt && <Footnote>{`${t.center}, ${formatWhen(checkedAt, reader)}`}</Footnote>}
    </Section>
  );
}
