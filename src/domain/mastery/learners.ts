import { alphabetical } from '../alphabetical';
import type { Enrollment, StudentMastery } from '../model/rollup';
import { noMastery } from './mastery';

type Named = Pick<Enrollment, 'studentId' | 'displayName'>;

export type Learner = Named & StudentMastery;

/** Everyone on the roster, and nobody who has left it. Those with the most weak formulas lead. */
export function learnersOf(roster: readonly Named[], known: readonly StudentMastery[]): Learner[] {
  const byStudent = new Map(known.map(({ studentId, mastery }) => [studentId, mastery]));
  return alphabetical(roster, ({ displayName }) => displayName)
    .map(({ studentId, displayName }) => ({
      studentId,
      displayName,
      mastery: byStudent.get(studentId) ?? noMastery,
    }))
    .sort((a, b) => b.mastery.weak.length - a.mastery.weak.length);
}
