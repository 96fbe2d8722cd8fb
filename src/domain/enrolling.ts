import type { Enrollment } from './model/rollup';
import { tidyText } from './text';

/** Few enough for one call to end well within the app's patience, on a cold server too. */
export const STUDENTS_PER_CALL = 20;

export type RosterRow = Pick<
  Enrollment,
  'studentId' | 'displayName' | 'username' | 'joinedAt' | 'awaitingCard'
>;

/**
 * Says that the batch should have a child of this name, not that one should be added. That is what
 * makes an import safe to send again, from any device, while two children may still share a name.
 */
export interface WantedStudent {
  displayName: string;
  /** Which of the batch's children of that name this is, from 0, in the order they joined. */
  namesake: number;
}

export interface LoginCard {
  displayName: string;
  username: string;
  password: string;
}

/** The same for "José O’Neil" and "ONEIL, Jose". */
function nameKey(name: string): string {
  return tidyText(name)
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’`]/g, '')
    .split(/[\s,.-]+/)
    .filter(Boolean)
    .sort()
    .join(' ');
}

/** Looks up the children of one name, with counters for handing out their places in turn. */
export function namesakesIn<Row extends RosterRow>(roster: Row[]) {
  const groups = new Map<string, { enrolled: Row[]; matched: number; added: number }>();
  const groupOf = (name: string) => {
    const key = nameKey(name);
    const group = groups.get(key) ?? { enrolled: [], matched: 0, added: 0 };
    groups.set(key, group);
    return group;
  };
  [...roster]
    .sort((a, b) => a.joinedAt - b.joinedAt || (a.studentId < b.studentId ? -1 : 1))
    .forEach((row) => groupOf(row.displayName).enrolled.push(row));
  return groupOf;
}

export interface ListedName {
  displayName: string;
  /** The teacher's own choice. Without one, a name is added unless it is on the roster. */
  add?: boolean;
}

interface ImportPlan<Name> {
  rows: { name: Name; match: RosterRow | undefined; adding: boolean }[];
  newcomers: WantedStudent[];
  /** Children left without a card by an earlier import, whether this list names them or not. */
  cardless: WantedStudent[];
}

export function planImport<Name extends ListedName>(
  names: Name[],
  roster: RosterRow[],
): ImportPlan<Name> {
  const groupOf = namesakesIn(roster);
  const newcomers: WantedStudent[] = [];

  const rows = names.map((name) => {
    const group = groupOf(name.displayName);
    const match = group.enrolled[group.matched++];
    const adding = name.add ?? !match;
    if (adding) {
      const namesake = group.enrolled.length + group.added++;
      newcomers.push({ displayName: name.displayName, namesake });
    }
    return { name, match, adding };
  });

  const cardless = roster
    .filter((row) => row.awaitingCard)
    .map((row) => ({
      displayName: row.displayName,
      namesake: groupOf(row.displayName).enrolled.indexOf(row),
    }));
  return { rows, newcomers, cardless };
}
