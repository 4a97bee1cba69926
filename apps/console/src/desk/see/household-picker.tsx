import type { Language } from '@storm/core/language';
import type { Household } from '@storm/core/places/household';
import { householdStrings } from '@storm/strings/household';
import { useId, type ReactNode } from 'react';

export interface Viewer {
  household: Household;
  language: Language;
}

const { homes } = householdStrings.en;

/** Of a floor, the advice asks only whether it is the ground floor. */
const HOMES: ({ label: string } & Pick<Household, 'home' | 'floor'>)[] = [
  { label: 'Not said' },
  { label: homes.house, home: 'house' },
  { label: 'Ground-floor apartment', home: 'apartment', floor: 1 },
  { label: 'Upstairs apartment', home: 'apartment', floor: 2 },
  { label: homes.mobile, home: 'mobile' },
  { label: homes.boat, home: 'boat' },
];

const LANGUAGES: Record<Language, string> = { en: 'English', es: 'Spanish', ht: 'Creole' };

const TRAITS = [
  { label: 'No car', field: 'hasCar', value: false },
  { label: 'Pets', field: 'pets', value: 1 },
  { label: 'Medical device', field: 'medicalPower', value: true },
] as const;

export function HouseholdPicker({
  viewer,
  onChange,
}: {
  viewer: Viewer;
  onChange: (viewer: Viewer) => void;
}): ReactNode {
  const id = useId();
  const { household, language } = viewer;
  const change = (part: Household): void => onChange({ language, household: { ...household, ...part } });
  const moveTo = ({ home, floor }: Household): void => change({ home, floor });
  return (
    <div className="household">
      <div className="field">
        <label htmlFor={`${id}-home`}>Kind of home</label>
        <select id={`${id}-home`} onChange={({ target }) => moveTo(HOMES[target.selectedIndex]!)}>
          {HOMES.map(({ label }) => (
            <option key={label}>{label}</option>
          ))}
        </select>
      </div>
      <div className="field">
        <label htmlFor={`${id}-language`}>Language</label>
        <select
          id={`${id}-language`}
          value={language}
          onChange={({ target }) => onChange({ household, language: target.value as Language })}
        >
          {Object.entries(LANGUAGES).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </div>
      <div className="ticks">
        {TRAITS.map(({ label, field, value }) => (
          <label key={field}>
            <input
              type="checkbox"
              checked={household[field] === value}
              onChange={({ target }) => change({ [field]: target.checked ? value : undefined })}
            />
            {label}
          </label>
        ))}
      </div>
    </div>
  );
}
