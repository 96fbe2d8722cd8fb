import { Row, Stack } from '../../components/layout/Stack';
import { Details } from '../../components/ListCard';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatPace, formatPercent } from '../../domain/format';
import type { SectionScore } from '../../domain/model/attempt';
import type { DrillPlan } from '../../domain/model/question';
import { describeSettings } from '../../domain/questions/describe';
import type { Marks } from '../../domain/scoring/marking';
import { Panel } from './Panel';

export function SectionsCard({ plan, marks }: { plan: DrillPlan; marks: Marks }) {
  return (
    <Panel title="Sections" gap="md">
      {plan.sections.map((settings, position) => {
        const score = marks.sections[position];
        const name = `${position + 1}. ${describeSettings(settings)}`;
        return score && <SectionLine key={name} name={name} {...score} />;
      })}
    </Panel>
  );
}

function SectionLine({ name, correct, total, reached, ms }: SectionScore & { name: string }) {
  return (
    <Stack gap="xs" accessible testID="section">
      <Row align="flex-start">
        <Text variant="strong" grow>
          {name}
        </Text>
        <Text variant="strong" tabular>
          {correct}/{total}
        </Text>
      </Row>
      <ProgressBar value={correct / total} hue="good" />
      <Details
        details={
          reached === 0
            ? [{ icon: 'flag-outline', text: 'Not reached' }]
            : [
                { icon: 'flag-outline', text: `${reached} reached` },
                { icon: 'locate-outline', text: `${formatPercent(correct / reached)} right` },
                { icon: 'speedometer-outline', text: `${formatPace(ms / reached)} each` },
              ]
        }
      />
    </Stack>
  );
}
