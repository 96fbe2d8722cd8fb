import type { StudentMastery } from '../../domain/model/rollup';
import type { Best } from '../../domain/model/score';
import { documentRead } from './read';

export const practiceReads = {
  mastery: (uid: string) =>
    documentRead<StudentMastery>({ path: `users/${uid}/mastery/current`, store: 'first' }),

  best: (uid: string, settingsKey: string) =>
    documentRead<Best>({ path: `users/${uid}/bests/${settingsKey}` }),
};
