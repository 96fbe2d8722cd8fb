import { randomUUID } from 'node:crypto';

import { MINUTE } from '../../../src/domain/calendar';
import { namesakesIn, type LoginCard, type WantedStudent } from '../../../src/domain/enrolling';
import type { Batch } from '../../../src/domain/model/batch';
import type { Enrollment } from '../../../src/domain/model/rollup';
import type { Context, Handler } from '../core/context';
import { requireOwnBatch } from '../core/guards';
import { read, readAll, refs } from '../core/refs';
import { Refused } from '../core/refused';
import { createStudents, studentIdFor } from '../students/create';
import { childPassword } from '../students/password';
import { requireSeats } from '../students/seats';

/** A callable's own time limit, after which one that died cannot still be working. */
const LOCK_LASTS = MINUTE;

export const importStudents: Handler<'importStudents'> = async (context, { batchId, students }) => {
  const batch = await requireOwnBatch(context, batchId);

  // A call that the app gave up on may still be running when it is sent again. Side by side, the
  // two would each make the children, or each set a password with only one of them on the card.
  const lock = refs(context.db).importLock(batchId);
  await context.db.runTransaction(async (tx) => {
    if (((await read(lock, tx))?.until ?? 0) > context.now) {
      throw new Refused('too-many-tries', 'Students are still being added. Try again in a minute.');
    }
    tx.set(lock, { until: context.now + LOCK_LASTS });
  });
  try {
    return { cards: await issueCards(context, batch, students) };
  } finally {
    await lock.delete();
  }
};

async function issueCards(
  context: Context,
  batch: Batch,
  wanted: WantedStudent[],
): Promise<LoginCard[]> {
  const roster = refs(context.db).enrollments(batch.id).where('active', '==', true);
  const groupOf = namesakesIn(await readAll(roster));
  const newcomers = [];
  const cardless = new Set<Enrollment>();

  for (const { displayName, namesake } of wanted) {
    const group = groupOf(displayName);
    const enrolled = group.enrolled[namesake];
    if (enrolled?.awaitingCard) cardless.add(enrolled);
    if (enrolled) continue;
    // Filling a gap would add the child again on every retry.
    if (namesake !== group.enrolled.length + group.added++) {
      throw new Refused('not-found', 'The roster has changed meanwhile. Add the list again.');
    }
    newcomers.push({ studentId: studentIdFor(randomUUID()), displayName });
  }
  requireSeats(batch, newcomers.length);

  const children = [...(await neverSignedIn(context, batch.id, [...cardless])), ...newcomers];
  const logins = await createStudents(
    context,
    batch.id,
    children.map(({ studentId, displayName }) => ({
      studentId,
      displayName,
      password: childPassword(),
    })),
    { awaitingCard: true },
  );
  return logins.map(({ displayName, username, password }) => ({ displayName, username, password }));
}

/** A child who has signed in plainly has a card, even if the app never got to say so. */
async function neverSignedIn(context: Context, batchId: string, rows: Enrollment[]) {
  if (rows.length === 0) return [];
  const { users } = await context.auth.getUsers(rows.map(({ studentId }) => ({ uid: studentId })));
  const used = users.filter(
    ({ metadata }) => Date.parse(metadata.lastSignInTime) > Date.parse(metadata.creationTime),
  );
  const signedIn = rows.filter(({ studentId }) => used.some(({ uid }) => uid === studentId));
  await markShown(
    context,
    batchId,
    signedIn.map(({ username }) => username),
  );
  return rows.filter((row) => !signedIn.includes(row));
}

export const confirmCards: Handler<'confirmCards'> = async (context, { batchId, usernames }) => {
  await requireOwnBatch(context, batchId);
  await markShown(context, batchId, usernames);
  return null;
};

async function markShown({ db }: Context, batchId: string, usernames: string[]): Promise<void> {
  if (usernames.length === 0) return;
  await db.runTransaction(async (tx) => {
    const { docs } = await tx.get(refs(db).enrollments(batchId).where('awaitingCard', '==', true));
    for (const doc of docs) {
      if (usernames.includes(doc.data().username)) tx.update(doc.ref, { awaitingCard: false });
    }
  });
}
