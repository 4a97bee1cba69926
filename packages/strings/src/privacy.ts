import { defineStrings } from './define.ts';

/** The privacy policy. A test holds its English to docs/privacy.md. */
export const privacyStrings = defineStrings({
  en: {
    runBy: (operator: string) => `This policy covers Storm Radar Alert as it is run by ${operator}.`,
    unnamed: 'the operator of this server',
    contact: 'For questions about your data, or to have it deleted:',
    sections: [
      {
        title: 'What stays on your device',
        paragraphs: [
          'There are no accounts, advertisements or analytics, and nothing about you is sold. The checklist, saved street addresses, the family plan and all about a household but its kind of home stay on the device and in its own backups.',
        ],
      },
      {
        title: 'Your location',
        paragraphs: [
          'If you allow it, the app uses your location to find the warnings, shelters and radio station for where you are. You can pick a city instead.',
          'If you turn on Follow me, the app also collects your location when it is closed or not in use, and sends it to the server so that warnings are for where you are. Turn it off in Settings, or take the permission away in the settings of your phone.',
        ],
      },
      {
        title: 'What the server gets and keeps',
        paragraphs: [
          'The server sees your network address. It gets coordinates rounded to about 100 m, a destination’s too, or to 1 km for a forecast and a drive’s start. Its logs hold no search, coordinate or token.',
          'For notifications it keeps a token, the language and time zone, and each place’s name, rounded point, kind of home and choices. It keeps no history of where you have been, and neither the app nor the storm center’s console can read these back.',
          'To have them deleted, switch the app’s notifications off and open the app. They are also deleted when the push service reports that the app is gone, or after 550 days of silence. A copy lasts in the operator’s backups until those are replaced.',
        ],
      },
      {
        title: 'Who else gets something',
        paragraphs: [
          'The weather service is asked for the forecast at that 1 km point. For current conditions it is asked about the nearest Florida town, or elsewhere about an area of 11 km. The server keeps these for 30 days, tied to nobody. No outside service learns the point for tides, rivers or a drive.',
          'The Census Bureau gets a street address that you look up, through the server, which keeps none.',
          'Apple, Google, Expo or the browser’s push service gets the token and each notification’s text, which names the place.',
          'OpenFreeMap or Mapbox sees your network address and the street-level tiles that you ask for. Mapbox’s telemetry is off.',
          'A radio station sees your network address while it plays.',
          'Your maps app gets the destination when you press Directions.',
          'Whoever you share the family plan with gets the destination’s name and the people’s numbers. Its link names only your town.',
          'Rollbar, if the operator sets it up, gets errors with numbers, tokens and queries taken out.',
        ],
      },
    ],
  },
  es: {
    runBy: (operator) => `Esta política cubre Storm Radar Alert, a cargo de: ${operator}.`,
    unnamed: 'el operador de este servidor',
    contact: 'Para preguntar por sus datos o pedir que se borren:',
    sections: [
      {
        title: 'Lo que queda en su dispositivo',
        paragraphs: [
          'No hay cuentas, anuncios ni analítica, y no se vende nada sobre usted. La lista de preparación, las direcciones guardadas, el plan familiar y todo lo del hogar salvo el tipo de vivienda quedan en el dispositivo y en sus propias copias de seguridad.',
        ],
      },
      {
        title: 'Su ubicación',
        paragraphs: [
          'Si usted lo permite, la app usa su ubicación para encontrar los avisos, los refugios y la emisora de donde está. También puede elegir una ciudad.',
          'Si activa Seguirme, la app también recoge su ubicación cuando está cerrada o no se usa, y la envía al servidor para que los avisos sean de donde usted está. Apáguelo en Ajustes, o quite el permiso en los ajustes del teléfono.',
        ],
      },
      {
        title: 'Lo que el servidor recibe y guarda',
        paragraphs: [
          'El servidor ve su dirección de red. Recibe coordenadas redondeadas a unos 100 m, también las de un destino, o a 1 km para un pronóstico y el inicio de un viaje. Sus registros no guardan búsquedas, coordenadas ni identificadores.',
          'Para las notificaciones guarda un identificador, el idioma y la zona horaria, y de cada lugar el nombre, el punto redondeado, el tipo de vivienda y sus preferencias. No guarda un historial de dónde ha estado, y ni la app ni la consola del centro de tormentas pueden leer estos datos.',
          'Para que se borren, apague las notificaciones de la app y ábrala. También se borran cuando el servicio de notificaciones informa que la app ya no está, o tras 550 días sin contacto. Una copia queda en los respaldos del operador hasta que se reemplazan.',
        ],
      },
      {
        title: 'Quién más recibe algo',
        paragraphs: [
          'Al servicio meteorológico se le pide el pronóstico de ese punto de 1 km. Para las condiciones actuales se le pregunta por el pueblo de Florida más cercano o, fuera de Florida, por un área de 11 km. El servidor los guarda 30 días, sin ligarlos a nadie. Ningún servicio externo conoce el punto para mareas, ríos o un viaje.',
          'La Oficina del Censo recibe la dirección que usted busca, a través del servidor, que no la guarda.',
          'Apple, Google, Expo o el servicio de notificaciones del navegador recibe el identificador y el texto de cada notificación, que nombra el lugar.',
          'OpenFreeMap o Mapbox ve su dirección de red y las partes del mapa de calles que usted pide. La telemetría de Mapbox está apagada.',
          'Una emisora ve su dirección de red mientras suena.',
          'Su app de mapas recibe el destino cuando usted pide cómo llegar.',
          'Quien recibe su plan familiar recibe el nombre del destino y los números de las personas. Su enlace nombra solo su pueblo.',
          'Rollbar, si el operador lo configura, recibe los errores sin números, identificadores ni consultas.',
        ],
      },
    ],
  },
  ht: {
    runBy: (operator) => `Règleman sa a kouvri Storm Radar Alert. Responsab li se ${operator}.`,
    unnamed: 'operatè sèvè sa a',
    contact: 'Pou kesyon sou done ou yo, oswa pou fè efase yo:',
    sections: [
      {
        title: 'Sa ki rete sou aparèy ou',
        paragraphs: [
          'Pa gen kont, piblisite ni analiz, epi nou pa vann anyen sou ou. Lis preparasyon an, adrès ou anrejistre yo, plan fanmi an ak tout sa ki konsènen moun lakay ou, eksepte kalite kay la, rete sou aparèy la ak nan pwòp kopi sekirite li.',
        ],
      },
      {
        title: 'Pozisyon ou',
        paragraphs: [
          'Si ou pèmèt li, app la sèvi ak pozisyon ou pou jwenn avètisman, abri ak estasyon radyo pou kote ou ye a. Ou ka chwazi yon vil pito.',
          'Si ou limen Suiv mwen, app la kolekte pozisyon ou menm lè li fèmen oswa lè ou p ap sèvi avè l, epi li voye l bay sèvè a pou avètisman yo ka pou kote ou ye a. Fèmen l nan Paramèt, oswa retire pèmisyon an nan paramèt telefòn nan.',
        ],
      },
      {
        title: 'Sa sèvè a resevwa ak sa li kenbe',
        paragraphs: [
          'Sèvè a wè adrès rezo ou. Li resevwa kowòdone ki awondi a anviwon 100 m, pou yon destinasyon tou, oswa a 1 km pou yon previzyon ak kote yon vwayaj kòmanse. Jounal li pa gen okenn rechèch, kowòdone ni idantifyan.',
          'Pou notifikasyon yo, li kenbe yon idantifyan, lang ak zòn lè a, epi pou chak kote: non li, pwen awondi a, kalite kay la ak chwa ou yo. Li pa kenbe istorik kote ou te ye, epi ni app la ni konsòl sant tanpèt la pa ka li done sa yo.',
          'Pou fè efase yo, fèmen notifikasyon app la epi ouvri app la. Yo efase tou lè sèvis notifikasyon an di app la pa la ankò, oswa apre 550 jou san kontak. Yon kopi rete nan kopi sekirite operatè a jiskaske yo ranplase yo.',
        ],
      },
      {
        title: 'Ki lòt moun ki resevwa yon bagay',
        paragraphs: [
          'Nou mande sèvis meteyo a previzyon pou pwen 1 km sa a. Pou tan k ap fè kounye a, nou mande l pou vil Florid ki pi pre a, oswa lòt kote pou yon zòn 11 km. Sèvè a kenbe yo 30 jou, san yo pa mare ak pèsonn. Okenn sèvis deyò pa konnen pwen an pou mare, rivyè oswa yon vwayaj.',
          'Biwo Resansman an resevwa adrès ou chèche a, atravè sèvè a, ki pa kenbe l.',
          'Apple, Google, Expo oswa sèvis notifikasyon navigatè a resevwa idantifyan an ak tèks chak notifikasyon, ki nonmen kote a.',
          'OpenFreeMap oswa Mapbox wè adrès rezo ou ak moso kat lari ou mande yo. Telemetri Mapbox la fèmen.',
          'Yon estasyon radyo wè adrès rezo ou pandan l ap jwe.',
          'App kat ou a resevwa destinasyon an lè ou mande wout la.',
          'Moun ou pataje plan fanmi an avè l resevwa non destinasyon an ak nimewo moun yo. Lyen li a nonmen vil ou sèlman.',
          'Rollbar, si operatè a mete l, resevwa erè yo san nimewo, idantifyan ni rechèch.',
        ],
      },
    ],
  },
});
