import type { Motion } from '@storm/core/cells/cell';
import type { TrackedCell } from '@storm/core/console/desk';
import { CellJudgement } from '@storm/core/console/edit';
import { formatDirection } from '@storm/strings/format';
import { useEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { EditForm } from '../edits/edit-form.tsx';
import { Choice, NumberField } from '../ui/fields.tsx';

interface CellProps {
  cell: TrackedCell;
  /** Gets the track as it is typed, or null for the algorithm's, so that the map can show it. */
  onTrack: (motion: Motion | null) => void;
}

export function describeMotion(motion: Motion | null): string {
  if (!motion) return 'Motion unknown';
  return `Moving ${formatDirection(motion.headingDegrees, { language: 'en' })} at ${Math.round(motion.speedKt)} kt`;
}

function Judgement({ cell, onTrack }: CellProps): ReactNode {
  const { field: hidden } = useController({ name: 'hidden' });
  const { field: motion } = useController({ name: 'motion' });
  const { headingDegrees, speedKt } = motion.value ?? {};
  const isComplete = Number.isFinite(headingDegrees) && Number.isFinite(speedKt);
  useEffect(
    () => onTrack(isComplete ? { headingDegrees, speedKt } : null),
    [onTrack, isComplete, headingDegrees, speedKt],
  );

  function choose(track: Motion | null, isHidden: boolean): void {
    motion.onChange(track);
    hidden.onChange(isHidden);
  }
  const tracked = {
    headingDegrees: Math.round(cell.motion?.headingDegrees ?? 0),
    speedKt: Math.round(cell.motion?.speedKt ?? 0),
  };
  const radio = { type: 'radio', name: 'judgement' };
  return (
    <>
      <fieldset className="field">
        <legend>Your judgement</legend>
        <div className="choices">
          <Choice
            {...radio}
            label="Add a note"
            checked={!motion.value && !hidden.value}
            onChange={() => choose(null, false)}
          />
          <Choice
            {...radio}
            label="Correct the track"
            checked={Boolean(motion.value)}
            onChange={() => choose(tracked, false)}
          />
          <Choice
            {...radio}
            label="Hide as false"
            checked={hidden.value}
            onChange={() => choose(null, true)}
          />
        </div>
      </fieldset>
      {motion.value && (
        <div className="pair">
          <NumberField
            name="motion.headingDegrees"
            label="Moving toward (degrees)"
            hint={isComplete ? describeMotion(motion.value) : undefined}
          />
          <NumberField name="motion.speedKt" label="Speed (knots)" />
        </div>
      )}
      {hidden.value && (
        <p>The cell leaves the app and sends no radar pushes. Official warnings for it stay.</p>
      )}
    </>
  );
}

export function CellForm({ onDone, ...props }: CellProps & { onDone: () => void }): ReactNode {
  const blank = {
    kind: 'cell',
    subjectId: props.cell.id,
    note: '',
    motion: null,
    hidden: false,
    lastsHours: 0.5,
  } as const;
  return (
    <EditForm schema={CellJudgement} blank={blank} onDone={onDone}>
      <Judgement {...props} />
    </EditForm>
  );
}
