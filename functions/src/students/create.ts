import type { Batch } from '../../../src/domain/model/batch';
import type { Enrollment } from '../../../src/domain/model/rollup';
import { noProgress, type Student } from '../../../src/domain/model/user';
import type { Context } from '../core/context';
import { digest } from '../core/digest';
import { inPages } from '../core/paging';
import { refs } from '../core/refs';
import { discardPendingLogins, openLogin, type Newcomer } from './logins';
import { takeSeats } from './seats';
import { beginStay } from './stays';

type Login = Newcomer & { username: string };

/**
 * The uid that a request makes, however often it is sent. Classmates see uids, so one part must be
 * unguessable. The underscore keeps a uid apart from any batch id, which shares a task's `audience`.
 */
export function studentIdFor(...parts: (string | number)[]): string {
  return `s_${digest(...parts)}`;
}

/**
 * Makes accounts in a batch, all or none. A student who exists already is not made again, and gets
 * the password given. `onRoster` goes on each new student's roster row.
 */
export async function createStudents(
  context: Context,
  batchId: string,
  newcomers: Newcomer[],
  onRoster?: Partial<Enrollment>,
): Promise<Login[]> {
  if (newcomers.length === 0) return [];
  try {
    const logins = await inPages(newcomers, async (newcomer) => ({
      ...newcomer,
      username: await openLogin(context, newcomer),
    }));
    await enrol(context, batchId, logins, onRoster);
    return logins;
  } catch (error) {
    await inPages(newcomers, ({ studentId }) => discardPendingLogins(context, studentId));
    throw error;
  }
}

function enrol(
  context: Context,
  batchId: string,
  logins: Login[],
  onRoster?: Partial<Enrollment>,
): Promise<void> {
  const { enrollment, user, usernames } = refs(context.db);
  return takeSeats(context.db, batchId, async (tx, batch) => {
    // Needs no lock: whoever makes one of these students meanwhile also changes the batch.
    const found = await context.db.getAll(...logins.map(({ studentId }) => user(studentId)));
    const fresh = logins.filter((_, index) => !found[index]?.exists);
    for (const login of fresh) {
      const student = newStudent(context, login, batch);
      tx.set(user(student.id), beginStay(context, tx, student, batch));
      if (onRoster) tx.set(enrollment(batchId, student.id), onRoster, { merge: true });
      tx.update(usernames().doc(login.username), { pendingSince: null });
    }
    return fresh.length;
  });
}

function newStudent({ now }: Context, login: Login, { zone }: Batch): Student {
  return {
    id: login.studentId,
    role: 'student',
    displayName: login.displayName,
    username: login.username,
    batchIds: [],
    memberships: [],
    zone,
    progress: noProgress,
    recentResults: [],
    validAfter: 0,
    createdAt: now,
    fcmToken: null,
  };
}
