import { groupBy } from '@storm/core/group-by';
import { DAY, floorTo, MINUTE, toInstant } from '@storm/core/time';
import { formatClock } from '@storm/strings/format';
import { useId, useMemo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useNow } from '../data/queries.ts';
import { SelectField } from '../ui/fields.tsx';

const STEP_MS = 30 * MINUTE;
const AHEAD_MS = 5 * DAY;

/** The coming half hours by day. One that was chosen stays, even once it has passed. */
function timesByDay(from: number, chosen: string | null, timeZone: string): Map<string, string[]> {
  const days = new Intl.DateTimeFormat('en-US', {
    weekday: 'long',
    month: 'short',
    day: 'numeric',
    timeZone,
  });
  const coming = Array.from({ length: AHEAD_MS / STEP_MS }, (_, step) => from + step * STEP_MS)
    // People take "12:00 AM Thursday" for the end of Thursday, and would leave a day late.
    .map((time) => toInstant(formatClock(time, { timeZone }) === '12:00 AM' ? time - MINUTE : time));
  const times = [...new Set(chosen ? [chosen, ...coming] : coming)].sort();
  return groupBy(times, (time) => days.format(new Date(time)));
}

/** A day and a time by the county's clock, which in the Panhandle is not the desk's. */
export function DeadlineField({ timeZone }: { timeZone: string }): ReactNode {
  const id = useId();
  const { field } = useController({ name: 'deadline' });
  const deadline: string | null = field.value;
  const from = floorTo(useNow(), STEP_MS) + STEP_MS;
  const days = useMemo(() => timesByDay(from, deadline, timeZone), [from, deadline, timeZone]);
  const [day = '', times] = [...days].find(([, own]) => own.includes(deadline ?? '')) ?? [];
  const clockOf = (time: string): string => formatClock(time, { timeZone }, { zone: true });

  function pickDay(picked: string): void {
    const own = days.get(picked) ?? [];
    const wanted = deadline ? clockOf(deadline) : '12:00 PM';
    field.onChange(own.find((time) => clockOf(time).startsWith(wanted)) ?? own[0] ?? null);
  }
  return (
    <div className="pair">
      <div className="field">
        <label htmlFor={id}>Deadline</label>
        <select id={id} value={day} onChange={({ target }) => pickDay(target.value)}>
          <option value="">None, or as in the instructions</option>
          {[...days.keys()].map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </div>
      {times && (
        <SelectField
          name="deadline"
          label="Be out by"
          options={times.map((value) => ({ value, label: clockOf(value) }))}
        />
      )}
    </div>
  );
}
