import { Card } from '../../../components/Card';
import { Select } from '../../../components/forms/Select';
import { PlanEditor } from '../../../components/plan/PlanEditor';
import { SwitchRow } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import {
  findDifficulty,
  hasOwnPlan,
  setsTodaysLesson,
  withoutLessons,
  withPreset,
  withSharedPlan,
  withTodaysLesson,
} from '../../../domain/tasks/editing';
import type { PartProps } from './part';

const difficulties = [
  { value: 'easy', label: 'Easy' },
  { value: 'medium', label: 'Medium' },
  { value: 'hard', label: 'Hard' },
] as const;

const lessonHints = ['Choose a batch first.', 'Sums from this batch’s syllabus.'];

export function QuestionsPart({ form, onChange, batches }: PartProps) {
  const sharing = batches.filter(({ id }) => form.batchIds.includes(id) && !hasOwnPlan(form, id));
  const taught = (sharing[0]?.taught ?? []).filter((formula) =>
    sharing.every((batch) => batch.taught.includes(formula)),
  );
  const reach =
    sharing.length > 0
      ? `For ${sharing.map(({ name }) => name).join(', ')}`
      : 'Every batch has its own, below.';

  return (
    <Section title="Questions" hint={sharing.length < form.batchIds.length ? reach : undefined}>
      <Card>
        <PlanEditor
          plan={form.plan}
          onChange={(plan) => onChange(withSharedPlan(form, plan))}
          taught={taught}
          presets={
            <>
              {!form.reteach && (
                <SwitchRow
                  icon="sparkles-outline"
                  hue="amber"
                  title="Today’s lesson"
                  hint={lessonHints[form.batchIds.length] ?? 'Sums from each batch’s own syllabus.'}
                  disabled={form.batchIds.length === 0}
                  value={setsTodaysLesson(form, batches)}
                  onChange={(on) =>
                    onChange(on ? withTodaysLesson(form, batches) : withoutLessons(form))
                  }
                />
              )}
              <Select
                label="Difficulty"
                placeholder="Custom"
                hint="Sets the digits and rows, which you can adjust."
                options={difficulties}
                value={findDifficulty(form.plan)}
                onChange={(difficulty) => onChange(withPreset(form, difficulty))}
              />
            </>
          }
        />
      </Card>
    </Section>
  );
}
