import type { ForecastDay, ForecastHour } from '@storm/core/forecast/forecast';
import { localTime } from '@storm/core/forecast/local-time';
import { roundChance } from '@storm/core/forecast/sky';
import { RADIUS, SPACE } from '@storm/design/tokens';
import { calendarStrings } from '@storm/strings/calendar';
import { forecastStrings } from '@storm/strings/forecast';
import { formatClockHour, hourWords } from '@storm/strings/forecast-wording';
import type { Reader } from '@storm/strings/format';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { NestedScrollView } from '@/platform/nested-scroll';
import { Icon } from '@/ui/icon.tsx';
import { Text, type TextProps } from '@/ui/text.tsx';
import { useColors, useTextScale } from '@/ui/theme.ts';
import { HOUR_VIEWS, type HourView, type ViewName } from './hour-views.ts';
import { isDark, skyGlyph } from './sky-glyph.ts';

/** In points, at the usual text size. */
const SIZES = { column: 50, line: 20, plot: 52, margin: 5 };
const MOST_TEXT_SCALE = 1.6;
/** A smaller chance is left to the rain view. */
const CHANCE_SHOWN_FROM = 20;
const UNKNOWN = '–';

const Figure = (props: TextProps): ReactNode => (
  <Text variant="small" maxFontSizeMultiplier={MOST_TEXT_SCALE} {...props} />
);

/** How high each hour stands in the plot, in points. */
function heightsOf(hours: readonly ForecastHour[], view: HourView): (number | null)[] {
  const values = hours.map((hour) => view.valueOf(hour));
  const [low, high] = view.rangeOf(values.filter((value) => value !== null));
  const floor = view.mark === 'line' ? SIZES.margin : 2;
  return values.map((value) =>
    value === null ? null : floor + ((value - low) / (high - low)) * (SIZES.plot - floor),
  );
}

/** This hour's stretch of the line. It stops short of an hour that is not known. */
function stretchOf([before, own, after]: (number | null | undefined)[], width: number): string {
  const halfway = (other: number | null | undefined, x: number): string[] =>
    typeof other === 'number' ? [`${x} ${SIZES.plot + SIZES.margin - (own! + other) / 2}`] : [];
  const middle = halfway(own, width / 2);
  // The middle is there twice, so that an hour with no neighbours is a dot.
  return `M${[...halfway(before, 0), ...middle, ...middle, ...halfway(after, width)].join('L')}`;
}

interface ColumnProps {
  hour: ForecastHour;
  view: ViewName;
  /** Of the hour before, this one and the next. */
  heights: (number | null | undefined)[];
  isFirst: boolean;
  isNight: boolean;
  scale: number;
  width: number;
  reader: Reader;
}

function HourColumn({ hour, view, heights, isFirst, isNight, scale, width, reader }: ColumnProps): ReactNode {
  const { ground, surface, ink, link, rule } = useColors();
  const plot = HOUR_VIEWS[view];
  const [value, height] = [plot.valueOf(hour), heights[1] ?? 0];
  const local = localTime(Date.parse(hour.time), reader.timeZone);
  const opensDay = local.hour === 0 && !isFirst;
  const chance = roundChance(hour.rainChance ?? 0);
  const line = { height: SIZES.line * scale };
  return (
    <View role="listitem" style={{ width, backgroundColor: isNight ? ground : surface }}>
      {opensDay && <View style={[styles.midnight, { backgroundColor: rule }]} />}
      <View accessible role="img" aria-label={hourWords(hour, reader)} style={styles.column}>
        <Figure
          variant={opensDay ? 'strong' : 'small'}
          ink={opensDay ? 'ink' : 'quietInk'}
          numberOfLines={1}
          style={[line, styles.time]}
        >
          {opensDay
            ? calendarStrings[reader.language].weekdays[new Date(local.day).getUTCDay()]!.slice(0, 3)
            : formatClockHour(hour.time, reader)}
        </Figure>
        <Icon glyph={skyGlyph(hour.sky, isNight)} />
        <View style={[line, styles.centred]}>
          {view === 'rain'
            ? hour.mayThunder && hour.sky !== 'storms' && <Icon glyph={Zap} size={14} filled />
            : chance >= CHANCE_SHOWN_FROM && <Figure ink="link">{`${chance}%`}</Figure>}
        </View>
        <View style={[styles.plot, { width, height: SIZES.plot + SIZES.margin + line.height }]}>
          <Figure variant="strong" style={{ marginBottom: height + (plot.mark === 'line' ? 3 : 0) }}>
            {value === null ? UNKNOWN : plot.format(value)}
          </Figure>
          {value !== null &&
            (plot.mark === 'bars' ? (
              <View style={[styles.bar, { height, backgroundColor: link }]} />
            ) : (
              <Svg width={width} height={SIZES.plot + SIZES.margin} style={styles.drawing}>
                <Path
                  d={stretchOf(heights, width)}
                  stroke={ink}
                  strokeWidth={2.5}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                  fill="none"
                />
              </Svg>
            ))}
        </View>
        <Figure ink="quietInk">{plot.noteOf(hour) ?? UNKNOWN}</Figure>
      </View>
    </View>
  );
}

export interface HourChartProps {
  hours: readonly ForecastHour[];
  /** For its sunrise and sunset. */
  day: ForecastDay | undefined;
  view: ViewName;
  reader: Reader;
}

/** A column for each hour, with nights shaded. A screen reader hears all of each hour, whichever view is drawn. */
export function HourChart({ hours, day, view, reader }: HourChartProps): ReactNode {
  const screen = useWindowDimensions();
  const scale = Math.min(MOST_TEXT_SCALE, useTextScale() * screen.fontScale);
  // On a phone the last column in view is cut in half, which shows that there are more.
  const room = screen.width - SPACE.s;
  const width = Math.round(room / (Math.round(room / (SIZES.column * scale)) - 0.5));
  const heights = heightsOf(hours, HOUR_VIEWS[view]);
  return (
    <NestedScrollView horizontal tabIndex={0}>
      <View role="list" aria-label={forecastStrings[reader.language].hoursTitle} style={styles.hours}>
        {hours.map((hour, at) => (
          <HourColumn
            key={hour.time}
            hour={hour}
            view={view}
            heights={[heights[at - 1], heights[at], heights[at + 1]]}
            isFirst={at === 0}
            isNight={isDark(hour.time, day)}
            scale={scale}
            width={width}
            reader={reader}
          />
        ))}
      </View>
    </NestedScrollView>
  );
}

const styles = StyleSheet.create({
  hours: { flexDirection: 'row', paddingHorizontal: SPACE.s },
  column: { alignItems: 'center', paddingVertical: SPACE.s },
  midnight: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  time: { marginBottom: SPACE.xs },
  centred: { justifyContent: 'center' },
  plot: { alignItems: 'center', justifyContent: 'flex-end', marginBottom: SPACE.xs },
  drawing: { position: 'absolute', bottom: 0 },
  bar: {
    position: 'absolute',
    bottom: 0,
    left: 6,
    right: 6,
    borderTopLeftRadius: RADIUS.tag,
    borderTopRightRadius: RADIUS.tag,
  },
});
