import { CONTACT_LABELS, LARGEST_IMPORT_KB, type ImportPreview } from '@storm/core/console/county';
import { useMutation } from '@tanstack/react-query';
import { useId, type ReactNode } from 'react';
import { send, useChange } from '../data/api.ts';
import { useAnnounce } from '../ui/notice.tsx';
import { Row, Rows } from '../ui/page.tsx';
import { Refusal } from '../ui/refusal.tsx';
import { Problem } from '../ui/signs.tsx';

async function preview(file: File): Promise<ImportPreview> {
  if (file.size > LARGEST_IMPORT_KB * 2 ** 10)
    throw new Error(`That file is larger than ${LARGEST_IMPORT_KB} kB.`);
  return send('POST', '/counties/preview', file);
}

const counties = (amount: number): string => `${amount} ${amount === 1 ? 'county' : 'counties'}`;

type PreviewProps = ImportPreview & { onDone: () => void; onReadAgain: () => void };

function Preview({ changes, unchanged, leftOut, onDone, onReadAgain }: PreviewProps): ReactNode {
  const announce = useAnnounce();
  const save = useChange(
    () => send('PUT', '/counties', { entries: changes.map(({ entry }) => entry) }),
    () => {
      announce(`Saved the contacts of ${counties(changes.length)}.`);
      onDone();
    },
  );
  return (
    <>
      <Rows empty="The file changes nothing.">
        {changes.map(({ entry, changed }) => (
          <Row key={entry.county} title={entry.county}>
            {changed.map((field) => (
              <p key={field} className="written">
                <b>{CONTACT_LABELS[field]}:</b> {entry[field]}
              </p>
            ))}
          </Row>
        ))}
      </Rows>
      {unchanged > 0 && <p className="quiet">Already as in the file: {counties(unchanged)}.</p>}
      {leftOut.length > 0 && (
        <p>
          <b>Left out:</b> {leftOut.join(' ')}
        </p>
      )}
      <Refusal error={save.error} onGoOn={onReadAgain} />
      <div className="buttons">
        {changes.length > 0 && (
          <button type="button" className="main" disabled={save.isPending} onClick={() => save.mutate()}>
            Save {counties(changes.length)}
          </button>
        )}
        <button type="button" onClick={onDone}>
          Cancel
        </button>
      </div>
    </>
  );
}

export function ContactsImport(): ReactNode {
  const id = useId();
  const reading = useMutation({ mutationFn: preview });
  return (
    <>
      <div className="field">
        <label htmlFor={id}>CSV file</label>
        <input
          id={id}
          type="file"
          accept=".csv,.tsv,.txt"
          // Choosing the same file again, once it is mended, is then a change.
          onClick={({ currentTarget }) => (currentTarget.value = '')}
          onChange={({ target }) => target.files?.[0] && reading.mutate(target.files[0])}
        />
        <output className="quiet">
          {reading.isPending
            ? 'Reading…'
            : `A column County, and any of ${Object.values(CONTACT_LABELS).join(', ')}. A blank cell changes nothing. You see the changes before they are saved.`}
        </output>
      </div>
      <Problem error={reading.error} />
      {reading.data && (
        <Preview
          {...reading.data}
          onDone={reading.reset}
          onReadAgain={() => reading.mutate(reading.variables)}
        />
      )}
    </>
  );
}
