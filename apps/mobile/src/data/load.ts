import { loadReplyCache } from './reply-cache.ts';
import { loadSavedValues } from './saved-value.ts';

let loading: Promise<unknown> | undefined;

/** Reads what is stored on the device. The app awaits it before its first screen, and so must a background task. */
export async function loadStoredData(): Promise<void> {
  await (loading ??= Promise.all([loadSavedValues(), loadReplyCache()]));
}
