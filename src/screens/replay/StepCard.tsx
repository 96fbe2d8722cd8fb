import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/theme/useLayout';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formulaName } from '../../domain/abacus/formulas';
import { stepWords } from '../../domain/abacus/soroban';
import type { Playhead } from './usePlayhead';

const INTRODUCTION = 'A bead counts when it touches the beam: 5 above it, and 1 each below.';

interface Props {
  playhead: Playhead;
  stepCount: number;
  answer: number;
}

export function StepCard({ playhead, stepCount, answer }: Props) {
  const { step, made, atEnd, isCarryPending } = playhead;
  const { isTablet } = useLayout();
  const ending = atEnd ? ` That makes ${answer}!` : '';
  const carryHint = isCarryPending ? ' The 10 comes next.' : '';
  const words = step ? stepWords(step) + carryHint + ending : INTRODUCTION;
  useAnnouncement(words);
  return (
    <Card gap="xs" testID="step">
      <Row wrap>
        <Chip label={step ? `Step ${made} of ${stepCount}` : 'Start at zero'} />
        {step?.formula && <Chip label={formulaName(step.formula)} icon="sparkles" hue="violet" />}
      </Row>
      <Text variant={isTablet ? 'title' : 'strong'} role="status">
        {words}
      </Text>
    </Card>
  );
}
