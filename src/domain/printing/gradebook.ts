import { alphabetical } from '../alphabetical';
import { SECOND } from '../calendar';
import { studentFigures, type Register } from '../figures/analytics';
import { isSetFor, type StudentRecord } from '../figures/completion';
import { formatPercent } from '../format';
import type { CalendarEntry } from '../model/task';
import { accuracyOf } from '../scoring/sums';
import { csvOf, studentHeadings, type Cell } from './csv';

const FIGURES = [
  'Drills',
  'Accuracy',
  'Seconds per question',
  'Consistency',
  'Tasks set',
  'Tasks done',
  'Due dates missed',
];

// Excel reads "80%" as a number in every region, but would turn a score of "8/10" into a date.
const percent = (share: number | null) => (share === null ? null : formatPercent(share));

function rowOf(register: Register, record: StudentRecord): Cell[] {
  const figures = studentFigures(register, record);
  const { student, msPerQuestion, consistency, completion, missed } = figures;

  function markOn(task: CalendarEntry): Cell {
    const best = record.done[task.taskId];
    if (best) return percent(accuracyOf(best));
    if (!isSetFor(task, student)) return null;
    return missed.includes(task) ? 'missed' : 'not done';
  }

  return [
    student.displayName,
    student.username,
    figures.attempts,
    percent(figures.accuracy),
    msPerQuestion && Math.round((10 * msPerQuestion) / SECOND) / 10,
    consistency && Math.round(consistency),
    completion.of,
    completion.done,
    missed.length,
    ...register.tasks.map(markOn),
  ];
}

/** A row for each student, with their figures and their best score on each task. */
export function gradebookCsv(register: Register, decimalComma: boolean): string {
  const tasks = register.tasks.map(({ title, dueDay }) => `${title} (due ${dueDay})`);
  const rows = alphabetical(register.records, ({ student }) => student.displayName).map((record) =>
    rowOf(register, record),
  );
  return csvOf([[...studentHeadings, ...FIGURES, ...tasks], ...rows], decimalComma);
}
