import { Card } from '../../../components/Card';
import { Choice, MultiChoice } from '../../../components/forms/Choice';
import { ProblemSpot } from '../../../components/forms/ProblemSpot';
import { TextField } from '../../../components/forms/TextField';
import { Section } from '../../../components/Section';
import { limits } from '../../../domain/limits';
import { taskKinds } from '../../../domain/model/task';
import { withBatches } from '../../../domain/tasks/editing';
import { suggestedTitle, taskKindNames } from '../../../domain/tasks/wording';
import type { PartProps } from './part';
import { StudentsField } from './StudentsField';

const kindHints = {
  practice: 'Any number of tries. The best one counts.',
  test: 'One try for each student.',
};

export function WhoPart({ form, onChange, problems, batches }: PartProps) {
  const [batchId, another] = form.batchIds;
  const choose = (batchIds: string[]) => onChange(withBatches(form, batchIds, batches));
  // `form.batchIds` can include a batch archived during editing, which has no checkbox.
  const selectedBatchIds = form.batchIds.filter((id) => batches.some((batch) => batch.id === id));
  const offersAll = batches.length > 1 && batches.length <= limits.batchesPerTask;
  const all =
    selectedBatchIds.length === batches.length
      ? { label: 'Clear all', onPress: () => choose([]) }
      : { label: 'Tick all', onPress: () => choose(batches.map(({ id }) => id)) };

  return (
    <>
      <Card gap="lg">
        <ProblemSpot active={!!problems.title}>
          <TextField
            label="Title"
            placeholder={suggestedTitle(form)}
            enterKeyHint="done"
            error={problems.title}
            value={form.title}
            onChangeText={(title) => onChange({ ...form, title })}
          />
        </ProblemSpot>
        <Choice
          label="Type"
          fill
          hint={kindHints[form.kind]}
          options={taskKinds.map((value) => ({ value, label: taskKindNames[value] }))}
          value={form.kind}
          onChange={(kind) => onChange({ ...form, kind })}
        />
      </Card>
      <Section title="Who" action={offersAll ? all : undefined}>
        <ProblemSpot active={!!(problems.batchIds ?? problems.studentIds)}>
          <Card gap="sm">
            <MultiChoice
              label="Batches"
              hideLabel
              error={problems.batchIds}
              options={batches.map(({ id, name }) => ({ value: id, label: name }))}
              values={selectedBatchIds}
              onChange={choose}
            />
            {batchId !== undefined && another === undefined && (
              <StudentsField
                batchId={batchId}
                studentIds={form.studentIds}
                error={problems.studentIds}
                onChange={(studentIds) => onChange({ ...form, studentIds })}
              />
            )}
          </Card>
        </ProblemSpot>
      </Section>
    </>
  );
}
