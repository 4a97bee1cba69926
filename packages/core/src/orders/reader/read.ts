import type { LocalMessage } from '../local-message.ts';
import type { Directive, Reading } from '../order.ts';
import { isTest } from './is-test.ts';

export interface County {
  name: string;
  /** As the state's map names them. Empty if it has none there. */
  zones: readonly string[];
  timeZone: string;
}

function actionOf(sentence: string): Directive['action'] | undefined {
  if (/too late|shelter in place/i.test(sentence)) return 'shelter';
  if (/\b(not|could)\b/i.test(sentence)) return undefined;
  if (/lifted|may return/i.test(sentence)) return 'lift';
  if (/voluntary/i.test(sentence)) return 'voluntary';
  return /mandatory|must (leave|evacuate)|evacuation order/i.test(sentence) ? 'mandatory' : undefined;
}

/** What a local authority's message tells whom to do. */
export function readOrder(message: LocalMessage, county: County): Reading {
  if (isTest(message)) return { directives: [], isIncident: false };
  const texts = [message.headline, message.description, message.instruction ?? '', ...message.phoneTexts];
  const directives = texts
    .flatMap((text) => text.split(/[.;]/))
    .flatMap((sentence): Directive[] => {
      const action = actionOf(sentence);
      if (!action) return [];
      const names = /zone|level/i.test(sentence) ? (sentence.match(/\b[A-M]\b/g) ?? []) : [];
      const groups = [
        ...names.map((name) => ({ zone: county.zones.find((zone) => zone.includes(name)) ?? name })),
        ...(/mobile home/i.test(sentence) ? [{ home: 'mobile' as const }] : []),
      ];
      if (groups.length) return groups.map((group) => ({ action, ...group }));
      return [action === 'lift' || action === 'shelter' ? { action } : { action, place: 'this area' }];
    });
  if (!directives.length && message.codes.includes('EVI'))
    directives.push({ action: 'mandatory', place: 'this area' });
  return {
    directives: [...new Map(directives.map((one) => [JSON.stringify(one), one])).values()],
    isIncident: texts.some((text) => /\b(leak|fire(?! rescue))\b/i.test(text)),
  };
}
