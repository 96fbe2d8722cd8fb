import { levelOf } from '../../../domain/abacus/syllabus';
import { formatDate } from '../../../domain/format';
import type { JoinCode } from '../../../domain/model/batch';
import type { Enrollment } from '../../../domain/model/rollup';

const NAMES_SHOWN = 2;

export const describeLevel = (level: number) => `Level ${level} · ${levelOf(level).name}`;

/** `Riya Shah, Arjun Rao and 3 more` */
export function nameSome(students: readonly Enrollment[]): string {
  const names = students.slice(0, NAMES_SHOWN).map(({ displayName }) => displayName);
  const others = students.length - names.length;
  return names.join(', ') + (others > 0 ? ` and ${others} more` : '');
}

export const invitation = (batchName: string, { code, expiresAt }: JoinCode) =>
  `Join ${batchName} in the Sumbeam app with the code ${code}. It works until ${formatDate(expiresAt)}.`;
