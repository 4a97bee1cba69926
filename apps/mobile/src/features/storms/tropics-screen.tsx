import type { OutlookAnswer } from '@storm/core/storms/outlook-answer';
import type { Storm } from '@storm/core/storms/storm';
import { SPACE } from '@storm/design/tokens';
import { alertStrings } from '@storm/strings/alerts';
import { formatWhen } from '@storm/strings/format';
import { outlookWords, stormOutlookStrings } from '@storm/strings/storm-outlook';
import { stormStrings } from '@storm/strings/storms';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LanguageNote } from '@/ui/bulletin.tsx';
import { Footnote } from '@/ui/footnote.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Screen } from '@/ui/screen.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { useOutlook } from './guidance.ts';
import { MapKey, ModelsSwitch } from './map-key.tsx';
import { AreaRow } from './outlook-rows.tsx';
import { AtlanticRows, StormRow } from './storm-rows.tsx';
import { FoldedText } from './storm-texts.tsx';
import { useStorms } from './storms.ts';
import { TropicsMap } from './tropics-map.tsx';

/** With no storm, the outlook is the screen's answer. */
function OutlookSign({ answer }: { answer: OutlookAnswer }): ReactNode {
  const { noStorms } = useStrings(stormStrings);
  const { headline, detail, source } = outlookWords(answer, true, useReader());
  const isUnchecked = answer.kind === 'unknown' || answer.kind === 'was-nothing';
  return (
    <Block>
      <Sign tone={isUnchecked ? 'unknown' : 'plain'}>
        <Text variant="legend">{noStorms}</Text>
        <Text variant="display" level={2}>
          {headline}
        </Text>
        {detail && <Text>{detail}</Text>}
        {source && <Text variant="small">{source}</Text>}
      </Sign>
    </Block>
  );
}

function OutlookRows({ answer, hasSign }: { answer: OutlookAnswer; hasSign: boolean }): ReactNode {
  const { mayForm } = useStrings(stormOutlookStrings);
  const { headline, detail, source } = outlookWords(answer, false, useReader());
  const { areas } = answer;
  const notes = [areas.length > 0 && mayForm, !hasSign && source && `${source}.`].filter(Boolean);
  return (
    <>
      {!areas.length && !hasSign && <Row title={headline} detail={detail} />}
      {areas.some(({ text }) => text) && <LanguageNote style={styles.note} />}
      {areas.map((area, index) => (
        <AreaRow key={index} area={area} index={index} />
      ))}
      {notes.length > 0 && <Footnote>{notes.join(' ')}</Footnote>}
    </>
  );
}

const inBasin = (storms: Storm[] | undefined, wanted: Storm['basin']): Storm[] =>
  storms?.filter(({ basin }) => basin === wanted) ?? [];

export function TropicsScreen(): ReactNode {
  const [t, { outlook }, { fullText }] = [
    useStrings(stormStrings),
    useStrings(stormOutlookStrings),
    useStrings(alertStrings),
  ];
  const reader = useReader();
  const { split } = useScreenLayout();
  const storms = useStorms();
  const { answer, tropics } = useOutlook();
  const atlantic = useMemo(() => inBasin(storms.data?.storms, 'atlantic'), [storms.data]);
  const pacific = inBasin(storms.data?.storms, 'pacific');
  const written = storms.data?.outlook;
  const isKnown = !tropics.loading || answer.kind === 'areas' || answer.kind === 'nothing';
  const hasSign = isKnown && !atlantic.length && storms.freshness.state === 'fresh';
  const map = <TropicsMap storms={atlantic} areas={answer.areas} />;
  const refresh = (): Promise<unknown> => Promise.all([storms.refresh(), tropics.refresh()]);
  return (
    <Screen title={t.tropics} data={{ ...storms, refresh }} beside={map}>
      {hasSign && <OutlookSign answer={answer} />}
      {!split && map}
      {!hasSign && (
        <Section title={t.atlantic}>
          <AtlanticRows storms={storms} />
          {atlantic.length > 0 && <ModelsSwitch storms={atlantic} />}
        </Section>
      )}
      {isKnown && (!hasSign || written || answer.areas.length > 0) && (
        <Section title={outlook}>
          <OutlookRows answer={answer} hasSign={hasSign} />
          {written && (
            <FoldedText
              title={fullText}
              detail={`${t.center}, ${formatWhen(written.issuedAt, reader, { zone: true })}`}
              text={written.text}
            />
          )}
        </Section>
      )}
      {atlantic.length > 0 && (
        <Block>
          <MapKey storms={atlantic} />
        </Block>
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

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s } });
