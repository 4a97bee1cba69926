import { placeStrings } from '@storm/strings/places';
import { useState, type ReactNode } from 'react';
import { Row, type RowProps } from '@/ui/row.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import type { Problem } from './change-places.ts';

export type Attempt = () => Promise<Problem | undefined>;

/** Runs one attempt at a time, and keeps the sentence for how the last one failed. */
export function useAttempt(attempt: Attempt): {
  run: () => void;
  busy: boolean;
  problem: string | undefined;
} {
  const { problems } = useStrings(placeStrings);
  const [state, setState] = useState<Problem | 'busy'>();
  function run(): void {
    if (state === 'busy') return;
    setState('busy');
    void attempt().then(setState);
  }
  return { run, busy: state === 'busy', problem: state && state !== 'busy' ? problems[state] : undefined };
}

export function ProblemText({ children }: { children: string }): ReactNode {
  return (
    <Text variant="strong" ink="danger" role="alert">
      {children}
    </Text>
  );
}

export interface AttemptRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  attempt: Attempt;
  busyTitle?: string;
}

/** A row that tries to add a place. A refusal appears in the row itself, where neither scrolling nor a keyboard hides it. */
export function AttemptRow({ attempt, busyTitle, title, ...row }: AttemptRowProps): ReactNode {
  const { run, busy, problem } = useAttempt(attempt);
  return (
    <Row {...row} title={(busy && busyTitle) || title} onPress={run}>
      {problem && <ProblemText>{problem}</ProblemText>}
    </Row>
  );
}
