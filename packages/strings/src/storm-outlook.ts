import type { OutlookAnswer } from '@storm/core/storms/outlook-answer';
import { defineStrings } from './define.ts';
import { formatAge, formatWhen, type Reader } from './format.ts';
import { stormStrings } from './storms.ts';

/** Where a storm may form. */
export const stormOutlookStrings = defineStrings({
  en: {
    outlook: 'Tropical outlook',
    map: 'Map of the Atlantic’s storms and the areas to watch',
    nothing: 'Nothing expected for 7 days',
    nothingNew: 'No new storm expected for 7 days',
    offSeason: 'Out of hurricane season',
    offSeasonWhy: 'Until May 15, an outlook is issued only if a storm may form.',
    unchecked: 'The outlook could not be checked',
    wasNothing: 'The last one that we have expected no new storm.',
    areas: (count: number) => (count === 1 ? '1 area to watch' : `${count} areas to watch`),
    highest: (percent: number) => `Highest chance of a storm forming within 7 days: ${percent}%.`,
    issued: (when: string, age: string) => `issued ${when}, ${age}`,
    disturbance: 'Disturbance',
    within: (days: number) => `Within ${days} days`,
    chanceUnknown: 'Not known',
    levels: { low: 'Low chance', medium: 'Medium chance', high: 'High chance', unknown: 'Chance not known' },
    mayForm: 'An area shows where a storm may form, not where it would go.',
  },
  es: {
    outlook: 'Perspectiva tropical',
    map: 'Mapa de las tormentas del Atlántico y las áreas bajo observación',
    nothing: 'No se espera nada en 7 días',
    nothingNew: 'No se espera otra tormenta en 7 días',
    offSeason: 'Fuera de la temporada de huracanes',
    offSeasonWhy: 'Hasta el 15 de mayo, solo se emite una perspectiva si puede formarse una tormenta.',
    unchecked: 'No se pudo consultar la perspectiva',
    wasNothing: 'La última que tenemos no esperaba ninguna tormenta nueva.',
    areas: (count) => (count === 1 ? '1 área bajo observación' : `${count} áreas bajo observación`),
    highest: (percent) => `Mayor probabilidad de que se forme una tormenta en 7 días: ${percent}%.`,
    issued: (when, age) => `emitida: ${when}, ${age}`,
    disturbance: 'Perturbación',
    within: (days) => `En ${days} días`,
    chanceUnknown: 'Sin dato',
    levels: {
      low: 'Probabilidad baja',
      medium: 'Probabilidad media',
      high: 'Probabilidad alta',
      unknown: 'Probabilidad desconocida',
    },
    mayForm: 'Un área indica dónde puede formarse una tormenta, no hacia dónde iría.',
  },
  ht: {
    outlook: 'Previzyon twopikal',
    map: 'Kat tanpèt Atlantik yo ak zòn pou siveye yo',
    nothing: 'Yo pa prevwa anyen pou 7 jou',
    nothingNew: 'Yo pa prevwa nouvo tanpèt pou 7 jou',
    offSeason: 'Se pa sezon siklòn',
    offSeasonWhy: 'Jiska 15 me, yo bay yon previzyon sèlman si yon tanpèt ka fòme.',
    unchecked: 'Nou pa t kapab verifye previzyon an',
    wasNothing: 'Dènye nou genyen an pa t prevwa nouvo tanpèt.',
    areas: (count) => `${count} zòn pou siveye`,
    highest: (percent) => `Pi gwo chans pou yon tanpèt fòme nan 7 jou: ${percent}%.`,
    issued: (when, age) => `soti ${when}, ${age}`,
    disturbance: 'Zòn move tan',
    within: (days) => `Nan ${days} jou`,
    chanceUnknown: 'Nou pa konnen',
    levels: { low: 'Ti chans', medium: 'Chans mwayen', high: 'Gwo chans', unknown: 'Nou pa konn chans lan' },
    mayForm: 'Yon zòn montre ki kote yon tanpèt ka fòme, se pa ki kote li ta prale.',
  },
});

export interface OutlookWords {
  headline: string;
  detail?: string;
  /** With its age. */
  source?: string;
}

/** `isAlone` is for an Atlantic that is known to have no storm, which "nothing" would otherwise deny. */
export function outlookWords(
  { kind, areas, issuedAt }: OutlookAnswer,
  isAlone: boolean,
  reader: Reader,
): OutlookWords {
  const [t, { center, tryElsewhere }] = [stormOutlookStrings[reader.language], stormStrings[reader.language]];
  const source = issuedAt
    ? `${center}, ${t.issued(formatWhen(issuedAt, reader), formatAge(issuedAt, reader))}`
    : undefined;
  const percents = areas.flatMap(({ chance7Day }) => chance7Day ?? []);
  switch (kind) {
    case 'areas': {
      // The highest of some would understate the rest.
      const detail = percents.length === areas.length ? t.highest(Math.max(...percents)) : undefined;
      return { headline: t.areas(areas.length), detail, source };
    }
    case 'nothing':
      return { headline: isAlone ? t.nothing : t.nothingNew, source };
    case 'off-season':
      return { headline: t.offSeason, detail: t.offSeasonWhy, source };
    case 'was-nothing':
      return { headline: t.unchecked, detail: t.wasNothing, source };
    case 'unknown':
      return { headline: t.unchecked, detail: tryElsewhere };
  }
}
