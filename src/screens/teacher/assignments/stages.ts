import type { Hue } from '../../../config/tokens';
import { formatDue, formatWhen } from '../../../domain/format';
import type { Repeat, Task } from '../../../domain/model/task';
import type { Millis } from '../../../domain/model/time';
import type { TaskStage } from '../../../domain/tasks/series';

export const stageChips: Record<TaskStage, { label: string; hue: Hue }> = {
  scheduled: { label: 'Scheduled', hue: 'blue' },
  open: { label: 'Open', hue: 'good' },
  pastDue: { label: 'Past due', hue: 'warning' },
  closed: { label: 'Closed', hue: 'neutral' },
};

/** A repeating series stays `open` between occurrences, when "Open" would contradict its due date. */
export function getSeriesChip(stage: TaskStage, repeat: Repeat) {
  const isRunning = stage === 'open' && repeat !== 'none';
  return isRunning ? { ...stageChips.open, label: 'Running' } : stageChips[stage];
}

/** The date that matters next. */
export const describeTiming = ({ opensAt, dueAt }: Pick<Task, 'opensAt' | 'dueAt'>, now: Millis) =>
  opensAt > now ? `Opens ${formatWhen(opensAt, now)}` : formatDue(dueAt, now);
