import type { Mode } from '@storm/core/server-info';
import { Construction, History, RadioTower, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useMode } from '../data/queries.ts';

const MODES: Record<Mode, { icon: LucideIcon; meaning: string }> = {
  live: { icon: RadioTower, meaning: 'What you send reaches the public.' },
  drill: { icon: Construction, meaning: 'Fictional weather. Nothing reaches the public.' },
  replay: { icon: History, meaning: 'Recorded weather. Pushes go to the mirror.' },
};

export function ModeBand({ children }: { children?: ReactNode }): ReactNode {
  const mode = useMode();
  const { icon: Icon, meaning } = MODES[mode];
  return (
    <div className={`mode-band ${mode === 'live' ? 'live' : 'practice'}`}>
      <p>
        <Icon aria-hidden /> <strong>{mode.toUpperCase()}</strong> {meaning}
      </p>
      {children}
    </div>
  );
}
