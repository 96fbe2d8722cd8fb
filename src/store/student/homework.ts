import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { failedWith } from '../../api/failure';
import { commonReads } from '../../api/reads/common';
import { homeReads } from '../../api/reads/home';
import {
  isSetFor,
  tasksToDownload,
  type Homework,
  type Outcome,
} from '../../domain/homework/homework';
import type { Millis } from '../../domain/model/time';
import type { Student } from '../../domain/model/user';
import { markWork } from '../../domain/scoring/marking';
import { selectStudent, trueNow } from '../slices/account';
import { downloadsDropped, questionsOf } from '../slices/downloads';
import { resultOf } from '../slices/reads';
import { selectResultsOnDevice } from '../slices/results';
import type { AppThunk, RootState } from '../store';

/** One list for each of the student's batches, and one of the tasks set for them by name. */
const taskListsOf = ({ id, batchIds }: Student, dueFrom: Millis) =>
  [...batchIds, undefined].map((batchId) => homeReads.tasks(id, batchId, dueFrom));

/** Includes the user document, because it holds `recentResults`. */
export const getHomeworkReads = (student: Student, dueFrom: Millis) => [
  commonReads.user(student.id),
  ...taskListsOf(student, dueFrom),
  ...(student.recentResults ? [] : [homeReads.ownResults(student.id, dueFrom)]),
];

/** A read's key does not depend on its date bound. */
const ANY_TIME = 0;

const selectEntries = (state: RootState) => state.reads.entries;

const selectTaskLists = createSelector(
  [selectStudent, selectEntries],
  (student, entries) =>
    (student ? taskListsOf(student, ANY_TIME) : []).map((read) => resultOf(entries, read)),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectTaskResults = createSelector(
  [selectStudent, selectEntries],
  (student, entries) => {
    if (!student) return undefined;
    return student.recentResults ?? resultOf(entries, homeReads.ownResults(student.id, ANY_TIME));
  },
);

const selectOutcomes = createSelector(
  [selectTaskResults, selectResultsOnDevice],
  (confirmed = [], onDevice) => {
    const outcomes = new Map<string, Outcome>();
    for (const { taskId, best } of confirmed) outcomes.set(taskId, { ...best, waiting: false });

    for (const { state, attempt } of onDevice) {
      const { origin } = attempt;
      if (origin.mode !== 'assigned' || state === 'refused') continue;
      const { correct, total } = markWork(attempt);
      const standing = outcomes.get(origin.taskId);
      if (standing && (origin.kind === 'test' || standing.correct >= correct)) continue;
      outcomes.set(origin.taskId, {
        attemptId: attempt.id,
        correct,
        total,
        waiting: state === 'waiting',
      });
    }
    return outcomes;
  },
);

/** The student's tasks by due date. Undefined until some list of them is known. */
export const selectHomework = createSelector(
  [
    selectStudent,
    selectTaskLists,
    selectTaskResults,
    selectOutcomes,
    (state: RootState) => state.downloads.byTask,
  ],
  (student, lists, results, outcomes, downloaded): Homework[] | undefined => {
    if (!student || !results || !lists.some(Boolean)) return undefined;
    const tasks = new Map(
      lists.flatMap((list = []) => list.map((task) => [task.id, task] as const)),
    );
    return [...tasks.values()]
      .filter((task) => isSetFor(student, task))
      .sort((a, b) => a.dueAt - b.dueAt || a.createdAt - b.createdAt)
      .map((task) => ({
        task,
        ready: task.id in downloaded,
        outcome: outcomes.get(task.id) ?? null,
      }));
  },
);

export const selectHomeworkReads = createSelector(selectStudent, (student) =>
  student ? getHomeworkReads(student, ANY_TIME) : [],
);

/** Whether the homework is the server's word as of now, so that what it lacks is really gone. */
export const selectHomeworkIsLive = (state: RootState) =>
  selectHomeworkReads(state).every(({ key }) => state.reads.statuses[key] === 'live');

/** Fetches the questions that the student may need offline, and drops those no longer needed. */
export const refreshDownloads = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const homework = selectHomework(getState());
  if (!homework || !selectHomeworkIsLive(getState())) return;

  const wanted = tasksToDownload(homework, dispatch(trueNow()));
  const spare = Object.keys(getState().downloads.byTask).filter((id) => !wanted.includes(id));
  if (spare.length > 0) dispatch(downloadsDropped(spare));

  const missing = homework.filter(({ task, ready }) => !ready && wanted.includes(task.id));
  const ignoreWithdrawn = (error: unknown) => {
    if (!failedWith(error, 'not-found')) throw error;
  };
  await Promise.all(missing.map(({ task }) => dispatch(questionsOf(task)).catch(ignoreWithdrawn)));
};
