import type { Millis } from '../../../src/domain/model/time';
import type { Membership } from '../../../src/domain/model/user';

/** The stay that now holds this one's history, after any number of moves. */
export function heirOf(stay: Membership, memberships: Membership[]): Membership {
  const { movedTo, leftAt } = stay;
  if (movedTo === null || leftAt === null) return stay;
  const others = memberships.filter((other) => other !== stay);
  const next = others.findLast((other) => other.batchId === movedTo && covers(other, leftAt));
  return next ? heirOf(next, others) : stay;
}

export const lastsUntil = ({ leftAt }: Membership, at: Millis) => leftAt === null || at <= leftAt;

export const covers = (stay: Membership, at: Millis) => stay.joinedAt <= at && lastsUntil(stay, at);
