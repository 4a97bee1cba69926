import type { Hazard, WarningAlert } from '@storm/core/alerts/alert';
import type { Language } from '@storm/core/language';
import { defineStrings } from './define.ts';

export const stepStrings = defineStrings<Partial<Record<Hazard, string[]>>>({
  en: {
    tornado: [
      'Put as many walls as you can between you and the outside, and cover your head.',
      'In a mobile home or a car, get to the nearest sturdy building. Never stop under a bridge.',
      'Do not wait to see or hear it: rain and night can hide a tornado.',
    ],
    'extreme-wind': [
      'This wind is as strong as a tornado. Get under a mattress or a strong table.',
      'If it turns calm, stay in. The wind comes back from the other side.',
    ],
    tsunami: [
      'If you cannot get inland, climb to an upper floor of a concrete building.',
      'Later waves can be larger. Stay away until officials let you return.',
    ],
    'flash-flood': [
      'A foot of moving water can carry off a car. If the road is covered, turn back.',
      'If water comes in, go up, but never into a closed attic. Call 911.',
    ],
    'shelter-in-place': [
      'Bring pets in, and shut doors and windows.',
      'Do not go out until officials say that it is over.',
    ],
    thunderstorm: [
      'Get off the water and away from trees. A mobile home is not safe in strong wind.',
      'Stay in for 30 minutes after the last thunder.',
    ],
    surge: [
      'If you are ordered out and the wind has not begun, leave now. A few miles inland can be enough.',
      'Once the wind or the water has come, do not drive. Go to the highest floor, never a closed attic.',
      'Call 911 if a life is in danger. Help may not come until the storm has passed.',
    ],
    hurricane: [
      'Leave a mobile home or a boat before the wind begins.',
      'Once it has begun, do not drive. Stay away from windows, also when the eye brings calm.',
      'Run a generator only outdoors, 20 feet from the house.',
    ],
    'tropical-storm': [
      'Stay off bridges and flooded roads, and away from fallen wires.',
      'Run a generator only outdoors, 20 feet from the house.',
    ],
    fire: [
      'If you see flames or thick smoke, leave without waiting to be told.',
      'If you are trapped, call 911 and say where you are.',
    ],
    flood: [
      'Never go around a barricade. The road may be gone under the water.',
      'Keep children out of the water, which can hide live wires.',
    ],
    heat: [
      'Never leave a child or a pet in a car.',
      'If someone is confused or faints, call 911 and cool them with water.',
    ],
    'rip-current': [
      'Do not swim against it. Swim along the shore until you are out of it.',
      'To help someone, throw what floats and call 911. Do not go in.',
    ],
  },
  es: {
    tornado: [
      'Ponga todas las paredes que pueda entre usted y el exterior, y cúbrase la cabeza.',
      'Si está en una casa móvil o un auto, vaya al edificio resistente más cercano. Nunca se detenga bajo un puente.',
      'No espere a verlo ni a oírlo: la lluvia y la noche pueden ocultar un tornado.',
    ],
    'extreme-wind': [
      'Este viento es tan fuerte como un tornado. Métase bajo un colchón o una mesa firme.',
      'Si llega la calma, no salga. El viento vuelve desde el otro lado.',
    ],
    tsunami: [
      'Si no puede ir tierra adentro, suba a un piso alto de un edificio de concreto.',
      'Las olas siguientes pueden ser mayores. No vuelva hasta que las autoridades lo permitan.',
    ],
    'flash-flood': [
      'Un pie de agua en movimiento puede arrastrar un auto. Si la vía está cubierta, dé la vuelta.',
      'Si entra agua, suba, pero nunca a un ático cerrado. Llame al 911.',
    ],
    'shelter-in-place': [
      'Entre a las mascotas y cierre puertas y ventanas.',
      'No salga hasta que las autoridades digan que ya pasó.',
    ],
    thunderstorm: [
      'Salga del agua y aléjese de los árboles. Una casa móvil no es segura con viento fuerte.',
      'Quédese adentro hasta 30 minutos después del último trueno.',
    ],
    surge: [
      'Si le ordenaron salir y el viento no ha empezado, salga ya. Unas millas tierra adentro pueden bastar.',
      'Cuando ya haya viento o agua, no conduzca. Suba al piso más alto, nunca a un ático cerrado.',
      'Llame al 911 si hay una vida en peligro. Puede que la ayuda no llegue hasta que pase la tormenta.',
    ],
    hurricane: [
      'Salga de una casa móvil o un barco antes de que empiece el viento.',
      'Cuando haya empezado, no conduzca. Aléjese de las ventanas, aunque el ojo traiga calma.',
      'Use el generador solo al aire libre, a 20 pies de la casa.',
    ],
    'tropical-storm': [
      'Evite los puentes, las vías inundadas y los cables caídos.',
      'Use el generador solo al aire libre, a 20 pies de la casa.',
    ],
    fire: [
      'Si ve llamas o humo denso, salga sin esperar a que se lo digan.',
      'Si queda atrapado, llame al 911 y diga dónde está.',
    ],
    flood: [
      'Nunca rodee una barrera. Bajo el agua puede que ya no haya vía.',
      'No deje a los niños entrar al agua, que puede ocultar cables con corriente.',
    ],
    heat: [
      'Nunca deje a un niño ni a una mascota en un auto.',
      'Si alguien está confundido o se desmaya, llame al 911 y enfríelo con agua.',
    ],
    'rip-current': [
      'No nade contra la corriente. Nade paralelo a la orilla hasta salir de ella.',
      'Para ayudar a alguien, láncele algo que flote y llame al 911. No entre al agua.',
    ],
  },
  ht: {
    tornado: [
      'Mete plis mi posib ant ou menm ak deyò a, epi kouvri tèt ou.',
      'Si ou nan yon kay mobil oswa yon machin, ale nan kay solid ki pi pre a. Pa janm kanpe anba yon pon.',
      'Pa tann ou wè l oswa tande l: lapli ak fènwa ka kache yon tònad.',
    ],
    'extreme-wind': [
      'Van sa a fò tankou yon tònad. Antre anba yon matla oswa yon tab ki solid.',
      'Si tan an kalme, rete anndan. Van an ap tounen nan lòt sans lan.',
    ],
    tsunami: [
      'Si ou pa ka ale lwen lanmè a, monte nan yon etaj ki wo nan yon kay an beton.',
      'Lòt vag yo ka pi gwo. Pa tounen toutotan otorite yo pa di w ou kapab.',
    ],
    'flash-flood': [
      'Yon pye dlo k ap kouri ka pote yon machin ale. Si wout la anba dlo, fè bak.',
      'Si dlo antre, monte pi wo, men pa janm nan yon galata ki fèmen. Rele 911.',
    ],
    'shelter-in-place': [
      'Fè bèt yo antre, epi fèmen pòt ak fenèt yo.',
      'Pa soti toutotan otorite yo pa di sa fini.',
    ],
    thunderstorm: [
      'Soti sou dlo a epi rete lwen pyebwa. Yon kay mobil pa an sekirite nan gwo van.',
      'Rete anndan 30 minit apre dènye kout loraj la.',
    ],
    surge: [
      'Si yo ba w lòd pati epi van an poko kòmanse, pati kounye a. Kèk mil lwen lanmè a ka sifi.',
      'Depi van an oswa dlo a rive, pa kondui. Monte nan etaj ki pi wo a, pa janm nan yon galata ki fèmen.',
      'Rele 911 si yon lavi an danje. Sekou ka pa rive anvan tanpèt la pase.',
    ],
    hurricane: [
      'Kite kay mobil oswa bato anvan van an kòmanse.',
      'Depi li kòmanse, pa kondui. Rete lwen fenèt, menm lè je siklòn nan fè tan an kalme.',
      'Sèvi ak dèlko deyò sèlman, a 20 pye kay la.',
    ],
    'tropical-storm': [
      'Pa pase sou pon ni sou wout ki anba dlo, epi rete lwen fil kouran ki tonbe.',
      'Sèvi ak dèlko deyò sèlman, a 20 pye kay la.',
    ],
    fire: [
      'Si ou wè flanm oswa gwo lafimen, pati san ou pa tann yo di w.',
      'Si ou bloke, rele 911 epi di ki kote ou ye.',
    ],
    flood: [
      'Pa janm kontoune yon barikad. Wout la ka fin kraze anba dlo a.',
      'Pa kite timoun antre nan dlo a: li ka kache fil ki gen kouran.',
    ],
    heat: [
      'Pa janm kite yon timoun oswa yon bèt nan yon machin.',
      'Si yon moun ap depale oswa li endispoze, rele 911 epi rafrechi l ak dlo.',
    ],
    'rip-current': [
      'Pa naje kont kouran an. Naje bò kote plaj la jiskaske ou soti ladan.',
      'Pou ede yon moun, voye yon bagay ki flote ba li epi rele 911. Pa antre nan dlo a.',
    ],
  },
});

/** What follows a warning's one line of advice. They are our own words, for a reader who cannot read the sender's. */
export function furtherSteps(
  { hazard, level }: Pick<WarningAlert, 'hazard' | 'level'>,
  language: Language,
): string[] {
  // A rip current kills on a mere statement, and heat on an advisory.
  const isCalledFor =
    level === 'warning' || level === 'emergency' || hazard === 'rip-current' || hazard === 'heat';
  return (isCalledFor && stepStrings[language][hazard]) || [];
}
