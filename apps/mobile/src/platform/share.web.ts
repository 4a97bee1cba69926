import type { ShareOutcome } from './share';

/** Most desktop browsers have no share sheet, so there the text goes to the clipboard. */
export async function shareText(text: string): Promise<ShareOutcome> {
  const hasSheet = typeof navigator.share === 'function';
  try {
    await (hasSheet ? navigator.share({ text }) : navigator.clipboard.writeText(text));
    return hasSheet ? 'offered' : 'copied';
  } catch (error) {
    return (error as Error).name === 'AbortError' ? 'offered' : 'failed';
  }
}
