import { useNavigation } from '@react-navigation/native';

import { Card } from '../../../components/Card';
import { Shortcuts } from '../../../components/Shortcuts';
import type { TeacherProps } from '../../navigation/routes';

const places = [
  { route: 'AddStudents', icon: 'person-add', hue: 'green', title: 'Add students' },
  { route: 'Syllabus', icon: 'book', hue: 'violet', title: 'Syllabus' },
  { route: 'Reteach', icon: 'bulb', hue: 'amber', title: 'Reteach next' },
  { route: 'Classroom', icon: 'easel', hue: 'orange', title: 'Classroom' },
  { route: 'Worksheet', icon: 'print', hue: 'teal', title: 'Worksheet' },
] as const;

export function BatchShortcuts({ batchId }: { batchId: string }) {
  const { navigate } = useNavigation<TeacherProps<'Batch'>['navigation']>();
  const setTask = () => navigate('TaskEditor', { start: { batchIds: [batchId] } });
  return (
    <Card>
      <Shortcuts
        tiles={[
          { icon: 'create', hue: 'blue', title: 'Set a task', onPress: setTask },
          ...places.map(({ route, ...tile }) => ({
            ...tile,
            onPress: () => navigate(route, { batchId }),
          })),
        ]}
      />
    </Card>
  );
}
