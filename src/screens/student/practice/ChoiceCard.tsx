import { useMemo } from 'react';

import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { IconWell } from '../../../components/Icon';
import { Row, Stack } from '../../../components/layout/Stack';
import { Details } from '../../../components/ListCard';
import { Sum, sumFontSize } from '../../../components/Sum';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../components/theme/themedStyles';
import { radius, typeScale } from '../../../config/tokens';
import { formatDuration, plural } from '../../../domain/format';
import type { DrillPlan } from '../../../domain/model/question';
import { describePlan } from '../../../domain/questions/describe';
import { formatOf } from '../../../domain/questions/formats';
import { generatePaper } from '../../../domain/questions/generate';
import { questionTotal } from '../../../domain/questions/sections';
import { formatLooks } from './formatLooks';

const SLATE = 104;
const slateRoom = { width: SLATE - 12, height: SLATE - 20 };

interface Props {
  plan: DrillPlan;
  starting: boolean;
  disabled: boolean;
  onStart(): void;
  /** Left out where the choices are already on screen. */
  onChange?(): void;
}

/** The last choice, ready to go again with one tap. */
export function ChoiceCard({ plan, starting, disabled, onStart, onChange }: Props) {
  const { sections, timeLimitSec } = plan;
  const time = timeLimitSec === null ? 'No clock' : formatDuration(timeLimitSec);
  return (
    <HeroCard>
      <Row gap="lg">
        <Example plan={plan} />
        <Stack gap="xs" grow>
          <Text variant="label" tone="secondary">
            My sums
          </Text>
          <Text variant="title">{describePlan(plan)}</Text>
          <Details
            details={[
              { icon: 'list-outline', text: plural(questionTotal(sections), 'sum') },
              { icon: 'timer-outline', text: time },
            ]}
          />
        </Stack>
      </Row>
      <Row>
        {onChange && (
          <Button variant="secondary" icon="options-outline" label="Change" onPress={onChange} />
        )}
        <Button
          icon="play"
          label="Start"
          busy={starting}
          disabled={disabled}
          onPress={onStart}
          grow
        />
      </Row>
    </HeroCard>
  );
}

/** A sum of the kind chosen, for a child who cannot read the words yet. */
function Example({ plan }: { plan: DrillPlan }) {
  const styles = useStyles();
  const format = formatOf(plan);
  const [sum] = useMemo(
    () => (format === 'written' ? generatePaper(plan.sections, 1) : []),
    [format, plan.sections],
  );
  const fontSize = sum ? sumFontSize(sum, slateRoom, 28) : 0;
  if (!sum || fontSize < typeScale.caption.fontSize) {
    return <IconWell {...formatLooks[format]} size={SLATE} />;
  }
  return (
    <Stack justify="center" style={styles.slate}>
      <Sum question={sum} fontSize={fontSize} tone="blue" />
    </Stack>
  );
}

const useStyles = themedStyles(({ hues }) => ({
  slate: {
    width: SLATE,
    height: SLATE,
    borderRadius: radius.band,
    backgroundColor: hues.blue.wash,
  },
}));
