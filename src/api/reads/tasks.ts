import type { TaskResult } from '../../domain/model/attempt';
import type { Draft, Series, Task } from '../../domain/model/task';
import type { DayKey, Millis } from '../../domain/model/time';
import { documentRead, queryRead, type Filter } from './read';

type Owned = Pick<Series, 'id' | 'teacherId'>;

const setBy = (teacherId: string): Filter => ['teacherId', '==', teacherId];
const partOf = ({ id, teacherId }: Owned): Filter[] => [setBy(teacherId), ['seriesId', '==', id]];

export const taskReads = {
  drafts: (teacherId: string, limit: number) =>
    queryRead<Draft>('drafts', {
      path: 'assignments',
      where: [setBy(teacherId), ['status', '==', 'draft']],
      orderBy: ['updatedAt', 'desc'],
      limit,
    }),

  newestSeries: (teacherId: string, status: Series['status'] | 'all', limit: number) =>
    queryRead<Series>(`newestSeries/${status}`, {
      path: 'series',
      where: status === 'all' ? [setBy(teacherId)] : [setBy(teacherId), ['status', '==', status]],
      orderBy: ['createdAt', 'desc'],
      limit,
    }),

  seriesStillBeingMade: (teacherId: string) =>
    queryRead<Series>('seriesStillBeingMade', {
      path: 'series',
      where: [setBy(teacherId), ['nextRunAt', '>=', 0]],
    }),

  seriesEndingFrom: (teacherId: string, day: DayKey) =>
    queryRead<Series>('seriesEndingFrom', {
      path: 'series',
      where: [setBy(teacherId), ['form.repeatUntil', '>=', day]],
    }),

  series: (seriesId: string) => documentRead<Series>({ path: `series/${seriesId}` }),

  task: (taskId: string) => documentRead<Task>({ path: `assignments/${taskId}` }),

  tasksOpenBy: (series: Owned, by: Millis, limit: number) =>
    queryRead<Task>(`tasksOpenBy/${series.id}`, {
      path: 'assignments',
      where: [...partOf(series), ['opensAt', '<=', by]],
      orderBy: ['opensAt', 'desc'],
      limit,
    }),

  lastTask: (series: Owned) =>
    queryRead<Task>(`lastTask/${series.id}`, {
      path: 'assignments',
      where: partOf(series),
      orderBy: ['opensAt', 'desc'],
      limit: 1,
    }),

  tasksOfRepeat: (series: Owned, occurrence: number) =>
    queryRead<Task>(`tasksOfRepeat/${series.id}/${occurrence}`, {
      path: 'assignments',
      where: [...partOf(series), ['occurrence', '==', occurrence]],
    }),

  results: (task: Owned) =>
    queryRead<TaskResult>(`results/${task.id}`, {
      path: `assignments/${task.id}/results`,
      where: [setBy(task.teacherId)],
    }),
};
