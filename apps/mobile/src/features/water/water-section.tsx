import type { SavedLocation } from '@storm/core/places/place';
import type { RainHour } from '@storm/core/water/rain';
import type { WaterReply } from '@storm/core/water/reply';
import { ZOOM } from '@storm/map-style/camera';
import { formatMiles, type Reader } from '@storm/strings/format';
import { waterStrings } from '@storm/strings/water';
import { phraseMissing, tideDoubts, tideSource } from '@storm/strings/water-wording';
import type { ReactNode } from 'react';
import { showOnMap } from '@/features/map-state/selection.ts';
import { Footnote } from '@/ui/footnote.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Loading } from '@/ui/message.tsx';
import { Row } from '@/ui/row.tsx';
import { FreshnessStrip } from '@/ui/strip.tsx';
import { Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { RainRows } from './rain-rows.tsx';
import { RiverFacts } from './river-facts.tsx';
import { StormTideSigns } from './storm-tide-signs.tsx';
import { TideChart } from './tide-chart.tsx';
import { NextHighTideRow, TideWords } from './tide-report.tsx';
import { useWater } from './water-data.ts';

interface Props {
  water: WaterReply;
  place: SavedLocation;
  reader: Reader;
}

function TideRows({ water, place, reader }: Props): ReactNode {
  const { surface, rule } = useColors();
  const { tide } = water;
  const [missing, doubts] = [phraseMissing(water, reader).tide, tideDoubts(water, reader).join(' ')];
  if (!tide) return missing && <Row title={missing} detail={doubts} />;
  return (
    <>
      <Block style={{ backgroundColor: surface, borderColor: rule, borderBottomWidth: 1 }}>
        <TideWords gauge={tide} source={tideSource(tide, reader)} reader={reader} />
        {doubts ? <Text variant="strong">{doubts}</Text> : null}
        <TideChart tide={tide} reader={reader} />
        <StormTideSigns tide={tide} place={place} reader={reader} />
      </Block>
      <NextHighTideRow tide={tide} reader={reader} />
    </>
  );
}

function RiverRows({ water, reader }: Omit<Props, 'place'>): ReactNode {
  const missing = phraseMissing(water, reader).rivers;
  if (missing) return <Row title={missing} />;
  return water.rivers.map((river) => (
    <Row
      key={river.id}
      title={river.name}
      figure={formatMiles(river.distanceKm)}
      onPress={() =>
        showOnMap({
          view: { centre: river, zoom: ZOOM.region },
          selection: { kind: 'gauge', id: river.id },
          layer: 'gauges',
        })
      }
    >
      <RiverFacts gauge={river} reader={reader} variant="small" />
    </Row>
  ));
}

/** The tide, the rivers and the rain at a place. `hours` is its forecast. It asks the server only while mounted. */
export function WaterSection({
  place,
  hours = [],
}: {
  place: SavedLocation;
  hours?: readonly RainHour[];
}): ReactNode {
  const [t, reader] = [useStrings(waterStrings), useReader(place.timeZone)];
  const reply = useWater(place);
  const water = reply.data;
  if (water?.isCovered === false) {
    return (
      <Section title={t.title}>
        <Row title={t.notCovered} />
      </Section>
    );
  }
  return (
    <Section title={t.title}>
      <FreshnessStrip of={reply} />
      {water && <TideRows water={water} place={place} reader={reader} />}
      {water && <RiverRows water={water} reader={reader} />}
      {!water && reply.loading ? (
        <Loading />
      ) : (
        <RainRows fallen={water?.rain ?? null} forecast={hours} reader={reader} />
      )}
      {water && <Footnote>{t.footnote}</Footnote>}
    </Section>
  );
}
