import type { ForecastDay } from '@storm/core/forecast/forecast';
import { isTropical } from '@storm/core/forecast/sky';
import { SPACE } from '@storm/design/tokens';
import { forecastStrings } from '@storm/strings/forecast';
import {
  dayFacts,
  dayName,
  formatDegrees,
  joinPhrases,
  skyWords,
  temperatureWords,
} from '@storm/strings/forecast-wording';
import type { Reader } from '@storm/strings/format';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LanguageNote } from '@/ui/bulletin.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Block, Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { Tag } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useColors, useScreenLayout } from '@/ui/theme.ts';
import { skyGlyph } from './sky-glyph.ts';

interface DayProps {
  day: ForecastDay;
  reader: Reader;
}

const degreesOrDash = (degrees: number | null): string => (degrees === null ? '–' : formatDegrees(degrees));

function DayDetails({ day, reader }: DayProps): ReactNode {
  const t = forecastStrings[reader.language];
  const { ground, rule } = useColors();
  const worded = day.periods.filter(({ text }) => text);
  return (
    <Block style={[styles.details, { backgroundColor: ground, borderColor: rule }]}>
      <View>
        {dayFacts(day, reader).map((fact) => (
          <Text key={fact}>{fact}</Text>
        ))}
      </View>
      {worded.length > 0 && <LanguageNote />}
      {worded.map(({ start, isDaytime, text }) => (
        <View key={start}>
          <Text variant="legend" ink="quietInk">
            {isDaytime ? t.daytime : t.night}
          </Text>
          <Text lang="en">{text}</Text>
        </View>
      ))}
    </Block>
  );
}

function DayRow({ day, reader }: DayProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { cramped } = useScreenLayout();
  const [sky, temperatures] = [skyWords(day, reader), joinPhrases(...temperatureWords(day, reader))];
  const marker = (
    <View style={styles.end}>
      {!cramped && temperatures !== '' && (
        <View accessible role="img" aria-label={temperatures} style={styles.end}>
          <Text variant="heading" style={styles.degrees}>
            {degreesOrDash(day.highF)}
          </Text>
          <Text ink="quietInk" style={styles.degrees}>
            {degreesOrDash(day.lowF)}
          </Text>
        </View>
      )}
      <Icon glyph={open ? ChevronUp : ChevronDown} size={20} ink="quietInk" />
    </View>
  );
  return (
    <>
      <Row
        icon={skyGlyph(day.sky, !day.periods[0]?.isDaytime)}
        title={dayName(day, reader)}
        detail={joinPhrases(!isTropical(day.sky) && sky, cramped && temperatures)}
        marker={marker}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      >
        {isTropical(day.sky) && <Tag tone="watch" label={sky} sentence />}
      </Row>
      {open && <DayDetails day={day} reader={reader} />}
    </>
  );
}

export function DaysSection({ days, reader }: { days: readonly ForecastDay[]; reader: Reader }): ReactNode {
  const t = forecastStrings[reader.language];
  return (
    <Section title={t.daysTitle}>
      {days.length ? (
        days.map((day) => <DayRow key={day.date} day={day} reader={reader} />)
      ) : (
        <Row title={t.noDays} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  end: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  degrees: { minWidth: 34, textAlign: 'right' },
  details: { borderBottomWidth: 1 },
});
