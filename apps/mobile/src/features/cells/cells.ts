import { CellsReply, type StormCell } from '@storm/core/cells/cell';
import { isCurrent } from '@storm/core/cells/path';
import { floorTo, MINUTE } from '@storm/core/time';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useNow } from '@/data/clock.ts';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { mayLoadRadarAtom } from '@/features/radar/choices.ts';

/** `cells` leaves out what has grown too old in an offline copy. Most cells are not strong. */
export function useCells({ enabled = true, strongOnly = false } = {}): ServerData<CellsReply> & {
  cells: StormCell[];
} {
  const path = strongOnly ? '/cells?only=strong' : '/cells';
  const reply = useServerData(
    { path, schema: CellsReply, refreshMs: 2 * MINUTE },
    { enabled: useAtomValue(mayLoadRadarAtom) && enabled },
  );
  const minute = floorTo(useNow(), MINUTE);
  const all = reply.data?.cells;
  const cells = useMemo(() => all?.filter((cell) => isCurrent(cell, minute)) ?? [], [all, minute]);
  return { ...reply, cells };
}

/** A storm keeps its sheet open when another tracker takes it over. */
export function hasCellId(cell: StormCell, id: string | undefined): boolean {
  return id !== undefined && (cell.id === id || cell.otherIds.includes(id));
}
