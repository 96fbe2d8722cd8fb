import { useNavigation } from '@react-navigation/native';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Chip, type ChipProps } from '../../../components/Chip';
import { Stack } from '../../../components/layout/Stack';
import { GroupRow, RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { ShowMore } from '../../../components/ShowMore';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../domain/format';
import type { Enrollment } from '../../../domain/model/rollup';
import type { TeacherTabProps } from '../../navigation/routes';

interface Props extends Omit<ChipProps, 'label'> {
  title: string;
  rows: { student: Enrollment; why: string }[];
  whenEmpty: string;
}

/** Students who stand out in one way. Each name opens Student detail. */
export function StudentList({ title, rows, whenEmpty, ...look }: Props) {
  const { navigate } = useNavigation<TeacherTabProps<'Analytics'>['navigation']>();
  return (
    <Stack role="region" aria-label={title}>
      <Section
        title={title}
        trailing={rows.length > 0 && <Chip label={formatNumber(rows.length)} {...look} />}
      />
      {rows.length === 0 ? (
        <Card>
          <Text tone="secondary">{whenEmpty}</Text>
        </Card>
      ) : (
        <ShowMore items={rows} atFirst={4} of={title}>
          {(shown) => (
            <RowGroup>
              {shown.map(({ student: { batchId, studentId, displayName }, why }) => (
                <GroupRow
                  key={studentId}
                  leading={<Avatar name={displayName} size={34} />}
                  title={displayName}
                  hint={why}
                  onPress={() => navigate('Student', { batchId, studentId })}
                />
              ))}
            </RowGroup>
          )}
        </ShowMore>
      )}
    </Stack>
  );
}
