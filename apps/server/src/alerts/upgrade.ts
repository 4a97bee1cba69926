import { isLocal } from './civil.ts';
import type { Entry } from './ledger.ts';
import { rankedLocal } from './local-rank.ts';

/** Version 1 kept none of a local message's codes, only whether it took the message to be about an evacuation. */
export function upgraded(entry: Entry): Entry {
  if (!isLocal(entry.message) || entry.message.coding) return entry;
  const codes = 'evacuation' in entry.message && entry.message.evacuation ? ['EVI'] : [];
  return {
    ...entry,
    message: rankedLocal({ ...entry.message, coding: { codes, responses: [], phoneTexts: [] } }),
  };
}
