import { defineStrings } from './define.ts';

/** What a zone and a kind of home mean on any day. No line here may say that it is safe to stay. */
export const evacuationAdviceStrings = defineStrings({
  en: {
    needsAddressAdvice:
      'Zones change from street to street, so the middle of a city or a rough location cannot tell you.',
    inZoneAdvice: 'Leave when your county orders this zone out. Tens of miles inland is usually far enough.',
    outsideZonesAdvice: 'That does not make it safe to stay. Wind and flooding rain reach beyond the zones.',
    zoneUnknownAdvice: 'Ask your county, or look it up at floridadisaster.org/knowyourzone.',
    homeTitle: 'Mobile or low-lying home?',
    homeAdvice: 'Leave for any hurricane, whatever your zone. Do not wait for your zone to be called.',
    homeSurgeAdvice:
      'Surge can fill a low home and wreck a mobile one. Leave before the wind starts, whatever your zone.',
    homeTooLateAdvice:
      'Move to a sturdier, higher building only if one is steps away. Never walk or drive through water.',
  },
  es: {
    needsAddressAdvice:
      'Las zonas cambian de una calle a otra, así que el centro de una ciudad o una ubicación aproximada no se lo dice.',
    inZoneAdvice:
      'Salga cuando su condado ordene evacuar esta zona. Suele bastar con ir unas decenas de millas tierra adentro.',
    outsideZonesAdvice:
      'Eso no significa que sea seguro quedarse. El viento y las inundaciones llegan más allá de las zonas.',
    zoneUnknownAdvice: 'Pregunte a su condado o búsquela en floridadisaster.org/knowyourzone.',
    homeTitle: '¿Casa móvil o en terreno bajo?',
    homeAdvice: 'Salga ante cualquier huracán, sea cual sea su zona. No espere a que nombren la suya.',
    homeSurgeAdvice:
      'La marejada puede llenar una casa baja y destrozar una móvil. Salga antes de que empiece el viento, sea cual sea su zona.',
    homeTooLateAdvice:
      'Vaya a un edificio más firme y alto solo si está a pocos pasos. Nunca camine ni conduzca por el agua.',
  },
  ht: {
    needsAddressAdvice:
      'Zòn yo chanje de yon ri a yon lòt, kidonk mitan yon vil oswa yon pozisyon ki pa egzak pa ka di w sa.',
    inZoneAdvice: 'Pati lè konte w la bay lòd evakye zòn sa a. Kèk dizèn mil lwen lanmè a konn sifi.',
    outsideZonesAdvice: 'Sa pa vle di ou ka rete san danje. Van ak inondasyon rive pi lwen pase zòn yo.',
    zoneUnknownAdvice: 'Mande konte w la, oswa chèche l sou floridadisaster.org/knowyourzone.',
    homeTitle: 'Kay mobil oswa kay sou tè ba?',
    homeAdvice: 'Pati pou nenpòt siklòn, kèlkeswa zòn ou. Pa tann yo nonmen zòn ou.',
    homeSurgeAdvice:
      'Lanmè a ka plen yon kay ki ba epi kraze yon kay mobil. Pati anvan van an kòmanse, kèlkeswa zòn ou.',
    homeTooLateAdvice:
      'Ale nan yon bilding ki pi solid e pi wo sèlman si li toupre. Pa janm mache ni kondui nan dlo.',
  },
});
