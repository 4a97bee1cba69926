import type { StormCell } from '@storm/core/cells/cell';
import { placesInPath } from '@storm/core/cells/path';
import { cellStrings } from '@storm/strings/cells';
import { formatClock } from '@storm/strings/format';
import type { ReactNode } from 'react';
import { usePlaces } from '@/data/saved-places.ts';
import { useGazetteer } from '@/features/places/use-gazetteer.ts';
import { Loading } from '@/ui/message.tsx';
import { Row } from '@/ui/row.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';

/** A storm can cross dozens of suburbs. The largest are enough to place it. */
const MOST_TOWNS = 10;

/** The time in that place, with its zone when the phone is in another. */
function clockAt(place: { timeZone: string }, time: number): string {
  return formatClock(time, place, { zone: formatClock(time, place) !== formatClock(time, {}) });
}

/** Saved places and towns that a storm will cross, each with the time there. */
export function TownsInPath({ cell }: { cell: StormCell }): ReactNode {
  const t = useStrings(cellStrings);
  const { now } = useReader();
  const saved = usePlaces();
  const { data: gazetteer, isPending } = useGazetteer();
  if (isPending) return <Loading />;

  const own = placesInPath(cell, saved, now).map((stop) => ({ ...stop, detail: t.yourPlace }));
  const others = placesInPath(cell, gazetteer?.TOWNS ?? [], now)
    .filter(({ place }) => !own.some((stop) => stop.place.name === place.name))
    .sort((a, b) => b.place.population - a.place.population)
    .slice(0, MOST_TOWNS)
    .map((stop) => ({ ...stop, detail: t.county(stop.place.county) }));
  const stops = [...own, ...others].sort((a, b) => a.arrivesAt - b.arrivesAt);
  if (!stops.length) return <Row title={gazetteer && cell.motion ? t.noTowns : t.pathUnknown} />;
  return stops.map(({ place, arrivesAt, detail }) => (
    <Row
      key={`${place.lat} ${place.lon} ${place.name}`}
      title={place.name}
      detail={detail}
      figure={arrivesAt > now ? clockAt(place, arrivesAt) : t.now}
    />
  ));
}
