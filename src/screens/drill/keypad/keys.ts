/** A number is a digit. */
export type PadKey = number | 'erase' | 'next';

/** A hardware keyboard has arrows too. */
export type DrillKey = PadKey | 'back' | 'skip';

export const phoneRows: PadKey[][] = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
  ['erase', 0, 'next'],
];

/** Gives a row's height to a long column on a small phone. */
export const shortRows: PadKey[][] = [
  [1, 2, 3, 'erase'],
  [4, 5, 6, 0],
  [7, 8, 9, 'next'],
];

interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The key under a point. The gaps between keys belong to the keys, so a hurried thumb never misses. */
export function keyAt(rows: PadKey[][], pad: Bounds, x: number, y: number): PadKey | undefined {
  const row = rows[Math.floor(((y - pad.top) / pad.height) * rows.length)];
  return row?.[Math.floor(((x - pad.left) / pad.width) * row.length)];
}

export const digitsIn = (text: string) => (text.match(/\d/g) ?? []).map(Number);
