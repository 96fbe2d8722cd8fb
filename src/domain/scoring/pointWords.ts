import { plural } from '../format';
import type { Work } from '../model/attempt';
import type { Award, PointReason } from '../model/score';
import { markWork } from './marking';
import { bonusPoints } from './points';
import { DAYS_FOR_BONUS } from './streak';

interface ExplainedPoints {
  reason: PointReason;
  amount: number;
  title: string;
  detail: string;
}

function whyCorrectPays({ origin }: Work, correct: number, paid: number): string {
  if (origin.mode === 'rerun') return 'Fixing mistakes is for learning, not for points';
  if (origin.mode === 'free') return '1 point for every 2 in free practice';
  if (paid === correct) return '1 point each';
  return paid > 0
    ? `${paid} more than your best on this task`
    : 'Beat your best on this task to earn more';
}

/** An award line by line, in a child's words. A line worth 0 says why points were not earned. */
export function explainAward(work: Work, award: Award): ExplainedPoints[] {
  const { correct } = markWork(work);
  const paid = (reason: PointReason) =>
    award.lines.find((line) => line.reason === reason)?.amount ?? 0;
  const line = (reason: PointReason, title: string, detail: string) => ({
    reason,
    amount: paid(reason),
    title,
    detail,
  });

  const answers = plural(correct, 'right answer');
  const lines = [line('correct', answers, whyCorrectPays(work, correct, paid('correct')))];
  if (
    work.origin.mode === 'assigned' &&
    work.finishedAt > work.origin.dueAt &&
    !paid('completion')
  ) {
    const hint = `Finishing on time earns ${bonusPoints.completion} points`;
    lines.push(line('completion', 'After the due date', hint));
  }
  const bonuses = [
    line('completion', 'Done on time', 'You finished by the due date'),
    line('improvement', 'New best', 'You beat your best on sums like these'),
    line('streak', 'Streak bonus', `You practised ${DAYS_FOR_BONUS} days in a row`),
  ];
  return [...lines, ...bonuses.filter(({ amount }) => amount > 0)];
}
