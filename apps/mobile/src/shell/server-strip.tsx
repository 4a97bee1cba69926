import { shellStrings } from '@storm/strings/shell';
import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import type { ReactNode } from 'react';
import { knownServer } from '@/data/clock.ts';
import { useServerInfo } from '@/data/server-info.ts';
import { Strip } from '@/ui/strip.tsx';
import { useStrings } from '@/ui/wording.ts';

/** Above every screen: the mark of a drill or a replay, and word of a server that reaches no source. */
export function ServerStrip(): ReactNode {
  const t = useStrings(shellStrings);
  const info = useServerInfo();
  const known = useAtomValue(knownServer.atom);
  const mode = info?.mode ?? known?.mode ?? 'live';
  return (
    <>
      {mode !== 'live' && <Strip tone="work" icon={TrafficCone} text={t.modes[mode]} />}
      {info?.reachesSources === false && <Strip tone="unknown" icon={CloudOff} text={t.noSources} />}
    </>
  );
}
