import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { batchReads } from '../../../api/reads/batches';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/layout/Stack';
import { Loadable } from '../../../components/Loadable';
import { Section } from '../../../components/Section';
import type { Enrollment } from '../../../domain/model/rollup';
import { useSession } from '../../../store/hooks';
import type { TeacherProps } from '../../navigation/routes';
import { AttemptCard } from '../../shared/AttemptCard';
import { useLive } from '../../shared/useLive';
import { useNow } from '../../shared/useNow';

const PAGE = 10;

export function Attempts({ student: { studentId, displayName } }: { student: Enrollment }) {
  const { navigate } = useNavigation<TeacherProps<'Student'>['navigation']>();
  const now = useNow();
  const [count, setCount] = useState(PAGE);
  // One more than is shown tells whether there is another page.
  const source = useLive(batchReads.latestAttempts(useSession().uid, studentId, count + 1));

  return (
    <Section title="Attempts">
      <Loadable quiet source={source}>
        {(attempts) => (
          <Stack gap="sm">
            {attempts.slice(0, count).map((attempt) => (
              <AttemptCard
                key={attempt.id}
                forTeacher
                attempt={attempt}
                now={now}
                onPress={() =>
                  navigate('Result', { attemptId: attempt.id, studentName: displayName })
                }
              />
            ))}
            {attempts.length > count && (
              <Button
                compact
                variant="quiet"
                icon="chevron-down"
                label="Show older attempts"
                onPress={() => setCount(count + PAGE)}
              />
            )}
          </Stack>
        )}
      </Loadable>
    </Section>
  );
}
