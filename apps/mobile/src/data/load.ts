import { loadReplyCache } from './reply-cache.ts';
import { loadSavedValues } from './saved-value.ts';

let loading: Promise<unknown> | undefined;

/** Reads what is stored on the device. The app awaits it before its first screen, and so must a background task. */
export async function loadStoredData(): Promise<void> {
  // Replies can be fetched again, so a fault in them must not start the app before its places are read.
  await (loading ??= Promise.all([loadSavedValues(), loadReplyCache().catch(() => {})]));
}
