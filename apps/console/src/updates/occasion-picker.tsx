import type { ListedOccasion } from '@storm/core/console/opening';
import { SECOND } from '@storm/core/time';
import { Radar } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Link } from 'wouter';
import { usePolled } from '../data/queries.ts';
import { Dialog } from '../ui/dialog.tsx';
import { Loaded, Row, Rows } from '../ui/page.tsx';
import { writeAddress } from './write-address.ts';

function Occasions({ onPick }: { onPick: () => void }): ReactNode {
  return (
    <Loaded query={usePolled<ListedOccasion[]>('/console/api/occasions', 15 * SECOND)}>
      {(listed) => (
        <Rows empty="No warning or storm is listed for Florida. The Status page says whether the sources answer.">
          {listed.map(({ occasion, name, detail }) => (
            <Row
              key={writeAddress(occasion)}
              title={name}
              actions={
                <Link
                  className="button"
                  href={writeAddress(occasion)}
                  aria-label={`Start from ${name}, ${detail}`}
                  onClick={onPick}
                >
                  Start
                </Link>
              }
            >
              <p className="quiet excerpt">{detail}</p>
            </Row>
          ))}
        </Rows>
      )}
    </Loaded>
  );
}

export function OccasionPicker(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <button type="button" onClick={() => setOpen(true)}>
        <Radar aria-hidden /> Start from a warning or storm
      </button>
      {isOpen && (
        <Dialog title="Start from a warning or storm" onClose={() => setOpen(false)}>
          <p className="quiet">It opens as a draft of its own, with the area and first words filled in.</p>
          <Occasions onPick={() => setOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
