import { memo } from 'react';

import { Avatar } from '../../../components/Avatar';
import { ListCard, type Detail } from '../../../components/ListCard';
import { MINUTE } from '../../../domain/calendar';
import { formatAgo, formatDuration, formatWhen } from '../../../domain/format';
import type { TaskResult } from '../../../domain/model/attempt';
import type { DrillPlan } from '../../../domain/model/question';
import type { Millis } from '../../../domain/model/time';
import { passes } from '../../../domain/scoring/passing';
import type { Handin } from '../../../domain/tasks/report';
import { SectionTable } from './SectionTable';

/** Work that reached the server later than this after it was finished was done offline. */
const PROMPT_UPLOAD = 5 * MINUTE;

interface Props extends Handin {
  batchName: string | undefined;
  /** Truncated to the minute, so that `memo` skips the re-render of unchanged rows. */
  now: Millis;
  onOpen: (handin: Omit<Handin, 'task'>) => void;
}

function detailsOf(
  { best, late, attempts }: TaskResult,
  { passPercent }: DrillPlan,
  now: Millis,
): Detail[] {
  const details: (Detail | false)[] = [
    { icon: 'stopwatch-outline', text: formatDuration(best.durationSec) },
    { icon: 'calendar-outline', text: formatWhen(best.finishedAt, now) },
    best.receivedAt - best.finishedAt > PROMPT_UPLOAD && {
      icon: 'cloud-upload-outline',
      text: `Sent ${formatWhen(best.receivedAt, now)}`,
    },
    attempts > 1 && { icon: 'repeat', text: `Best of ${attempts}` },
    passPercent !== undefined &&
      (passes(best, passPercent)
        ? { icon: 'ribbon-outline', text: 'Passed', tone: 'good' }
        : { icon: 'ribbon-outline', text: 'Not passed' }),
    late && { icon: 'alarm-outline', text: 'Late', tone: 'warning' },
    best.flagged && { icon: 'flash', text: 'Too fast to have been typed', tone: 'bad' },
  ];
  return details.filter((detail) => detail !== false);
}

/** Memoised, so that one result arriving redraws one row. */
export const HandinCard = memo(function HandinCard({
  task,
  student,
  result,
  batchName,
  now,
  onOpen,
}: Props) {
  const card = {
    testID: 'student-row',
    title: student.displayName,
    subtitle: batchName,
    leading: <Avatar name={student.displayName} size={36} />,
    onPress: () => onOpen({ student, result }),
  };
  if (!result) {
    const { lastActiveAt } = student.activity;
    const hue = task.dueAt < (task.closedAt ?? now) ? 'bad' : 'neutral';
    const text =
      lastActiveAt === null ? 'No drills yet' : `Last drill ${formatAgo(lastActiveAt, now)}`;
    return (
      <ListCard
        {...card}
        hue={hue}
        chip={{ label: 'Not done', hue }}
        details={[{ icon: 'pulse-outline', text }]}
      />
    );
  }

  const { correct, total, sections } = result.best;
  const hue = result.late ? 'warning' : 'good';
  return (
    <ListCard
      {...card}
      hue={hue}
      chip={{ label: `${correct}/${total}`, hue: 'blue' }}
      details={detailsOf(result, task.plan, now)}
    >
      {sections.length > 1 && <SectionTable results={[result]} />}
    </ListCard>
  );
});
