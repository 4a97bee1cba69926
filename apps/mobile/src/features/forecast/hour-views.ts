import type { ForecastHour } from '@storm/core/forecast/forecast';
import { roundChance } from '@storm/core/forecast/sky';
import { formatDegrees, formatInches } from '@storm/strings/forecast-wording';

export const VIEW_NAMES = ['temperature', 'rain', 'wind'] as const;
export type ViewName = (typeof VIEW_NAMES)[number];

/** One way to draw the hours. */
export interface HourView {
  mark: 'line' | 'bars';
  valueOf(hour: ForecastHour): number | null;
  format(value: number): string;
  /** The smaller figure under the plot. */
  noteOf(hour: ForecastHour): string | undefined;
  /** The values at the plot's bottom and top. They are never close, so that a calm day looks calm. */
  rangeOf(values: number[]): [low: number, high: number];
}

export const HOUR_VIEWS: Record<ViewName, HourView> = {
  temperature: {
    mark: 'line',
    valueOf: ({ temperatureF }) => temperatureF,
    format: formatDegrees,
    noteOf: ({ feelsLikeF }) => (feelsLikeF === null ? undefined : formatDegrees(feelsLikeF)),
    rangeOf: (values) => [Math.min(...values), Math.max(...values, Math.min(...values) + 12)],
  },
  rain: {
    mark: 'bars',
    valueOf: ({ rainChance }) => (rainChance === null ? null : roundChance(rainChance)),
    format: (percent) => `${percent}%`,
    noteOf: ({ rainInches }) =>
      rainInches === null ? undefined : rainInches ? formatInches(rainInches) : '0',
    rangeOf: () => [0, 100],
  },
  wind: {
    mark: 'line',
    valueOf: ({ windMph }) => windMph,
    format: String,
    noteOf: ({ gustMph }) => gustMph?.toString(),
    rangeOf: (values) => [0, Math.max(...values, 30)],
  },
};

/** What matters most in these hours. */
export function firstViewOf(hours: readonly ForecastHour[]): ViewName {
  return hours.some(({ windMph }) => (windMph ?? 0) >= 39) ? 'wind' : 'temperature';
}
