import type { Hazard } from '@storm/core/alerts/alert';
import { defineStrings } from './define.ts';

/** The kinds of alert that settings offer to mute: frequent ones, which never mean "take shelter now". */
export const MUTABLE_HAZARDS = [
  'rip-current',
  'marine',
  'coastal-flood',
  'heat',
  'cold',
  'wind',
  'fog',
  'air',
  'fire-weather',
] as const satisfies Hazard[];

export const choiceStrings = defineStrings({
  en: {
    severity: {
      title: 'Minimum severity',
      atLeast: {
        minor: 'Every alert',
        moderate: 'Moderate and above',
        severe: 'Severe and above',
        extreme: 'Extreme only',
      },
      meanings: {
        minor: 'Every alert, down to minor flood and surf advisories.',
        moderate:
          'Warnings, watches, storm updates and nearby lightning. Routine advisories arrive without sound.',
        severe: 'Most warnings and watches. No routine advisories, storm updates or nearby lightning.',
        extreme:
          'Only the worst, such as tornadoes and hurricanes. You will miss most flash flood, thunderstorm and tropical storm warnings.',
      },
    },
    byPlace: 'By place',
    allSources: 'All sources.',
    sourcesOff: (names: string) => `Off: ${names}.`,
    notifyMeFrom: 'Sources',
    sources: {
      nws: {
        name: 'Weather service',
        sends: 'Official warnings and watches. Off also silences tornado warnings.',
      },
      nhc: { name: 'Hurricane center', sends: 'New advisories for storms that could affect this place.' },
      radar: {
        name: 'Radar',
        sends: 'Lightning or a strong storm nearby, only where you are or at your active place.',
      },
      emergency_mgmt: {
        name: 'Emergency management',
        sends: 'Evacuation orders and other messages from local officials.',
      },
      storm_center: { name: 'Storm center', sends: 'Updates from the network’s meteorologists.' },
    },
    kinds: 'Everyday alerts',
    hazards: {
      'rip-current': 'Rip currents and surf',
      marine: 'Boating',
      'coastal-flood': 'Coastal flooding',
      heat: 'Heat',
      cold: 'Cold and freezes',
      wind: 'Windy days',
      fog: 'Fog',
      air: 'Smoke and air quality',
      'fire-weather': 'Fire weather',
    },
  },
  es: {
    severity: {
      title: 'Gravedad mínima',
      atLeast: {
        minor: 'Todas las alertas',
        moderate: 'Moderadas o peores',
        severe: 'Graves o peores',
        extreme: 'Solo extremas',
      },
      meanings: {
        minor: 'Todas las alertas, hasta las advertencias leves de inundación y oleaje.',
        moderate:
          'Avisos, vigilancias, novedades de tormentas y rayos cercanos. Las advertencias de rutina llegan sin sonido.',
        severe:
          'Casi todos los avisos y vigilancias. Sin advertencias de rutina, novedades de tormentas ni rayos cercanos.',
        extreme:
          'Solo lo peor, como tornados y huracanes. Perderá casi todos los avisos de inundación repentina, tormenta eléctrica y tormenta tropical.',
      },
    },
    byPlace: 'Por lugar',
    allSources: 'Todas las fuentes.',
    sourcesOff: (names) => `Apagado: ${names}.`,
    notifyMeFrom: 'Fuentes',
    sources: {
      nws: {
        name: 'Servicio meteorológico',
        sends: 'Avisos y vigilancias oficiales. Apagarlo también silencia los avisos de tornado.',
      },
      nhc: {
        name: 'Centro de huracanes',
        sends: 'Nuevos boletines de tormentas que podrían afectar este lugar.',
      },
      radar: {
        name: 'Radar',
        sends: 'Rayos o una tormenta fuerte cerca, solo donde usted está o en su lugar activo.',
      },
      emergency_mgmt: {
        name: 'Manejo de emergencias',
        sends: 'Órdenes de evacuación y otros mensajes de las autoridades locales.',
      },
      storm_center: { name: 'Centro de tormentas', sends: 'Novedades de los meteorólogos de la red.' },
    },
    kinds: 'Alertas cotidianas',
    hazards: {
      'rip-current': 'Corrientes de resaca y oleaje',
      marine: 'Navegación',
      'coastal-flood': 'Inundación costera',
      heat: 'Calor',
      cold: 'Frío y heladas',
      wind: 'Días de viento',
      fog: 'Niebla',
      air: 'Humo y calidad del aire',
      'fire-weather': 'Riesgo de incendios',
    },
  },
  ht: {
    severity: {
      title: 'Gravite minimòm',
      atLeast: {
        minor: 'Tout alèt',
        moderate: 'Modere oswa pi mal',
        severe: 'Grav oswa pi mal',
        extreme: 'Ekstrèm sèlman',
      },
      meanings: {
        minor: 'Tout alèt, menm ti avi pou inondasyon ak gwo vag.',
        moderate: 'Avètisman, siveyans, nouvèl tanpèt ak zèklè ki toupre. Avi woutin yo rive san son.',
        severe: 'Pifò avètisman ak siveyans. Pa gen avi woutin, nouvèl tanpèt ni zèklè ki toupre.',
        extreme:
          'Sa ki pi mal yo sèlman, tankou tònad ak siklòn. W ap rate pifò avètisman inondasyon sibit, gwo loraj ak tanpèt twopikal.',
      },
    },
    byPlace: 'Pou chak kote',
    allSources: 'Tout sous yo.',
    sourcesOff: (names) => `Fèmen: ${names}.`,
    notifyMeFrom: 'Sous',
    sources: {
      nws: {
        name: 'Sèvis meteyo',
        sends: 'Avètisman ak siveyans ofisyèl. Si ou fèmen l, ou p ap resevwa avètisman tònad non plis.',
      },
      nhc: { name: 'Sant siklòn', sends: 'Nouvo bilten pou tanpèt ki ka touche kote sa a.' },
      radar: {
        name: 'Rada',
        sends: 'Zèklè oswa gwo loraj toupre, sèlman kote ou ye a oswa kote ki aktif la.',
      },
      emergency_mgmt: { name: 'Jesyon ijans', sends: 'Lòd evakyasyon ak lòt mesaj otorite lokal yo.' },
      storm_center: { name: 'Sant tanpèt', sends: 'Nouvèl meteyowològ rezo a.' },
    },
    kinds: 'Alèt toulejou',
    hazards: {
      'rip-current': 'Kouran lanmè ak gwo vag',
      marine: 'Bato',
      'coastal-flood': 'Inondasyon sou kòt la',
      heat: 'Chalè',
      cold: 'Fredi ak jèl',
      wind: 'Jou ki gen van',
      fog: 'Bwouya',
      air: 'Lafimen ak kalite lè a',
      'fire-weather': 'Risk dife',
    },
  },
});
