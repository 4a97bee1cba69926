import { minuteOfDay } from '@storm/core/push/quiet-hours';
import { MINUTE } from '@storm/core/time';
import { formatClock } from '@storm/strings/format';

/** "22:00" as "10:00 PM". */
export const showTime = (timeOfDay: string): string =>
  formatClock(minuteOfDay(timeOfDay) * MINUTE, { timeZone: 'UTC' });

/** Reads "10 pm", "10:30 p. m.", "1030pm" or "22.30" into the form "22:30". Without AM or PM the clock has 24 hours. */
export function readTime(typed: string): string | undefined {
  const [, hour, minute = '00', half] =
    /^(\d\d??)[:h]?(\d\d)?(?:([ap])m?)?$/.exec(typed.toLowerCase().replace(/[\s.]/g, '')) ?? [];
  if (!hour || Number(minute) > 59 || Number(hour) > (half ? 12 : 24)) return undefined;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour) % 24;
  return `${String(hours).padStart(2, '0')}:${minute}`;
}
