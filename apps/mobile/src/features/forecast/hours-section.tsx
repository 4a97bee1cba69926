import type { Forecast } from '@storm/core/forecast/forecast';
import { SPACE } from '@storm/design/tokens';
import { forecastStrings } from '@storm/strings/forecast';
import { joinPhrases, sunWords } from '@storm/strings/forecast-wording';
import type { Reader } from '@storm/strings/format';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '@/ui/choice.tsx';
import { Footnote } from '@/ui/footnote.tsx';
import { Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { HourChart } from './hour-chart.tsx';
import { firstViewOf, VIEW_NAMES, type ViewName } from './hour-views.ts';

export function HoursSection({
  forecast: { hours, days },
  reader,
}: {
  forecast: Forecast;
  reader: Reader;
}): ReactNode {
  const t = forecastStrings[reader.language];
  const [chosen, choose] = useState<ViewName>();
  const view = chosen ?? firstViewOf(hours);
  const nextDaylight = days.find(({ sunset }) => sunset && Date.parse(sunset) > reader.now);
  return (
    <Section title={t.hoursTitle}>
      {hours.length ? (
        <>
          <View style={styles.views}>
            <Choice
              label={t.hoursTitle}
              options={VIEW_NAMES.map((value) => ({ value, label: t.views[value] }))}
              value={view}
              onChange={choose}
            />
          </View>
          <HourChart hours={hours} day={days[0]} view={view} reader={reader} />
          <Footnote>{joinPhrases(t.keys[view], nextDaylight && sunWords(nextDaylight, reader))}</Footnote>
        </>
      ) : (
        <Row title={t.noHours} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s } });
