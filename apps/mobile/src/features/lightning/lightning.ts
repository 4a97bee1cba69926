import type { LatLon } from '@storm/core/geo/point';
import { LIGHTNING_RANGE_MILES, lightningNear, LightningReply } from '@storm/core/lightning/strike';
import type { LightningNear } from '@storm/core/lightning/strike';
import { MINUTE } from '@storm/core/time';
import { lightningStrings } from '@storm/strings/lightning';
import { formatOffset } from '@storm/strings/offset';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { mayLoadRadarAtom } from '@/features/radar/choices.ts';
import { useReader } from '@/ui/wording.ts';

export function useLightning({ enabled = true } = {}): ServerData<LightningReply> {
  return useServerData(
    { path: '/lightning', schema: LightningReply, refreshMs: 2 * MINUTE },
    { enabled: useAtomValue(mayLoadRadarAtom) && enabled },
  );
}

/** The nearest lightning to a place, and the same in words. */
export function useLightningNear(
  { data, freshness, loading }: ServerData<LightningReply>,
  place: LatLon | undefined,
): LightningNear & { words: string } {
  const reader = useReader();
  return useMemo(() => {
    const t = lightningStrings[reader.language];
    if (!data || !place) return { kind: 'unknown', words: loading ? t.checking : t.unknown };
    const near = lightningNear({ strikes: data.strikes, freshness }, place, reader.now);
    if (near.kind === 'unknown') return { ...near, words: loading ? t.checking : t.unknown };
    if (near.kind === 'none') return { ...near, words: t.noneWithin(LIGHTNING_RANGE_MILES) };
    return { ...near, words: t.nearest(formatOffset(place, near.strike, reader)) };
  }, [data, freshness, loading, place, reader]);
}
