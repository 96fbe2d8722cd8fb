import { alphabetical } from '../alphabetical';
import { operations } from '../model/question';
import type { Activity, Enrollment } from '../model/rollup';
import { operationNames } from '../questions/describe';
import { accuracyOf } from '../scoring/sums';
import { recentFigures } from './attempts';

export const recentAccuracy = ({ activity }: Enrollment) => recentFigures(activity.recent).accuracy;

export function operationsTried({ byOperation }: Activity) {
  return operations.flatMap((operation) => {
    const score = byOperation[operation];
    if (!score?.total) return [];
    return { name: operationNames[operation], ...score, accuracy: accuracyOf(score) ?? 0 };
  });
}

// Lowest first. A student with no attempts is the least active, but neither best nor worst.
const places = {
  name: () => 0,
  leastAccurate: (student) => recentAccuracy(student) ?? 2,
  mostAccurate: (student) => -(recentAccuracy(student) ?? -1),
  leastActive: ({ activity }) => activity.lastActiveAt ?? 0,
  latestActive: ({ activity }) => -(activity.lastActiveAt ?? 0),
} satisfies Record<string, (student: Enrollment) => number>;

export type RosterOrder = keyof typeof places;

/** Ties stay in order of name. */
export function sortRoster(roster: readonly Enrollment[], order: RosterOrder): Enrollment[] {
  return alphabetical(roster, ({ displayName }) => displayName)
    .map((student) => ({ student, place: places[order](student) }))
    .sort((a, b) => a.place - b.place)
    .map(({ student }) => student);
}
