import { useMemo } from 'react';

import type { DrillPlan } from '../../domain/model/question';
import { planProblem, type PlanProblem } from '../../domain/questions/problems';
import { ProblemNotice } from './ProblemNotice';

export interface PlanProps {
  plan: DrillPlan;
  onChange: (plan: DrillPlan) => void;
}

/** Shows the plan's problem if it lies in one of `fields`, so that it stands beside its control. */
export function PlanProblemNotice({
  plan,
  onChange,
  fields,
}: PlanProps & { fields: PlanProblem['field'][] }) {
  const problem = useMemo(() => planProblem(plan), [plan]);
  return problem && fields.includes(problem.field) ? (
    <ProblemNotice problem={problem} onFix={onChange} />
  ) : null;
}
