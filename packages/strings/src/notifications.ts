import { defineStrings } from './define.ts';

export const notificationStrings = defineStrings({
  en: {
    title: 'Notifications',
    choose: 'What notifies you',
    open: 'Open',
    unsent: 'For notifications, your last change takes effect when the server can be reached.',
    tones: {
      emergency: 'Emergencies',
      warning: 'Warnings',
      watch: 'Watches and updates',
      quiet: 'Advisories and statements',
    },
    off: {
      title: 'Notifications are off',
      unasked: 'Warnings cannot reach you while the app is closed.',
      denied:
        'Warnings cannot reach you while the app is closed. Allow notifications in your phone’s settings.',
      deniedInBrowser:
        'Warnings cannot reach you while the app is closed. Select the icon beside the address, open the site’s settings and allow notifications.',
      unsupported:
        'This browser cannot receive them here. On an iPhone, choose Share, then Add to Home Screen, and open the app from there.',
      allow: 'Turn on notifications',
      openSettings: 'Open system settings',
    },
    localTitles: { moderate: 'TEST: a moderate alert', extreme: 'TEST: an extreme alert' },
    localBody: 'A built-in test message. It is not a weather alert.',
  },
  es: {
    title: 'Notificaciones',
    choose: 'Qué le notifica',
    open: 'Abrir',
    unsent: 'En las notificaciones, su último cambio se aplicará cuando haya conexión con el servidor.',
    tones: {
      emergency: 'Emergencias',
      warning: 'Avisos',
      watch: 'Vigilancias y novedades',
      quiet: 'Advertencias y comunicados',
    },
    off: {
      title: 'Las notificaciones están apagadas',
      unasked: 'Los avisos no pueden llegarle con la app cerrada.',
      denied:
        'Los avisos no pueden llegarle con la app cerrada. Permita las notificaciones en los ajustes del teléfono.',
      deniedInBrowser:
        'Los avisos no pueden llegarle con la app cerrada. Pulse el icono junto a la dirección, abra los ajustes del sitio y permita las notificaciones.',
      unsupported:
        'Este navegador no puede recibirlas aquí. En un iPhone, elija Compartir, luego Agregar a inicio, y abra la app desde allí.',
      allow: 'Activar notificaciones',
      openSettings: 'Abrir ajustes del sistema',
    },
    localTitles: { moderate: 'PRUEBA: una alerta moderada', extreme: 'PRUEBA: una alerta extrema' },
    localBody: 'Un mensaje de prueba incluido en la app. No es una alerta del tiempo.',
  },
  ht: {
    title: 'Notifikasyon',
    choose: 'Sa k ap avèti w',
    open: 'Ouvri',
    unsent: 'Pou notifikasyon yo, dènye chanjman ou fè a ap aplike lè nou ka jwenn sèvè a.',
    tones: { emergency: 'Ijans', warning: 'Avètisman', watch: 'Siveyans ak nouvèl', quiet: 'Avi ak bilten' },
    off: {
      title: 'Notifikasyon yo fèmen',
      unasked: 'Avètisman yo pa ka jwenn ou lè app la fèmen.',
      denied: 'Avètisman yo pa ka jwenn ou lè app la fèmen. Pèmèt notifikasyon nan paramèt telefòn ou.',
      deniedInBrowser:
        'Avètisman yo pa ka jwenn ou lè app la fèmen. Peze ikòn ki bò adrès la, ouvri paramèt sit la epi pèmèt notifikasyon.',
      unsupported:
        'Navigatè sa a pa ka resevwa yo isit la. Sou yon iPhone, chwazi Share, apre sa Add to Home Screen, epi ouvri app la la.',
      allow: 'Aktive notifikasyon',
      openSettings: 'Ouvri paramèt telefòn nan',
    },
    localTitles: { moderate: 'TÈS: yon alèt modere', extreme: 'TÈS: yon alèt ekstrèm' },
    localBody: 'Yon mesaj tès ki nan app la. Se pa yon alèt move tan.',
  },
});
