// The web app takes a slow phone a second or two to start. Until then the page shows a preview: the active
// place's warnings as the app last worded them. `paint.ts` imports this file, so it must import no code.
import type { Scheme, Tone } from '@storm/design/tokens';

/** Count it up when `Preview` changes shape. */
export const PREVIEW_KEY = 'storm-preview-1';
export const PREVIEW_ID = 'preview';

export interface PreviewSign {
  tone: Tone;
  title: string;
  period: string;
  /** By the device's clock. Null when only its source can end it. */
  endsAt: number | null;
}

export interface Preview {
  language: string;
  appearance: Scheme | 'system';
  textScale: number;
  /** The mark of a drill or a replay. */
  mark: string | null;
  place: string;
  age: string;
  /** Most urgent first. */
  signs: PreviewSign[];
  /** Stands in for the signs when none is left, so that no preview reads as an all-clear. */
  checking: string;
  /** By the device's clock. */
  usableUntil: number;
}
