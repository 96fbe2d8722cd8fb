import { figuresOf, trendOf } from '../../domain/figures/attempts';
import { stepFor } from '../../domain/figures/range';
import { formatDay, formatPace, formatPercent } from '../../domain/format';
import type { AttemptLine } from '../../domain/model/attempt';
import { Grid } from '../layout/Grid';
import { Chart } from './Chart';

/** Up to this many attempts get a point each. */
const FEW_ATTEMPTS = 30;

function pointsOf(lines: readonly AttemptLine[]) {
  const inOrder = [...lines].sort((a, b) => a.finishedAt - b.finishedAt);
  const [first, last] = [inOrder[0], inOrder.at(-1)];
  if (!first || !last || lines.length <= FEW_ATTEMPTS) {
    const points = inOrder.map((line) => ({ from: line.day, ...figuresOf([line]) }));
    return { step: 'drill', points };
  }
  const range = { from: first.day, to: last.day };
  return { step: stepFor(range), points: trendOf(inOrder, range, stepFor(range)) };
}

/** One student's accuracy and time, as they have changed. */
export function TrendCharts({ lines }: { lines: readonly AttemptLine[] }) {
  const { step, points } = pointsOf(lines);
  const overall = figuresOf(lines);
  const series = (figure: 'accuracy' | 'msPerQuestion') =>
    points.map((point) => ({ label: formatDay(point.from), value: point[figure] }));
  return (
    <Grid gap="md" balanced>
      <Chart
        title="Accuracy"
        hint={`By ${step} · higher is better`}
        figure={formatPercent(overall.accuracy)}
        points={series('accuracy')}
        format={formatPercent}
        max={1}
        hue="green"
      />
      <Chart
        title="Time per question"
        hint={`By ${step} · lower is faster`}
        figure={formatPace(overall.msPerQuestion)}
        points={series('msPerQuestion')}
        format={formatPace}
      />
    </Grid>
  );
}
