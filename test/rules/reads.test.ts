import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { isIndexed } from '../support/indexes';
import { openSchool, runRead } from './support/school';

const folder = join(__dirname, '../../src/api/reads');

/** Every read that the app can make, by a name such as `homeReads.tasks`. */
const reads = Object.fromEntries(
  readdirSync(folder)
    .flatMap((file) => Object.entries(jest.requireActual(join(folder, file))))
    .flatMap(([group, members]) =>
      Object.entries(members).map(([name, read]) => [`${group}.${name}`, read]),
    ),
);

const TEACHER = ['teacher'];
const STUDENT = ['student'];
const BOTH = ['teacher', 'student'];
const CLASS = ['teacher', 'student', 'classmate'];

/** For each read: who may make it, then its arguments. */
function samples({ teacher, student, batch, tasks, attempt }) {
  const [t, s, b] = [teacher.uid, student.uid, batch.id];
  const { seriesId, taskId } = tasks.open;
  const series = { id: seriesId, teacherId: t };
  return {
    'commonReads.user': [STUDENT, s],
    'commonReads.batch': [CLASS, b],
    'commonReads.carriedBoard': [CLASS, b],
    'commonReads.pointEventsAfter': [CLASS, b, { seconds: 0, nanoseconds: 0 }],
    'commonReads.questionSet': [CLASS, taskId],
    'commonReads.attempt': [BOTH, attempt.id],
    'homeReads.tasks': [CLASS, s, b, 0],
    'homeReads.ownResults': [STUDENT, s, 0],
    'historyReads.ownAttempts': [STUDENT, s, 10],
    'practiceReads.mastery': [STUDENT, s],
    'practiceReads.best': [STUDENT, s, 'any'],
    'batchReads.ofTeacher': [TEACHER, t],
    'batchReads.joinCode': [TEACHER, b],
    'batchReads.roster': [TEACHER, b],
    'batchReads.enrollment': [BOTH, b, s],
    'batchReads.calendar': [TEACHER, b, '2000-01', '2100-01'],
    'batchReads.month': [TEACHER, b, '2027-01'],
    'batchReads.monthRange': [TEACHER, b, '2026-01', '2026-11'],
    'batchReads.studentMonthsFrom': [TEACHER, b, s, '2000-01'],
    'batchReads.latestAttempts': [BOTH, t, s, 10],
    'masteryReads.ofBatch': [TEACHER, b],
    'masteryReads.ofStudent': [BOTH, b, s],
    'taskReads.drafts': [TEACHER, t, 10],
    'taskReads.newestSeries': [TEACHER, t, 'closed', 10],
    'taskReads.newestSeries (all)': [TEACHER, t, 'all', 10],
    'taskReads.seriesStillBeingMade': [TEACHER, t],
    'taskReads.seriesEndingFrom': [TEACHER, t, '2027-01-01'],
    'taskReads.series': [TEACHER, seriesId],
    'taskReads.task': [CLASS, taskId],
    'taskReads.tasksOpenBy': [TEACHER, series, Date.now(), 10],
    'taskReads.lastTask': [TEACHER, series],
    'taskReads.tasksOfRepeat': [TEACHER, series, 0],
    'taskReads.results': [TEACHER, { id: taskId, teacherId: t }],
    'homeReads.tasks (by name)': [STUDENT, s, undefined, 0],
  };
}

let school, cases;
beforeAll(async () => {
  school = await openSchool();
  cases = Object.entries(samples(school));
});

test.each(Object.keys(reads))(
  '%s has its index, and the rules admit only those who need it',
  async (name) => {
    const own = cases.filter(([title]) => title.split(' ')[0] === name);
    expect(own).not.toEqual([]);
    for (const [, [allowed, ...args]] of own) {
      const read = reads[name](...args);
      expect(isIndexed(read)).toBe(true);
      expect(new Set(await school.whoMay((db) => runRead(db, read)))).toEqual(new Set(allowed));
    }
  },
);

test.each([
  { path: 'attempts', where: [['studentId', '==', 'x']], orderBy: ['points', 'desc'] },
  { path: 'attempts', where: [['plan.timeLimitSec', '==', 60]] },
  { path: 'months', group: true, where: [['studentId', '==', 'x']] },
])('a query with no index is noticed: %j', (query) => {
  expect(isIndexed(query)).toBe(false);
});
