import { defineStrings } from './define.ts';

/** For something saved on the device that could not be read whole. */
export const unreadStrings = defineStrings({
  en: {
    missing: (names: string) => `Missing: ${names}.`,
    places: {
      title: 'Some saved places could not be read',
      advice: 'Check your places in Settings. A missing place gets no warnings until you add it again.',
    },
    checklist: {
      title: 'Part of your checklist could not be read',
      advice: 'Check the list and add what is missing.',
    },
    notifications: {
      title: 'Some notification choices could not be read',
      advice: 'They are back to the usual ones. Check them in Settings.',
    },
    other: {
      title: 'Some settings could not be read',
      advice: 'They are back to the usual ones. Check them in Settings.',
    },
  },
  es: {
    missing: (names) => `Falta: ${names}.`,
    places: {
      title: 'No se pudieron leer algunos lugares guardados',
      advice:
        'Revise sus lugares en Ajustes. Un lugar que falta no recibe avisos hasta que lo agregue de nuevo.',
    },
    checklist: {
      title: 'No se pudo leer parte de su lista',
      advice: 'Revise la lista y agregue lo que falte.',
    },
    notifications: {
      title: 'No se pudieron leer algunas opciones de notificación',
      advice: 'Volvieron a las habituales. Revíselas en Ajustes.',
    },
    other: {
      title: 'No se pudieron leer algunos ajustes',
      advice: 'Volvieron a los habituales. Revíselos en Ajustes.',
    },
  },
  ht: {
    missing: (names) => `Sa ki manke: ${names}.`,
    places: {
      title: 'Nou pa t ka li kèk kote ou te anrejistre',
      advice:
        'Tcheke kote ou yo nan Paramèt. Yon kote ki manke p ap resevwa avètisman toutotan ou pa ajoute l ankò.',
    },
    checklist: {
      title: 'Nou pa t ka li yon pati nan lis ou a',
      advice: 'Tcheke lis la epi ajoute sa ki manke.',
    },
    notifications: {
      title: 'Nou pa t ka li kèk chwa notifikasyon',
      advice: 'Yo tounen jan yo te ye okòmansman. Tcheke yo nan Paramèt.',
    },
    other: {
      title: 'Nou pa t ka li kèk paramèt',
      advice: 'Yo tounen jan yo te ye okòmansman. Tcheke yo nan Paramèt.',
    },
  },
});
