import { useState, type ReactNode } from 'react';

import { Button } from './Button';

const MORE_AT_A_TIME = 40;

interface Props<T> {
  items: readonly T[];
  atFirst: number;
  /** Tells this list's button from others on the page, as in "the leaderboard". */
  of: string;
  children: (shown: T[]) => ReactNode;
}

/** The start of a long list that shares its page with other things. */
export function ShowMore<T>({ items, atFirst, of, children }: Props<T>) {
  const [count, setCount] = useState(atFirst);
  const more = Math.min(MORE_AT_A_TIME, items.length - count);
  return (
    <>
      {children(items.slice(0, count))}
      {more > 0 && (
        <Button
          compact
          variant="quiet"
          icon="chevron-down"
          label={`Show ${more} more`}
          spokenLabel={`Show ${more} more of ${of}`}
          onPress={() => setCount(count + more)}
        />
      )}
    </>
  );
}
