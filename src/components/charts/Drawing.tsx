import { BarChart, LineChart } from 'react-native-chart-kit/v2';

import { systemFont } from '../theme/systemFont';
import { useTheme } from '../theme/ThemeProvider';
import type { Plot } from './plot';

/** The only file that imports the chart library, which is loaded when a chart is first shown. */
export function Drawing({ kind, points, format, hue, max, width, height, summary }: Plot) {
  const { colors, hues } = useTheme();
  const shared = {
    // Placed by position, because two points may share a label.
    data: points.map(({ value }, index) => ({ place: `#${index}`, value })),
    xKey: 'place' as const,
    yKey: 'value' as const,
    width,
    height,
    yDomain: max === undefined ? { min: 0, nice: true } : { min: 0, max },
    formatXLabel: (place: unknown) => points[Number(String(place).slice(1))]?.label ?? '',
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
  return kind === 'bar' ? (
    <BarChart
      {...shared}
      barRadius={4}
      barWidthRatio={0.6}
      showValuesOnTopOfBars={width / points.length > 52}
    />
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
