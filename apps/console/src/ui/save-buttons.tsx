import type { ReactNode } from 'react';
import { Problem } from './signs.tsx';

interface SaveButtonsProps {
  save: { error: Error | null; isPending: boolean };
  onCancel?: () => void;
}

/** The foot of a form whose contents go straight to the app. */
export function SaveButtons({ save, onCancel }: SaveButtonsProps): ReactNode {
  return (
    <>
      <Problem error={save.error} />
      <div className="buttons">
        <button className="main" disabled={save.isPending}>
          Show in the app
        </button>
        {onCancel && (
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
        )}
      </div>
    </>
  );
}
