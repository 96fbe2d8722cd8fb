import { initialsOf } from './initials';

test.each([
  ['riya', 'R'],
  [' Riya  Devi Sharma ', 'RS'],
  ['O\'Neil, "Jo"', 'OJ'],
  ['e\u0301mile zola', 'ÉZ'],
  ['Иван Петров', 'ИП'],
  ['आरव पटेल', 'आ'],
  ['محمد علی', 'م'],
  ['𠮷田 花子', '𠮷'],
  ['🌟 Al 2', 'A'],
  ['❤️', ''],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
