import { useNavigation } from '@react-navigation/native';

import { taskReads } from '../../../api/reads/tasks';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Chip, type ChipProps } from '../../../components/Chip';
import { Stack } from '../../../components/layout/Stack';
import { Details } from '../../../components/ListCard';
import { GroupRow } from '../../../components/RowGroup';
import { ShowMore } from '../../../components/ShowMore';
import { formatDue } from '../../../domain/format';
import type { FollowUp } from '../../../domain/mastery/followUp';
import type { Learner } from '../../../domain/mastery/learners';
import type { Millis } from '../../../domain/model/time';
import { useSession } from '../../../store/hooks';
import type { TeacherProps } from '../../navigation/routes';
import { useLive } from '../../shared/useLive';
import { FormulaCard } from './FormulaCard';

const chips = {
  worked: { label: 'It worked', icon: 'checkmark-done', hue: 'good' },
  mended: { label: 'Mended', icon: 'checkmark', hue: 'good' },
  weak: { label: 'Still weak', icon: 'alert', hue: 'bad' },
} satisfies Record<string, ChipProps>;

export function FollowUpCard({ followUp, now }: { followUp: FollowUp; now: Millis }) {
  const { navigate } = useNavigation<TeacherProps<'Reteach'>['navigation']>();
  const { task, formula, children, mended } = followUp;
  const { seriesId, taskId, title } = task;
  const results = useLive(taskReads.results({ id: taskId, teacherId: useSession().uid })).data;
  const due = task.closedAt === null ? formatDue(task.dueAt, now) : 'Closed';

  function rowOf(child: Learner) {
    const best = results?.find(({ studentId }) => studentId === child.studentId)?.best;
    const chip = mended.includes(child) ? chips.mended : best && chips.weak;
    return (
      <GroupRow
        key={child.studentId}
        leading={<Avatar name={child.displayName} size={34} />}
        title={child.displayName}
        hint={best ? `${best.correct} of ${best.total} right` : results && 'Not done yet'}
        trailing={chip && <Chip {...chip} />}
      />
    );
  }

  return (
    <FormulaCard
      testID="follow-up"
      formula={formula}
      chip={
        mended.length === children.length
          ? chips.worked
          : { label: `${mended.length} of ${children.length} mended`, hue: 'warning' }
      }
    >
      <Stack gap="none">
        <Details details={[{ icon: 'calendar-outline', text: due }]} />
        <ShowMore items={children} atFirst={5} of={title}>
          {(shown) => shown.map(rowOf)}
        </ShowMore>
      </Stack>
      <Button
        compact
        variant="secondary"
        label="Open the task"
        spokenLabel={`Open the task ${title}`}
        onPress={() => navigate('Task', { seriesId, taskId })}
      />
    </FormulaCard>
  );
}
