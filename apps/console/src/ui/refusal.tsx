import type { Difference, Fact, Outdated } from '@storm/core/console/version';
import { diffWordsWithSpace } from 'diff';
import { History } from 'lucide-react';
import { useEffect, useId, useRef, type ReactNode } from 'react';
import { outdatedOf } from '../data/api.ts';
import { When } from './page.tsx';
import { Problem } from './signs.tsx';

/** One side of a difference, with the words marked that the other side lacks. */
function Side({ facts, other, Mark }: { facts: Fact[]; other: Fact[]; Mark: 'del' | 'ins' }): ReactNode {
  if (!facts.length) return <p className="quiet">Nothing</p>;
  return facts.map(({ text, at }, index) => {
    const twin = other.find((fact) => fact.text === text) ?? other[index];
    const words = diffWordsWithSpace(twin?.text ?? '', text).filter(({ removed }) => !removed);
    return (
      <p key={index} className="written">
        {words.map(({ value, added }, word) => (added ? <Mark key={word}>{value}</Mark> : value))}
        {at && (
          <small>
            <When time={at} />
          </small>
        )}
      </p>
    );
  });
}

function Differences({ differences }: { differences: Difference[] }): ReactNode {
  return (
    <table>
      <thead>
        <tr>
          <th scope="col">What</th>
          <th scope="col">Before</th>
          <th scope="col">Now</th>
        </tr>
      </thead>
      <tbody>
        {differences.map(({ label, was, now }) => (
          <tr key={label}>
            <th scope="row">{label}</th>
            <td>
              <Side facts={was} other={now} Mark="del" />
            </td>
            <td>
              <Side facts={now} other={was} Mark="ins" />
            </td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

interface RefusalProps {
  error: Error | null;
  /** For a form that can take the present version as its basis, and keep what was typed. */
  onGoOn?: (outdated: Outdated) => void;
  /** What can be done about any other failure. */
  children?: ReactNode;
}

/** Why a change failed. If it was made from an older version, this shows what has changed since. */
export function Refusal({ error, onGoOn, children }: RefusalProps): ReactNode {
  const id = useId();
  const panel = useRef<HTMLElement>(null);
  const outdated = outdatedOf(error);
  // The panel takes the focus, and not its button: a second Enter must not wave the difference away unread.
  useEffect(() => panel.current?.focus(), [outdated]);
  if (!error || !outdated) return <Problem error={error}>{children}</Problem>;
  return (
    <section ref={panel} className="outdated" tabIndex={-1} aria-labelledby={id}>
      <p id={id} role="alert">
        <History aria-hidden /> {error.message}
      </p>
      <Differences differences={outdated.differences} />
      {onGoOn && (
        <div className="buttons">
          <button type="button" className="main" onClick={() => onGoOn(outdated)}>
            Go on from this version
          </button>
          <p className="quiet">What you entered is kept. Check it against this before you send it.</p>
        </div>
      )}
    </section>
  );
}
