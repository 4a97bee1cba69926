import type { ShareOutcome } from './share';

/** Most desktop browsers have no share sheet, or refuse to open it, so there the text goes to the clipboard. */
export async function shareText(text: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text });
    return 'offered';
  } catch (error) {
    // The user closed the sheet.
    if ((error as Error).name === 'AbortError') return 'offered';
  }
  try {
    await navigator.clipboard.writeText(text);
    return 'copied';
  } catch {
    return 'failed';
  }
}
