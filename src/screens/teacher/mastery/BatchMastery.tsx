import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { IconWell } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { Loadable } from '../../../components/Loadable';
import { MasteryGrid } from '../../../components/mastery/MasteryGrid';
import { Section } from '../../../components/Section';
import { formulaName } from '../../../domain/abacus/formulas';
import { plural } from '../../../domain/format';
import type { ReteachGroup } from '../../../domain/mastery/reteach';
import type { TeacherProps } from '../../navigation/routes';
import { NothingToReteach } from './NothingToReteach';
import { useLearners } from './useLearners';

function summaryOf([largest, ...others]: ReteachGroup<unknown>[]): string {
  if (!largest) return 'Nothing to reteach';
  const more = others.length > 0 ? `, and ${plural(others.length, 'more formula')}` : '';
  return `${formulaName(largest.formula)} to ${plural(largest.children.length, 'student')}${more}`;
}

export const BatchMastery = memo(function BatchMastery({ batchId }: { batchId: string }) {
  const { navigate } = useNavigation<TeacherProps<'Tabs'>['navigation']>();
  return (
    <Section title="Formula mastery" hint="From each student’s latest sums, whatever the dates">
      <Loadable source={useLearners(batchId)} quiet>
        {({ learners, anyWork, groups }) =>
          anyWork ? (
            <>
              <ListCard
                title="Reteach next"
                subtitle={summaryOf(groups)}
                leading={<IconWell icon="bulb" hue={groups.length > 0 ? 'amber' : 'good'} />}
                onPress={() => navigate('Reteach', { batchId })}
              />
              <MasteryGrid
                key={batchId}
                learners={learners}
                startAt={groups[0]?.formula}
                onOpen={({ studentId }) => navigate('Student', { batchId, studentId })}
              />
            </>
          ) : (
            <NothingToReteach anyWork={false} />
          )
        }
      </Loadable>
    </Section>
  );
});
