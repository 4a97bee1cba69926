// A zone that the county's map does not have is a place in words: anyone could be in it.
import type { Directive, Group } from '../../order.ts';
import { distinct } from '../distinct.ts';

/** With no `zones` to go by, every name is kept as written. */
export function onMap(directives: Directive[], zones: readonly string[]): Directive[] {
  if (!zones.length) return directives;
  const isMissing = ({ zone }: Group): boolean => zone !== undefined && !zones.includes(zone);
  const inWords = <Each extends Group>(group: Each): Each => {
    if (!isMissing(group)) return group;
    const { zone, ...rest } = group;
    return { ...rest, place: group.place ?? `Zone ${zone}` } as Each;
  };

  return distinct(
    directives.map(({ except, ...directive }) => ({
      ...inWords(directive),
      ...(except && { except: distinct(except.map(inWords)) }),
    })),
  );
}
