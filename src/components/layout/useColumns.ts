import { useWindowDimensions } from 'react-native';

import { space } from '../../config/tokens';
import { useWidth } from './useWidth';

interface Wish {
  minWidth: number;
  gap?: number;
  most?: number;
  /** A count of items to spread evenly: four go two and two, not three and one. */
  balance?: number;
}

/** How many columns fit in a view. Large text gets fewer. */
export function useColumns({ minWidth, gap = space.md, most = Infinity, balance }: Wish) {
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useWidth();
  const room = Math.floor((width + gap) / (minWidth * Math.max(1, fontScale) + gap));
  const fit = Math.max(1, Math.min(most, room));
  return {
    columns: balance ? Math.ceil(balance / Math.ceil(balance / fit)) : fit,
    width,
    onLayout,
  };
}

export function inRows<T>(items: readonly T[], columns: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );
}

/** Rounded down, since shares that add up to a hair over the whole would wrap. */
export const columnShare = (columns: number) => `${Math.floor(100_000 / columns) / 1000}%` as const;
