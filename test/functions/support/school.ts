import { buildersFor } from '../../../dev/builders';
import { refs } from '../../../functions/src/core/refs';
import { auth, db } from '../../support/backend';

export const make = buildersFor({ db, auth });
export const docs = refs(db);

/** The refusal that a call ends in, or `accepted`. Any other failure is thrown. */
export function outcomeOf(call) {
  return call.then(
    () => 'accepted',
    (error) => error.refusal ?? Promise.reject(error),
  );
}

/** A new teacher with one batch, and a student in it for each name. */
export async function classOf(names = [], options = {}) {
  const teacher = await make.teacher({ at: options.at });
  const batch = await make.batch(teacher, options);
  const students = [];
  for (const displayName of names) {
    students.push(await make.student(batch, { displayName, at: options.at }));
  }
  return { teacher, batch, students };
}
