import { defaultTaught, lessonSettings } from '../../src/domain/abacus/syllabus';
import type { DrillPlan, FormulaId } from '../../src/domain/model/question';
import type { TaskForm } from '../../src/domain/model/task';
import { papers } from '../../src/domain/questions/papers';
import { planWith } from '../builders';
import { habits, type Habits } from './habits';
import { FIRST_DAY } from './days';

/** Opens at 06:00 on one day and falls due at 21:00 on another. */
export type DemoTask = Partial<TaskForm> & { opens: number; due: number };

export interface DemoClass {
  name: string;
  level: number;
  children: Record<string, Habits>;
  freePractice: DrillPlan;
  tasks: DemoTask[];
  drafts?: DemoTask[];
}

const lesson = (level: number, focus: FormulaId[] = []) =>
  planWith(lessonSettings(level, { taught: defaultTaught(level), focus }), 300);

const combinations = lesson(5, ['combo+6', 'combo+7', 'combo+8', 'combo+9']);
const smallFriends = lesson(2, ['small+4', 'small+3']);
const products = planWith({ operations: ['multiply', 'divide'], digits: 3 }, 180);
const oneDigit = planWith({ digits: 1, rows: 4, questionCount: 5 }, 180);

/** The children whose logins are printed, and what each shows. */
export const featured: Record<string, string> = {
  'Riya Shah': 'a long streak, with tasks to do',
  'Aarav Shah': 'Riya’s brother, a beginner',
  'Kabir Mehta': 'improving',
  'Dev Malhotra': 'needs attention',
  'Zoya Khan': 'forgets the five-bead in +7',
  'Tara Menon': 'trains for competitions',
};

export const classes: DemoClass[] = [
  {
    name: 'Weekday Juniors',
    level: 5,
    children: {
      'Riya Shah': habits.keen,
      'Ananya Iyer': habits.quick,
      'Kabir Mehta': habits.improving,
      'Dev Malhotra': habits.struggling,
      'Zoya Khan': habits.fumbling,
      'Ishaan Reddy': habits.fumbling,
      'Maya D’Souza': habits.fumbling,
      'Venkata Sai Lakshmi Narayanan': habits.steady,
      'Noah Thomas': habits.forgetful,
    },
    freePractice: lesson(5),
    tasks: [
      {
        title: 'Daily combinations',
        plan: combinations,
        repeat: 'daily',
        opens: FIRST_DAY,
        due: FIRST_DAY,
      },
      { title: 'Big friends test', kind: 'test', plan: lesson(4), opens: -12, due: -11 },
      { title: 'Combinations test', kind: 'test', plan: combinations, opens: -1, due: 2 },
      {
        title: 'Flash warm-up',
        plan: { ...oneDigit, presentation: { style: 'flash', msPerNumber: 1200 } },
        opens: -1,
        due: 3,
      },
      { title: 'End-of-level test', kind: 'test', plan: lesson(5), opens: 4, due: 5 },
    ],
    drafts: [
      {
        title: 'Combinations: taking away',
        plan: lesson(5, ['combo-6', 'combo-7']),
        opens: 7,
        due: 8,
      },
    ],
  },
  {
    name: 'Little Beads',
    level: 2,
    children: {
      'Aarav Shah': habits.keen,
      'Sara Joseph': habits.quick,
      'Vihaan Rao': habits.improving,
      'Mei Tan': habits.steady,
      'Yusuf Ali': habits.steady,
    },
    freePractice: smallFriends,
    tasks: [
      {
        title: 'Small friends',
        difficulty: 'easy',
        plan: smallFriends,
        repeat: 'weekly',
        opens: -29,
        due: -25,
      },
      {
        title: 'Listen and add',
        difficulty: 'easy',
        plan: { ...lesson(1), presentation: { style: 'dictation', msPerNumber: 2000 } },
        opens: -1,
        due: 4,
      },
    ],
  },
  {
    name: 'Competition Squad',
    level: 8,
    children: {
      'Tara Menon': { ...habits.quick, leavesNewTasks: true },
      'Arjun Pillai': habits.quick,
      'Hana Sato': habits.steady,
      'Rohan Gupta': habits.improving,
    },
    freePractice: products,
    tasks: [
      {
        title: 'Times and shares',
        difficulty: 'hard',
        plan: products,
        repeat: 'weekly',
        opens: -27,
        due: -24,
      },
      ...papers
        .filter(({ id }) => id === 'kyu-4')
        .flatMap(({ plan }): DemoTask[] => [
          { title: 'Mock exam 1', kind: 'test', plan, opens: -9, due: -7 },
          { title: 'Mock exam 2', kind: 'test', plan, opens: -1, due: 5 },
        ]),
    ],
  },
];
