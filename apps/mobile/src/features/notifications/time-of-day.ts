import { minuteOfDay } from '@storm/core/push/quiet-hours';
import { MINUTE } from '@storm/core/time';
import { formatClock } from '@storm/strings/format';

/** "22:00" as "10:00 PM". */
export const showTime = (timeOfDay: string): string =>
  formatClock(minuteOfDay(timeOfDay) * MINUTE, { timeZone: 'UTC' });

/**
 * The times that "10 pm", "10:30 p. m.", "1030pm" or "22.30" can mean, in the form "22:30".
 * "11" has two, since it may be morning or night, and what is no time has none.
 */
export function readTimes(typed: string): string[] {
  const [, hour, minute = '00', half] =
    /^(\d\d??)[:h]?(\d\d)?(?:([ap])m?)?$/.exec(typed.toLowerCase().replace(/[\s.]/g, '')) ?? [];
  if (!hour || Number(minute) > 59 || Number(hour) > (half ? 12 : 24)) return [];
  const [am, pm] = [Number(hour) % 12, (Number(hour) % 12) + 12];
  const isOf24 = hour.startsWith('0') || Number(hour) > 12;
  const hours = half ? [half === 'p' ? pm : am] : isOf24 ? [Number(hour) % 24] : [am, pm];
  return hours.map((each) => `${String(each).padStart(2, '0')}:${minute}`);
}
