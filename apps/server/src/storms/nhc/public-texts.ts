import type { Outlook } from '@storm/core/storms/storm';
import type { Bulletin } from './bulletin.ts';

const paragraphsOf = (text: string): string[] => text.split(/\n{2,}/);
const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** The "...LINES LIKE THIS..." that open an advisory or an update. */
export function readHeadline({ text }: Bulletin): string | null {
  const headline = paragraphsOf(text)
    .slice(1, 4)
    .find((paragraph) => paragraph.startsWith('...'));
  const parts = oneLine(headline ?? '')
    .split('...')
    .map((part) => part.trim());
  return parts.filter(Boolean).join('. ') || null;
}

/** Undefined if the advisory gives no movement at all. */
export function saysStationary({ text }: Bulletin): boolean | undefined {
  return /^PRESENT MOVEMENT\.\.\.(.*)/m.exec(text)?.[1]!.startsWith('STATIONARY');
}

export function readKeyMessages({ text }: Bulletin): string[] {
  const section = text.split(/^Key Messages.*$/im)[1]?.split(/^FORECAST POSITIONS/m)[0] ?? '';
  return section
    .split(/^\d\. /m)
    .slice(1)
    .map(oneLine);
}

/** Whether the advisory forecasts surge on a US coast. It can do so hours before there is a map of it. */
export function forecastsSurge({ text }: Bulletin): boolean {
  return /Storm Surge (Watch|Warning) is in effect|\.\.\. ?\d+ ?- ?\d+ ft$/m.test(text);
}

const FORMATION_CHANCE = /Formation chance through (\d+) (hours|days)\D+(\d+) percent/g;

export function readOutlook({ text, issuedAt }: Bulletin): Outlook {
  // A system's text can run to several paragraphs, and ends with its chances.
  const systems = text.split(/(?<=days\.\.\..* percent\.?)\n/);
  const disturbances = systems.flatMap((system) => {
    const chances = [...system.matchAll(FORMATION_CHANCE)].map(([, count, unit, percent]) => ({
      days: Number(count) / (unit === 'hours' ? 24 : 1),
      percent: Number(percent),
    }));
    const headings = [...system.matchAll(/^(?:\d\. )?(?!For the North|Active Systems)([A-Z].*):$/gm)];
    return chances.length ? { name: headings.at(-1)?.[1] ?? null, chances } : [];
  });
  return { issuedAt, text, disturbances };
}
