import { useState, type ReactNode } from 'react';
import { Dialog } from './dialog.tsx';

interface ConfirmProps {
  label: string;
  question: string;
  consequence: string;
  onConfirm: () => void;
}

/** A button that asks first, for what cannot be undone. */
export function ConfirmButton({ label, question, consequence, onConfirm }: ConfirmProps): ReactNode {
  const [isAsking, setAsking] = useState(false);
  function confirm(): void {
    setAsking(false);
    onConfirm();
  }
  return (
    <>
      <button type="button" onClick={() => setAsking(true)}>
        {label}
      </button>
      {isAsking && (
        <Dialog title={question} onClose={() => setAsking(false)}>
          <p>{consequence}</p>
          <button type="button" className="grave" onClick={confirm}>
            {label}
          </button>
        </Dialog>
      )}
    </>
  );
}
