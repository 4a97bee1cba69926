import { BellOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useHealth } from '../data/queries.ts';
import { Sign } from '../ui/signs.tsx';

/** On every page, since whoever is writing a bulletin must know that it may reach nobody. */
export function PipelineTrouble(): ReactNode {
  const problems = useHealth().data?.problems ?? [];
  return (
    problems.length > 0 && (
      <section className="pipeline-trouble" aria-label="Push pipeline" aria-live="assertive">
        <Sign tone="warning" icon={BellOff} title="Warnings may not be reaching phones">
          {problems.join(' ')} Tell the operator.
        </Sign>
      </section>
    )
  );
}
