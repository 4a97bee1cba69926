import { STATE_CONTACTS } from '@storm/core/county/contacts';
import type { NearShelter } from '@storm/core/evac/features';
import { passesFilter, type ShelterFilter } from '@storm/core/evac/shelters';
import { nearestShelterFor, shelterNeeds, sheltersFirstFor } from '@storm/core/evac/shelters-first';
import { evacuationStrings } from '@storm/strings/evacuation';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactNode } from 'react';
import { useNow } from '@/data/clock.ts';
import type { KnownSituation } from '@/features/situation/use-situation.ts';
import { Button } from '@/ui/button.tsx';
import { Chip } from '@/ui/choice.tsx';
import { Block, Section, Wrap } from '@/ui/layout.tsx';
import { LinkRow } from '@/ui/link.tsx';
import { Message } from '@/ui/message.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { DriveCaution } from './directions.tsx';
import { ShelterRow } from './feature-rows.tsx';
import { inventoryLine } from './statuses.tsx';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 12;
const NO_FILTER: ShelterFilter = { open: false, pets: false, specialNeeds: false };

export interface ShelterListProps {
  /** Nearest first. */
  shelters: NearShelter[];
  situation: KnownSituation;
  isCurrent: boolean;
}

export function ShelterList({ shelters, situation, isCurrent }: ShelterListProps): ReactNode {
  const { household, isTooLateToDrive: isTooLate } = situation;
  const conditions = { isCurrent, isTooLate };
  const t = useStrings(evacuationStrings);
  const now = useNow();
  const [filter, setFilter] = useState(NO_FILTER);
  const [count, setCount] = useState(FIRST_SHOWN);
  const needs = shelterNeeds(household);
  const best = nearestShelterFor(household, shelters, now);
  const isOpen = (shelter: NearShelter): boolean => passesFilter(shelter, { ...NO_FILTER, open: true }, now);
  const matching = shelters.filter((shelter) => shelter !== best && passesFilter(shelter, filter, now));
  // However many nearer ones are shut, one that is open is in view.
  const nearestOpen = best ? undefined : matching.find(isOpen);
  const shown = sheltersFirstFor(household, matching).filter(
    (shelter, index) => index < count || shelter === nearestOpen,
  );
  const surveyed = shown.find(({ statusBy }) => !statusBy);
  return (
    <Section title={t.shelters}>
      {(best || isTooLate) && (
        <Block>
          <DriveCaution situation={situation} />
          {best && <Text variant="legend">{t.nearestForYou}</Text>}
        </Block>
      )}
      {best && <ShelterRow shelter={best} {...conditions} />}
      <Block>
        {best && <Text variant="legend">{t.otherShelters}</Text>}
        {!best && shelters.some(isOpen) && <Text variant="strong">{t.noneForYou}</Text>}
        <Wrap>
          {(Object.keys(NO_FILTER) as (keyof ShelterFilter)[]).map((name) => (
            <Chip
              key={name}
              label={t.filters[name]}
              selected={filter[name]}
              onPress={() => setFilter({ ...filter, [name]: !filter[name] })}
            />
          ))}
        </Wrap>
        {needs.length > 0 && <Text variant="small">{needs.map((need) => t.shownFirst[need]).join(' ')}</Text>}
        {!conditions.isCurrent && <Text variant="small">{t.openUnchecked}</Text>}
      </Block>
      {(filter.specialNeeds || household.medicalPower) && (
        <LinkRow title={t.registry} detail={t.registryAdvice} url={STATE_CONTACTS.registryUrl} />
      )}
      {shown.map((shelter) => (
        <ShelterRow key={shelter.id} shelter={shelter} {...conditions} />
      ))}
      {matching.length === 0 && !best && (
        <Message icon={House} {...(shelters.length ? t.noMatch : t.noShelters)} />
      )}
      {surveyed && (
        <Block>
          <Text variant="small" ink="quietInk">
            {inventoryLine(surveyed, t)}
          </Text>
        </Block>
      )}
      {matching.length > shown.length && (
        <Button look="quiet" label={t.showMore} onPress={() => setCount(count + MORE_SHOWN)} />
      )}
    </Section>
  );
}
