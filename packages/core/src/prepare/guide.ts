import type { Hazard } from '../alerts/alert.ts';

export const PHASES = ['before', 'during', 'after'] as const;
type Phase = (typeof PHASES)[number];

export const HELP_LINES = {
  emergency: '911',
  poison: '1-800-222-1222',
  state: '1-800-342-3557',
  fema: '1-800-621-3362',
  traffic: '511',
};
export type HelpLine = keyof typeof HELP_LINES;

export const STATE = {
  name: 'Florida Division of Emergency Management',
  url: 'https://www.floridadisaster.org/',
};
const HEALTH = { name: 'Florida Department of Health', url: 'https://www.floridahealth.gov/' };
const WEATHER = { name: 'National Weather Service', url: 'https://www.weather.gov/safety/' };
export const REGISTRY = { name: 'Florida Special Needs Registry', url: 'https://snr.flhealthresponse.com/' };
const FEMA = { name: 'FEMA', url: 'https://www.disasterassistance.gov/' };

export interface ArticleFacts {
  phase: Phase;
  calls: HelpLine[];
  sources: { name: string; url: string }[];
}

/** The guidance, in reading order. Its words are in `@storm/strings/guide`. */
export const ARTICLES = {
  'stay-or-go': { phase: 'before', calls: ['state', 'traffic'], sources: [STATE] },
  'get-ready': { phase: 'before', calls: ['state'], sources: [STATE] },
  surge: { phase: 'before', calls: ['emergency'], sources: [STATE, WEATHER] },
  'special-needs': { phase: 'before', calls: ['state'], sources: [HEALTH, REGISTRY] },
  hurricane: { phase: 'during', calls: ['emergency'], sources: [WEATHER, STATE] },
  tornado: { phase: 'during', calls: ['emergency'], sources: [WEATHER] },
  lightning: { phase: 'during', calls: ['emergency'], sources: [WEATHER] },
  flood: { phase: 'during', calls: ['emergency'], sources: [WEATHER] },
  generators: { phase: 'after', calls: ['emergency', 'poison'], sources: [HEALTH] },
  heat: { phase: 'after', calls: ['emergency'], sources: [HEALTH, WEATHER] },
  'food-and-water': { phase: 'after', calls: ['poison'], sources: [HEALTH] },
  'going-home': { phase: 'after', calls: ['emergency', 'traffic'], sources: [STATE] },
  aid: { phase: 'after', calls: ['fema', 'state'], sources: [FEMA, STATE] },
} satisfies Record<string, ArticleFacts>;

export type ArticleId = keyof typeof ARTICLES;
export const ARTICLE_IDS = Object.keys(ARTICLES) as ArticleId[];

const ARTICLE_OF_HAZARD: Partial<Record<Hazard, ArticleId>> = {
  tornado: 'tornado',
  'extreme-wind': 'hurricane',
  hurricane: 'hurricane',
  'tropical-storm': 'hurricane',
  surge: 'surge',
  evacuation: 'stay-or-go',
  thunderstorm: 'lightning',
  'flash-flood': 'flood',
  flood: 'flood',
  'coastal-flood': 'flood',
  heat: 'heat',
};

/** A tropical watch leaves time to get ready; its warning is for riding the storm out. */
export function articleFor({ hazard, level }: { hazard: Hazard; level: string }): ArticleId | undefined {
  const article = ARTICLE_OF_HAZARD[hazard];
  return article === 'hurricane' && level === 'watch' ? 'get-ready' : article;
}
