import { PALETTES } from '@storm/core/radar/palette';
import { formatClock } from '@storm/strings/format';
import { Pause, Play } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Loop } from './loop.ts';

const KEY_DBZ = { from: 15, to: 65 };

const KEY_COLORS = PALETTES.reflectivity.standard
  .map(({ value, color }) => `${color} ${(100 * (value - KEY_DBZ.from)) / (KEY_DBZ.to - KEY_DBZ.from)}%`)
  .join();

export function LoopBar({ loop, children }: { loop: Loop; children: ReactNode }): ReactNode {
  const { lead, radar, isPlaying, toggle, seek } = loop;
  const { step, timeline, age } = lead;
  const clock = step && formatClock(step.validAt, {});
  const Icon = isPlaying ? Pause : Play;
  return (
    <div className="loop-bar">
      <button
        type="button"
        aria-label={isPlaying ? 'Stop the loop' : 'Play the loop'}
        disabled={!step}
        onClick={toggle}
      >
        <Icon aria-hidden />
      </button>
      <p className="loop-time">
        <b>{clock ?? 'No picture'}</b> <span className="quiet">{step && age}</span>
      </p>
      <div className="loop-track">
        <input
          type="range"
          aria-label="Time of the picture"
          aria-valuetext={clock}
          disabled={!step}
          max={Math.max(0, timeline.steps.length - 1)}
          value={step ? timeline.steps.indexOf(step) : 0}
          onChange={({ target }) => seek(timeline.steps[target.valueAsNumber]!)}
        />
        {radar.step && (
          <p className="loop-key quiet">
            {KEY_DBZ.from} <span style={{ background: `linear-gradient(to right, ${KEY_COLORS})` }} />{' '}
            {KEY_DBZ.to} dBZ
          </p>
        )}
      </div>
      {children}
    </div>
  );
}
