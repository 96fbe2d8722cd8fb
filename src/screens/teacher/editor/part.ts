import type { Batch } from '../../../domain/model/batch';
import type { TaskForm } from '../../../domain/model/task';
import type { TaskFormProblems } from '../../../domain/tasks/form';

/** What each part of the editor is given. */
export interface PartProps {
  form: TaskForm;
  onChange: (form: TaskForm) => void;
  problems: TaskFormProblems;
  /** The teacher's active batches. */
  batches: Batch[];
}
