import type { Bulletin } from './bulletin.ts';

/** The bulletin that took the place of one that was not sent. Its state is then the one that counts. */
export function reworkOf(id: string, bulletins: readonly Bulletin[]): Bulletin | undefined {
  return bulletins.find(({ draft }) => 'reworks' in draft && draft.reworks === id);
}
