import type { Template } from '@storm/core/console/template';

/** What a new storm center begins with. A model wrote the Spanish and the Creole. */
export const STARTERS: readonly Template[] = [
  {
    id: 'strong-storms',
    name: 'Strong storms approaching',
    lastsHours: 2,
    saved: null,
    content: {
      severity: 'moderate',
      en: {
        title: 'Strong storms near {place} by {time}',
        body: 'Be indoors by {time}. Storms with lightning and strong gusts are moving toward {place}. Stay inside until 30 minutes after the last thunder.',
      },
      es: {
        title: 'Tormentas fuertes cerca de {place} hacia las {time}',
        body: 'Esté bajo techo antes de las {time}. Tormentas con rayos y ráfagas fuertes avanzan hacia {place}. No salga hasta 30 minutos después del último trueno.',
      },
      ht: {
        title: 'Gwo loraj toupre {place} vè {time}',
        body: 'Antre anndan anvan {time}. Loraj ak zèklè ak gwo kout van ap vanse sou {place}. Rete anndan jiska 30 minit apre dènye kout loraj la.',
      },
    },
  },
  {
    id: 'street-flooding',
    name: 'Street flooding',
    lastsHours: 3,
    saved: null,
    content: {
      severity: 'severe',
      en: {
        title: 'Streets are flooding in {place}',
        body: 'Stay off the roads in {place}. If water covers the road, turn around: it may be deeper than it looks, or hide a canal. Keep children out of the water.',
      },
      es: {
        title: 'Calles inundadas en {place}',
        body: 'No conduzca en {place}. Si el agua cubre la vía, dé la vuelta: puede ser más honda de lo que parece u ocultar un canal. No deje que los niños entren al agua.',
      },
      ht: {
        title: 'Lari yo ap inonde nan {place}',
        body: 'Pa pran wout nan {place}. Si dlo kouvri wout la, fè bak: li ka pi fon pase jan li parèt, oswa li ka kache yon kanal. Pa kite timoun antre nan dlo a.',
      },
    },
  },
  {
    id: 'rain-bands',
    name: 'Hurricane: tornadoes in the rain bands',
    lastsHours: 6,
    saved: null,
    content: {
      severity: 'severe',
      en: {
        title: '{storm}: tornadoes are possible in {place}',
        body: 'Pick an inside room on the lowest floor now, and keep your phone loud. The rain bands of {storm} can make tornadoes with little warning. Do not stay in a mobile home.',
      },
      es: {
        title: '{storm}: puede haber tornados en {place}',
        body: 'Elija ya un cuarto interior en el piso más bajo y deje el teléfono con sonido. Las bandas de lluvia de {storm} pueden formar tornados con poco aviso. No se quede en una casa móvil.',
      },
      ht: {
        title: '{storm}: ka gen tònad nan {place}',
        body: 'Chwazi yon pyès anndan nan etaj ki pi ba a kounye a, epi kite son telefòn ou fò. Bann lapli {storm} yo ka fè tònad ki vini sanzatann. Pa rete nan yon kay mobil.',
      },
    },
  },
  {
    id: 'finish-preparing',
    name: 'Hurricane: finish preparing',
    lastsHours: 12,
    saved: null,
    content: {
      severity: 'severe',
      en: {
        title: '{storm}: finish preparing by {time}',
        body: 'Be where you will stay by {time}. After that, wind from {storm} may make driving dangerous and close bridges. Charge your phones and store water. If your county says to leave, go now.',
      },
      es: {
        title: '{storm}: termine de prepararse antes de las {time}',
        body: 'Esté donde va a quedarse antes de las {time}. Después, por el viento de {storm} puede ser peligroso conducir y pueden cerrar los puentes. Cargue los teléfonos y guarde agua. Si su condado ordena salir, váyase ya.',
      },
      ht: {
        title: '{storm}: fin prepare w anvan {time}',
        body: 'Rive kote ou pral rete a anvan {time}. Apre sa, van {storm} ka fè li danjere pou kondui epi pon yo ka fèmen. Chaje telefòn ou yo epi sere dlo. Si konte w la di pou w pati, ale kounye a.',
      },
    },
  },
  {
    id: 'eye',
    name: 'Hurricane: the eye is passing',
    lastsHours: 2,
    saved: null,
    content: {
      severity: 'severe',
      en: {
        title: 'Stay inside: the eye of {storm} is over {place}',
        body: 'Do not go out, even if it is calm. The wind will come back suddenly from the other side, and water can rise fast when it does. Stay away from windows.',
      },
      es: {
        title: 'No salga: el ojo de {storm} está sobre {place}',
        body: 'No salga aunque haya calma. El viento volverá de golpe desde el otro lado, y el agua puede subir rápido cuando eso pase. Aléjese de las ventanas.',
      },
      ht: {
        title: 'Rete anndan: je {storm} sou {place}',
        body: 'Pa soti, menm si tan an kalm. Van an ap tounen bridsoukou nan lòt sans lan, epi dlo a ka monte vit lè sa a. Rete lwen fenèt.',
      },
    },
  },
  {
    id: 'generators',
    name: 'After the storm: generators and power lines',
    lastsHours: 24,
    saved: null,
    content: {
      severity: 'moderate',
      en: {
        title: 'Run generators outdoors only',
        body: 'Keep a generator at least 20 feet from doors and windows, and never in a garage. Its fumes can kill in minutes, and you may smell nothing. Stay away from fallen lines and any water near them.',
      },
      es: {
        title: 'Use el generador solo al aire libre',
        body: 'Ponga el generador a 20 pies o más de puertas y ventanas, y nunca en el garaje. Sus gases pueden matar en minutos sin que usted huela nada. Aléjese de los cables caídos y del agua cercana a ellos.',
      },
      ht: {
        title: 'Sèvi ak dèlko deyò sèlman',
        body: 'Mete dèlko a omwen 20 pye lwen pòt ak fenèt, pa janm mete l nan garaj. Gaz li ka touye w nan kèk minit san ou pa pran okenn sant. Rete lwen fil kouran ki tonbe ak dlo ki bò kote yo.',
      },
    },
  },
];
