const collator = new Intl.Collator(undefined, { numeric: true });

/** A sorted copy, with "Level 2" before "Level 10". */
export const alphabetical = <T>(items: readonly T[], nameOf: (item: T) => string): T[] =>
  [...items].sort((a, b) => collator.compare(nameOf(a), nameOf(b)));
