import { reflow, type Block } from '../text/reflow.ts';
import type { AlertText } from './alert.ts';

/**
 * The sender's own words on what to do. Tropical warnings have no instruction: their advice is an "ACT"
 * line under each threat, and each comes back labelled with its threat, such as "STORM SURGE".
 */
export function actionsOf({ instruction, description }: AlertText): Block[] {
  if (instruction?.trim()) return reflow(instruction);
  let threat: string | undefined;
  return reflow(description).flatMap(({ kind, label, text }): Block[] => {
    if (kind === 'heading') threat = text;
    return label === 'ACT' ? [{ kind: 'paragraph', label: threat, text }] : [];
  });
}
