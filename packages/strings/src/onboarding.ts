import { defineStrings } from './define.ts';

export const onboardingStrings = defineStrings({
  en: {
    promise: 'Radar, warnings and evacuation help for Florida. Free, with no account.',
    location: {
      title: 'Where are you?',
      reason:
        'Your location finds the warnings, shelters and radio station for where you are. It is rounded to about a city block before it leaves this device.',
      decline: 'Pick a city instead',
    },
    notifications: {
      title: 'Get warnings in time',
      reason:
        'Notifications bring you a tornado or hurricane warning when the app is closed. You choose later what may wake you.',
      allow: 'Turn on notifications',
      decline: 'Not now',
    },
    home: {
      title: 'Where is home?',
      reason:
        'Counties order people out by zone and by kind of home. With both, we can tell you whether an order means you.',
      add: 'Add my address or a pin',
      noAddress: 'Answer without an address',
      decline: 'Skip',
    },
    household: {
      title: 'Who lives there?',
      reason: 'It changes what to do, how early, and which shelters come first. Answer only what you like.',
    },
    city: {
      title: 'Pick your city',
      reason: 'Without your location, we need a city to watch for you. You can add more places later.',
    },
  },
  es: {
    promise: 'Radar, avisos y ayuda para evacuar en Florida. Gratis y sin cuenta.',
    location: {
      title: '¿Dónde está?',
      reason:
        'Su ubicación permite encontrar los avisos, los refugios y la emisora de su zona. Se redondea a cerca de una cuadra antes de salir de este dispositivo.',
      decline: 'Prefiero elegir una ciudad',
    },
    notifications: {
      title: 'Reciba los avisos a tiempo',
      reason:
        'Las notificaciones le traen un aviso de tornado o huracán con la app cerrada. Luego podrá elegir qué puede despertarle.',
      allow: 'Activar notificaciones',
      decline: 'Ahora no',
    },
    home: {
      title: '¿Dónde vive?',
      reason:
        'Los condados ordenan evacuar por zona y por tipo de vivienda. Con ambos datos podemos decirle si una orden le incluye.',
      add: 'Añadir mi dirección o un marcador',
      noAddress: 'Responder sin dirección',
      decline: 'Omitir',
    },
    household: {
      title: '¿Quién vive allí?',
      reason:
        'Cambia qué hacer, con cuánta antelación y qué refugios van primero. Responda solo lo que quiera.',
    },
    city: {
      title: 'Elija su ciudad',
      reason: 'Sin su ubicación, necesitamos una ciudad que vigilar. Luego podrá añadir más lugares.',
    },
  },
  ht: {
    promise: 'Rada, avètisman ak èd pou evakyasyon nan Florid. Gratis, san kont.',
    location: {
      title: 'Ki kote ou ye?',
      reason:
        'Kote ou ye a pèmèt nou jwenn avètisman, abri ak estasyon radyo zòn ou an. Nou awondi l a anviwon yon blòk anvan l kite aparèy sa a.',
      decline: 'Pito mwen chwazi yon vil',
    },
    notifications: {
      title: 'Resevwa avètisman yo alè',
      reason:
        'Notifikasyon pote avètisman tònad oswa siklòn ba ou lè app la fèmen. W ap chwazi pita sa ki ka reveye w.',
      allow: 'Aktive notifikasyon',
      decline: 'Pa kounye a',
    },
    home: {
      title: 'Ki kote ou rete?',
      reason:
        'Konte yo bay lòd evakye dapre zòn ak kalite kay. Avèk toude, nou ka di w si yon lòd konsène w.',
      add: 'Ajoute adrès mwen oswa yon pwen',
      noAddress: 'Reponn san adrès',
      decline: 'Sote sa',
    },
    household: {
      title: 'Kiyès ki rete la?',
      reason:
        'Sa chanje sa pou w fè, konbyen tan davans, ak ki abri ki parèt anvan. Reponn sèlman sa ou vle.',
    },
    city: {
      title: 'Chwazi vil ou',
      reason: 'San kote ou ye a, nou bezwen yon vil pou nou veye pou ou. Ou ka ajoute lòt kote pita.',
    },
  },
});
