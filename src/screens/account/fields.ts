import { limits } from '../../domain/limits';

export const NEW_PASSWORD_HINT = `${limits.passwordLength.min} characters or more.`;

/** How each kind of account field behaves: its icon, keypad and autofill. */
const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;
const password = { ...verbatim, icon: 'lock-closed-outline', secret: true } as const;

export const fields = {
  name: { icon: 'person-outline', autoCapitalize: 'words', autoCorrect: false },
  login: { ...verbatim, icon: 'person-outline', inputMode: 'email', autoComplete: 'username' },
  email: { ...verbatim, icon: 'mail-outline', inputMode: 'email', autoComplete: 'email' },
  password: { ...password, autoComplete: 'current-password' },
  newPassword: { ...password, autoComplete: 'new-password' },
  code: {
    icon: 'key-outline',
    autoCapitalize: 'characters',
    autoCorrect: false,
    autoComplete: 'off',
  },
} as const;
