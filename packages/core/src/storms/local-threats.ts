import type { WarningAlert } from '../alerts/alert.ts';
import type { LocalThreat } from './impact.ts';

type Level = NonNullable<LocalThreat['level']>;

/**
 * The sections of a tropical watch or warning, and the weather service's fixed phrase for each of its threat
 * levels. An unfamiliar phrase is still quoted, without a level.
 */
const HAZARDS: { hazard: LocalThreat['hazard']; heading: string; levels: Record<Level, RegExp> }[] = [
  {
    hazard: 'surge',
    heading: 'STORM SURGE',
    levels: {
      extreme: /than 9 f/,
      high: /than 6 f/,
      moderate: /than 3 f/,
      elevated: /than 1 f/,
      none: /^little/,
    },
  },
  {
    hazard: 'wind',
    heading: 'WIND',
    levels: {
      extreme: /greater than 110/,
      high: /74 to/,
      moderate: /58 to/,
      elevated: /39 to/,
      none: /less than 39/,
    },
  },
  {
    hazard: 'rain',
    heading: 'FLOODING RAIN',
    levels: {
      extreme: /extreme/,
      high: /major/,
      moderate: /moderate/,
      elevated: /localized/,
      none: /^little/,
    },
  },
  {
    hazard: 'tornado',
    heading: 'TORNADO',
    levels: {
      extreme: /outbreak/,
      high: /many/,
      moderate: /several/,
      elevated: /a few/,
      none: /not expected/,
    },
  },
];

/** A section's bullets, each on one line. */
function bulletsOf(section: string): string[] {
  return section
    .split(/^[ \t]*- /m)
    .slice(1)
    .map((bullet) => bullet.replace(/\s+/g, ' ').trim());
}

const afterLabel = (bullet: string): string => bullet.slice(bullet.indexOf(':') + 1).trim();

/** The local office's threats in the text of a hurricane, tropical storm or surge alert. Empty for any other text. */
export function localThreats(description: string): LocalThreat[] {
  const sections = description.split(/^\* /m);
  return HAZARDS.flatMap(({ hazard, heading, levels }) => {
    const bullets = bulletsOf(sections.find((section) => section.startsWith(heading)) ?? '');
    const threatAt = bullets.findIndex((bullet) => /^(POTENTIAL )?THREAT TO LIFE/.test(bullet));
    if (threatAt === -1) return [];
    const threat = afterLabel(bullets[threatAt]!);
    const level = (Object.keys(levels) as Level[]).find((name) => levels[name].test(threat.toLowerCase()));
    const forecast = bullets
      .slice(0, threatAt)
      .map((bullet) => bullet.replace(/^LATEST LOCAL FORECAST: ?/, ''));
    const act = bullets.find((bullet) => bullet.startsWith('ACT:'));
    return {
      hazard,
      level: level ?? null,
      threat,
      forecast: forecast.filter(Boolean),
      act: act ? afterLabel(act) : null,
    };
  });
}

/** Alerts about Atlantic storm 14 are event 1014, as in `HU.W.1014.2024`. */
export function isAboutStorm(stormId: string, { eventKey }: Pick<WarningAlert, 'eventKey'>): boolean {
  return stormId.startsWith('al') && eventKey.split('.')[2] === `10${stormId.slice(2, 4)}`;
}

// A bulletin runs to pages, and every point under it asks the same question.
const known = new WeakMap<object, LocalThreat[]>();

function threatsIn(alert: Pick<WarningAlert, 'description'>): LocalThreat[] {
  if (!known.has(alert)) known.set(alert, localThreats(alert.description));
  return known.get(alert)!;
}

/** The first of a place's alerts that gives threats for a storm. */
export function threatsFor<Alert extends Pick<WarningAlert, 'eventKey' | 'description'>>(
  stormId: string,
  alerts: readonly Alert[],
): { alert: Alert; threats: LocalThreat[] } | undefined {
  return alerts
    .filter((alert) => isAboutStorm(stormId, alert))
    .map((alert) => ({ alert, threats: threatsIn(alert) }))
    .find(({ threats }) => threats.length);
}
