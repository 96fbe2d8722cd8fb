import { useState } from 'react';

import { Chart } from '../../../components/charts/Chart';
import { EmptyState } from '../../../components/EmptyState';
import { HeroCard } from '../../../components/HeroCard';
import { Columns } from '../../../components/layout/Columns';
import { Page } from '../../../components/layout/Page';
import { Loadable, shownData } from '../../../components/Loadable';
import { operationsTried } from '../../../domain/figures/roster';
import { DASH, formatAgo, formatNumber, formatPercent, plural } from '../../../domain/format';
import type { Batch } from '../../../domain/model/batch';
import type { Enrollment } from '../../../domain/model/rollup';
import { streakLength } from '../../../domain/scoring/streak';
import type { TeacherProps } from '../../navigation/routes';
import { useNow } from '../../shared/useNow';
import { StudentFormulas } from '../mastery/StudentFormulas';
import { useEnrollment } from '../useEnrollment';
import { useToday } from '../useRegister';
import { WithBatch } from '../WithBatch';
import { Attempts } from './Attempts';
import { StudentFigures } from './StudentFigures';
import { StudentMenu } from './StudentMenu';

export function StudentScreen({ route: { params }, navigation }: TeacherProps<'Student'>) {
  const { batchId, studentId } = params;
  const source = useEnrollment(batchId, studentId);
  const [menuOpen, setMenuOpen] = useState(false);
  const row = shownData(source);
  const student = row?.active ? row : undefined;

  return (
    <WithBatch batchId={batchId} title="Student">
      {(batch) => (
        <Page
          title="Student"
          subtitle={batch.name}
          onBack={navigation.goBack}
          actions={
            student && [
              {
                icon: 'ellipsis-vertical',
                label: 'Student actions',
                onPress: () => setMenuOpen(true),
              },
            ]
          }
          hero={student && <StudentHero batch={batch} student={student} />}
        >
          <Loadable source={source}>
            {() =>
              student ? (
                <Work batch={batch} student={student} />
              ) : (
                <EmptyState
                  icon="person-outline"
                  title="No longer in this batch"
                  hint="This student was moved or removed, or has deleted their account."
                />
              )
            }
          </Loadable>
          {/* It outlasts the student's place in the batch, since a move goes on after that. */}
          {menuOpen && row && (
            <StudentMenu batch={batch} student={row} onClose={() => setMenuOpen(false)} />
          )}
        </Page>
      )}
    </WithBatch>
  );
}

interface Props {
  batch: Batch;
  student: Enrollment;
}

function StudentHero({ batch, student: { displayName, username, activity } }: Props) {
  const now = useNow();
  const streak = streakLength(activity.streak, useToday(batch));
  const seen = activity.lastActiveAt === null ? DASH : formatAgo(activity.lastActiveAt, now);
  return (
    <HeroCard
      name={displayName}
      caption={username}
      facts={[
        { icon: 'time', hue: 'blue', label: 'Last active', value: seen },
        { icon: 'flame', hue: 'orange', label: 'Streak', value: plural(streak, 'day') },
        {
          icon: 'calculator',
          hue: 'violet',
          label: 'Drills',
          value: formatNumber(activity.attempts),
        },
      ]}
    />
  );
}

function Work({ batch, student }: Props) {
  const { studentId, activity } = student;
  const operations = operationsTried(activity);
  return (
    <>
      <StudentFigures batch={batch} studentId={studentId} />
      {activity.attempts === 0 ? (
        <EmptyState
          compact
          icon="calculator-outline"
          title="No drills yet"
          hint="Each one appears here the moment it is handed in."
        />
      ) : (
        <Columns
          left={
            <>
              <Chart
                title="Accuracy per operation"
                hint="All time"
                kind="bar"
                height={48 + 32 * operations.length}
                points={operations.map(({ name, accuracy }) => ({
                  label: name,
                  value: accuracy,
                }))}
                format={formatPercent}
                max={1}
                hue="teal"
              />
              <StudentFormulas batchId={batch.id} studentId={studentId} />
            </>
          }
          right={<Attempts student={student} />}
        />
      )}
    </>
  );
}
