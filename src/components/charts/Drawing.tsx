import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';

import { DASH } from '../../domain/format';
import { systemFont } from '../theme/systemFont';
import { useTheme } from '../theme/ThemeProvider';
import type { Plot } from './plot';

// A few bars lie on their sides, since a phone is too narrow to name each under an upright one.
const FEW_BARS = 6;

/** The only file that imports the chart library, which is loaded when a chart is first shown. */
function PlotDrawing({ kind, points, format, hue, max, width, height, summary }: Plot) {
  const { colors, hues } = useTheme();
  const pointAt = (place: unknown) => points[Number(String(place).slice(1))];
  const shared = {
    // Placed by position, because two points may share a label.
    data: points.map(({ value }, index) => ({ place: `#${index}`, value })),
    xKey: 'place' as const,
    yKey: 'value' as const,
    width,
    height,
    yDomain: max === undefined ? { min: 0, nice: true } : { min: 0, max },
    formatXLabel: (place: unknown) => pointAt(place)?.label ?? '',
    formatYLabel: format,
    showHorizontalGridLines: true,
    legend: false,
    accessibilityLabel: summary,
    theme: {
      background: colors.card,
      plotBackground: colors.card,
      grid: colors.border,
      axis: colors.border,
      text: colors.text,
      mutedText: colors.secondary,
      series: [hues[hue].solid],
      typography: { fontFamily: systemFont, axisLabelSize: 12 },
    },
  };
  if (kind === 'bar' && points.length <= FEW_BARS) {
    return (
      <BarChart
        {...shared}
        orientation="horizontal"
        labelStrategy="show"
        barRadius={4}
        barWidthRatio={0.6}
        yTickCount={3}
        formatXLabel={(place) => {
          const { label = '', value = null } = pointAt(place) ?? {};
          return `${label} · ${value === null ? DASH : format(value)}`;
        }}
      />
    );
  }
  return kind === 'bar' ? (
    <BarChart {...shared} barRadius={3} barWidthRatio={0.6} />
  ) : (
    <LineChart
      {...shared}
      curve="monotone"
      area
      connectNulls
      labelStrategy="skip"
      edgeLabelPolicy="shift"
      showDots={points.filter(({ value }) => value !== null).length <= 31}
    />
  );
}

/** Callers rebuild `points` on every render, and laying out a chart costs far more than comparing. */
export const Drawing = memo(PlotDrawing, isEqual);
