// What the time bar has no room to say, in tags on the map.
import { siteById } from '@storm/core/radar/sites';
import { loopOf } from '@storm/core/radar/timeline';
import type { FrameStatus } from '@storm/map-style/layers/frame-loading';
import { formatAge, type Reader } from '@storm/strings/format';
import { mapStrings } from '@storm/strings/map';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { cursorAtom } from '@/features/map-state/time-shown.ts';
import { DirectionSwitch } from '@/features/radar/direction-switch.tsx';
import { usePictureWords, type PictureWords } from '@/features/radar/picture-words.ts';
import {
  browsingAtom,
  frameStatusAtom,
  playingAtom,
  useRadarView,
  type RadarView,
} from '@/features/radar/radar-view.ts';
import { describeFailure, describeMissing, describeStep } from '@/features/radar/step-words.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { MapTag } from './map-tag.tsx';

/** Only the radar and the hurricane have a past and a forecast to show. */
function NotOfTimeShown(): ReactNode {
  const { notOfTimeShown } = useStrings(mapStrings);
  const [cursor, playing] = [useAtomValue(cursorAtom), useAtomValue(playingAtom)];
  const hasMarks = [useLayerShown('warnings'), useLayerShown('lightning'), useLayerShown('cells')].includes(
    true,
  );
  // A loop passes through now, and a tag that came and went would flicker.
  return hasMarks && (cursor || playing) && <MapTag text={notOfTimeShown[cursor?.direction ?? 'past']} />;
}

export function RadarNotes(): ReactNode {
  const [t, reader, view] = [usePictureWords(), useReader(), useRadarView()];
  const [status, playing] = [useAtomValue(frameStatusAtom), useAtomValue(playingAtom)];
  if (view.kind !== 'frames') return null;
  const { timeline, step, tooFar } = view;
  const isPassedOver = status.state === 'failed' && playing && status.showsTime;
  const notes = [
    !step && t.unavailableDetail,
    status.state === 'failed' && !isPassedOver && describeFailure(status, t, reader),
    step && loopOf(timeline, step.direction).length < 2 && t.loopUnavailable,
    tooFar && t.tooFar(siteById(tooFar).name),
  ];
  return (
    <>
      {notes.map((note) => note && <MapTag key={note} role="status" text={note} />)}
      <NotOfTimeShown />
    </>
  );
}

/** It comes up with the first touch of the time bar, and leaves once the map is back at now and at rest. */
export function LoopSwitch(): ReactNode {
  const [view, browsing, cursor] = [useRadarView(), useAtomValue(browsingAtom), useAtomValue(cursorAtom)];
  return view.kind === 'frames' && (browsing || cursor) && <DirectionSwitch timeline={view.timeline} />;
}

function describeView(
  view: RadarView,
  status: FrameStatus,
  t: PictureWords,
  reader: Reader,
): string | undefined {
  switch (view.kind) {
    case 'off':
      return undefined;
    case 'low-data':
      return t.lowData;
    case 'loading':
      return t.loading;
    case 'unavailable':
      return `${t.unavailable}. ${t.unavailableDetail}`;
    case 'sketch':
      return `${t.savedPicture}, ${formatAge(view.sketch.validTime, reader)}`;
    case 'frames': {
      if (!view.step) return `${t.unavailable}. ${t.unavailableDetail}`;
      const { when, detail } = describeStep(view.step, reader);
      return describeMissing(status, t, reader) ?? `${when}, ${detail}`;
    }
  }
}

/** While a sheet hides the time bar, a forecast, an old picture or a missing one must still not pass for now. */
export function RadarTimeTag(): ReactNode {
  const text = describeView(useRadarView(), useAtomValue(frameStatusAtom), usePictureWords(), useReader());
  return (
    <>
      <NotOfTimeShown />
      {text && <MapTag text={text} />}
    </>
  );
}
