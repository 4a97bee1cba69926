import { HIGHEST_FLOOR, HomeKind, Household } from '@storm/core/places/household';
import { householdStrings } from '@storm/strings/household';
import { useState, type ReactNode } from 'react';
import { NamedChoice } from '@/ui/choice.tsx';
import { Footnote } from '@/ui/footnote.tsx';
import { Block } from '@/ui/layout.tsx';
import { TextField } from '@/ui/text-field.tsx';
import { useStrings } from '@/ui/wording.ts';
import { MemberRows, type HouseholdProps } from './member-rows.tsx';

function FloorField({ household, onChange }: HouseholdProps): ReactNode {
  const t = useStrings(householdStrings);
  const [typed, setTyped] = useState(String(household.floor ?? ''));
  const floorIn = (text: string): number | undefined => Household.shape.floor.safeParse(Number(text)).data;
  function type(text: string): void {
    setTyped(text);
    onChange((others) => ({ ...others, floor: floorIn(text) }));
  }
  return (
    <TextField
      label={t.floor}
      inputMode="numeric"
      maxLength={String(HIGHEST_FLOOR).length}
      value={typed}
      onChangeText={type}
      error={typed && !floorIn(typed) ? t.badFloor(HIGHEST_FLOOR) : undefined}
    />
  );
}

/** Every question can be left open, and each answer takes effect as it is given. */
export function HouseholdForm(props: HouseholdProps): ReactNode {
  const t = useStrings(householdStrings);
  const { household, onChange } = props;
  const notSaid = { value: undefined, label: t.notSaid };
  return (
    <>
      <Block>
        <NamedChoice<HomeKind | undefined>
          label={t.kindOfHome}
          options={[...HomeKind.options.map((value) => ({ value, label: t.homes[value] })), notSaid]}
          value={household.home}
          onChange={(home) =>
            onChange((others) => ({
              ...others,
              home,
              floor: home === 'apartment' ? others.floor : undefined,
            }))
          }
        />
        {household.home === 'apartment' && <FloorField {...props} />}
      </Block>
      <MemberRows {...props} />
      <Block>
        <NamedChoice<boolean | undefined>
          label={t.car}
          options={[{ value: true, label: t.hasCar }, { value: false, label: t.noCar }, notSaid]}
          value={household.hasCar}
          onChange={(hasCar) => onChange((others) => ({ ...others, hasCar }))}
        />
      </Block>
      <Footnote>{t.privacy}</Footnote>
    </>
  );
}
