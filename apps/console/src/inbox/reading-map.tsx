import { actionFor, type InboxItem } from '@storm/core/console/order';
import { boundsOf, polygonsOf, type Area } from '@storm/core/geo/geometry';
import type { Reading } from '@storm/core/orders/order';
import { HOUR } from '@storm/core/time';
import { COLORS } from '@storm/design/tokens';
import { countyByFips } from '@storm/florida/counties';
import { outlineOf } from '@storm/florida/county-outlines';
import { useMemo, type ReactNode } from 'react';
import { usePolled } from '../data/queries.ts';
import { filledOverlay } from '../map/overlays.ts';
import { RadarMap } from '../map/radar-map.tsx';
import { Tag } from '../ui/signs.tsx';
import { useScheme } from '../ui/theme.ts';
import { ACTIONS } from './actions.ts';

const NOTHING: Area[] = [];

/** The county, with each zone in the colour of what the reading tells it. */
export function ReadingMap({
  item: { order, countyFips },
  reading,
}: {
  item: InboxItem;
  reading: Reading;
}): ReactNode {
  const scheme = useScheme();
  const zones = usePolled<{ zone: string; area: Area }[]>(
    `/console/api/zone-outlines/${countyFips[0]}`,
    HOUR,
  ).data;
  const counties = useMemo(() => countyFips.map((fips) => outlineOf(countyByFips(fips)!)), [countyFips]);
  const drawn = useMemo(() => (order.area ? [order.area] : counties), [order.area, counties]);
  const filled = useMemo(
    () =>
      ACTIONS.map(({ action, tone }) => {
        const named = (zones ?? []).flatMap(({ zone, area }) =>
          actionFor(reading, { zone }) === action ? area : [],
        );
        const isForAll = reading.directives.some(
          (directive) =>
            directive.action === action &&
            !directive.zone &&
            !directive.home &&
            !directive.isDoubtful &&
            (order.area || !directive.place),
        );
        return filledOverlay(action, isForAll ? drawn : named, COLORS[scheme].signs[tone].face);
      }),
    [zones, reading, order.area, drawn, scheme],
  );
  return (
    <div className="stack tight">
      <RadarMap
        label="Map of who the message is for"
        bounds={boundsOf({ type: 'MultiPolygon', coordinates: drawn.flatMap(polygonsOf) })}
        chosen={NOTHING}
        others={drawn}
        filled={filled}
      />
      <p className="buttons">
        {ACTIONS.map(({ label, tone }) => (
          <Tag key={label} tone={tone}>
            {label}
          </Tag>
        ))}
      </p>
    </div>
  );
}
