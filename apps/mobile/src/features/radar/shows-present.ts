import { useRadarView } from './radar-view.ts';

/** False while the time bar is hours ahead, where today's lightning and cells would pass for a forecast. */
export function useShowsPresent(): boolean {
  const view = useRadarView();
  const frame = view.kind === 'frames' ? view.step?.frame : undefined;
  return frame?.layer !== 'future' || frame.model === 'nowcast';
}
