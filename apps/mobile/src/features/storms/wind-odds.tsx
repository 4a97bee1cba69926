import type { SavedLocation } from '@storm/core/places/place';
import { arrivalAhead } from '@storm/core/storms/arrival';
import { couldAffect, type ForecastImpact } from '@storm/core/storms/forecast-impact';
import type { OfficialArrival } from '@storm/core/storms/impact';
import type { Edition, Storm } from '@storm/core/storms/storm';
import { WIND_THRESHOLD_MPH, WIND_THRESHOLDS_KT, type WindThresholdKt } from '@storm/core/storms/strength';
import { leadingBands } from '@storm/core/storms/wind-bands';
import { WIND_COLORS } from '@storm/map-style/layers/storm-look';
import { capitalized, formatMiles } from '@storm/strings/format';
import { stormImpactStrings } from '@storm/strings/storm-impact';
import { arrivalSpan, chanceBand } from '@storm/strings/storm-wording';
import { stormStrings } from '@storm/strings/storms';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Footnote } from '@/ui/footnote.tsx';
import { Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { useWindBands } from './guidance.ts';

interface OddsProps {
  storm: Storm;
  place: SavedLocation;
  impact: ForecastImpact;
}

/** The center leaves out a wind speed whose chance is below this. */
const LEAST_LISTED_PERCENT = { 34: 3, 50: 3, 64: 1 };
const SAME_TOWN_KM = 8;

interface ChanceRowsProps {
  /** The chance in words, and how far to draw its bar. */
  chanceOf: (kt: WindThresholdKt) => { figure: string; percent: number };
  where: string;
  edition: Edition;
}

function ChanceRows({ chanceOf, where, edition }: ChanceRowsProps): ReactNode {
  const [t, { center, advisory }] = [useStrings(stormImpactStrings), useStrings(stormStrings)];
  return (
    <Section title={t.chances}>
      {WIND_THRESHOLDS_KT.map((kt) => {
        const { figure, percent } = chanceOf(kt);
        return (
          <View key={kt}>
            <Row title={t.windNames[kt]} detail={t.orMore(WIND_THRESHOLD_MPH[kt])} figure={figure} />
            <View style={[styles.bar, { width: `${percent}%`, backgroundColor: WIND_COLORS[kt] }]} />
          </View>
        );
      })}
      <Footnote>{`${where}. ${center}, ${advisory(edition.advisory)}.`}</Footnote>
    </Section>
  );
}

function WindChances({ storm, place, impact }: OddsProps): ReactNode {
  const [t, { language, now }] = [useStrings(stormImpactStrings), useReader(place.timeZone)];
  const bands = leadingBands({ chances: impact.chances, bands: useWindBands(storm, place) }, now);
  if (bands) {
    const { percent, isShared } = bands;
    return (
      <ChanceRows
        chanceOf={(kt) => ({
          figure: chanceBand(percent[kt], language),
          percent: (percent[kt].from + percent[kt].to) / 2,
        })}
        where={`${t.chancesHere(place.name)}${isShared ? `, ${t.allStorms}` : ''}`}
        edition={bands}
      />
    );
  }
  const { windChances } = storm;
  if (!impact.chances || !windChances) {
    return (
      couldAffect(impact) && (
        <Section title={t.chances}>
          <Footnote>{windChances ? t.chancesUnlisted(place.name) : t.chancesUnread}</Footnote>
        </Section>
      )
    );
  }
  const { name, distanceKm, percent } = impact.chances;
  const where = distanceKm < SAME_TOWN_KM ? t.chancesHere(name) : t.chancesFor(name, formatMiles(distanceKm));
  return (
    <ChanceRows
      chanceOf={(kt) => ({
        figure: percent[kt] === null ? t.under(LEAST_LISTED_PERCENT[kt]) : `${percent[kt]}%`,
        percent: percent[kt] ?? 0,
      })}
      where={where}
      edition={windChances}
    />
  );
}

function ArrivalTimes({ arrival, place }: { arrival: OfficialArrival; place: SavedLocation }): ReactNode {
  const [t, { center, advisory }] = [useStrings(stormImpactStrings), useStrings(stormStrings)];
  const reader = useReader(place.timeZone);
  return (
    <Section title={t.arrival}>
      {(['earliest', 'mostLikely'] as const).map(
        (kind) =>
          arrival[kind] && (
            <Row
              key={kind}
              legend={t.arrivals[kind]}
              title={capitalized(arrivalSpan(arrival[kind], reader))}
            />
          ),
      )}
      <Footnote>{`${t.ifTheyCome} ${center}, ${advisory(arrival.advisory)}.`}</Footnote>
    </Section>
  );
}

/** The hurricane center's own figures for a place: how likely its winds are, and when they would come. */
export function WindOdds(props: OddsProps): ReactNode {
  const arrival = arrivalAhead(props.impact);
  return (
    <>
      <WindChances {...props} />
      {arrival && <ArrivalTimes arrival={arrival} place={props.place} />}
    </>
  );
}

const styles = StyleSheet.create({ bar: { position: 'absolute', left: 0, bottom: 0, height: 5 } });
