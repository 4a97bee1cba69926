import { SECOND } from '@storm/core/time';
import { Check, X } from 'lucide-react';
import { createContext, use, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useChange } from '../data/api.ts';
import { Dialog } from './dialog.tsx';
import { Refusal } from './refusal.tsx';

const SHOWN_MS = 8 * SECOND;

type Undo = () => Promise<void>;
type Announcer = (text: string, undo?: Undo) => void;

const Announce = createContext<Announcer>(() => {});

/** Says that something worked, and offers `undo` until it is dismissed. Failures stay beside whatever failed. */
export const useAnnounce = (): Announcer => use(Announce);

export function Notices({ children }: { children: ReactNode }): ReactNode {
  const [notice, setNotice] = useState<{ text: string; undo?: Undo }>();
  const announce = useCallback<Announcer>((text, undo) => setNotice({ text, undo }), []);
  const undoing = useChange(
    (undo: Undo) => undo(),
    () => announce('Undone.'),
  );
  useEffect(() => {
    const timer = notice?.undo ? undefined : setTimeout(() => setNotice(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  const undo = notice?.undo;
  const undoButton = useRef<HTMLButtonElement>(null);
  // The row that had the focus is gone.
  useEffect(() => undoButton.current?.focus(), [undo]);
  return (
    <Announce value={announce}>
      {children}
      <output className="notice">
        {notice && <Check aria-hidden />}
        {notice?.text}
        {undo && (
          <>
            <button
              type="button"
              ref={undoButton}
              disabled={undoing.isPending}
              onClick={() => undoing.mutate(undo)}
            >
              Undo
            </button>
            <button type="button" aria-label="Dismiss" onClick={() => setNotice(undefined)}>
              <X aria-hidden />
            </button>
          </>
        )}
      </output>
      {undoing.error && (
        <Dialog title="It could not be undone" onClose={undoing.reset}>
          <Refusal error={undoing.error} />
        </Dialog>
      )}
    </Announce>
  );
}
