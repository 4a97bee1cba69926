import type { Motion, StormCell } from '@storm/core/cells/cell';
import { centreAt, TRACK_MS } from '@storm/core/cells/path';
import type { TrackedCell } from '@storm/core/console/desk';
import { boundsAround, distanceToKm, toPosition, type Geometry } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { FLORIDA_BOUNDS } from '@storm/florida/counties';
import { useMemo, useState, type ReactNode } from 'react';
import { useCells, useDesk, useStorms } from '../data/queries.ts';
import { EditRows } from '../edits/edit-rows.tsx';
import { RadarMap } from '../map/radar-map.tsx';
import { Loaded, Page, Section } from '../ui/page.tsx';
import { CellForm } from './cell-form.tsx';
import { Cells, Hurricanes } from './storm-lists.tsx';

const CLICK_REACH_KM = 20;
const CELL_VIEW_KM = 90;

/** Its outline, and its track for the next hour. */
function shapesOf(cell: StormCell): Geometry[] {
  const track = [cell, centreAt(cell, Date.parse(cell.observedAt) + TRACK_MS)];
  return [cell.outline, { type: 'LineString', coordinates: track.map(toPosition) }];
}

function cellNear(point: LatLon, cells: TrackedCell[]): TrackedCell | undefined {
  const kmTo = (cell: TrackedCell): number => distanceToKm(cell.outline, point);
  return cells.filter((cell) => kmTo(cell) <= CLICK_REACH_KM).sort((a, b) => kmTo(a) - kmTo(b))[0];
}

export function StormsPage(): ReactNode {
  const cells = useCells();
  const storms = useStorms();
  const desk = useDesk();
  const [cell, choose] = useState<TrackedCell>();
  const [track, setTrack] = useState<Motion | null>(null);
  const others = useMemo(() => cells.data?.flatMap(shapesOf), [cells.data]);
  const chosen = useMemo(
    () => (cell ? shapesOf({ ...cell, motion: track ?? cell.motion }) : []),
    [cell, track],
  );
  return (
    <Page title="Storms">
      <div className="columns">
        <div className="stack loose">
          {cell ? (
            <Section title={cell.name}>
              <CellForm key={cell.id} cell={cell} onTrack={setTrack} onDone={() => choose(undefined)} />
            </Section>
          ) : (
            <>
              <Section title="Tropical cyclones">
                <Loaded query={storms}>{(reply) => <Hurricanes {...reply} />}</Loaded>
              </Section>
              <Section title="Storm cells">
                <Loaded query={cells}>{(tracked) => <Cells cells={tracked} onChoose={choose} />}</Loaded>
              </Section>
            </>
          )}
        </div>
        <div className="stack loose">
          <RadarMap
            label="Map of the storm cells and their tracks for the next hour"
            bounds={cell ? boundsAround(cell, CELL_VIEW_KM) : FLORIDA_BOUNDS}
            chosen={chosen}
            others={others}
            onPick={(point) => choose(cellNear(point, cells.data ?? []) ?? cell)}
          />
          <Section title="Edits in effect">
            <Loaded query={desk}>
              {({ edits }) => (
                <EditRows
                  edits={edits.filter(({ kind }) => kind !== 'status')}
                  empty="No cell or hurricane has an edit."
                />
              )}
            </Loaded>
          </Section>
        </div>
      </div>
    </Page>
  );
}
