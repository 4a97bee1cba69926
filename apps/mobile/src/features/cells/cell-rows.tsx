import type { StormCell } from '@storm/core/cells/cell';
import { cellsAround, CELL_RANGE_MILES, centreAt, TRACK_MS } from '@storm/core/cells/path';
import { distanceKm } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { kmToMiles } from '@storm/core/units';
import { ZOOM } from '@storm/map-style/camera';
import { cellArrival, cellMovement, cellName } from '@storm/strings/cell-wording';
import { cellStrings } from '@storm/strings/cells';
import { formatOffset } from '@storm/strings/offset';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { showOnMap } from '@/features/map-state/selection.ts';
import { Row } from '@/ui/row.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { Review, SignTags } from './cell-parts.tsx';
import { useCells } from './cells.ts';

const MOST_ROWS = 8;

function CellRow({ cell, place }: { cell: StormCell; place: SavedLocation }): ReactNode {
  const reader = useReader();
  const centre = centreAt(cell, reader.now);
  const view = { centre: centreAt(cell, reader.now + TRACK_MS / 3), zoom: ZOOM.county - 1 };
  return (
    <Row
      title={`${cellName(cell, reader.language)} ${formatOffset(place, centre, reader)}`}
      detail={cellMovement(cell, reader.language)}
      onPress={() => showOnMap({ view, layer: 'cells', selection: { kind: 'cell', id: cell.id } })}
    >
      <Text>{cellArrival(cell, place, reader)}</Text>
      <SignTags cell={cell} />
      {cell.reviews.map((review, at) => (
        <Review key={at} review={review} />
      ))}
    </Row>
  );
}

/** The storms around a place: where each is, which way it moves and when it arrives. */
export function CellRows({ place }: { place: SavedLocation }): ReactNode {
  const t = useStrings(cellStrings);
  const reader = useReader();
  const { cells, data, freshness, loading } = useCells();
  const around = cellsAround(cells, place, reader.now);
  const dismissed = data?.dismissed.filter((each) => kmToMiles(distanceKm(place, each)) <= CELL_RANGE_MILES);
  const isFresh = freshness.state === 'fresh';
  return (
    <>
      {!isFresh && <Row icon={CloudOff} title={loading ? t.checking : t.unknown} />}
      {isFresh && !around.length && <Row title={t.noneWithin(CELL_RANGE_MILES)} />}
      {around.slice(0, MOST_ROWS).map((cell) => (
        <CellRow key={cell.id} cell={cell} place={place} />
      ))}
      {around.length > MOST_ROWS && <Row title={t.more(around.length - MOST_ROWS)} />}
      {dismissed?.map(({ review, ...point }, at) => (
        <Row key={at} title={t.dismissed(formatOffset(place, point, reader))}>
          <Review review={review} />
        </Row>
      ))}
    </>
  );
}
