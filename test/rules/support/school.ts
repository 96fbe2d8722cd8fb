import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, getDoc, getDocs, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { formWith } from '../../../dev/builders';
import { drillsFor } from '../../../dev/drills';
import { loopback, projectId } from '../../../dev/ports';
import { queryFor } from '../../../src/api/firebase/queries';
import { DAY } from '../../../src/domain/calendar';
import { classOf, docs, make } from '../../functions/support/school';
import { ports } from '../../support/emulators';

let environment;

beforeAll(async () => {
  // The SDK would log each refusal, and most of these tests expect one.
  setLogLevel('silent');
  const firestore = { host: loopback, port: ports.firestore };
  environment = await initializeTestEnvironment({ projectId, firestore });
});
afterAll(() => environment.cleanup());

/** The database as somebody's device sees it, or that of nobody signed in. */
export function databaseOf(person, authTime = 0) {
  const context = person
    ? environment.authenticatedContext(person.uid, { auth_time: authTime })
    : environment.unauthenticatedContext();
  return context.firestore();
}

/** Whether the rules let a read or write through. Any other failure is thrown. */
export function isAllowed(request) {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

/** Runs a read that is described as the app's are, in src/api/reads. */
export function runRead(db, read) {
  return read.kind === 'document' ? getDoc(doc(db, read.path)) : getDocs(queryFor(db, read));
}

export function draftBy(teacher, form = {}) {
  return {
    id: randomUUID(),
    teacherId: teacher.uid,
    status: 'draft',
    audience: [],
    form: formWith(form),
    updatedAt: Date.now(),
  };
}

/** Two teachers' classes, made through the real handlers, with one of every kind of document. */
export async function openSchool() {
  const [own, other] = await Promise.all([classOf(['Riya', 'Omar', 'Tom']), classOf(['Zoe'])]);
  const { teacher, batch } = own;
  const [student, classmate, removed] = own.students;
  const publish = (form) => make.publish(teacher, [batch], form);
  const opensAt = Date.now() + DAY;
  const tasks = {
    open: await publish({ kind: 'test' }),
    named: await publish({ studentIds: [student.uid, removed.uid] }),
    comingTest: await publish({ kind: 'test', opensAt }),
    comingPractice: await publish({ opensAt }),
  };
  const attempt = await drillsFor(make).task(student, tasks.open.taskId, { right: 9 });
  await make.call(teacher, 'removeStudent', { batchId: batch.id, studentId: removed.uid });
  const draft = draftBy(teacher, { batchIds: [batch.id] });
  await docs.drafts().doc(draft.id).set(draft);

  const people = {
    teacher,
    student,
    classmate,
    removed,
    otherStudent: other.students[0],
    otherTeacher: other.teacher,
    unregistered: { uid: randomUUID() },
    stranger: null,
  };
  const devices = Object.entries(people).map(([name, person]) => [name, databaseOf(person)]);

  /** The names of those for whom `action(db)` is allowed, in the order above. */
  async function whoMay(action) {
    const allowed = await Promise.all(devices.map(([, db]) => isAllowed(action(db))));
    return Object.keys(people).filter((_, index) => allowed[index]);
  }

  const as = Object.fromEntries(devices);
  return { ...people, batch, otherBatch: other.batch, tasks, attempt, draft, as, whoMay };
}
