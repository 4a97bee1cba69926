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
    city: {
      title: 'Chwazi vil ou',
      reason: 'San kote ou ye a, nou bezwen yon vil pou nou veye pou ou. Ou ka ajoute lòt kote pita.',
    },
  },
});
