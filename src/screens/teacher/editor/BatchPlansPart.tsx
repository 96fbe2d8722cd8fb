import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/layout/Stack';
import { Sheet } from '../../../components/overlays/Sheet';
import { PlanEditor } from '../../../components/plan/PlanEditor';
import { ProblemNotice } from '../../../components/plan/ProblemNotice';
import { GroupRow, RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import type { DrillPlan } from '../../../domain/model/question';
import { hasOwnPlan, withBatchPlan } from '../../../domain/tasks/editing';
import { planFor } from '../../../domain/tasks/form';
import { describeWholePlan } from '../../../domain/tasks/wording';
import type { PartProps } from './part';
import { Preview } from './Preview';

export function BatchPlansPart({ form, onChange, problems, batches }: PartProps) {
  const [openId, setOpenId] = useState<string>();
  const chosen = batches.filter(({ id }) => form.batchIds.includes(id));
  const opened = chosen.find(({ id }) => id === openId);
  const close = () => setOpenId(undefined);
  const adjust = (batchId: string) => (plan: DrillPlan) =>
    onChange(withBatchPlan(form, batchId, plan));
  if (chosen.length < 2) return null;

  return (
    <Section title="Each batch" hint="Tap one to make it easier or harder.">
      <RowGroup>
        {chosen.map(({ id, name }) => (
          <GroupRow
            key={id}
            title={name}
            hint={describeWholePlan(planFor(form, id))}
            trailing={hasOwnPlan(form, id) && <Chip label="Own" hue="violet" />}
            onPress={() => setOpenId(id)}
          />
        ))}
      </RowGroup>
      {chosen.map(({ id, name }) => (
        <ProblemNotice
          key={id}
          title={name}
          problem={opened ? null : problems.batchPlans?.[id]}
          onFix={adjust(id)}
        />
      ))}
      {opened && (
        <Sheet
          title={opened.name}
          subtitle="Changes here are for this batch only."
          onClose={close}
          footer={
            <Row>
              {hasOwnPlan(form, opened.id) && (
                <Button
                  grow
                  variant="secondary"
                  label="Reset"
                  onPress={() => adjust(opened.id)(form.plan)}
                />
              )}
              <Button grow label="Done" onPress={close} />
            </Row>
          }
        >
          <PlanEditor
            plan={planFor(form, opened.id)}
            taught={opened.taught}
            onChange={adjust(opened.id)}
          />
          <Preview plan={planFor(form, opened.id)} />
        </Sheet>
      )}
    </Section>
  );
}
