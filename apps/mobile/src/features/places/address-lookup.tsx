import { AddressesReply, type AddressMatch } from '@storm/core/places/replies';
import { placeStrings } from '@storm/strings/places';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { callServer } from '@/data/api.ts';
import { Row } from '@/ui/row.tsx';
import { useStrings } from '@/ui/wording.ts';
import { ProblemText } from './attempt-row.tsx';

type Outcome = AddressMatch[] | 'busy' | 'no-lookup' | 'no-address';

export interface AddressLookup {
  run: () => void;
  /** Undefined until what is now typed has been looked up. */
  outcome: Outcome | undefined;
}

async function lookUp(address: string): Promise<Outcome> {
  const reply = await callServer({ path: '/addresses', body: { address }, schema: AddressesReply }).catch(
    () => undefined,
  );
  if (reply?.freshness.state !== 'fresh') return 'no-lookup';
  return reply.matches.length ? reply.matches : 'no-address';
}

/** An address leaves the device only at Enter or a tap, never as it is typed. */
export function useAddressLookup(typed: string): AddressLookup {
  const [last, setLast] = useState<{ typed: string; outcome: Outcome }>();
  const outcome = last?.typed === typed ? last.outcome : undefined;
  function run(): void {
    if (outcome === 'busy') return;
    setLast({ typed, outcome: 'busy' });
    void lookUp(typed).then((found) =>
      setLast((asked) => (asked?.typed === typed ? { typed, outcome: found } : asked)),
    );
  }
  return { run, outcome };
}

export function AddressResults({
  lookup: { run, outcome },
  onPick,
}: {
  lookup: AddressLookup;
  onPick: (match: AddressMatch) => void;
}): ReactNode {
  const t = useStrings(placeStrings);
  if (Array.isArray(outcome)) {
    return outcome.map((match, index) => (
      <Row key={index} icon={House} title={match.address} onPress={() => onPick(match)} />
    ));
  }
  return (
    <Row
      icon={Search}
      title={outcome === 'busy' ? t.lookingUp : t.lookUp}
      detail={t.lookUpDetail}
      onPress={run}
    >
      {outcome && outcome !== 'busy' && <ProblemText>{t.problems[outcome]}</ProblemText>}
    </Row>
  );
}
