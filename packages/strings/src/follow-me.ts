import { defineStrings } from './define.ts';

export const followMeStrings = defineStrings({
  en: {
    title: 'Follow me',
    question: 'Get warnings on the road',
    reason:
      'Keeps your location current while the app is closed, so warnings are for where you are. It uses a little more battery.',
    // Google Play wants "location", "when the app is closed" and the feature named, before the system asks.
    disclosure:
      'Storm Radar Alert collects location data to send you the warnings for where you are, even when the app is closed or not in use. It goes to our server, rounded to about 100 yards, and is never used for ads. It uses a little more battery.',
    agree: 'Continue',
    notNow: 'Not now',
    decline: 'Only while the app is open',
    running: 'Warnings follow your location.',
    refused: 'Follow me needs location access set to “Always”.',
    alertsAreFor: (place: string) => `Your location for alerts: ${place}`,
    lostSince: (when: string) => `As of ${when}. No newer location was found. Check that location is on.`,
    asOf: (when: string) => `As of ${when}. It moves only while the app is open.`,
  },
  es: {
    title: 'Seguirme',
    question: 'Reciba avisos en el camino',
    reason:
      'Mantiene su ubicación al día con la app cerrada, para que los avisos sean de donde usted está. Gasta un poco más de batería.',
    disclosure:
      'Storm Radar Alert recoge datos de ubicación para enviarle los avisos de donde usted está, incluso cuando la app está cerrada o no se usa. Van a nuestro servidor, redondeados a unos 100 metros, y nunca se usan para anuncios. Gasta un poco más de batería.',
    agree: 'Continuar',
    notNow: 'Ahora no',
    decline: 'Solo con la app abierta',
    running: 'Los avisos siguen su ubicación.',
    refused: 'Seguirme necesita el acceso a la ubicación en «Siempre».',
    alertsAreFor: (place) => `Su ubicación para las alertas: ${place}`,
    lostSince: (when) =>
      `Actualizada: ${when}. No se encontró una más reciente. Revise que la ubicación esté activada.`,
    asOf: (when) => `Actualizada: ${when}. Solo cambia con la app abierta.`,
  },
  ht: {
    title: 'Suiv mwen',
    question: 'Resevwa avètisman sou wout',
    reason:
      'Li kenbe pozisyon ou ajou lè app la fèmen, pou avètisman yo ka pou kote ou ye a. Li pran yon ti kras plis batri.',
    disclosure:
      'Storm Radar Alert kolekte done sou pozisyon ou pou voye avètisman pou kote ou ye a, menm lè app la fèmen oswa lè ou p ap sèvi avè l. Yo ale sou sèvè nou an, awondi a anviwon 100 mèt, epi yo pa janm sèvi pou piblisite. Li pran yon ti kras plis batri.',
    agree: 'Kontinye',
    notNow: 'Pa kounye a',
    decline: 'Sèlman lè app la ouvri',
    running: 'Avètisman yo ap suiv pozisyon ou.',
    refused: 'Suiv mwen bezwen aksè a pozisyon ou sou «Toujou».',
    alertsAreFor: (place) => `Pozisyon ou pou alèt yo: ${place}`,
    lostSince: (when) =>
      `Dènye mizajou: ${when}. Nou pa jwenn yon pozisyon ki pi nouvo. Tcheke si lokalizasyon an limen.`,
    asOf: (when) => `Dènye mizajou: ${when}. Li chanje sèlman lè app la ouvri.`,
  },
});
