import type { Attempt } from '../../domain/model/attempt';
import type { Batch, JoinCode } from '../../domain/model/batch';
import type { Enrollment, StudentMonth } from '../../domain/model/rollup';
import type { CalendarMonth } from '../../domain/model/task';
import type { MonthKey } from '../../domain/model/time';
import { documentRead, queryRead } from './read';

export const batchReads = {
  /** Archived ones too, in no set order. */
  ofTeacher: (teacherId: string) =>
    queryRead<Batch>('batches', {
      path: 'batches',
      where: [['teacherId', '==', teacherId]],
      store: 'first',
    }),

  joinCode: (batchId: string) =>
    documentRead<JoinCode>({ path: `batches/${batchId}/private/code`, batchId }),

  /** The students who are in the batch now, in no set order. */
  roster: (batchId: string) =>
    queryRead<Enrollment>(`roster/${batchId}`, {
      path: `batches/${batchId}/enrollments`,
      where: [['active', '==', true]],
      batchId,
    }),

  enrollment: (batchId: string, studentId: string) =>
    documentRead<Enrollment>({ path: `batches/${batchId}/enrollments/${studentId}`, batchId }),

  calendar: (batchId: string, from: MonthKey, to: MonthKey) =>
    queryRead<CalendarMonth>(`calendar/${batchId}/${from}/${to}`, {
      path: `batches/${batchId}/calendar`,
      where: [
        ['month', '>=', from],
        ['month', '<=', to],
      ],
      batchId,
    }),

  /** One document for each student with work in that month. */
  month: (batchId: string, month: MonthKey) =>
    queryRead<StudentMonth>(`month/${batchId}/${month}`, {
      path: `batches/${batchId}/months`,
      where: [['month', '==', month]],
      batchId,
    }),

  /** The same documents as `month`, from `from` to `to` inclusive. Too large to persist. */
  monthRange: (batchId: string, from: MonthKey, to: MonthKey) =>
    queryRead<StudentMonth>(`monthRange/${batchId}/${from}/${to}`, {
      path: `batches/${batchId}/months`,
      where: [
        ['month', '>=', from],
        ['month', '<=', to],
      ],
      batchId,
      store: 'never',
    }),

  studentMonthsFrom: (batchId: string, studentId: string, from: MonthKey) =>
    queryRead<StudentMonth>(`studentMonths/${batchId}/${studentId}/${from}`, {
      path: `batches/${batchId}/months`,
      where: [
        ['studentId', '==', studentId],
        ['month', '>=', from],
      ],
      batchId,
    }),

  latestAttempts: (teacherId: string, studentId: string, limit: number) =>
    queryRead<Attempt>(`attemptsOf/${studentId}`, {
      path: 'attempts',
      where: [
        ['teacherIds', 'array-contains', teacherId],
        ['studentId', '==', studentId],
      ],
      orderBy: ['finishedAt', 'desc'],
      limit,
      store: 'never',
    }),
};
