import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { PlanEditor } from '../../../components/plan/PlanEditor';
import type { DrillPlan } from '../../../domain/model/question';
import { planProblem } from '../../../domain/questions/problems';
import { useOwnBatches } from '../useOwnBatches';

interface Props {
  initial: DrillPlan;
  /** Hears of every change that leaves a drill that can be run. */
  onChosen(plan: DrillPlan): void;
  onStart(plan: DrillPlan): void;
  onClose(): void;
}

export function ChoiceSheet({ initial, onChosen, onStart, onClose }: Props) {
  const { chosen: batch } = useOwnBatches();
  const [plan, setPlan] = useState(initial);

  function change(next: DrillPlan) {
    setPlan(next);
    if (!planProblem(next)) onChosen(next);
  }

  return (
    <Sheet
      title="Choose your sums"
      onClose={onClose}
      footer={
        <Button
          icon="play"
          label="Start"
          disabled={!!planProblem(plan)}
          onPress={() => onStart(plan)}
        />
      }
    >
      <PlanEditor plan={plan} onChange={change} taught={batch?.taught} timeLimit="optional" />
    </Sheet>
  );
}
