/** Whether two lists have an item in common. */
export const shareAny = <Item>(a: readonly Item[], b: readonly Item[]): boolean =>
  a.some((item) => b.includes(item));
