import { ListCard, type Detail } from '../../components/ListCard';
import { formatDuration, formatPercent, formatWhen, plural } from '../../domain/format';
import type { Attempt } from '../../domain/model/attempt';
import type { Millis } from '../../domain/model/time';

interface Props {
  attempt: Pick<
    Attempt,
    'title' | 'accuracy' | 'correct' | 'total' | 'durationSec' | 'finishedAt'
  > &
    Partial<Pick<Attempt, 'points' | 'late' | 'flagged'>>;
  note?: Detail;
  now: Millis;
  /** Adds the warning about impossibly fast answers, which is not for the student. */
  forTeacher?: boolean;
  onPress: () => void;
}

export function AttemptCard({ attempt, note, now, forTeacher, onPress }: Props) {
  const { title, accuracy, correct, total, durationSec, points, finishedAt } = attempt;
  const hue = accuracy >= 0.9 ? 'good' : accuracy >= 0.6 ? 'blue' : 'warning';
  const details: Detail[] = [
    { icon: 'checkmark-done', text: `${correct}/${total}` },
    { icon: 'timer-outline', text: formatDuration(durationSec) },
  ];
  if (points !== undefined) details.push({ icon: 'star-outline', text: plural(points, 'point') });
  if (attempt.late) details.push({ icon: 'time', text: 'Late', tone: 'warning' });
  if (forTeacher && attempt.flagged) {
    details.push({ icon: 'flag', text: 'Faster than a person can type', tone: 'bad' });
  }
  if (note) details.push(note);
  return (
    <ListCard
      testID="attempt-row"
      title={title}
      subtitle={`Finished ${formatWhen(finishedAt, now)}`}
      hue={hue}
      chip={{ label: formatPercent(accuracy), hue }}
      details={details}
      onPress={onPress}
    />
  );
}
