import { DAY, HOUR } from '@storm/core/time';
import { prepareStrings } from '@storm/strings/prepare';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { z } from 'zod';
import { now, useNow } from '@/data/clock.ts';
import { savedValue } from '@/data/saved-value.ts';
import { useStatus, type PlaceAlerts } from '@/features/alerts/status.ts';
import { Button } from '@/ui/button.tsx';
import { Block, Wrap } from '@/ui/layout.tsx';
import { SignTitle } from '@/ui/sign-title.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';

/** Power is often out for this long. */
const AFTERMATH_MS = 14 * DAY;
/** With the towers down, no word of a warning's end arrives. By this time the storm has passed. */
const STORM_HAS_PASSED_MS = 2 * DAY;

/** When a current list last had a hurricane warning for each place. */
const warnedAt = savedValue<Record<string, number>>({
  key: 'hurricane-warned-at',
  schema: z.record(z.string(), z.number()),
  initial: {},
});

const isWarned = ({ alerts }: PlaceAlerts): boolean =>
  alerts.some(({ hazard, level }) => hazard === 'hurricane' && level === 'warning');

export function useHurricaneMemory(): void {
  const { places } = useStatus();
  useEffect(() => {
    const due = places.filter(
      (each) =>
        each.freshness.state === 'fresh' &&
        isWarned(each) &&
        now() - (warnedAt.get()[each.place.id] ?? 0) > HOUR,
    );
    if (due.length)
      void warnedAt.update((known) => ({
        ...known,
        ...Object.fromEntries(due.map(({ place }) => [place.id, now()])),
      }));
  }, [places]);
}

/** Whether a hurricane warning for one of the saved places has lately ended. */
export function useIsAfterStorm(): boolean {
  const [known, time] = [useAtomValue(warnedAt.atom), useNow()];
  return useStatus().places.some((each) => {
    const since = time - (known[each.place.id] ?? -Infinity);
    const hasEnded = each.freshness.state === 'fresh' ? !isWarned(each) : since > STORM_HAS_PASSED_MS;
    return hasEnded && since < AFTERMATH_MS;
  });
}

const openAftermath = (): void => router.push('/prepare');

/** The end of a hurricane warning is when generators, wires, water and heat begin to kill. */
export function AfterStorm({ compact }: { compact?: boolean }): ReactNode {
  const t = useStrings(prepareStrings).afterStorm;
  if (!useIsAfterStorm()) return null;
  if (compact) {
    return (
      <Sign compact tone="watch" onPress={openAftermath}>
        <SignTitle
          variant="strong"
          mostScale={1.3}
          glyph={TriangleAlert}
          title={`${t.open}: ${t.title}`}
          leads
        />
      </Sign>
    );
  }
  return (
    <Block>
      <Sign tone="watch">
        <SignTitle glyph={TriangleAlert} title={t.title} level={2} />
        <Text>{t.detail}</Text>
        <Wrap>
          <Button label={t.open} onPress={openAftermath} />
          <Button look="quiet" label={t.dismiss} onPress={() => warnedAt.set({})} />
        </Wrap>
      </Sign>
    </Block>
  );
}
