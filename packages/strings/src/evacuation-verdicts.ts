import { defineStrings } from './define.ts';

/** The first thing that the Evacuation screen says. No line here may say that it is safe to stay. */
export const evacuationVerdictStrings = defineStrings({
  en: {
    tooLate: 'Too late to drive',
    tooLateAdvice: 'Storm winds may have begun. Shelter where you are, away from windows.',
    risingWater: 'If water comes in, go to the highest floor, but never into a closed attic.',
    call911: 'Call 911 if a life is in danger. Help may not come until the wind drops.',
    takeCover: 'Do not drive. Take cover now.',
    takeCoverAdvice:
      'Go to an inside room, away from windows. Stay off the roads until this warning ends. Call 911 if a life is in danger.',
    drivingUnchecked:
      'Could not check for dangerous winds or warnings. Listen to the radio before you drive.',
    orderNamesZone: (zone: string) => `Evacuation order for Zone ${zone}`,
    orderNamesZoneAdvice: 'This place is in that zone. Read the order below, and leave when it says to.',
    orderInCounty: (county: string) => `Evacuation order in ${county} County`,
    orderNearby: 'Evacuation order in this area',
    orderAdvice: 'Read the order below. If it covers your zone or your kind of home, leave when it says to.',
    inSurgeArea: 'Storm surge threatens this area',
    inSurgeAreaAdvice:
      'Get ready to leave. Check your county’s orders now, and go as soon as you are told to.',
    needsAddress: 'Which zone is your home in?',
    needsAddressAdvice:
      'Zones change from street to street, so the middle of a city or a rough location cannot tell you.',
    inZone: (zone: string) => `You are in Zone ${zone}`,
    inZoneAdvice: 'Leave when your county orders this zone out. Tens of miles inland is usually far enough.',
    outsideZones: 'Not in a mapped evacuation zone',
    outsideZonesAdvice: 'That does not make it safe to stay. Wind and flooding rain reach beyond the zones.',
    zoneUnknown: 'Your zone is not known',
    zoneUnknownAdvice: 'Ask your county, or look it up at floridadisaster.org/knowyourzone.',
    finishBy: (storm: string, when: string) => `${storm}: finish preparing, or be gone, by ${when}.`,
    finishNow: (storm: string) => `${storm}: winds could arrive soon. If you are leaving, go now.`,
    homeTitle: 'Mobile or low-lying home?',
    homeAdvice: 'Leave for any hurricane, whatever your zone. Do not wait for your zone to be called.',
    homeSurgeAdvice:
      'Surge can fill a low home and wreck a mobile one. Leave before the wind starts, whatever your zone.',
    homeTooLateAdvice:
      'Move to a sturdier, higher building only if one is steps away. Never walk or drive through water.',
  },
  es: {
    tooLate: 'Ya es tarde para conducir',
    tooLateAdvice:
      'Los vientos de la tormenta pueden haber comenzado. Refúgiese donde está, lejos de las ventanas.',
    risingWater: 'Si entra agua, suba al piso más alto, pero nunca a un ático cerrado.',
    call911: 'Llame al 911 si una vida corre peligro. Puede que la ayuda no llegue hasta que baje el viento.',
    takeCover: 'No conduzca. Refúgiese ya.',
    takeCoverAdvice:
      'Vaya a un cuarto interior, lejos de las ventanas. No salga a la carretera hasta que termine este aviso. Llame al 911 si una vida corre peligro.',
    drivingUnchecked:
      'No se pudo comprobar si hay vientos peligrosos o avisos. Escuche la radio antes de conducir.',
    orderNamesZone: (zone) => `Orden de evacuación para la Zona ${zone}`,
    orderNamesZoneAdvice: 'Este lugar está en esa zona. Lea la orden abajo y salga cuando lo indique.',
    orderInCounty: (county) => `Orden de evacuación en el condado de ${county}`,
    orderNearby: 'Orden de evacuación en esta área',
    orderAdvice: 'Lea la orden abajo. Si incluye su zona o su tipo de vivienda, salga cuando lo indique.',
    inSurgeArea: 'La marejada amenaza esta área',
    inSurgeAreaAdvice:
      'Prepárese para salir. Consulte ahora las órdenes de su condado y váyase en cuanto se lo indiquen.',
    needsAddress: '¿En qué zona está su casa?',
    needsAddressAdvice:
      'Las zonas cambian de una calle a otra, así que el centro de una ciudad o una ubicación aproximada no se lo dice.',
    inZone: (zone) => `Está en la Zona ${zone}`,
    inZoneAdvice:
      'Salga cuando su condado ordene evacuar esta zona. Suele bastar con ir unas decenas de millas tierra adentro.',
    outsideZones: 'Fuera de las zonas del mapa',
    outsideZonesAdvice:
      'Eso no significa que sea seguro quedarse. El viento y las inundaciones llegan más allá de las zonas.',
    zoneUnknown: 'No se sabe cuál es su zona',
    zoneUnknownAdvice: 'Pregunte a su condado o búsquela en floridadisaster.org/knowyourzone.',
    finishBy: (storm, when) => `${storm}: termine de prepararse, o salga, antes de ${when}.`,
    finishNow: (storm) => `${storm}: los vientos podrían llegar pronto. Si va a salir, hágalo ya.`,
    homeTitle: '¿Casa móvil o en terreno bajo?',
    homeAdvice: 'Salga ante cualquier huracán, sea cual sea su zona. No espere a que nombren la suya.',
    homeSurgeAdvice:
      'La marejada puede llenar una casa baja y destrozar una móvil. Salga antes de que empiece el viento, sea cual sea su zona.',
    homeTooLateAdvice:
      'Vaya a un edificio más firme y alto solo si está a pocos pasos. Nunca camine ni conduzca por el agua.',
  },
  ht: {
    tooLate: 'Li twò ta pou kondui',
    tooLateAdvice: 'Van tanpèt la ka deja kòmanse. Rete alabri kote ou ye a, lwen fenèt yo.',
    risingWater: 'Si dlo antre, monte nan etaj ki pi wo a, men pa janm al nan yon galata ki fèmen.',
    call911: 'Rele 911 si lavi yon moun an danje. Sekou ka pa rive toutotan van an pa bese.',
    takeCover: 'Pa kondui. Mete w alabri kounye a.',
    takeCoverAdvice:
      'Ale nan yon pyès anndan, lwen fenèt. Pa pran wout jiskaske avètisman sa a fini. Rele 911 si lavi yon moun an danje.',
    drivingUnchecked: 'Nou pa t ka verifye si gen van danjere oswa avètisman. Koute radyo anvan ou kondui.',
    orderNamesZone: (zone) => `Lòd evakyasyon pou Zòn ${zone}`,
    orderNamesZoneAdvice: 'Kote sa a nan zòn sa a. Li lòd ki anba a, epi pati lè li di sa.',
    orderInCounty: (county) => `Lòd evakyasyon nan konte ${county}`,
    orderNearby: 'Lòd evakyasyon nan katye sa a',
    orderAdvice: 'Li lòd ki anba a. Si li konsène zòn ou oswa kalite kay ou a, pati lè li di sa.',
    inSurgeArea: 'Lanmè ka anvayi kote sa a',
    inSurgeAreaAdvice: 'Pare pou pati. Tcheke lòd konte w la kounye a, epi ale kou yo di w ale.',
    needsAddress: 'Nan ki zòn kay ou ye?',
    needsAddressAdvice:
      'Zòn yo chanje de yon ri a yon lòt, kidonk mitan yon vil oswa yon pozisyon ki pa egzak pa ka di w sa.',
    inZone: (zone) => `Ou nan Zòn ${zone}`,
    inZoneAdvice: 'Pati lè konte w la bay lòd evakye zòn sa a. Kèk dizèn mil lwen lanmè a konn sifi.',
    outsideZones: 'Pa nan yon zòn evakyasyon sou kat la',
    outsideZonesAdvice: 'Sa pa vle di ou ka rete san danje. Van ak inondasyon rive pi lwen pase zòn yo.',
    zoneUnknown: 'Nou pa konnen zòn ou',
    zoneUnknownAdvice: 'Mande konte w la, oswa chèche l sou floridadisaster.org/knowyourzone.',
    finishBy: (storm, when) => `${storm}: fin prepare w, oswa pati, anvan ${when}.`,
    finishNow: (storm) => `${storm}: van an ka rive byento. Si w ap pati, ale kounye a.`,
    homeTitle: 'Kay mobil oswa kay sou tè ba?',
    homeAdvice: 'Pati pou nenpòt siklòn, kèlkeswa zòn ou. Pa tann yo nonmen zòn ou.',
    homeSurgeAdvice:
      'Lanmè a ka plen yon kay ki ba epi kraze yon kay mobil. Pati anvan van an kòmanse, kèlkeswa zòn ou.',
    homeTooLateAdvice:
      'Ale nan yon bilding ki pi solid e pi wo sèlman si li toupre. Pa janm mache ni kondui nan dlo.',
  },
});
