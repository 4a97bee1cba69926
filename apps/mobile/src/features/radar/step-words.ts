import { siteById } from '@storm/core/radar/sites';
import type { Step } from '@storm/core/radar/timeline';
import { HOUR, MINUTE } from '@storm/core/time';
import type { FrameStatus } from '@storm/map-style/layers/frame-loading';
import { calendarStrings } from '@storm/strings/calendar';
import { formatAge, formatWhen, type Reader } from '@storm/strings/format';
import { radarStrings } from '@storm/strings/radar';
import type { PictureWords } from './picture-words.ts';

/** In hours all the way to 48, where `formatSpan` would turn to days. */
function formatLead(ms: number, { language }: Reader): string {
  const { minutes, hours } = calendarStrings[language];
  return ms < HOUR ? minutes(Math.ceil(ms / MINUTE)) : hours(Math.round(ms / HOUR));
}

/** A frame's time, and under it how old or how far ahead it is and where it came from. */
export function describeStep(
  { frame, validAt, direction }: Step,
  reader: Reader,
): { when: string; detail: string } {
  const t = radarStrings[reader.language];
  const when = formatWhen(validAt, reader);
  if (direction === 'future') {
    const maker = frame.model === 'nowcast' ? t.nowcast : t.model(frame.model ?? '');
    return { when, detail: `${t.ahead(formatLead(validAt - reader.now, reader))}, ${maker}` };
  }
  if (frame.layer === 'satellite') return { when, detail: `${formatAge(validAt, reader)}, ${t.satellite}` };
  const radar = frame.site ? siteById(frame.site).name : frame.provider === 'baron' ? 'Baron' : t.national;
  const picture = frame.product === 'velocity' ? t.windOf(radar) : radar;
  return { when, detail: `${formatAge(validAt, reader)}, ${picture}` };
}

/** What happens next when a frame did not load, and how to read the map meanwhile. */
export function describeFailure(
  { showsTime }: Extract<FrameStatus, { state: 'failed' }>,
  t: PictureWords,
  reader: Reader,
): string {
  return `${t.tryingAgain} ${showsTime ? t.mapShows(formatWhen(showsTime, reader)) : t.unavailableDetail}`;
}

/** Stands in for a frame's time and age where there is one line for them. Undefined once it has loaded. */
export function describeMissing(status: FrameStatus, t: PictureWords, reader: Reader): string | undefined {
  if (status.state === 'failed') return `${t.radarDidNotLoad} ${describeFailure(status, t, reader)}`;
  return status.state === 'loading' ? t.loading : undefined;
}
