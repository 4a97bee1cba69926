import type { DamageThreat, Hazard, WarningAlert } from '@storm/core/alerts/alert';
import type { Language } from '@storm/core/language';
import { defineStrings } from './define.ts';
import { formatWhen, type Reader } from './format.ts';
import { recoveryStrings } from './recovery.ts';

/** The subject of an event's name, as in "Flood" of "Flood Watch". English shows the name as it was sent. */
const SUBJECTS: Record<string, [es: string, ht: string]> = {
  Tornado: ['tornado', 'tònad'],
  Hurricane: ['huracán', 'siklòn'],
  'Tropical Storm': ['tormenta tropical', 'tanpèt twopikal'],
  'Tropical Cyclone': ['ciclón tropical', 'siklòn twopikal'],
  'Tropical Cyclone Local': ['ciclón tropical', 'siklòn twopikal'],
  'Hurricane Local': ['huracán', 'siklòn'],
  'Storm Surge': ['marejada ciclónica', 'lanmè k ap monte'],
  'Extreme Wind': ['viento extremo', 'van ekstrèm'],
  'Severe Thunderstorm': ['tormenta eléctrica severa', 'gwo loraj'],
  'Severe Weather': ['tiempo severo', 'move tan grav'],
  'Special Weather': ['tiempo peligroso', 'move tan'],
  'Flash Flood': ['inundación repentina', 'inondasyon sibit'],
  Flood: ['inundación', 'inondasyon'],
  Hydrologic: ['posibles inundaciones', 'inondasyon posib'],
  'Coastal Flood': ['inundación costera', 'inondasyon sou kòt la'],
  'Rip Current': ['corrientes de resaca', 'kouran ki rale moun nan lanmè'],
  'High Surf': ['oleaje fuerte', 'gwo vag'],
  'Beach Hazards': ['peligros en la playa', 'danje sou plaj'],
  Tsunami: ['tsunami', 'sounami'],
  Heat: ['calor', 'chalè'],
  'Extreme Heat': ['calor extremo', 'chalè ekstrèm'],
  'Excessive Heat': ['calor extremo', 'chalè ekstrèm'],
  'Cold Weather': ['frío', 'fredi'],
  'Extreme Cold': ['frío extremo', 'fredi ekstrèm'],
  Freeze: ['helada', 'jèl'],
  'Hard Freeze': ['helada fuerte', 'gwo jèl'],
  Frost: ['escarcha', 'ti jèl'],
  'Winter Storm': ['tormenta invernal', 'tanpèt ivè'],
  'Winter Weather': ['tiempo invernal', 'move tan ivè'],
  'Ice Storm': ['tormenta de hielo', 'tanpèt glas'],
  Blizzard: ['ventisca', 'tanpèt nèj'],
  'Snow Squall': ['turbonada de nieve', 'kout nèj'],
  'Dust Storm': ['tormenta de polvo', 'tanpèt pousyè'],
  'Blowing Dust': ['polvo en el aire', 'pousyè nan lè a'],
  Earthquake: ['terremoto', 'tranblemanntè'],
  'Hurricane Force Wind': ['vientos huracanados en el mar', 'van siklòn sou lanmè'],
  Wind: ['viento', 'van'],
  'High Wind': ['viento fuerte', 'gwo van'],
  'Lake Wind': ['viento en los lagos', 'van sou lak yo'],
  'Dense Fog': ['niebla densa', 'gwo bwouya'],
  'Dense Smoke': ['humo denso', 'gwo lafimen'],
  'Air Quality': ['calidad del aire', 'kalite lè a'],
  Fire: ['incendio', 'dife'],
  'Fire Weather': ['riesgo de incendios', 'risk dife'],
  'Red Flag': ['alto riesgo de incendios', 'gwo risk dife'],
  'Special Marine': ['tormenta en el mar', 'move tan sou lanmè'],
  'Marine Weather': ['tiempo en el mar', 'tan sou lanmè'],
  'Small Craft': ['peligro para embarcaciones pequeñas', 'danje pou ti bato'],
  Gale: ['vendaval', 'gwo van sou lanmè'],
  Storm: ['temporal en el mar', 'tanpèt sou lanmè'],
  'Hazardous Seas': ['mar peligroso', 'lanmè danjere'],
  'Shelter In Place': ['refugiarse donde esté', 'rete kache kote ou ye a'],
  'Civil Danger': ['peligro civil', 'danje pou popilasyon an'],
  'Civil Emergency': ['emergencia civil', 'ijans sivil'],
  'Local Area': ['la zona local', 'zòn nan'],
  'Law Enforcement': ['la policía', 'lapolis'],
  'Hazardous Materials': ['materiales peligrosos', 'pwodui danjere'],
  'Nuclear Power Plant': ['central nuclear', 'santral nikleyè'],
  'Radiological Hazard': ['peligro radiológico', 'danje radyasyon'],
};

/** The last word of an event's name. The Spanish is the weather service's own ladder. */
const KINDS: Record<string, [es: string, ht: string]> = {
  Emergency: ['Emergencia de', 'Ijans'],
  Warning: ['Aviso de', 'Avètisman'],
  Watch: ['Vigilancia de', 'Siveyans'],
  Advisory: ['Advertencia de', 'Avi'],
  Statement: ['Comunicado de', 'Bilten'],
  Outlook: ['Perspectiva de', 'Previzyon'],
  Alert: ['Alerta de', 'Alèt'],
  Message: ['Mensaje de', 'Mesaj'],
};

export const eventWords = defineStrings({
  en: {
    evacuation: 'Evacuation Order',
    evacuationLifted: 'Evacuation Update',
    damage: {
      considerable: 'Considerable damage threat',
      destructive: 'Destructive storm',
      catastrophic: 'Catastrophic damage threat',
    } satisfies Record<DamageThreat, string>,
    until: (end: string) => `Until ${end}`,
    between: (start: string, end: string) => `From ${start} until ${end}`,
    untilFurtherNotice: 'Until further notice',
    fromUntilFurtherNotice: (start: string) => `From ${start} until further notice`,
    issued: (time: string) => `Issued ${time}`,
  },
  es: {
    evacuation: 'Orden de evacuación',
    evacuationLifted: 'Novedad sobre la evacuación',
    damage: {
      considerable: 'Amenaza de daños considerables',
      destructive: 'Tormenta destructiva',
      catastrophic: 'Amenaza de daños catastróficos',
    },
    until: (end) => `Hasta ${end}`,
    between: (start, end) => `Desde ${start} hasta ${end}`,
    untilFurtherNotice: 'Hasta nuevo aviso',
    fromUntilFurtherNotice: (start) => `Desde ${start} hasta nuevo aviso`,
    issued: (time) => `Emitido ${time}`,
  },
  ht: {
    evacuation: 'Lòd evakyasyon',
    evacuationLifted: 'Nouvèl sou evakyasyon',
    damage: {
      considerable: 'Menas gwo dega',
      destructive: 'Tanpèt ki ka detwi',
      catastrophic: 'Menas dega katastwofik',
    },
    until: (end) => `Jiska ${end}`,
    between: (start, end) => `Soti ${start} jiska ${end}`,
    untilFurtherNotice: 'Jiskaske gen lòt avi',
    fromUntilFurtherNotice: (start) => `Soti ${start} jiskaske gen lòt avi`,
    issued: (time) => `Pibliye ${time}`,
  },
});

interface Named {
  event: string;
  hazard?: Hazard;
  damageThreat?: DamageThreat | null;
  topics?: WarningAlert['topics'];
}

/** "Tornado Warning", or "Tornado Emergency" when it is one. An event with no template keeps its English name. */
export function eventName({ event, hazard, damageThreat, topics }: Named, language: Language): string {
  if (topics && event === 'Civil Emergency Message')
    return topics.map((topic) => recoveryStrings[language].topics[topic]).join(', ');
  const { evacuation, evacuationLifted } = eventWords[language];
  if (event === 'Evacuation Immediate')
    return (hazard ?? 'evacuation') === 'evacuation' ? evacuation : evacuationLifted;
  const name = damageThreat === 'catastrophic' ? event.replace(/Warning$/, 'Emergency') : event;
  if (language === 'en') return name;
  const [, subject = '', kind = ''] = /^(.*) (\w+)$/.exec(name) ?? [];
  const column = language === 'es' ? 0 : 1;
  const words = [KINDS[kind]?.[column], SUBJECTS[subject]?.[column]];
  return words.every(Boolean) ? words.join(' ') : name;
}

type Timed = Pick<WarningAlert, 'onset' | 'expires' | 'untilFurtherNotice'> &
  Partial<Pick<WarningAlert, 'hazard' | 'sent'>>;

/** "Until 5:15 PM EDT", "From Thu 4:07 AM until Thu 7:00 PM EDT" or "Until further notice". */
export function eventPeriod(alert: Timed, reader: Reader): string {
  const words = eventWords[reader.language];
  const zoned = (time: string): string => formatWhen(time, reader, { zone: true });
  // An order outlasts its message, so the message's expiry would read as leave to go back.
  if (alert.hazard === 'evacuation' && alert.sent) return words.issued(zoned(alert.sent));
  const start = alert.onset && Date.parse(alert.onset) > reader.now ? alert.onset : undefined;
  if (alert.untilFurtherNotice) {
    return start ? words.fromUntilFurtherNotice(zoned(start)) : words.untilFurtherNotice;
  }
  const end = zoned(alert.expires);
  return start ? words.between(formatWhen(start, reader), end) : words.until(end);
}
