import type { Freshness } from '@storm/core/freshness';
import type { Tone } from '@storm/design/tokens';
import { formatAge } from '@storm/strings/format';
import type { ReactNode } from 'react';
import { useNow, type Health } from '../data/queries.ts';
import { Tag } from '../ui/signs.tsx';

const STATES: Record<Freshness['state'], { word: string; tone: Tone; rank: number }> = {
  unavailable: { word: 'No data', tone: 'unknown', rank: 0 },
  stale: { word: 'Stale', tone: 'work', rank: 1 },
  fresh: { word: 'Fresh', tone: 'guide', rank: 2 },
};

export function SourceState({ state }: Pick<Freshness, 'state'>): ReactNode {
  return <Tag tone={STATES[state].tone}>{STATES[state].word}</Tag>;
}

export function SourceTable({ sources }: Pick<Health, 'sources'>): ReactNode {
  const now = useNow();
  const worstFirst = Object.entries(sources).sort(
    ([, a], [, b]) => STATES[a.state].rank - STATES[b.state].rank || a.name.localeCompare(b.name),
  );
  return (
    <table>
      <thead>
        <tr>
          <th scope="col">Source</th>
          <th scope="col">State</th>
          <th scope="col">Last answer</th>
        </tr>
      </thead>
      <tbody>
        {worstFirst.map(([id, { name, state, checkedAt, problem }]) => (
          <tr key={id}>
            <th scope="row">
              {name} <p className="quiet">{problem ? `${id}: ${problem}` : id}</p>
            </th>
            <td>
              <SourceState state={state} />
            </td>
            <td className="nowrap">{checkedAt ? formatAge(checkedAt, { language: 'en', now }) : 'never'}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
