import { lengthOf } from '@storm/core/console/text';
import type { Tone } from '@storm/design/tokens';
import { CircleAlert } from 'lucide-react';
import { useEffect, useId, type InputHTMLAttributes, type ReactNode, type Ref } from 'react';
import { useController } from 'react-hook-form';
import { colorsOf } from './signs.tsx';

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

export interface Option {
  value: string | number | boolean | null;
  label: string;
  detail?: string;
  /** It is then a sign of that colour once chosen. */
  tone?: Tone;
}

export function FieldError({ id, message }: { id?: string; message: string | undefined }): ReactNode {
  return (
    message && (
      <p id={id} className="field-error" role="alert">
        <CircleAlert aria-hidden /> {message}
      </p>
    )
  );
}

/** Ties a control to its form value, its hint and its error. */
function useField({ name, hint }: FieldProps) {
  const id = useId();
  const { field, fieldState } = useController({ name });
  const notes = (
    <div id={`${id}-notes`} className="field-notes">
      {hint && <p className="quiet">{hint}</p>}
      <FieldError message={fieldState.error?.message} />
    </div>
  );
  return {
    id,
    field,
    notes,
    aria: { 'aria-describedby': `${id}-notes`, 'aria-invalid': fieldState.invalid },
  };
}

type TextProps = FieldProps & { most?: number; rows?: number; lead?: ReactNode } & Pick<
    InputHTMLAttributes<unknown>,
    'type' | 'lang' | 'autoComplete' | 'inputMode' | 'autoCapitalize' | 'spellCheck'
  >;

/** It counts up to `most` but never cuts: a paste that is too long stays whole, with an error. */
export function TextField({ name, label, hint, most, rows, lead, ...attributes }: TextProps): ReactNode {
  const { id, field, notes, aria } = useField({ name, label, hint });
  const control = { id, autoComplete: 'off', ...field, ...aria, ...attributes };
  const length = lengthOf(field.value);
  return (
    <div className="field">
      <div className="field-head">
        <label htmlFor={id}>{label}</label>
        {most && length > most / 2 && (
          <span className={length > most ? 'danger' : 'quiet'}>
            {length} of {most}
          </span>
        )}
      </div>
      {lead}
      {rows ? <textarea rows={rows} {...control} /> : <input {...control} />}
      {notes}
    </div>
  );
}

export function NumberField(props: FieldProps): ReactNode {
  const { id, field, notes, aria } = useField(props);
  return (
    <div className="field">
      <label htmlFor={id}>{props.label}</label>
      <input
        id={id}
        type="number"
        {...field}
        {...aria}
        value={Number.isNaN(field.value) ? '' : field.value}
        onChange={({ target }) => field.onChange(target.valueAsNumber)}
      />
      {notes}
    </div>
  );
}

export function SelectField({
  options,
  onPick,
  ...props
}: FieldProps & { options: Option[]; onPick?: () => void }): ReactNode {
  const { id, field, notes, aria } = useField(props);
  return (
    <div className="field">
      <label htmlFor={id}>{props.label}</label>
      <select
        id={id}
        {...field}
        {...aria}
        value={String(field.value)}
        onChange={({ target }) => {
          field.onChange(options[target.selectedIndex]!.value);
          onPick?.();
        }}
      >
        {options.map(({ value, label }) => (
          <option key={label} value={String(value)}>
            {label}
          </option>
        ))}
      </select>
      {notes}
    </div>
  );
}

type ChoiceProps = Pick<Option, 'label' | 'detail' | 'tone'> &
  InputHTMLAttributes<HTMLInputElement> & { ref?: Ref<HTMLInputElement> };

/** A radio button or check box with its whole plate as the target. */
export function Choice({ label, detail, tone, ...input }: ChoiceProps): ReactNode {
  return (
    <label
      className={tone ? 'choice toned' : 'choice'}
      style={tone && (input.checked ? colorsOf(tone) : { borderLeftColor: colorsOf(tone).backgroundColor })}
    >
      <input {...input} />
      <span>
        <b>{label}</b> {detail && <small>{detail}</small>}
      </span>
    </label>
  );
}

export const toggled = <Item,>(list: readonly Item[], item: Item): Item[] =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

/** One of the options, or with `many` a list of them. Only what is on offer counts: a box that goes is unticked. */
export function ChoiceField({
  options,
  many,
  ...props
}: FieldProps & { options: Option[]; many?: boolean }): ReactNode {
  const { id, field, notes, aria } = useField(props);
  useEffect(() => {
    const visible =
      many && field.value.filter((chosen: unknown) => options.some(({ value }) => value === chosen));
    if (visible && visible.length < field.value.length) field.onChange(visible);
  });
  if (!options.length && !props.hint) return null;
  return (
    <fieldset className="field" aria-describedby={aria['aria-describedby']}>
      <legend>{props.label}</legend>
      <div className="choices">
        {options.map(({ value, ...words }, index) => (
          <Choice
            key={words.label}
            {...words}
            ref={index === 0 ? field.ref : undefined}
            name={id}
            type={many ? 'checkbox' : 'radio'}
            checked={many ? field.value.includes(value) : field.value === value}
            onChange={() => field.onChange(many ? toggled(field.value, value) : value)}
          />
        ))}
      </div>
      {notes}
    </fieldset>
  );
}

function nameHours(hours: number): string {
  if (hours < 1) return `${hours * 60} minutes`;
  if (hours >= 48) return `${hours / 24} days`;
  return hours === 1 ? '1 hour' : `${hours} hours`;
}

const DURATIONS_HOURS = [0.5, 1, 2, 3, 6, 12, 24, 48, 72, 168];

export function durationsUpTo(mostHours: number): Option[] {
  return DURATIONS_HOURS.filter((hours) => hours <= mostHours).map((value) => ({
    value,
    label: nameHours(value),
  }));
}
