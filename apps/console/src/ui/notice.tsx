import { SECOND } from '@storm/core/time';
import { Check } from 'lucide-react';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

const SHOWN_MS = 8 * SECOND;

const Announce = createContext<(text: string) => void>(() => {});

/** Says that something worked. Failures stay beside whatever failed. */
export const useAnnounce = (): ((text: string) => void) => use(Announce);

export function Notices({ children }: { children: ReactNode }): ReactNode {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setText(''), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return (
    <Announce value={setText}>
      {children}
      <output className="notice">
        {text && <Check aria-hidden />}
        {text}
      </output>
    </Announce>
  );
}
