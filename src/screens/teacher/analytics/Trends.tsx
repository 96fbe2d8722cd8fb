import { Card } from '../../../components/Card';
import { Chart } from '../../../components/charts/Chart';
import { EmptyState } from '../../../components/EmptyState';
import { Grid } from '../../../components/layout/Grid';
import { Section } from '../../../components/Section';
import { registerTrend, type Figures, type Register } from '../../../domain/figures/analytics';
import { rateOf } from '../../../domain/figures/completion';
import { formatDay, formatPace, formatPercent } from '../../../domain/format';
import { formatConsistency } from './Headlines';

export function Trends({ register }: { register: Register }) {
  const { step, periods } = registerTrend(register);
  const series = (figure: (period: Figures) => number | null) =>
    periods.map((period) => ({ label: formatDay(period.from), value: figure(period) }));

  if (periods.every(({ attempts, completion }) => attempts === 0 && completion.done === 0)) {
    return (
      <Section title="Trends">
        <Card>
          <EmptyState
            compact
            icon="analytics-outline"
            title="No drills in these dates"
            hint="Charts appear once a student hands one in."
          />
        </Card>
      </Section>
    );
  }

  return (
    <Section title="Trends" hint={`By ${step}`}>
      <Grid gap="md" balanced>
        <Chart
          title="Accuracy"
          points={series(({ accuracy }) => accuracy)}
          format={formatPercent}
          max={1}
          hue="green"
        />
        <Chart
          title="Time per question"
          points={series(({ msPerQuestion }) => msPerQuestion)}
          format={formatPace}
        />
        <Chart
          title="Consistency"
          points={series(({ consistency }) => consistency)}
          format={formatConsistency}
          max={100}
          hue="violet"
          emptyHint="It takes two attempts by one student."
        />
        <Chart
          title="Completion"
          kind="bar"
          points={series(({ completion }) => rateOf(completion))}
          format={formatPercent}
          max={1}
          hue="orange"
          emptyHint="No task was due in these dates."
        />
      </Grid>
    </Section>
  );
}
