import type { FeatureMatch } from '@storm/core/console/desk';
import { StatusReport } from '@storm/core/console/edit';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactNode } from 'react';
import { useSearchParams } from 'wouter';
import { request } from '../data/api.ts';
import { useDesk } from '../data/queries.ts';
import { EditForm } from '../edits/edit-form.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { ChoiceField, type Option } from '../ui/fields.tsx';
import { Loaded, Row, Rows } from '../ui/page.tsx';
import { Tag } from '../ui/signs.tsx';

const STATUSES: Option[] = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
];
const TONES = { open: 'guide', closed: 'work', unknown: 'plain' } as const;

function Matches({
  words,
  onChoose,
}: {
  words: string;
  onChoose: (feature: FeatureMatch) => void;
}): ReactNode {
  const path = `/console/api/features?q=${encodeURIComponent(words)}`;
  const matches = useQuery({
    queryKey: [path],
    queryFn: () => request<FeatureMatch[]>(path),
    placeholderData: keepPreviousData,
  });
  const edits = useDesk().data?.edits;
  function setBy({ id, status }: FeatureMatch): string | undefined {
    const edit = edits?.find(({ subjectId }) => subjectId === id);
    return edit?.kind === 'status' && edit.status === status ? ` • Set by ${edit.author}` : undefined;
  }
  return (
    <Loaded query={matches}>
      {(features) => (
        <Rows empty="No shelter or route has that name. Try fewer words, or the county.">
          {features.map((feature) => (
            <Row
              key={feature.id}
              title={feature.name}
              tags={<Tag tone={TONES[feature.status]}>{feature.status}</Tag>}
              actions={
                <button
                  type="button"
                  aria-label={`Set status of ${feature.name}`}
                  onClick={() => onChoose(feature)}
                >
                  Set status
                </button>
              }
            >
              <p className="quiet">
                {feature.kind === 'shelter' ? 'Shelter' : 'Route'}
                {feature.county && ` in ${feature.county} County`}
                {setBy(feature)}
              </p>
            </Row>
          ))}
        </Rows>
      )}
    </Loaded>
  );
}

export function StatusFinder(): ReactNode {
  const id = useId();
  const [words, setWords] = useState(useSearchParams()[0].get('find') ?? '');
  const [chosen, choose] = useState<FeatureMatch>();
  const close = (): void => choose(undefined);
  return (
    <>
      <div className="field">
        <label htmlFor={id}>Find a shelter or route by name or county</label>
        <input
          id={id}
          type="search"
          maxLength={100}
          value={words}
          onChange={({ target }) => setWords(target.value)}
        />
      </div>
      {words.trim().length > 1 && <Matches words={words.trim()} onChoose={choose} />}
      {chosen && (
        <Dialog
          title={chosen.county ? `${chosen.name}, ${chosen.county} County` : chosen.name}
          onClose={close}
        >
          <EditForm
            schema={StatusReport}
            blank={{ kind: 'status', subjectId: chosen.id, note: '', lastsHours: 12 }}
            onDone={close}
          >
            <ChoiceField
              name="status"
              label="Status"
              hint={`It outranks the public lists until it expires${chosen.kind === 'route' ? ', for the whole route in this county' : ''}.`}
              options={STATUSES}
            />
          </EditForm>
        </Dialog>
      )}
    </>
  );
}
