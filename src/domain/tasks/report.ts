import { alphabetical } from '../alphabetical';
import { completionOf, isSetFor, recordsOf, type Completion } from '../figures/completion';
import { formatTime, formatWeekday, localDay } from '../format';
import type { SectionScore, TaskResult } from '../model/attempt';
import type { Question } from '../model/question';
import type { Enrollment, StudentMonth } from '../model/rollup';
import type { Task } from '../model/task';
import { sumOf } from '../questions/numbers';
import { accuracyOf } from '../scoring/sums';

/** One student's part in one task. */
export interface Handin {
  task: Task;
  student: Enrollment;
  result: TaskResult | undefined;
}

/** A student who is in two of a task's batches has it once. */
function studentsOf(task: Task, rosters: readonly Enrollment[]): Enrollment[] {
  const theirs = rosters.filter(
    (row) => task.batchIds.includes(row.batchId) && isSetFor(task, row),
  );
  return [...new Map(theirs.map((row) => [row.studentId, row])).values()];
}

export function handinsOf(
  tasks: readonly Task[],
  rosters: readonly Enrollment[],
  results: readonly TaskResult[],
): Handin[] {
  const byKey = new Map(results.map((result) => [`${result.taskId}/${result.studentId}`, result]));
  return tasks.flatMap((task) =>
    studentsOf(task, rosters).map((student) => ({
      task,
      student,
      result: byKey.get(`${task.id}/${student.studentId}`),
    })),
  );
}

export function repeatCompletion(
  tasks: readonly Task[],
  rosters: readonly Enrollment[],
  months: readonly StudentMonth[],
): Completion {
  const parts = tasks.map((task) =>
    completionOf([{ ...task, taskId: task.id }], recordsOf(studentsOf(task, rosters), months)),
  );
  return { done: sumOf(parts.map(({ done }) => done)), of: sumOf(parts.map(({ of }) => of)) };
}

export const resultsOf = (handins: readonly Handin[]) =>
  handins.flatMap(({ result }) => result ?? []);

/** Those who have not done it, batch by batch; then the rest, best and quickest first. */
export function inReportOrder(handins: readonly Handin[], batchIds: readonly string[]): Handin[] {
  const score = ({ result }: Handin) => (result ? (accuracyOf(result.best) ?? 0) : 2);
  const time = ({ result }: Handin) => result?.best.durationSec ?? 0;
  const batch = ({ student }: Handin) => batchIds.indexOf(student.batchId);
  return alphabetical(handins, ({ student }) => student.displayName).sort(
    (a, b) => score(b) - score(a) || time(a) - time(b) || batch(a) - batch(b),
  );
}

/** The class's figures, from each student's best attempt. Null where nobody has one. */
export function summarise(results: readonly TaskResult[]) {
  const mean = (figure: (best: TaskResult['best']) => number) =>
    results.length > 0 ? sumOf(results.map(({ best }) => figure(best))) / results.length : null;
  return {
    late: results.filter(({ late }) => late).length,
    accuracy: mean((best) => accuracyOf(best) ?? 0),
    durationSec: mean((best) => best.durationSec),
  };
}

/** Few children finish a paper, so it is judged on the questions reached. Counts are per student. */
export function sectionFigures(results: readonly TaskResult[]) {
  const papers = results.map(({ best }) => best.sections);
  function figuresOf(scores: SectionScore[]) {
    const sum = (part: keyof SectionScore) => sumOf(scores.map((score) => score[part]));
    const reached = sum('reached');
    return {
      reached: reached / papers.length,
      total: sum('total') / papers.length,
      accuracy: accuracyOf({ correct: sum('correct'), total: reached }),
      msPerQuestion: reached > 0 ? sum('ms') / reached : null,
    };
  }
  return {
    sections: (papers[0] ?? []).map((_, at) =>
      figuresOf(papers.flatMap((paper) => paper[at] ?? [])),
    ),
    whole: figuresOf(papers.flat()),
  };
}

interface MissedQuestion {
  question: Question;
  names: string[];
}

/** The questions that most students reached and did not get right, worst first. */
export function mostMissed(
  questions: readonly Question[],
  handins: readonly Handin[],
  most: number,
): MissedQuestion[] {
  const misses = questions.map((question): MissedQuestion => ({ question, names: [] }));
  for (const { student, result } of handins) {
    for (const index of result?.best.missed ?? []) misses[index]?.names.push(student.displayName);
  }
  return misses
    .filter(({ names }) => names.length > 0)
    .sort((a, b) => b.names.length - a.names.length || a.question.index - b.question.index)
    .slice(0, most);
}

/** For a message to parents: names only, never a score, and dates that stay true tomorrow. */
export function notDoneText(
  handins: readonly Handin[],
  batches: readonly { id: string; name: string }[],
): string {
  const lists = batches.flatMap(({ id, name }) => {
    const waiting = handins.filter(({ student, result }) => !result && student.batchId === id);
    if (!waiting[0]) return [];
    const { title, dueAt } = waiting[0].task;
    return [
      `${name}: ${title}`,
      `Due ${formatWeekday(localDay(dueAt))}, ${formatTime(dueAt)}. Not done:`,
      ...waiting.map(({ student }) => `• ${student.displayName}`),
    ].join('\n');
  });
  return lists.join('\n\n');
}
