import { actionsOf } from '@storm/core/alerts/actions';
import { isOver, type WarningAlert } from '@storm/core/alerts/alert';
import type { EventReply } from '@storm/core/alerts/status';
import type { SavedLocation } from '@storm/core/places/place';
import { plainText, reflow } from '@storm/core/text/reflow';
import { knotsToMph } from '@storm/core/units';
import { SPACE } from '@storm/design/tokens';
import { whatToDo } from '@storm/strings/alert-advice';
import { eventName, eventPeriod } from '@storm/strings/alert-events';
import { furtherSteps } from '@storm/strings/alert-steps';
import { alertStrings } from '@storm/strings/alerts';
import { formatDirection, formatWhen } from '@storm/strings/format';
import { shellStrings } from '@storm/strings/shell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Clock from 'lucide-react-native/icons/clock';
import Share from 'lucide-react-native/icons/share-2';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ServerData } from '@/data/server-data.ts';
import { AlertSign } from '@/features/alerts/alert-sign.tsx';
import { officialText } from '@/features/alerts/official-text.ts';
import { GuidanceLink } from '@/features/prepare/guidance-link.tsx';
import { ListenLive } from '@/features/radio/listen-live.tsx';
import { ReadAloud } from '@/features/radio/read-aloud.tsx';
import { openSituation } from '@/features/situation/open-situation.ts';
import { SituationSign } from '@/features/situation/situation-sign.tsx';
import { useSituation } from '@/features/situation/use-situation.ts';
import { outranks } from '@/features/situation/words.ts';
import { Blocks, Bulletin, LanguageNote } from '@/ui/bulletin.tsx';
import { Button } from '@/ui/button.tsx';
import { Block, Wrap } from '@/ui/layout.tsx';
import { Loading } from '@/ui/message.tsx';
import { shareWeather } from '@/ui/share.ts';
import { SignTitle } from '@/ui/sign-title.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';

function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="heading" level={2} style={styles.heading}>
      {children}
    </Text>
  );
}

function WhatItMeans({ alert, place }: { alert: WarningAlert; place: SavedLocation }): ReactNode {
  const situation = useSituation(place);
  if (!alert.isOrder && !outranks(situation, alert)) return null;
  return (
    <SituationSign
      form="compact"
      legend={place.name}
      situation={situation}
      timeZone={place.timeZone}
      onPress={() => openSituation(situation, place)}
    />
  );
}

function FullAlert({ alert, place }: { alert: WarningAlert; place: SavedLocation | undefined }): ReactNode {
  const t = useStrings(alertStrings);
  const reader = useReader(place?.timeZone);
  const text = useMemo(() => officialText(alert, reader.language), [alert, reader.language]);
  const actions = useMemo(() => actionsOf(text), [text]);
  const spoken = useMemo(
    () => [eventName(alert, text.lang), plainText(actions), plainText(reflow(text.description))].join('\n'),
    [alert, text, actions],
  );
  const isToldAlready = alert.isOrder || (text.lang === reader.language && actions.length > 0);
  const steps = isToldAlready
    ? []
    : furtherSteps(alert, reader.language).map((step) => ({ kind: 'bullet' as const, text: step }));
  const { motion } = alert;
  const issued = `${t.issued(formatWhen(alert.sent, reader, { zone: true }))}. ${t.area}: ${alert.areaDesc}`;
  function share(): Promise<void> {
    const name = eventName(alert, reader.language);
    const gist = alert.isOrder
      ? `${text.headline}\n${text.description}`
      : `${eventPeriod(alert, reader)}. ${whatToDo(alert, reader.language)}`;
    return shareWeather([`${name}. ${gist}`, `${alert.senderName}. ${issued}`]);
  }
  return (
    <Block>
      {place && <WhatItMeans alert={alert} place={place} />}
      <AlertSign alert={alert} timeZone={place?.timeZone} town={place?.name} />
      {isOver(alert, reader.now) && <Text variant="strong">{t.orderLapsed}</Text>}
      {motion && motion.speedKt > 0 && (
        <Text variant="strong">
          {t.moving(formatDirection(motion.headingDegrees, reader), Math.round(knotsToMph(motion.speedKt)))}
        </Text>
      )}
      {steps.length + actions.length > 0 && <Heading>{t.whatToDo}</Heading>}
      {steps.length > 0 && <Blocks blocks={steps} lang={reader.language} />}
      <LanguageNote lang={text.lang} />
      {actions.length > 0 && <Blocks blocks={actions} lang={text.lang} />}
      <Wrap>
        <ReadAloud text={spoken} lang={text.lang} />
        <ListenLive />
        <Button icon={Share} label={useStrings(shellStrings).share} onPress={share} />
        <GuidanceLink alert={alert} />
      </Wrap>
      <Heading>{t.fullText}</Heading>
      <Bulletin text={text.description || text.headline} lang={text.lang} />
      <Text variant="small" ink="quietInk">
        {issued}
      </Text>
    </Block>
  );
}

export interface AlertTextProps {
  /** Where the answer came from. */
  source: ServerData<unknown>;
  alert: WarningAlert | null | undefined;
  ending: EventReply['ending'] | undefined;
  /** The event's present message, when it goes on but no longer covers the spot that it is read for. */
  elsewhere?: WarningAlert | null;
  /** The saved place that it is read for. */
  place?: SavedLocation;
}

/** An alert in full with what to do first, or else how it ended, or else that we cannot tell. */
export function AlertText({ source, alert, ending: told, elsewhere, place }: AlertTextProps): ReactNode {
  const t = useStrings(alertStrings);
  const { couldNotCheck, tryAgain } = useStrings(shellStrings);
  const reader = useReader(place?.timeZone);
  // An evacuation order outlasts its message.
  if (alert && (!isOver(alert, reader.now) || alert.hazard === 'evacuation')) {
    return <FullAlert alert={alert} place={place} />;
  }
  const ending = alert ? { event: alert.event, reason: 'expired' as const, endedAt: alert.expires } : told;
  const gone = ending ?? elsewhere;
  if (gone || source.freshness.state === 'fresh') {
    return (
      <Block>
        <Sign tone="plain">
          <SignTitle glyph={Clock} title={gone ? eventName(gone, reader.language) : t.notListed} />
          {ending && (
            <Text variant="strong">
              {t.ended[ending.reason](formatWhen(ending.endedAt, reader, { zone: true }))}
            </Text>
          )}
          {!ending && elsewhere && <Text variant="strong">{t.noLongerCovers(place?.name)}</Text>}
          <Text>{t.dangerMayRemain}</Text>
        </Sign>
      </Block>
    );
  }
  if (source.loading) return <Loading />;
  return (
    <Block>
      <Sign tone="unknown">
        <SignTitle glyph={CloudOff} title={couldNotCheck} />
        <Text>{t.notKnown}</Text>
        <Button label={tryAgain} onPress={() => void source.refresh()} />
      </Sign>
    </Block>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.xs } });
