import { readdirSync } from 'node:fs';
import { levelOfDbz, NO_COVERAGE } from '@storm/core/radar/levels';
import { MINUTE } from '@storm/core/time';
import { forecast } from '../src/nowcast/forecast.ts';
import { historyOf } from '../src/nowcast/history.ts';
import { PackedFrame, packFrame } from '../src/radar/grid/packed-frame.ts';
import { decodeMrms } from '../src/radar/mrms/decode.ts';
import { REGION } from '@storm/core/nowcast/region';
import { recording, recordingPath } from './recordings.ts';

const FOLDER = 'radar/mrms-sequence-dbz';
const LEAD_MINUTES = 30;

/** The server forecasts `region`, and the score is taken in `box`. */
export const FLORIDA = { region: REGION, box: [-88, 24, -79.5, 31.5] };

/** The recorded hour, a frame every 2 minutes. */
export async function recordedHour() {
  const frames = [];
  for (const name of readdirSync(recordingPath(FOLDER)).sort()) {
    const packed = new PackedFrame(packFrame(await decodeMrms(recording(`${FOLDER}/${name}`))));
    frames.push({ validAt: frames.length * 2 * MINUTE, packed });
  }
  return frames;
}

/** Critical success index and frequency bias. A forecast of "no coverage" counts as a forecast of no rain. */
function scoreOf(predicted, observed, dbz) {
  let [hits, misses, falseAlarms] = [0, 0, 0];
  const least = levelOfDbz(dbz);
  for (let at = 0; at < observed.length; at++) {
    if (observed[at] === NO_COVERAGE) continue;
    const [said, fell] = [predicted[at] >= least, observed[at] >= least];
    if (said && fell) hits++;
    else if (fell) misses++;
    else if (said) falseAlarms++;
  }
  return { csi: hits / (hits + misses + falseAlarms), bias: (hits + falseAlarms) / (hits + misses) };
}

/** Skill at +30 minutes, averaged over every start from which the server could make a nowcast. */
export function skillOf(frames, { region, box }) {
  const scores = { 23: [], 39: [] };
  for (const [start, { packed }] of frames.slice(0, -LEAD_MINUTES / 2).entries()) {
    // The server keeps a frame about every 5 minutes.
    const history = historyOf([10, 7, 5, 2, 0].flatMap((back) => frames[start - back] ?? []));
    if (!history.length) continue;
    const observations = history.map((frame) => ({
      raster: frame.packed.crop(region),
      minutesAgo: (frames[start].validAt - frame.validAt) / MINUTE,
    }));
    const [future] = forecast(observations, [LEAD_MINUTES]);
    const predicted = new PackedFrame(packFrame({ ...observations[0].raster, ...future })).crop(box).levels;
    const observed = frames[start + LEAD_MINUTES / 2].packed.crop(box).levels;
    for (const dbz of [23, 39]) {
      scores[dbz].push({
        ...scoreOf(predicted, observed, dbz),
        still: scoreOf(packed.crop(box).levels, observed, dbz).csi,
      });
    }
  }
  return Object.entries(scores).map(([dbz, each]) => {
    const mean = (key) => each.reduce((sum, score) => sum + score[key], 0) / each.length;
    return {
      dbz: Number(dbz),
      starts: each.length,
      csi: mean('csi'),
      still: mean('still'),
      bias: mean('bias'),
    };
  });
}
