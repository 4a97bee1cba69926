import type { ArticleId } from '@storm/core/prepare/guide';

export interface ArticleText {
  title: string;
  /** The one thing to remember. */
  lead: string;
  steps: string[];
}

export type GuideText = Record<ArticleId, ArticleText>;
