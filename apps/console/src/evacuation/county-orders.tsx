// What the forms of an order and of a lifting share: the county, and who in it can be chosen.
import type { CountyOrders } from '@storm/core/console/order';
import type { Directive, Group } from '@storm/core/orders/order';
import { isSameGroup, isToLeave } from '@storm/core/orders/standing';
import { SECOND } from '@storm/core/time';
import { countyByFips } from '@storm/florida/counties';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useSearchParams } from 'wouter';
import { pickCounty } from './county-field.tsx';
import { request } from '../data/api.ts';
import { ChoiceField, type Option } from '../ui/fields.tsx';
import { useBasis } from '../ui/use-draft.ts';

/** The orders of the form's county, which are also its basis. A link can name the county. */
export function useCountyOrders(): UseQueryResult<CountyOrders> {
  const form = useFormContext();
  const { getValues, setValue } = form;
  const [countyFips, zones, homes, everything] = useWatch({
    name: ['countyFips', 'zones', 'homes', 'everything'],
  });
  const linked = countyByFips(useSearchParams()[0].get('county') ?? '')?.fips;
  useEffect(() => {
    if (linked && linked !== getValues('countyFips')) pickCounty(setValue, linked);
  }, [linked, getValues, setValue]);

  const path = `/console/api/orders/${countyFips}`;
  const orders = useQuery({
    queryKey: [path],
    queryFn: countyFips ? () => request<CountyOrders>(path) : skipToken,
    refetchInterval: 3 * SECOND,
    gcTime: 0,
  });
  useBasis(form, orders.data?.version, Boolean(zones.length || homes.length || everything));
  return orders;
}

interface GroupsProps {
  zones: string[];
  /** Why there is none to choose. */
  noZones: string;
  offersHomes: boolean;
  standing: Directive[];
}

export function GroupFields({ zones, noZones, offersHomes, standing }: GroupsProps): ReactNode {
  function nowFor(group: Group): Pick<Option, 'detail'> {
    const own = standing.filter((directive) => isToLeave(directive) && isSameGroup(directive, group));
    const order = own.find(({ action, isDoubtful }) => action === 'mandatory' && !isDoubtful) ?? own[0];
    return { detail: order && `Now ${order.isDoubtful ? 'unclear' : order.action}` };
  }
  const homes = [{ value: 'mobile', label: 'Mobile homes and RVs', ...nowFor({ home: 'mobile' }) }];
  return (
    <div className="stack groups">
      <ChoiceField
        many
        name="zones"
        label="Zones"
        hint={zones.length ? undefined : noZones}
        options={zones.map((zone) => ({ value: zone, label: `Zone ${zone}`, ...nowFor({ zone }) }))}
      />
      <ChoiceField many name="homes" label="Anywhere in the county" options={offersHomes ? homes : []} />
    </div>
  );
}
