import type { Hazard, WarningAlert } from '@storm/core/alerts/alert';
import type { Language } from '@storm/core/language';
import { defineStrings } from './define.ts';

interface Advice {
  /** For a warning, and for any level that has no line of its own. */
  act: Record<Hazard, string>;
  /** For a watch, an advisory or a statement, where the warning's line would say too much. */
  prepare: Partial<Record<Hazard, string>>;
  /** For a warning that can kill, where its hazard's line would say too little or the wrong thing. */
  special: Record<Special, string>;
}

const SPECIAL_EVENTS = {
  fumes: /hazardous materials/i,
  radiation: /nuclear|radiological/i,
  violence: /civil danger|law enforcement/i,
  dust: /dust storm|blowing dust/i,
  ice: /blizzard|ice storm|winter storm|snow squall/i,
  earthquake: /earthquake/i,
};
type Special = keyof typeof SPECIAL_EVENTS;

export const adviceStrings = defineStrings<Advice>({
  en: {
    act: {
      tornado: 'Take shelter now in an inside room on the lowest floor, away from windows.',
      'extreme-wind': 'Take shelter now in an inside room, away from windows. Cover your head.',
      tsunami: 'Get out of the water and move to high ground or inland now.',
      'flash-flood': 'Move to higher ground now. Do not walk or drive through flood water.',
      evacuation: 'Read who must leave. It may not include you.',
      'shelter-in-place': 'Go indoors and stay there. Follow what local officials say.',
      thunderstorm: 'Go inside a sturdy building and stay away from windows.',
      surge: 'Deadly flooding from the sea is expected. Follow evacuation orders while it is safe to travel.',
      hurricane: 'Follow evacuation orders. Once the wind rises, shelter in an inside room.',
      civil: 'Read the message from local officials and follow it.',
      'tropical-storm': 'Finish preparing, then stay indoors until the wind has passed.',
      fire: 'Be ready to leave at once. Follow what local officials say.',
      flood: 'Stay away from flood water. Never drive onto a flooded road.',
      'coastal-flood': 'Stay off flooded shore roads and move cars to higher ground.',
      wind: 'Secure loose things outside and take care when driving.',
      heat: 'Stay somewhere cool, drink water and check on others.',
      cold: 'Keep people and pets warm. Never heat a home with a grill or generator.',
      marine: 'Stay in port or head for safe harbor. Wear a life jacket.',
      'fire-weather': 'Do not burn anything outdoors. Fires can spread fast.',
      'rip-current': 'Stay out of the surf. If a current takes you, float and call for help.',
      fog: 'Drive slowly with low beams and leave extra room.',
      air: 'Spend less time outdoors, above all with heart or lung trouble.',
      other: 'Read the full message and follow its advice.',
    },
    special: {
      fumes:
        'Get away from any fumes. Unless told to leave, go indoors, shut windows and turn off the air conditioning.',
      radiation:
        'Unless told to leave, go to the middle of a solid building, shut windows and listen to officials.',
      violence: 'Stay away from the area. If you are in it, lock yourself indoors and follow the police.',
      dust: 'Pull well off the road, stop and turn your lights off. Do not drive into the dust.',
      ice: 'Stay off the roads and keep warm indoors. Never heat a home with a grill or generator.',
      earthquake: 'Get down, shelter under something sturdy and hold on until the shaking stops.',
    },
    prepare: {
      tornado: 'Tornadoes are possible. Know where you would shelter and keep alerts on.',
      tsunami: 'Stay out of the water and off the beach. Watch for updates.',
      'flash-flood': 'Sudden flooding is possible. Be ready to move to higher ground.',
      thunderstorm: 'Severe storms are possible. Be ready to go indoors.',
      surge: 'Deadly flooding from the sea is possible. Know your zone and be ready to leave.',
      hurricane: 'Hurricane winds are possible. Prepare your home and be ready to leave.',
      'tropical-storm': 'Get your supplies ready and follow the forecast.',
    },
  },
  es: {
    act: {
      tornado: 'Refúgiese ya en un cuarto interior del piso más bajo, lejos de las ventanas.',
      'extreme-wind': 'Refúgiese ya en un cuarto interior, lejos de las ventanas. Cúbrase la cabeza.',
      tsunami: 'Salga del agua y vaya ya a un terreno alto o tierra adentro.',
      'flash-flood': 'Vaya ya a un terreno más alto. No camine ni conduzca por zonas inundadas.',
      evacuation: 'Lea quién debe salir. Puede que no le incluya.',
      'shelter-in-place': 'Entre a un edificio y quédese allí. Siga a las autoridades locales.',
      thunderstorm: 'Entre a un edificio resistente y aléjese de las ventanas.',
      surge:
        'Se espera una inundación mortal del mar. Cumpla las órdenes de evacuación mientras sea seguro viajar.',
      hurricane:
        'Cumpla las órdenes de evacuación. Cuando arrecie el viento, refúgiese en un cuarto interior.',
      civil: 'Lea el mensaje de las autoridades locales y sígalo.',
      'tropical-storm': 'Termine de prepararse y quédese adentro hasta que pase el viento.',
      fire: 'Esté listo para salir de inmediato. Siga a las autoridades locales.',
      flood: 'Aléjese del agua. Nunca conduzca por una vía inundada.',
      'coastal-flood': 'Evite las vías costeras inundadas y lleve los autos a un lugar más alto.',
      wind: 'Asegure los objetos sueltos y conduzca con cuidado.',
      heat: 'Quédese en un lugar fresco, beba agua y esté pendiente de los demás.',
      cold: 'Abrigue a personas y mascotas. Nunca caliente la casa con una parrilla o un generador.',
      marine: 'Quédese en puerto o busque un puerto seguro. Use chaleco salvavidas.',
      'fire-weather': 'No queme nada al aire libre. El fuego puede avanzar rápido.',
      'rip-current': 'No entre al mar. Si le arrastra una corriente, flote y pida ayuda.',
      fog: 'Conduzca despacio, con luces bajas y más distancia.',
      air: 'Pase menos tiempo afuera, sobre todo si padece del corazón o los pulmones.',
      other: 'Lea el mensaje completo y siga sus consejos.',
    },
    special: {
      fumes:
        'Aléjese de los gases. Si no le piden salir, entre, cierre las ventanas y apague el aire acondicionado.',
      radiation:
        'Si no le piden salir, vaya al centro de un edificio sólido, cierre las ventanas y escuche a las autoridades.',
      violence: 'No se acerque a la zona. Si está en ella, enciérrese bajo llave y obedezca a la policía.',
      dust: 'Salga bien de la vía, deténgase y apague las luces. No conduzca hacia el polvo.',
      ice: 'No conduzca y abríguese bajo techo. Nunca caliente la casa con una parrilla o un generador.',
      earthquake: 'Agáchese, cúbrase bajo algo firme y sujétese hasta que deje de temblar.',
    },
    prepare: {
      tornado: 'Puede haber tornados. Sepa dónde refugiarse y mantenga las alertas activas.',
      tsunami: 'Manténgase fuera del agua y de la playa. Esté atento a las novedades.',
      'flash-flood': 'Puede haber inundaciones repentinas. Esté listo para ir a un terreno más alto.',
      thunderstorm: 'Puede haber tormentas severas. Esté listo para ponerse bajo techo.',
      surge: 'Puede haber una inundación mortal del mar. Conozca su zona y esté listo para salir.',
      hurricane: 'Puede haber vientos de huracán. Prepare su casa y esté listo para salir.',
      'tropical-storm': 'Tenga listos sus suministros y siga el pronóstico.',
    },
  },
  ht: {
    act: {
      tornado: 'Al kache kounye a nan yon pyès anndan, nan etaj ki pi ba a, lwen fenèt.',
      'extreme-wind': 'Al kache kounye a nan yon pyès anndan, lwen fenèt. Kouvri tèt ou.',
      tsunami: 'Soti nan dlo a epi ale yon kote ki wo oswa lwen lanmè kounye a.',
      'flash-flood': 'Ale yon kote ki pi wo kounye a. Pa mache ni kondui nan dlo inondasyon.',
      evacuation: 'Li ki moun ki dwe pati. Ou ka pa ladan.',
      'shelter-in-place': 'Antre anndan epi rete la. Fè sa otorite lokal yo di.',
      thunderstorm: 'Antre nan yon kay ki solid epi rete lwen fenèt.',
      surge:
        'Lanmè a pral monte e li ka touye moun. Suiv lòd evakyasyon yo toutotan ou ka vwayaje san danje.',
      hurricane: 'Suiv lòd evakyasyon yo. Lè van an leve, al kache nan yon pyès anndan.',
      civil: 'Li mesaj otorite lokal yo epi fè sa yo di.',
      'tropical-storm': 'Fin prepare ou, epi rete anndan jiskaske van an pase.',
      fire: 'Pare pou pati touswit. Fè sa otorite lokal yo di.',
      flood: 'Rete lwen dlo inondasyon. Pa janm kondui sou yon wout ki anba dlo.',
      'coastal-flood': 'Pa pran wout bò lanmè ki anba dlo, epi mete machin yo yon kote ki pi wo.',
      wind: 'Mare bagay ki deyò yo epi fè atansyon lè w ap kondui.',
      heat: 'Rete yon kote ki fre, bwè dlo epi pran nouvèl lòt moun.',
      cold: 'Kenbe moun ak bèt yo cho. Pa janm chofe kay ak gri oswa dèlko.',
      marine: 'Rete nan pò a oswa ale nan yon pò ki an sekirite. Mete jilè sovtaj.',
      'fire-weather': 'Pa boule anyen deyò. Dife ka gaye vit.',
      'rip-current': 'Pa antre nan lanmè a. Si kouran pran ou, flote epi rele anmwe.',
      fog: 'Kondui dousman ak ti limyè epi kite plis espas.',
      air: 'Pase mwens tan deyò, sitou si ou gen pwoblèm kè oswa poumon.',
      other: 'Li tout mesaj la epi suiv konsèy li yo.',
    },
    special: {
      fumes: 'Ale lwen gaz la. Si yo pa di w pati, antre anndan, fèmen fenèt yo epi etenn èkondisyone a.',
      radiation: 'Si yo pa di w pati, ale nan mitan yon kay ki solid, fèmen fenèt yo epi koute otorite yo.',
      violence: 'Pa pwoche zòn nan. Si ou ladan, fèmen kò w anndan ak kle epi fè sa lapolis di.',
      dust: 'Soti nèt sou wout la, kanpe epi etenn limyè yo. Pa kondui antre nan pousyè a.',
      ice: 'Pa pran lari, rete anndan kote ki cho. Pa janm chofe kay ak gri oswa dèlko.',
      earthquake: 'Bese, kache anba yon bagay ki solid epi kenbe fèm jiskaske tè a sispann tranble.',
    },
    prepare: {
      tornado: 'Ka gen tònad. Konnen ki kote ou ta kache epi kite alèt yo limen.',
      tsunami: 'Pa rete nan dlo a ni sou plaj la. Suiv nouvèl yo.',
      'flash-flood': 'Ka gen inondasyon sibit. Pare pou ale yon kote ki pi wo.',
      thunderstorm: 'Ka gen gwo loraj. Pare pou antre anndan.',
      surge: 'Lanmè a ka monte e li ka touye moun. Konnen zòn ou epi pare pou pati.',
      hurricane: 'Ka gen van siklòn. Prepare kay ou epi pare pou pati.',
      'tropical-storm': 'Pare pwovizyon ou yo epi suiv previzyon yo.',
    },
  },
});

/** One fixed line on what to do, for a push, a list or a reader who cannot read the English text. */
export function whatToDo(
  { hazard, level, event = '' }: Pick<WarningAlert, 'hazard' | 'level'> & { event?: string },
  language: Language,
): string {
  const { act, prepare, special } = adviceStrings[language];
  // A storm's statements go on while it blows and after it, when "get ready" is wrong.
  if (level === 'advisory' && (hazard === 'tropical-storm' || hazard === 'hurricane')) return act.other;
  if (level === 'watch' || level === 'advisory') return prepare[hazard] ?? act[hazard];
  // An order to leave or to shelter can come under any event's name.
  const isOrder = hazard === 'evacuation' || hazard === 'shelter-in-place';
  const [kind] = Object.entries(SPECIAL_EVENTS).find(([, name]) => name.test(event)) ?? [];
  return kind && !isOrder ? special[kind as Special] : act[hazard];
}
