import { BaseMapReply } from '@storm/core/places/replies';
import { HOUR, MINUTE } from '@storm/core/time';
import { MAPBOX_STREETS, openMapTiles, type OnlineTiles } from '@storm/map-style/online-tiles';
import { mapStrings } from '@storm/strings/map';
import { useQuery } from '@tanstack/react-query';
import { atom, useAtom, useAtomValue } from 'jotai';
import { useEffect, useMemo } from 'react';
import { deviceNow } from '@/data/clock.ts';
import { language, lowData } from '@/data/preferences.ts';
import { useServerData } from '@/data/server-data.ts';
import { showToast } from '@/ui/toast.tsx';

const tileFailedAtAtom = atom(0);
let hasShownToast = false;

/**
 * A stored answer proves nothing, and a phone's `fetch` has no `cache` option. So the address changes, but only by the
 * minute, which lets the tile server's CDN give all phones one answer.
 */
async function reach(url: string): Promise<true> {
  const address = new URL(url);
  address.searchParams.set('minute', String(Math.floor(deviceNow() / MINUTE)));
  const response = await fetch(address.href);
  if (!response.ok) throw new Error(`The tile server answered ${response.status}`);
  return true;
}

/**
 * Street-level tiles, once their server has answered. Until then, and after a failure until it answers again,
 * the bundled map stands alone. Not every renderer reports a failed tile, so the server is asked from here.
 */
export function useOnlineTiles(mapboxToken: string | undefined): {
  online: OnlineTiles | undefined;
  onFailed: () => void;
} {
  const enabled = !useAtomValue(lowData.atom);
  const { data } = useServerData(
    { path: '/base-map', schema: BaseMapReply, refreshMs: HOUR, seldomChanges: true },
    { enabled },
  );
  const url = enabled ? data?.tilesUrl : undefined;
  const tileJson = mapboxToken
    ? `https://api.mapbox.com/v4/mapbox.mapbox-streets-v8.json?access_token=${mapboxToken}`
    : url;
  const probe = useQuery({
    queryKey: ['tiles', tileJson],
    queryFn: () => reach(tileJson!),
    enabled: !!url,
    staleTime: MINUTE,
    refetchInterval: 2 * MINUTE,
  });
  const [tileFailedAt, setTileFailedAt] = useAtom(tileFailedAtAtom);
  const failed = !!url && Math.max(tileFailedAt, probe.errorUpdatedAt) > probe.dataUpdatedAt;

  useEffect(() => {
    if (!failed || hasShownToast) return;
    hasShownToast = true;
    showToast(mapStrings[language.get()].tilesFailed);
  }, [failed]);

  const works = probe.data && !failed;
  const online = useMemo(
    () => (url && works ? (mapboxToken ? MAPBOX_STREETS : openMapTiles(url)) : undefined),
    [url, works, mapboxToken],
  );
  return { online, onFailed: () => setTileFailedAt(deviceNow()) };
}
