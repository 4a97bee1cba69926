import type { RiverGauge } from '@storm/core/water/river';
import type { TideGauge } from '@storm/core/water/tide';
import { formatAge, type Reader } from '@storm/strings/format';
import { shellStrings } from '@storm/strings/shell';
import { waterStrings } from '@storm/strings/water';
import { formatFeet } from '@storm/strings/water-wording';
import type { ReactNode } from 'react';
import { useActivePlace } from '@/data/saved-places.ts';
import { Block } from '@/ui/layout.tsx';
import { Loading } from '@/ui/message.tsx';
import { FreshnessStrip } from '@/ui/strip.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { RiverFacts } from './river-facts.tsx';
import { TideChart } from './tide-chart.tsx';
import { NextHighTideRow, TideWords } from './tide-report.tsx';
import { useGauges, useWater } from './water-data.ts';

function TideSheet({ gauge, reader }: { gauge: TideGauge; reader: Reader }): ReactNode {
  const nearest = useWater(gauge, { isKept: false }).data?.tide;
  // For a silent gauge, the server answers with its neighbour.
  const tide = nearest?.id === gauge.id ? nearest : undefined;
  const { time } = tide ?? gauge;
  return (
    <>
      <Block>
        <Text variant="heading" level={2}>
          {gauge.station}
        </Text>
        <TideWords
          gauge={tide ?? gauge}
          source={time ? `NOAA, ${formatAge(time, reader)}` : 'NOAA'}
          reader={reader}
        />
        {tide && <TideChart tide={tide} reader={reader} />}
      </Block>
      {tide && <NextHighTideRow tide={tide} reader={reader} />}
    </>
  );
}

function RiverSheet({ gauge, reader }: { gauge: RiverGauge; reader: Reader }): ReactNode {
  const [t, { inEnglish }] = [useStrings(waterStrings), useStrings(shellStrings)];
  return (
    <Block>
      <Text variant="title" level={2}>
        {gauge.name}
      </Text>
      <RiverFacts gauge={gauge} reader={reader} variant="body" />
      {gauge.impact && reader.language !== 'en' && (
        <Text variant="small" ink="quietInk">
          {inEnglish}
        </Text>
      )}
      {gauge.impact && (
        <Text variant="strong">
          {t.river.atStage(formatFeet(gauge.impact.stageFeet))}{' '}
          <Text lang="en">{gauge.impact.statement}</Text>
        </Text>
      )}
      <Text variant="small" ink="quietInk">{`${t.river.notDepth} ${t.footnote}`}</Text>
    </Block>
  );
}

export function GaugeSheet({ id }: { id: string }): ReactNode {
  const [t, reader] = [useStrings(waterStrings), useReader(useActivePlace()?.timeZone)];
  const gauges = useGauges(true);
  const tide = gauges.data?.tides.find((gauge) => gauge.id === id);
  const river = gauges.data?.rivers.find((gauge) => gauge.id === id);
  return (
    <>
      <FreshnessStrip of={gauges} />
      {tide && <TideSheet gauge={tide} reader={reader} />}
      {river && <RiverSheet gauge={river} reader={reader} />}
      {!tide && !river && gauges.loading && <Loading />}
      {!tide && !river && gauges.freshness.state === 'fresh' && (
        <Block>
          <Text>{t.gone}</Text>
        </Block>
      )}
    </>
  );
}
