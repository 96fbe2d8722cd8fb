import type { Hue } from '../../config/tokens';

export type ChartPoint = {
  label: string;
  /** Null where there is nothing to show, which is not drawn as zero. */
  value: number | null;
};

export interface Plot {
  kind: 'line' | 'bar';
  points: ChartPoint[];
  format: (value: number) => string;
  hue: Hue;
  /** The top of the scale, such as 1 for a share. Scales start at zero. */
  max?: number;
  width: number;
  height: number;
  /** The figures in words, for screen readers. */
  summary: string;
}
