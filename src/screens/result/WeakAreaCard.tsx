import { Button } from '../../components/Button';
import { Row } from '../../components/layout/Stack';
import { GroupRow } from '../../components/RowGroup';
import { practiceOf, untimedPlan } from '../../domain/drill/setups';
import type { Work } from '../../domain/model/attempt';
import { describeDigits, operationNames } from '../../domain/questions/describe';
import { planProblem } from '../../domain/questions/problems';
import { weakestArea, type WeakArea } from '../../domain/scoring/marking';
import { useStartDrill } from '../drill/useStartDrill';
import { Panel } from './Panel';

export function WeakAreaCard({ work, own }: { work: Work; own: boolean }) {
  const area = weakestArea(work);
  if (!area) return null;
  return (
    <Panel title={own ? 'Work on this next' : 'Weakest area'}>
      <GroupRow
        icon="barbell"
        hue="pink"
        title={`${operationNames[area.operation]} · ${describeDigits(area.digits)}`}
        hint={`${area.correct} of ${area.total} right`}
      />
      {own && <Remedies work={work} area={area} />}
    </Panel>
  );
}

function Remedies({ work, area }: { work: Work; area: WeakArea }) {
  const { startPractice, startRerun } = useStartDrill();
  // One operation of several may have too few sums to fill a drill alone.
  const wanted = { ...untimedPlan(area.settings), presentation: work.plan.presentation };
  const plan = planProblem(wanted)?.fix ?? wanted;
  return (
    <Row wrap>
      <Button
        variant="secondary"
        icon="refresh"
        label="Try my mistakes again"
        onPress={() => startRerun(work)}
        compact
        grow
      />
      {!planProblem(plan) && (
        <Button
          variant="secondary"
          icon="barbell-outline"
          label="Practise sums like these"
          onPress={() => startPractice(practiceOf(plan))}
          compact
          grow
        />
      )}
    </Row>
  );
}
