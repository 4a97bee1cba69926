import type { Outlook } from '@storm/core/storms/storm';
import { alertStrings } from '@storm/strings/alerts';
import { formatWhen } from '@storm/strings/format';
import { outlookSummary } from '@storm/strings/storm-wording';
import { stormStrings } from '@storm/strings/storms';
import type { ReactNode } from 'react';
import { Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { AtlanticRows, StormRow } from './storm-rows.tsx';
import { FoldedText } from './storm-texts.tsx';
import { useStorms } from './storms.ts';

function OutlookDetails({ outlook }: { outlook: Outlook }): ReactNode {
  const t = useStrings(stormStrings);
  const { fullText } = useStrings(alertStrings);
  const reader = useReader();
  return (
    <>
      {!outlook.disturbances.length && <Row title={outlookSummary(outlook, reader)} />}
      {outlook.disturbances.map(({ name, chances }, index) => (
        <Row
          key={index}
          title={name ?? t.disturbance}
          detail={chances.map(({ percent, days }) => t.chanceOfForming(percent, days)).join('\n')}
          figure={`${chances.at(-1)!.percent}%`}
        />
      ))}
      <FoldedText
        title={fullText}
        detail={`${t.center}, ${formatWhen(outlook.issuedAt, reader, { zone: true })}`}
        text={outlook.text}
      />
    </>
  );
}

export function TropicsScreen(): ReactNode {
  const t = useStrings(stormStrings);
  const storms = useStorms();
  const outlook = storms.data?.outlook;
  const pacific = storms.data?.storms.filter(({ basin }) => basin === 'pacific') ?? [];
  return (
    <Screen title={t.tropics} data={storms}>
      <Section title={t.atlantic}>
        <AtlanticRows storms={storms} />
      </Section>
      {!storms.loading && (
        <Section title={t.outlook}>
          {outlook ? <OutlookDetails outlook={outlook} /> : <Row title={t.outlookUnread} />}
        </Section>
      )}
      {pacific.length > 0 && (
        <Section title={t.pacific}>
          {pacific.map((storm) => (
            <StormRow key={storm.id} storm={storm} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
