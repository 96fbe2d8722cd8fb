import { isDeepStrictEqual } from 'node:util';

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { addEvidence, noMastery, type Mastery } from '../../../src/domain/mastery/mastery';
import type { Attempt, Work } from '../../../src/domain/model/attempt';
import type { StudentMastery } from '../../../src/domain/model/rollup';

export function masteryAfter(before: Mastery, { questions, answers, finishedAt }: Work): Mastery {
  // An answer that the clock cut short shows no slip of the beads.
  const answered = questions.map((question, position) => {
    const answer = answers[position];
    return { question, given: answer && !answer.cutOff ? answer.given : null };
  });
  return addEvidence(before, answered, finishedAt);
}

/** Updates each copy of a student's mastery. Most copies are alike, and are diagnosed only once. */
export function recordMastery(
  tx: Transaction,
  attempt: Attempt,
  copies: { ref: DocumentReference<StudentMastery>; stored: StudentMastery | undefined }[],
): void {
  let last: { before: Mastery; after: Mastery } | undefined;
  for (const { ref, stored } of copies) {
    const before = stored?.mastery ?? noMastery;
    if (!last || !isDeepStrictEqual(last.before, before)) {
      last = { before, after: masteryAfter(before, attempt) };
    }
    if (last.after !== last.before)
      tx.set(ref, { studentId: attempt.studentId, mastery: last.after });
  }
}
