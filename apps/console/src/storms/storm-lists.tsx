import { isStrong, signsOf } from '@storm/core/cells/signs';
import type { TrackedCell } from '@storm/core/console/desk';
import { StormJudgement } from '@storm/core/console/edit';
import type { Storm, StormsReply } from '@storm/core/storms/storm';
import { useState, type ReactNode } from 'react';
import { EditForm } from '../edits/edit-form.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { count, Row, Rows, When } from '../ui/page.tsx';
import { Tag } from '../ui/signs.tsx';
import { describeMotion } from './cell-form.tsx';

const LISTED_AT_FIRST = 8;

export function Hurricanes({ storms, freshness }: StormsReply): ReactNode {
  const [chosen, choose] = useState<Storm>();
  const close = (): void => choose(undefined);
  return (
    <>
      <Rows
        empty={
          freshness.state === 'fresh'
            ? 'No tropical cyclone is active.'
            : 'Could not check for tropical cyclones.'
        }
      >
        {storms.map((storm) => (
          <Row
            key={storm.id}
            title={storm.title}
            actions={
              <button type="button" aria-label={`Annotate ${storm.title}`} onClick={() => choose(storm)}>
                Annotate
              </button>
            }
          >
            <p className="quiet">
              {storm.windKt} kt • {storm.movement} • Advisory of <When time={storm.advisoryTime} />
            </p>
          </Row>
        ))}
      </Rows>
      {chosen && (
        <Dialog title={chosen.title} onClose={close}>
          <EditForm
            schema={StormJudgement}
            blank={{ kind: 'storm', subjectId: chosen.id, note: '', lastsHours: 6 }}
            onDone={close}
          />
        </Dialog>
      )}
    </>
  );
}

export function Cells({
  cells,
  onChoose,
}: {
  cells: TrackedCell[];
  onChoose: (cell: TrackedCell) => void;
}): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const strongestFirst = cells.toSorted(
    (a, b) =>
      Number(isStrong(b)) - Number(isStrong(a)) || (b.chances?.severe ?? 0) - (a.chances?.severe ?? 0),
  );
  return (
    <>
      <Rows empty="No cell is being tracked. The Status page shows whether the trackers are answering.">
        {strongestFirst.slice(0, showsAll ? undefined : LISTED_AT_FIRST).map((cell) => (
          <Row
            key={cell.id}
            title={cell.name}
            actions={
              <button type="button" aria-label={`Judge ${cell.name}`} onClick={() => onChoose(cell)}>
                Judge
              </button>
            }
          >
            <p className="quiet">
              {signsOf(cell).map((sign) => (
                <Tag key={sign} tone="watch">
                  {sign}
                </Tag>
              ))}{' '}
              {describeMotion(cell.motion)}
              {cell.maxDbz !== null && ` • ${Math.round(cell.maxDbz)} dBZ`}
              {cell.chances && ` • ${cell.chances.severe}% severe`}
            </p>
          </Row>
        ))}
      </Rows>
      {!showsAll && cells.length > LISTED_AT_FIRST && (
        <button type="button" onClick={() => setShowsAll(true)}>
          Show all {count(cells.length, 'cell')}
        </button>
      )}
    </>
  );
}
