import equal from 'fast-deep-equal';
import { useState } from 'react';

import type { Batch } from '../../../domain/model/batch';
import type { TaskForm } from '../../../domain/model/task';
import type { Millis } from '../../../domain/model/time';
import { withFreshDates } from '../../../domain/tasks/dates';
import { startingForm } from '../../../domain/tasks/editing';
import { taskFormProblems, type TaskFormProblems } from '../../../domain/tasks/form';
import { titleOf } from '../../../domain/tasks/wording';

/** The form being edited, and what is wrong with it. */
export function useTaskForm(start: Partial<TaskForm>, batches: Batch[], now: Millis) {
  const [opened] = useState(() => {
    const form = startingForm(start, batches, now);
    const redated = form.opensAt < form.dueAt && form.dueAt <= now;
    return { form: redated ? withFreshDates(form, now) : form, redated };
  });
  const [form, setForm] = useState(opened.form);
  const [tried, setTried] = useState(false);

  // `form.reteach` applies only while a section's lesson still has that formula in `focus`.
  const focusFormulas = form.plan.sections.flatMap(({ lesson }) => lesson?.focus ?? []);
  const reteachFormula = focusFormulas.find((formula) => formula === form.reteach) ?? null;
  const normalizedForm = { ...form, title: titleOf(form), reteach: reteachFormula };
  const found = taskFormProblems(normalizedForm, now);
  // A choice not made yet is no mistake until the teacher tries to publish without it.
  const unchosen = form.batchIds.length === 0;
  const problems: TaskFormProblems = unchosen && !tried ? { ...found, batchIds: undefined } : found;

  return {
    form,
    setForm,
    problems,
    reteachFormula,
    changed: !equal(form, opened.form),
    /** The dates that it came with had passed. */
    redated: opened.redated,
    /** A draft may be unfinished, but not past a limit. */
    fitToKeep: !found.title && (unchosen || !found.batchIds),
    /** The form as it is published, or null if it has a problem. */
    finish(): TaskForm | null {
      setTried(true);
      return Object.keys(found).length === 0 ? normalizedForm : null;
    },
  };
}
