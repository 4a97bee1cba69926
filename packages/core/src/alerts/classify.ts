import { isAtLeast, Severity } from '../severity.ts';
import type { AlertLevel, DamageThreat, Hazard, WarningAlert } from './alert.ts';

/** The first row that fits an event's name. Patterns, because the weather service renames events. */
const HAZARDS: [name: RegExp, hazard: Hazard][] = [
  [/tornado/i, 'tornado'],
  [/extreme wind/i, 'extreme-wind'],
  [/tsunami/i, 'tsunami'],
  [/flash flood/i, 'flash-flood'],
  [/evacuation/i, 'evacuation'],
  [/shelter.in.place/i, 'shelter-in-place'],
  [/thunderstorm/i, 'thunderstorm'],
  [/storm surge/i, 'surge'],
  [/marine|small craft|gale|seas|spray|hurricane force|brisk wind|^storm /i, 'marine'],
  [/hurricane|typhoon/i, 'hurricane'],
  [/tropical/i, 'tropical-storm'],
  [/coastal flood|lakeshore flood/i, 'coastal-flood'],
  [/flood|hydrologic/i, 'flood'],
  [/red flag|fire weather|fire danger/i, 'fire-weather'],
  [/fire/i, 'fire'],
  [/heat/i, 'heat'],
  [/cold|freez|frost|winter|snow|blizzard|\bice\b|chill/i, 'cold'],
  [/wind/i, 'wind'],
  [/rip current|surf|beach/i, 'rip-current'],
  [/fog/i, 'fog'],
  [/\bair\b|smoke|dust|ashfall/i, 'air'],
  [/civil|emergency|law enforcement|hazardous materials|nuclear|radiological|911/i, 'civil'],
];

/** What kills now. Each is shown as an emergency and raised to extreme, so it breaks quiet hours. */
const EMERGENCIES: { hazard?: Hazard; event?: RegExp; damageThreat?: DamageThreat }[] = [
  { hazard: 'tornado', damageThreat: 'considerable' },
  { hazard: 'tornado', damageThreat: 'catastrophic' },
  { hazard: 'flash-flood', damageThreat: 'catastrophic' },
  { hazard: 'thunderstorm', damageThreat: 'destructive' },
  { hazard: 'extreme-wind' },
  { hazard: 'evacuation' },
  { hazard: 'shelter-in-place' },
  { event: /^(tsunami|civil danger|hazardous materials|nuclear power plant|radiological hazard) warning$/i },
];

/** Warnings of these are extreme whatever their message says. */
const ALWAYS_EXTREME: Hazard[] = ['tornado', 'hurricane', 'surge'];

/** For a message whose severity is "Unknown". */
const SEVERITY_OF_LEVEL: Record<AlertLevel, Severity> = {
  emergency: 'extreme',
  warning: 'severe',
  watch: 'moderate',
  advisory: 'minor',
};

const STEPS_OF_DAMAGE: Record<DamageThreat, number> = { considerable: 1, destructive: 2, catastrophic: 3 };

export interface Unclassified {
  event: string;
  /** As the sender rated it. Null for "Unknown". */
  severity: Severity | null;
  damageThreat: DamageThreat | null;
  /** For when the event's name misleads, as with an evacuation ordered in a Fire Warning. */
  hazard?: Hazard;
}

function hazardOf(event: string): Hazard {
  return HAZARDS.find(([name]) => name.test(event))?.[1] ?? 'other';
}

/** Every hazard that some words mention. */
export function hazardsIn(words: string): Hazard[] {
  return HAZARDS.filter(([name]) => name.test(words)).map(([, hazard]) => hazard);
}

function levelOf({ event, severity, damageThreat }: Unclassified, hazard: Hazard): AlertLevel {
  const isEmergency = EMERGENCIES.some(
    (row) =>
      (row.event?.test(event) ?? row.hazard === hazard) &&
      (!row.damageThreat || row.damageThreat === damageThreat),
  );
  if (/watch$/i.test(event)) return 'watch';
  if (isEmergency) return 'emergency';
  if (/(warning|emergency|emergency message)$/i.test(event)) return 'warning';
  if (/(advisory|statement|outlook)$/i.test(event)) return 'advisory';
  return severity && isAtLeast(severity, 'severe') ? 'warning' : 'advisory';
}

export type Rank = Pick<WarningAlert, 'hazard' | 'level' | 'severity' | 'threat'>;

/** Ranks any event, also one never seen before. Severity is raised where it understates, and never lowered. */
export function classify(given: Unclassified): Rank {
  const hazard = given.hazard ?? hazardOf(given.event);
  const level = levelOf(given, hazard);
  const isExtreme = level === 'emergency' || (level === 'warning' && ALWAYS_EXTREME.includes(hazard));
  const severity = isExtreme ? 'extreme' : (given.severity ?? SEVERITY_OF_LEVEL[level]);
  const damage = given.damageThreat ? STEPS_OF_DAMAGE[given.damageThreat] : 0;
  const threat = Severity.options.indexOf(severity) + damage + Number(level === 'emergency');
  return { hazard, level, severity, threat };
}
