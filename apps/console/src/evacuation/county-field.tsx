import type { County } from '@storm/florida/counties';
import type { ReactNode } from 'react';
import { useFormContext, type UseFormReturn } from 'react-hook-form';
import { SelectField } from '../ui/fields.tsx';

/** Zone A of one county is not zone A of the next, and neither is what stands there. */
export function pickCounty(setValue: UseFormReturn['setValue'], countyFips: string): void {
  setValue('countyFips', countyFips);
  setValue('zones', []);
  setValue('basis', undefined);
}

export function CountyField({ counties }: { counties: readonly County[] }): ReactNode {
  const { getValues, setValue } = useFormContext();
  const options = [
    { value: '', label: 'Choose a county' },
    ...counties.map(({ fips, name }) => ({ value: fips, label: name })),
  ];
  const onPick = (): void => pickCounty(setValue, getValues('countyFips'));
  return <SelectField name="countyFips" label="County" options={options} onPick={onPick} />;
}
