import { defineStrings } from './define.ts';

export const quietHoursStrings = defineStrings({
  en: {
    title: 'Quiet hours',
    use: 'Use quiet hours',
    none: 'No quiet hours.',
    between: (start: string, end: string) => `Quiet from ${start} to ${end}.`,
    extremeAlwaysComes:
      'Extreme alerts always come through: tornado watches and warnings, hurricane and surge warnings, emergencies and evacuation orders.',
    from: 'From',
    until: 'Until',
    badTime: 'Type a time like 10:00 PM.',
    whichTime: 'Which do you mean?',
    sameTime: 'The two times are the same, so nothing is silenced.',
    wakeForWarnings: 'Always wake me for warnings',
    wakeDetail: 'Also flash flood, thunderstorm and tropical storm warnings.',
    holdsLittle: 'Silenced: other watches, advisories, storm updates and lightning.',
    holdsWarnings:
      'Silenced: most flash flood, thunderstorm and tropical storm warnings, as well as other watches, advisories, storm updates and lightning.',
    afterwards: 'An alert that is still in effect is sent when quiet hours end.',
  },
  es: {
    title: 'Horas de silencio',
    use: 'Usar horas de silencio',
    none: 'Sin horas de silencio.',
    between: (start, end) => `Silencio de ${start} a ${end}.`,
    extremeAlwaysComes:
      'Las alertas extremas siempre llegan: vigilancias y avisos de tornado, avisos de huracán y marejada, emergencias y órdenes de evacuación.',
    from: 'Desde',
    until: 'Hasta',
    badTime: 'Escriba una hora como 10:00 PM.',
    whichTime: '¿Cuál de las dos?',
    sameTime: 'Las dos horas son iguales, así que no se silencia nada.',
    wakeForWarnings: 'Despertarme siempre por avisos',
    wakeDetail: 'También avisos de inundación repentina, tormenta eléctrica y tormenta tropical.',
    holdsLittle: 'En silencio: otras vigilancias, advertencias, novedades de tormentas y rayos.',
    holdsWarnings:
      'En silencio: casi todos los avisos de inundación repentina, tormenta eléctrica y tormenta tropical, además de otras vigilancias, advertencias, novedades de tormentas y rayos.',
    afterwards: 'Una alerta que siga vigente se envía al terminar las horas de silencio.',
  },
  ht: {
    title: 'Lè silans',
    use: 'Sèvi ak lè silans',
    none: 'Pa gen lè silans.',
    between: (start, end) => `Silans soti ${start} rive ${end}.`,
    extremeAlwaysComes:
      'Alèt ekstrèm yo toujou pase: siveyans ak avètisman tònad, avètisman siklòn ak lanmè k ap monte, ijans ak lòd evakyasyon.',
    from: 'Soti',
    until: 'Rive',
    badTime: 'Ekri yon lè tankou 10:00 PM.',
    whichTime: 'Kilès ou vle di?',
    sameTime: 'De lè yo menm, kidonk anyen pa an silans.',
    wakeForWarnings: 'Toujou reveye m pou avètisman',
    wakeDetail: 'Avètisman inondasyon sibit, gwo loraj ak tanpèt twopikal tou.',
    holdsLittle: 'An silans: lòt siveyans, avi, nouvèl tanpèt ak zèklè.',
    holdsWarnings:
      'An silans: pifò avètisman inondasyon sibit, gwo loraj ak tanpèt twopikal, ansanm ak lòt siveyans, avi, nouvèl tanpèt ak zèklè.',
    afterwards: 'N ap voye yon alèt ki toujou anvigè lè silans lan fini.',
  },
});
