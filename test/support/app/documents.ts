import { DAY } from '../../../src/domain/calendar';
import { noProgress } from '../../../src/domain/model/user';
import { generatePaper } from '../../../src/domain/questions/generate';
import { tenSums } from '../work';

const zone = { name: 'UTC', offsets: [{ from: 0, minutes: 0 }] };
const person = { batchIds: ['b1'], validAfter: 0, createdAt: 0, fcmToken: null };

export const plan = { sections: [tenSums], presentation: { style: 'written' }, timeLimitSec: 60 };

const student = (id, displayName) => ({
  ...person,
  id,
  role: 'student',
  displayName,
  username: displayName.toLowerCase(),
  memberships: [{ batchId: 'b1', teacherId: 't1', joinedAt: 0, leftAt: null, movedTo: null }],
  zone,
  progress: noProgress,
  recentResults: [],
});

/** A teacher (meera@example.com) and her batch b1, with the students riya (s1) and arjun (s2). */
export const smallClass = () => ({
  'users/t1': {
    ...person,
    id: 't1',
    role: 'teacher',
    displayName: 'Meera',
    email: 'meera@example.com',
  },
  'users/s1': student('s1', 'Riya'),
  'users/s2': student('s2', 'Arjun'),
  'batches/b1': {
    id: 'b1',
    teacherId: 't1',
    name: 'Level 2',
    level: 2,
    taught: [],
    zone,
    freePracticeCap: null,
    studentCount: 2,
    archived: false,
    createdAt: 0,
  },
  'batches/b1/board/carried': {
    through: { seconds: 0, nanoseconds: 0 },
    names: { s1: 'Riya', s2: 'Arjun' },
    totals: {},
  },
});

/** A practice task for b1 that is open now, with its questions. */
export function taskDocuments(id, given = {}) {
  const now = Date.now();
  const task = {
    id,
    seriesId: id,
    occurrence: 0,
    teacherId: 't1',
    status: 'published',
    title: 'Speed sums',
    kind: 'practice',
    difficulty: 'easy',
    plan,
    batchIds: ['b1'],
    studentIds: null,
    audience: ['b1'],
    opensAt: now,
    dueAt: now + DAY,
    repeat: 'none',
    createdAt: now,
    closedAt: null,
    ...given,
  };
  return {
    [`assignments/${id}`]: task,
    [`assignments/${id}/questions/set`]: {
      seed: 1,
      questions: generatePaper(task.plan.sections, 1),
    },
  };
}
