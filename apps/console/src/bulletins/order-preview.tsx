import type { DraftOf } from '@storm/core/console/bulletin';
import { groupsIn } from '@storm/core/console/order';
import { countyByFips } from '@storm/florida/counties';
import { fixedPartOf } from '@storm/strings/order-wording';
import type { ReactNode } from 'react';
import { useNow } from '../data/queries.ts';
import { Section } from '../ui/page.tsx';
import { colorsOf } from '../ui/signs.tsx';

export const LEVEL_TONES = { mandatory: 'warning', voluntary: 'watch' } as const;

export const INSTRUCTIONS = [
  {
    field: 'text',
    language: 'en',
    label: "The county's instructions",
    hint: 'Who must leave and by when comes translated. What you write goes out in English wherever you leave a language empty.',
  },
  { field: 'spanish', language: 'es', label: 'In Spanish (optional)', hint: undefined },
  { field: 'creole', language: 'ht', label: 'In Haitian Creole (optional)', hint: undefined },
] as const;

/** An order as each language's readers get it. */
export function OrderPreview({ draft }: { draft: DraftOf<'order'> }): ReactNode {
  const { countyFips, level, deadline, text } = draft;
  const [now, timeZone] = [useNow(), countyByFips(countyFips)?.timeZone];
  return (
    <Section title="In the Evacuation answer">
      {INSTRUCTIONS.map(({ field, language }) => (
        <div key={field} lang={language}>
          <p className="fixed-part" style={colorsOf(LEVEL_TONES[level])}>
            {fixedPartOf({ level, groups: groupsIn(draft), deadline }, { language, timeZone, now })}
          </p>
          <p className="rows feed-preview written" lang={draft[field] ? language : 'en'}>
            {draft[field] || text}
          </p>
        </div>
      ))}
      <p className="quiet">
        The notification is that of one home under this order, in the weather that it has now. The rest of the
        county is told quietly that others are ordered out, and nobody is told again what they know.
      </p>
    </Section>
  );
}
