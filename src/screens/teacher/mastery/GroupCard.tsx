import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { ShowMore } from '../../../components/ShowMore';
import { Text } from '../../../components/Text';
import { formulaName } from '../../../domain/abacus/formulas';
import { plural } from '../../../domain/format';
import { withoutPractice, type FollowUp } from '../../../domain/mastery/followUp';
import type { Learner } from '../../../domain/mastery/learners';
import { reteachPlan, type ReteachGroup } from '../../../domain/mastery/reteach';
import type { Batch } from '../../../domain/model/batch';
import type { TeacherProps } from '../../navigation/routes';
import { FormulaCard } from './FormulaCard';
import { MistakeRow } from './MistakeRow';

interface Props {
  batch: Batch;
  group: ReteachGroup<Learner>;
  alreadySet: FollowUp[];
}

export function GroupCard({ batch, group, alreadySet }: Props) {
  const { navigate } = useNavigation<TeacherProps<'Reteach'>['navigation']>();
  const { formula, children, examples } = group;
  const waiting = withoutPractice(group, alreadySet);
  const covered = children.length - waiting.length;

  function setPractice(learners: Learner[]) {
    navigate('TaskEditor', {
      start: {
        title: `${formulaName(formula)} practice`,
        kind: 'practice',
        batchIds: [batch.id],
        studentIds: learners.map(({ studentId }) => studentId),
        plan: reteachPlan(formula, batch),
        reteach: formula,
      },
    });
  }

  return (
    <FormulaCard
      testID="reteach-group"
      formula={formula}
      chip={{ label: plural(children.length, 'student'), icon: 'people', hue: 'bad' }}
    >
      <ShowMore items={examples} atFirst={5} of={`the ${formulaName(formula)} group`}>
        {(shown) =>
          shown.map(({ child: { studentId, displayName }, ...mistake }) => (
            <MistakeRow key={studentId} name={displayName} mistake={mistake} formula={formula} />
          ))
        }
      </ShowMore>
      {covered > 0 && (
        <Text variant="small" tone="secondary">
          Practice is already set for {plural(covered, 'student')}.
        </Text>
      )}
      {!batch.archived && (
        <Button
          icon="create-outline"
          variant={waiting.length > 0 ? 'primary' : 'secondary'}
          label={
            waiting.length > 0
              ? `Set practice for ${plural(waiting.length, 'student')}`
              : 'Set more practice'
          }
          onPress={() => setPractice(waiting.length > 0 ? waiting : children)}
        />
      )}
    </FormulaCard>
  );
}
