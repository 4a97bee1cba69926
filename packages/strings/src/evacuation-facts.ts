import { defineStrings } from './define.ts';

/** A place's zone and surge result. */
export const evacuationFactStrings = defineStrings({
  en: {
    zone: (name: string) => `Zone ${name}`,
    zoneLabel: 'Evacuation zone',
    zoneResults: { outside: 'Not in a zone', unknown: 'Not known', city: 'Needs an address' },
    zoneSource: 'From the state’s evacuation zone map. A zone is not a flood insurance zone.',
    zoneGaps:
      'From the state’s evacuation zone map, which can leave out military bases and other federal land.',
    zoneOfCity: 'This place is a city or a rough location, not a home.',
    zoneUnknown: {
      'not-loaded': 'The state’s zone map could not be read.',
      'no-county-data': 'The state’s map has no zones for this county. Many inland counties have none.',
      'outside-florida': 'Only Florida’s zones are known here.',
    },
    zoneEdge: (name: string) => `Zone ${name} begins within about 400 ft. If in doubt, go when it does.`,
    surgeLabel: 'Storm surge',
    surgeResults: {
      in: 'In surge area',
      outside: 'Outside',
      no_forecast: 'No active surge forecast',
      unknown: 'Could not check',
    },
    surgeDecidedBy: {
      warning: 'Inside a Storm Surge Warning. Its outline is broad, and not all of it will flood.',
      watch: 'Inside a Storm Surge Watch. Its outline is broad, and not all of it will flood.',
      'peak-area':
        'Inside an area of the hurricane center’s peak surge forecast, which covers a whole bay or stretch of coast.',
      'peak-coast':
        'Within 2 miles of a coast in the hurricane center’s peak surge forecast, which covers the whole stretch.',
      'peak-zone':
        'In an evacuation zone of a coast in the hurricane center’s peak surge forecast, which covers the whole stretch.',
      nearby: 'A saved place within 2 miles was in the surge area when it was last checked.',
    },
    surgeFarCoast: (distance: string) => `The nearest coast with a peak surge forecast is ${distance} away.`,
    surgeDetails: {
      outside:
        'No surge watch, warning or peak forecast covers this point. Rain and rivers can still flood it.',
      no_forecast: 'The hurricane center and the weather service have none in force.',
      unknown: 'The surge forecasts could not be read. Do not take this as all clear.',
    },
    surgeOfCity: 'This is for the middle of the area. Homes nearer the water can differ.',
    surgeFeet: (feet: string, coast: string, storm: string, advisory: string) =>
      `${feet} above ground is possible somewhere along this coast: ${coast} (${storm}, advisory ${advisory}).`,
  },
  es: {
    zone: (name) => `Zona ${name}`,
    zoneLabel: 'Zona de evacuación',
    zoneResults: { outside: 'Fuera de las zonas', unknown: 'No se sabe', city: 'Falta una dirección' },
    zoneSource: 'Según el mapa estatal de zonas de evacuación. No es la zona del seguro contra inundaciones.',
    zoneGaps:
      'Según el mapa estatal de zonas de evacuación, que puede omitir bases militares y otras tierras federales.',
    zoneOfCity: 'Este lugar es una ciudad o una ubicación aproximada, no una casa.',
    zoneUnknown: {
      'not-loaded': 'No se pudo leer el mapa estatal de zonas.',
      'no-county-data':
        'El mapa estatal no tiene zonas para este condado. Muchos condados del interior no tienen.',
      'outside-florida': 'Aquí solo se conocen las zonas de Florida.',
    },
    zoneEdge: (name) =>
      `La Zona ${name} empieza a menos de unos 400 pies. Si tiene dudas, salga cuando la evacúen.`,
    surgeLabel: 'Marejada ciclónica',
    surgeResults: {
      in: 'En área de marejada',
      outside: 'Fuera',
      no_forecast: 'Sin pronóstico de marejada activo',
      unknown: 'No se pudo comprobar',
    },
    surgeDecidedBy: {
      warning: 'Dentro de un Aviso de marejada ciclónica. Su contorno es amplio y no todo se inundará.',
      watch: 'Dentro de una Vigilancia de marejada ciclónica. Su contorno es amplio y no todo se inundará.',
      'peak-area':
        'Dentro de un área del pronóstico de marejada máxima del centro de huracanes, que abarca toda una bahía o un tramo de costa.',
      'peak-coast':
        'A menos de 2 millas de una costa del pronóstico de marejada máxima del centro de huracanes, que abarca todo el tramo.',
      'peak-zone':
        'En una zona de evacuación de una costa del pronóstico de marejada máxima del centro de huracanes, que abarca todo el tramo.',
      nearby:
        'Un lugar guardado a menos de 2 millas estaba en el área de marejada en la última comprobación.',
    },
    surgeFarCoast: (distance) => `La costa más cercana con pronóstico de marejada máxima está a ${distance}.`,
    surgeDetails: {
      outside:
        'Ninguna vigilancia, aviso ni pronóstico de marejada cubre este punto. La lluvia y los ríos aún pueden inundarlo.',
      no_forecast: 'El centro de huracanes y el servicio meteorológico no tienen ninguno vigente.',
      unknown: 'No se pudieron leer los pronósticos de marejada. Esto no significa que no haya peligro.',
    },
    surgeOfCity: 'Esto es para el centro del área. Puede ser distinto más cerca del agua.',
    surgeFeet: (feet, coast, storm, advisory) =>
      `Son posibles ${feet} sobre el suelo en algún punto de esta costa: ${coast} (${storm}, boletín ${advisory}).`,
  },
  ht: {
    zone: (name) => `Zòn ${name}`,
    zoneLabel: 'Zòn evakyasyon',
    zoneResults: { outside: 'Pa nan yon zòn', unknown: 'Nou pa konnen', city: 'Li bezwen yon adrès' },
    zoneSource: 'Dapre kat zòn evakyasyon eta a. Se pa menm ak zòn asirans inondasyon.',
    zoneGaps: 'Dapre kat zòn evakyasyon eta a, ki ka pa gen baz militè ak lòt tè federal.',
    zoneOfCity: 'Kote sa a se yon vil oswa yon pozisyon ki pa egzak, se pa yon kay.',
    zoneUnknown: {
      'not-loaded': 'Nou pa t ka li kat zòn eta a.',
      'no-county-data': 'Kat eta a pa gen zòn pou konte sa a. Anpil konte ki lwen lanmè pa genyen.',
      'outside-florida': 'Se zòn Florid yo sèlman nou konnen.',
    },
    zoneEdge: (name) =>
      `Zòn ${name} kòmanse a mwens pase 400 pye konsa. Si w gen dout, pati lè y ap evakye l.`,
    surgeLabel: 'Lanmè k ap monte',
    surgeResults: {
      in: 'Nan zòn lanmè k ap monte',
      outside: 'Andeyò',
      no_forecast: 'Pa gen previzyon lanmè k ap monte aktif',
      unknown: 'Nou pa t ka verifye',
    },
    surgeDecidedBy: {
      warning: 'Anndan yon Avètisman lanmè k ap monte. Limit li laj, e se pa tout ladan l k ap inonde.',
      watch: 'Anndan yon Siveyans lanmè k ap monte. Limit li laj, e se pa tout ladan l k ap inonde.',
      'peak-area':
        'Anndan yon pati nan previzyon pi wo nivo lanmè sant siklòn nan, ki kouvri tout yon bè oswa yon moso kòt.',
      'peak-coast':
        'A mwens pase 2 mil yon kòt ki nan previzyon pi wo nivo lanmè sant siklòn nan, ki kouvri tout moso kòt la.',
      'peak-zone':
        'Nan yon zòn evakyasyon yon kòt ki nan previzyon pi wo nivo lanmè sant siklòn nan, ki kouvri tout moso kòt la.',
      nearby:
        'Yon kote ou anrejistre a mwens pase 2 mil te nan zòn lanmè k ap monte a dènye fwa nou te verifye.',
    },
    surgeFarCoast: (distance) => `Kòt ki pi pre ki gen yon previzyon pi wo nivo lanmè a ${distance}.`,
    surgeDetails: {
      outside:
        'Okenn siveyans, avètisman oswa previzyon lanmè k ap monte pa kouvri pwen sa a. Lapli ak rivyè ka toujou inonde l.',
      no_forecast: 'Sant siklòn nan ak sèvis meteyo a pa gen okenn ki an vigè.',
      unknown: 'Nou pa t ka li previzyon lanmè k ap monte yo. Sa pa vle di pa gen danje.',
    },
    surgeOfCity: 'Sa se pou mitan katye a oswa vil la. Li ka diferan pou kay ki pi pre dlo a.',
    surgeFeet: (feet, coast, storm, advisory) =>
      `Dlo ka monte ${feet} sou tè a yon kote sou kòt sa a: ${coast} (${storm}, bilten ${advisory}).`,
  },
});
