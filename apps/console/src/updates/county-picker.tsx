import { COUNTIES } from '@storm/florida/counties';
import { X } from 'lucide-react';
import { useId, type ReactNode } from 'react';
import { toggled } from '../ui/fields.tsx';

export function CountyPicker({
  chosen,
  onChange,
}: {
  chosen: string[];
  onChange: (counties: string[]) => void;
}): ReactNode {
  const id = useId();
  return (
    <>
      <div className="buttons">
        {COUNTIES.filter(({ fips }) => chosen.includes(fips)).map(({ fips, name }) => (
          <button
            key={fips}
            type="button"
            className="chip"
            aria-label={`Remove ${name}`}
            onClick={() => onChange(toggled(chosen, fips))}
          >
            {name} <X aria-hidden />
          </button>
        ))}
      </div>
      <details className="rows">
        <summary id={id}>Click counties on the map, or choose from the list</summary>
        <fieldset className="county-list" aria-labelledby={id}>
          {COUNTIES.map(({ fips, name }) => (
            <label key={fips}>
              <input
                type="checkbox"
                checked={chosen.includes(fips)}
                onChange={() => onChange(toggled(chosen, fips))}
              />
              {name}
            </label>
          ))}
        </fieldset>
      </details>
    </>
  );
}
