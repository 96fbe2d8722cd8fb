import { limits } from './limits';

const STUDENT_DOMAIN = '@students.app.invalid';

// Marks that pasted text carries unseen. Joiners stay, because Indic and Persian names need them.
const UNSEEN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** A name or title on one line, without stray spaces or unseen marks. */
export function tidyText(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(UNSEEN, '')
    .replace(/[\s\u0000-\u001f\u007f]+/g, ' ')
    .trim();
}

const squeeze = (typed: string) => tidyText(typed.normalize('NFKC')).replace(/ /g, '');

export const tidyLogin = (typed: string) => squeeze(typed).toLowerCase();
export const tidyJoinCode = (typed: string) => squeeze(typed).replace(/-/g, '').toUpperCase();

/** Students have no e-mail, so a username signs in under an address that can receive none. */
export function addressFor(login: string): string {
  const tidy = tidyLogin(login);
  return tidy.includes('@') ? tidy : tidy + STUDENT_DOMAIN;
}

export const isStudentAddress = (address: string) => tidyLogin(address).endsWith(STUDENT_DOMAIN);

function lengthProblem(typed: string, what: string, most: number): string | null {
  const { length } = [...tidyText(typed)];
  if (length === 0) return `Enter a ${what}.`;
  return length > most ? `A ${what} can have up to ${most} characters.` : null;
}

export const nameProblem = (typed: string) => lengthProblem(typed, 'name', limits.nameLength);
export const titleProblem = (typed: string) => lengthProblem(typed, 'title', limits.titleLength);

export function passwordProblem(password: string): string | null {
  const { min, max } = limits.passwordLength;
  if (password.length < min) return `Use at least ${min} characters.`;
  return password.length > max ? `Use at most ${max} characters.` : null;
}

export function emailProblem(typed: string): string | null {
  const address = tidyLogin(typed);
  const plausible = address.length <= 254 && /^[^@]+@[^@.]+(\.[^@.]+)+$/.test(address);
  return plausible && !isStudentAddress(address) ? null : 'Enter a valid e-mail address.';
}

export function joinCodeProblem(typed: string): string | null {
  const length = limits.joinCodeLength;
  return tidyJoinCode(typed).length === length ? null : `A batch code has ${length} characters.`;
}
